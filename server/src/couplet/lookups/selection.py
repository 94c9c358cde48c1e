"""Resolves a request's reference to a cue, so that no free text reaches the dictionary or the model."""

from dataclasses import dataclass

from sqlalchemy.orm import Session

from couplet.dictionary.terms import Term, TokenizedText, build_term, slice_utf16
from couplet.errors import InvalidInputError
from couplet.explanations.sentences import load_cue_sentence
from couplet.linguistics.tokens import deserialize_token
from couplet.lookups.schemas import LookupRequest
from couplet.subtitles.text import join_texts


@dataclass(frozen=True)
class Selection:
    cue: TokenizedText
    term: Term
    sentence: str
    preceding_text: str
    """The part of the sentence before the term, which tells two uses of one word apart."""
    charge_subject: str


def load_selection(session: Session, request: LookupRequest) -> Selection:
    sentence = load_cue_sentence(session, request.track_id, request.cue_index)
    cue = TokenizedText(sentence.lang, sentence.cue_text, list(map(deserialize_token, sentence.cue_tokens)))
    if request.token_end > len(cue.tokens):
        raise InvalidInputError(
            "invalid_request", f"tokenEnd {request.token_end} exceeds the cue's {len(cue.tokens)} tokens"
        )
    text_before_term = slice_utf16(cue.text, 0, cue.tokens[request.token_start].start)
    return Selection(
        cue=cue,
        term=build_term(cue, request.token_start, request.token_end),
        sentence=sentence.text,
        preceding_text=join_texts([sentence.text_before_cue, text_before_term], cue.lang).strip(),
        charge_subject=f"{request.track_id}:{request.cue_index}:{request.token_start}-{request.token_end}",
    )
