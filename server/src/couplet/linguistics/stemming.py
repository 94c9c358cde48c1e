"""Approximate stems for the languages whose words have many forms each.

A stem only groups uncommon forms when their frequencies are summed; it is never a lemma.
"""

import re
from collections.abc import Mapping

from couplet.linguistics.languages import TargetLanguage

# Each pattern matches a whole frequency key, and the stem is its shortest possible first group.
_STEM_PATTERNS: Mapping[TargetLanguage, re.Pattern[str]] = {
    "ar": re.compile("(?:[وف]?(?:[بك]?ال|لل))?(.{3,}?)(?:ة|ات|تين|ين|ون|وا|ا|ت?(?:ه|ها|هم|ك|كم|نا)|تي|ت)?"),
    "pl": re.compile(
        "(.{3,}?)(?:(?:owa|[aeiyą])(?:ć|ł[aoy]?|l[i])(?:e?[mś]|śmy|ście)?|(?:uj|aj)(?:[ęą]|e?(?:my|cie)?|esz)"
        "|[aeiy](?:sz|my|cie)|am|i?(?:ami|ach|om|owi|ów|em|ego|emu|ej|[aeouąę])|[iy](?:ch|mi?)?)?"
    ),
    "ru": re.compile(
        "(.{3,}?)(?:(?:(?:ов|ев)?[аяеиыу](?:ть|л[аои]?)|[аяеу]?(?:ю|ют|ешь|ет|ем|ете|йте)|[аяу]й"
        "|ишь|ит|ите|[уая]т)(?:ся|сь)?|[ыиая]ми|[ое](?:го|му|[вйме])|[ыи][йехм]|[ая][хмя]|[аяоеыиуьй])?"
    ),
    "tr": re.compile(
        "(.{3,}?)(?:(?:y?[ae]bil|m[aeıiuü])?(?:[ıiuü]?yor|m[ıiuü]ş|y?[ae]c[ae][kğ]|m[ae][kynsl]|d[ıiuü]ğ).*"
        "|(?:m[ae])?[dt][ıiuü](?:[mnk]|l[ae]r)?|y?[ae]r[ae]k|y?[ıiuü]p"
        "|(?:l[ae]r)?(?:[ıiuü][mn](?:[ıiuü]z)?|s?[ıiuü])?(?:[yn]?[aeıiuü]|n?[dt][ae]n?|n?[ıiuü]n|y?l[ae])?)"
    ),
}


def has_stemmer(lang: TargetLanguage) -> bool:
    """Return whether `get_stem` accepts `lang`."""
    return lang in _STEM_PATTERNS


def get_stem(key: str, lang: TargetLanguage) -> str:
    """Return the frequency key `key` without its inflectional affixes."""
    match = _STEM_PATTERNS[lang].fullmatch(key)
    return match[1] if match else key
