"""The prompt for the meaning of a selection in its sentence."""

from couplet.explanations.cache import ModelRequest
from couplet.explanations.prompts import RequiredText, ResponseModel, build_instructions
from couplet.lookups.selection import Selection
from couplet.providers.language_model import Prompt

MAX_MEANING_TOKENS = 200

MEANING_TASK = (
    "`selection` is the word or phrase of `sentence` that follows `preceding_text`. Reply with a JSON "
    "object. `meaning`: the translation of the selection alone as it is used in this sentence, in a few "
    "words. `note`: its grammatical form or a remark on its use, in at most 15 words, or an empty string."
)


class MeaningResponse(ResponseModel):
    meaning: RequiredText
    note: str


def build_meaning_request(selection: Selection, native_lang: str) -> ModelRequest[MeaningResponse]:
    prompt = Prompt(
        name="meaning",
        instructions=build_instructions(selection.cue.lang, native_lang, MEANING_TASK),
        data={
            "lang": selection.cue.lang,
            "native_lang": native_lang,
            "sentence": selection.sentence,
            "preceding_text": selection.preceding_text,
            "selection": selection.term.text,
        },
        max_tokens=MAX_MEANING_TOKENS,
    )
    return ModelRequest(prompt, MeaningResponse)
