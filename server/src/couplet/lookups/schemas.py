from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from couplet.dictionary.schemas import Definition, Expression
from couplet.linguistics.languages import NativeLanguage
from couplet.quotas.schemas import Quota
from couplet.schemas import ApiModel

MAX_PHRASE_TOKENS = 12

Index = Annotated[int, Field(ge=0, le=1_000_000)]
DictionaryStatus = Literal["found", "not_found", "no_dictionary"]


class CueRequest(ApiModel):
    track_id: UUID
    cue_index: Index
    native_lang: NativeLanguage


class LookupRequest(CueRequest):
    """Selects the cue's tokens from `tokenStart` up to but excluding `tokenEnd`."""

    token_start: Index
    token_end: Index

    @model_validator(mode="after")
    def check_token_range(self) -> Self:
        if not 1 <= self.token_end - self.token_start <= MAX_PHRASE_TOKENS:
            raise ValueError(f"tokenEnd must exceed tokenStart by 1 to {MAX_PHRASE_TOKENS}")
        return self


class ContextMeaning(ApiModel):
    """The language model's reading of the selection in its sentence, in the native language."""

    meaning: str
    note: str
    """The grammatical form or a remark on usage; may be empty."""


class LookupResult(Definition):
    dictionary_status: DictionaryStatus
    expression: Expression | None
    context_meaning: ContextMeaning | None
    """Present if it was cached."""
    can_request_meaning: bool
    """Whether `POST /lookup/meaning` can supply the missing `contextMeaning`."""
    quota: Quota


class MeaningResult(ApiModel):
    context_meaning: ContextMeaning
    quota: Quota
