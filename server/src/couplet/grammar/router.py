from fastapi import APIRouter

from couplet.auth.dependencies import DetachedUser
from couplet.dependencies import CurrentRuntime
from couplet.explanations.sentences import load_cue_sentence
from couplet.explanations.service import ChargeableRequest, answer_request
from couplet.grammar.prompts import build_grammar_request
from couplet.grammar.schemas import GrammarItem, GrammarResult
from couplet.linguistics.frameworks import get_framework
from couplet.lookups.schemas import CueRequest
from couplet.quotas.service import GRAMMAR
from couplet.threads import run_transaction

router = APIRouter(tags=["grammar"])


@router.post("/grammar")
async def explain_grammar(request: CueRequest, user: DetachedUser, runtime: CurrentRuntime) -> GrammarResult:
    """Return the constructions of the cue's whole sentence. All cues of a sentence share one charge."""
    sentence = await run_transaction(
        runtime, lambda session: load_cue_sentence(session, request.track_id, request.cue_index)
    )
    chargeable_request = ChargeableRequest(
        build_grammar_request(sentence.text, sentence.lang, request.native_lang),
        GRAMMAR,
        subject=f"{request.track_id}:{sentence.first_cue_index}:{request.native_lang}",
        has_content=lambda response: bool(response.items),
    )
    response, quota = await answer_request(runtime, user, chargeable_request)
    return GrammarResult(
        sentence=sentence.text,
        lang=sentence.lang,
        framework=get_framework(sentence.lang),
        items=[GrammarItem.model_validate(item) for item in response.items],
        quota=quota,
    )
