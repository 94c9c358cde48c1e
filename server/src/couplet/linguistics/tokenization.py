"""Runs the analyzer of a language. The tokens have no level yet."""

import gc
import re
from collections.abc import Iterator
from functools import cache
from importlib import import_module
from itertools import accumulate
from threading import Lock

from couplet.linguistics.languages import TARGET_LANGUAGES, TargetLanguage
from couplet.linguistics.normalization import normalize_text
from couplet.linguistics.scripts import mark_foreign_words
from couplet.linguistics.tokens import Analyzer, Token

# Sudachi refuses input above 49,149 bytes, and a code point takes up to four.
MAX_CHUNK_LENGTH = 2000

_ANALYZER_MODULES: dict[TargetLanguage, str] = {
    "ar": "arabic",
    "de": "german",
    "en": "english",
    "es": "spanish",
    "fr": "french",
    "it": "italian",
    "ja": "japanese",
    "ko": "korean",
    "nl": "dutch",
    "pl": "polish",
    "pt": "portuguese",
    "ru": "russian",
    "sv": "swedish",
    "th": "thai",
    "tr": "turkish",
    "zh": "chinese",
}
_ANALYZER_LOCKS = {lang: Lock() for lang in TARGET_LANGUAGES}
_SURROGATE_OR_NULL = re.compile("[\0\ud800-\udfff]")
_CHUNK = re.compile(
    rf".{{1,{MAX_CHUNK_LENGTH}}}\Z|.{{1,{MAX_CHUNK_LENGTH - 1}}}[\s。、]|.{{{MAX_CHUNK_LENGTH}}}",
    re.DOTALL,
)
_MAX_BMP_CHARACTER = "\uffff"


def tokenize_text(text: str, lang: TargetLanguage) -> list[Token]:
    """Return the words of `text`, with UTF-16 offsets into `normalize_text(text)`.

    The first call for `lang` loads its analyzer. Any thread may call this function.
    """
    text = _SURROGATE_OR_NULL.sub(" ", normalize_text(text))
    with _ANALYZER_LOCKS[lang]:
        tokens = list(_analyze_chunks(text, _load_analyzer(lang)))
    return _convert_offsets_to_utf16(mark_foreign_words(tokens, text, lang), text)


@cache
def _load_analyzer(lang: TargetLanguage) -> Analyzer:
    module = import_module(f"couplet.linguistics.analyzers.{_ANALYZER_MODULES[lang]}")
    analyzer: Analyzer = module.create_analyzer()
    # The analyzer's tables live as long as the process; unfrozen, every full collection would scan them.
    gc.collect()
    gc.freeze()
    return analyzer


def _analyze_chunks(text: str, analyzer: Analyzer) -> Iterator[Token]:
    for chunk in _CHUNK.finditer(text):
        offset = chunk.start()
        for token in analyzer(chunk.group()):
            if offset == 0:
                yield token
            else:
                yield token._replace(start=token.start + offset, end=token.end + offset)


def _convert_offsets_to_utf16(tokens: list[Token], text: str) -> list[Token]:
    if max(text, default="") <= _MAX_BMP_CHARACTER:
        return tokens
    unit_counts = (2 if character > _MAX_BMP_CHARACTER else 1 for character in text)
    offsets = list(accumulate(unit_counts, initial=0))
    return [token._replace(start=offsets[token.start], end=offsets[token.end]) for token in tokens]
