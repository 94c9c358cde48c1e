"""Base classes and field types shared by the API's schemas."""

from datetime import datetime
from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

StorableText = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
"""A string without U+0000, which PostgreSQL cannot store."""


class ApiModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class ErrorResponse(ApiModel):
    code: str
    detail: str
    limit: int | None = None
    resets_at: datetime | None = None
    attempts_left: int | None = None
