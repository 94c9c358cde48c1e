"""The entry point that turns text in any target language into tokens."""

from couplet.linguistics.languages import TargetLanguage
from couplet.linguistics.levels import assign_levels
from couplet.linguistics.tokenization import tokenize_text
from couplet.linguistics.tokens import Token


def analyze_text(text: str, lang: TargetLanguage) -> list[Token]:
    """Return the words of `text` with their levels and UTF-16 offsets into `normalize_text(text)`.

    The first call for `lang` loads its analyzer. Any thread may call this function.
    """
    return assign_levels(tokenize_text(text, lang), lang)
