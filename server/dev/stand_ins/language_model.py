"""A language model with fixed responses for the lines of the demo videos."""

from collections.abc import Callable, Mapping
from typing import Any

from couplet.providers.language_model import LanguageModelUnavailableError, Prompt, ResponseT
from dev.demo.loader import Line, find_line, load_scripts


def find_explained_line(data: Mapping[str, Any]) -> Line | None:
    """Return the demo line of the prompt's sentence. The demo's explanations exist in English only."""
    return find_line(data["lang"], data["sentence"]) if data["native_lang"] == "en" else None


def find_meaning(data: Mapping[str, Any]) -> object | None:
    line = find_explained_line(data)
    for meaning in line.meanings if line else ():
        if meaning.surface.casefold() == data["selection"].casefold():
            return meaning.model_dump(exclude={"surface"})
    return None


def find_grammar(data: Mapping[str, Any]) -> object | None:
    line = find_explained_line(data)
    return {"items": [item.model_dump() for item in line.grammar]} if line and line.grammar else None


def find_translation(data: Mapping[str, Any]) -> object | None:
    translations = {
        line.text: line.translation
        for script in load_scripts().values()
        if (script.language, script.translation_language) == (data["lang"], data["native_lang"])
        for line in script.lines
    }
    if not all(text in translations for text in data["lines"].values()):
        return None
    return {key: {"source": text, "translation": translations[text]} for key, text in data["lines"].items()}


RESPONSE_FINDERS: dict[str, Callable[[Mapping[str, Any]], object | None]] = {
    "meaning": find_meaning,
    "grammar": find_grammar,
    "translation": find_translation,
}
"""By prompt name, a function from the prompt's data to the response, or to None if there is none."""


class DemoLanguageModel:
    def generate_response(
        self, prompt: Prompt, response_type: type[ResponseT], timeout_seconds: float
    ) -> ResponseT:
        response = RESPONSE_FINDERS[prompt.name](prompt.data)
        if response is None:
            raise LanguageModelUnavailableError(
                f"The stand-in has no fixed {prompt.name} response for this text; set LANGUAGE_MODEL_URL"
            )
        return response_type.model_validate(response)
