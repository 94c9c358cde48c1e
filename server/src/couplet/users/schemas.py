from datetime import datetime
from functools import cache
from typing import Annotated, Literal
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from couplet.billing.schemas import Entitlement
from couplet.linguistics.languages import NativeLanguage, TargetLanguage
from couplet.quotas.schemas import Quotas
from couplet.schemas import ApiModel, StorableText

get_time_zones = cache(available_timezones)


def validate_time_zone(name: str) -> str:
    if name not in get_time_zones():
        raise ValueError("must be an IANA time zone such as Europe/Berlin")
    return name


TimeZone = Annotated[str, AfterValidator(validate_time_zone), Field(examples=["Europe/Berlin"])]


class Profile(ApiModel):
    interface_lang: NativeLanguage
    target_lang: TargetLanguage
    native_lang: NativeLanguage
    level_framework: Literal["CEFR", "JLPT", "HSK", "TOPIK", "none"]
    level_threshold: Annotated[StorableText, Field(max_length=8)] | None
    time_zone: TimeZone


class UserResponse(Profile):
    id: UUID
    email: str
    created_at: datetime


class UserUpdate(ApiModel):
    time_zone: TimeZone


class Features(ApiModel):
    """Which providers the server has. The app neither offers nor sells a feature without its provider."""

    language_model: bool
    speech_recognition: bool
    purchases: bool


class Account(ApiModel):
    user: UserResponse
    entitlement: Entitlement
    quotas: Quotas
    features: Features
