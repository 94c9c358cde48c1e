"""Recognizes the words that are not written in the script of their language."""

from collections.abc import Mapping
from functools import cache

import regex

from couplet.linguistics.languages import TargetLanguage
from couplet.linguistics.tokens import Token

_LATIN_SCRIPT = r"\p{Latin}"
_OTHER_SCRIPTS: Mapping[TargetLanguage, str] = {
    "ar": r"\p{Arabic}",
    "ja": r"\p{Han}\p{Hiragana}\p{Katakana}",
    "ko": r"\p{Hangul}\p{Han}",
    "ru": r"\p{Cyrillic}",
    "th": r"\p{Thai}",
    "zh": r"\p{Han}",
}


def mark_foreign_words(tokens: list[Token], text: str, lang: TargetLanguage) -> list[Token]:
    """Return the `tokens` of `text`, with each word that has only foreign letters marked as a name."""
    foreign_letter, foreign_word = _compile_patterns(lang)
    if not foreign_letter.search(text):
        return tokens
    return [
        token._replace(lemma=token.text, pos="name")
        if token.pos not in {"name", "number"} and foreign_word.fullmatch(token.text)
        else token
        for token in tokens
    ]


@cache
def _compile_patterns(lang: TargetLanguage) -> tuple[regex.Pattern[str], regex.Pattern[str]]:
    """Return the patterns of a foreign letter and of a foreign word."""
    script = _OTHER_SCRIPTS.get(lang, _LATIN_SCRIPT)
    # Some letters belong to no script, such as the Japanese ー and the Arabic tatweel.
    letter = rf"[^\P{{L}}\p{{Script=Common}}{script}]"
    return regex.compile(letter), regex.compile(rf"(?=.*{letter})[^{script}]+")
