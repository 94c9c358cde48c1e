from fastapi import APIRouter

from couplet.auth.dependencies import CurrentClaims, DetachedUser
from couplet.auth.sessions import load_session_user
from couplet.dependencies import CurrentRuntime
from couplet.explanations.service import ChargeableRequest, answer_request
from couplet.lookups import service
from couplet.lookups.prompts import build_meaning_request
from couplet.lookups.schemas import ContextMeaning, LookupRequest, LookupResult, MeaningResult
from couplet.lookups.selection import load_selection
from couplet.quotas.service import TRANSLATIONS
from couplet.threads import run_transaction

router = APIRouter(prefix="/lookup", tags=["lookups"])


@router.post("")
async def look_up_selection(
    request: LookupRequest, claims: CurrentClaims, runtime: CurrentRuntime
) -> LookupResult:
    """Return the dictionary's senses and a cached meaning. This route never waits for the model."""
    # One thread switch for the whole request; a synchronous route with CurrentUser makes five.
    return await run_transaction(
        runtime,
        lambda session: service.answer_lookup(runtime, session, load_session_user(session, claims), request),
    )


@router.post("/meaning")
async def explain_meaning(
    request: LookupRequest, user: DetachedUser, runtime: CurrentRuntime
) -> MeaningResult:
    """Return the meaning in this sentence, under the same charge as `POST /lookup`."""
    selection = await run_transaction(runtime, lambda session: load_selection(session, request))
    model_request = build_meaning_request(selection, request.native_lang)
    meaning, quota = await answer_request(
        runtime, user, ChargeableRequest(model_request, TRANSLATIONS, selection.charge_subject)
    )
    return MeaningResult(context_meaning=ContextMeaning.model_validate(meaning), quota=quota)
