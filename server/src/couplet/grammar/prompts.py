"""The prompt for the constructions of a sentence, and the check of its response."""

from functools import partial

from couplet.explanations.cache import ModelRequest
from couplet.explanations.prompts import RequiredText, ResponseModel, build_instructions
from couplet.linguistics.frameworks import FRAMEWORK_LEVELS, Framework, get_framework
from couplet.linguistics.normalization import normalize_text
from couplet.providers.language_model import InvalidModelResponseError, Prompt

MAX_CONSTRUCTIONS = 6
MAX_GRAMMAR_TOKENS = 1200

GRAMMAR_TASK = (
    "List up to {count} grammar constructions of `sentence` that a learner should notice, in their order. "
    "Reply with a JSON object whose `items` is an array, empty if there is none. Each item has: `span`, "
    "the construction's text, copied from the sentence character for character; `name`, its usual name; "
    "`level`, its {framework} level, exactly one of {levels}; `explanation`, one or two short sentences "
    "on what it does here."
)


class Construction(ResponseModel):
    span: str
    name: RequiredText
    level: str
    explanation: RequiredText


class GrammarResponse(ResponseModel):
    items: list[Construction]


def build_grammar_request(sentence: str, lang: str, native_lang: str) -> ModelRequest[GrammarResponse]:
    framework = get_framework(lang)
    levels = ", ".join(f'"{level}"' for level in FRAMEWORK_LEVELS[framework])
    task = GRAMMAR_TASK.format(count=MAX_CONSTRUCTIONS, framework=framework, levels=levels)
    prompt = Prompt(
        name="grammar",
        instructions=build_instructions(lang, native_lang, task),
        data={"lang": lang, "native_lang": native_lang, "sentence": sentence},
        max_tokens=MAX_GRAMMAR_TOKENS,
    )
    return ModelRequest(prompt, GrammarResponse, partial(drop_invalid_items, sentence, framework))


def drop_invalid_items(sentence: str, framework: Framework, response: GrammarResponse) -> GrammarResponse:
    """Keep the items whose span is in `sentence` and whose level is in `framework`."""
    items: dict[tuple[str, str], Construction] = {}
    for item in response.items:
        span, level = normalize_text(item.span), item.level.upper().removeprefix(framework).strip()
        if span and span in sentence and level in FRAMEWORK_LEVELS[framework]:
            items.setdefault((span, item.name), item.model_copy(update={"span": span, "level": level}))
    # Cached as an empty list, a failed response would read as "nothing notable" for every learner.
    if response.items and not items:
        raise InvalidModelResponseError("No item has both a span in the sentence and a valid level")
    return GrammarResponse(items=list(items.values())[:MAX_CONSTRUCTIONS])
