from sqlalchemy.orm import Session

from couplet.dictionary.service import define_term
from couplet.dictionary.sources import has_dictionary
from couplet.explanations.cache import find_cached_response
from couplet.lookups.prompts import build_meaning_request
from couplet.lookups.schemas import ContextMeaning, DictionaryStatus, LookupRequest, LookupResult
from couplet.lookups.selection import load_selection
from couplet.quotas.service import TRANSLATIONS, charge_quota, check_quota
from couplet.runtime import Runtime
from couplet.users.models import User


def answer_lookup(runtime: Runtime, session: Session, user: User, request: LookupRequest) -> LookupResult:
    """Answer from the dictionary and the cache, and charge for the answer if it has content."""
    selection = load_selection(session, request)
    definition, expression = define_term(session, selection.cue, selection.term, request.native_lang)
    meaning = find_cached_response(session, build_meaning_request(selection, request.native_lang))
    status: DictionaryStatus = "found"
    if not definition.senses:
        is_installed = has_dictionary(session, selection.cue.lang, request.native_lang)
        status = "not_found" if is_installed else "no_dictionary"
    apply_quota = charge_quota if definition.senses or expression or meaning else check_quota
    return LookupResult(
        **dict(definition),
        dictionary_status=status,
        expression=expression,
        context_meaning=ContextMeaning.model_validate(meaning) if meaning else None,
        can_request_meaning=meaning is None and runtime.providers.language_model is not None,
        quota=apply_quota(session, user, TRANSLATIONS, selection.charge_subject, runtime.get_now()),
    )
