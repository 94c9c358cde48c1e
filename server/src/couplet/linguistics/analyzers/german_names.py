"""Tells German names from nouns, which are capitalized too."""

import re

from couplet.linguistics.analyzers.lexicon import Lexicon
from couplet.linguistics.tokens import Token

# Common names that no rule recognizes: German ones that other languages spell differently or
# seldom use, and those that the lexicon inflects like nouns.
_LISTED_NAMES = """Deutschland Österreich Schweiz Frankreich England Russland Rußland Polen Türkei
    Griechenland Schweden Norwegen Dänemark Finnland Irland Schottland Niederlande Ungarn Ägypten Europa
    Afrika Amerika Kanada Mexiko Bayern Sachsen Hessen Thüringen Tirol Alpen Rhein Donau Elbe Ostsee Nordsee
    Wien München Köln Zürich Bremen Dresden Leipzig Stuttgart Hannover Bonn Basel Bern Graz Rom Berlin Prag
    Moskau Brüssel Tokio Jürgen Uwe Helmut Dieter Günter Gerhard Horst Jörg Jens Klaus Manfred Matthias
    Volker Wolfgang Hans Peter Max Paul Felix Lukas Stefan Andreas Heinz Werner Georg Johannes Markus Heike
    Katrin Sabine Ute Petra Monika Renate"""
_PLACE_NAME = re.compile(r".{3,}(?:burg|furt)|.{2,}(?:anien|annien|alien|ilien|änien|echien|stan)|.*[aA]sien")
# English spells these nouns the same way and also capitalizes them.
_INTERNATIONAL_NOUNS = frozenset(
    ["April", "August", "September", "November", "Internet", "Chaos", "Virus", "Paß", "Laden", "Uni", "Liga"]
)
_TITLES = frozenset({"Herr", "Herrn", "Frau", "Dr", "Prof"})
_NOUN_ONLY_ENDINGS = ("e", "en", "er", "n", "es")
_MIN_ENGLISH_FREQUENCY_RATIO = 0.02
_MIN_DOUBTFUL_ENGLISH_FREQUENCY_RATIO = 0.25


class GermanNameFinder:
    """Recognizes a name that the lexicon lists like a noun."""

    def __init__(self, lexicon: Lexicon) -> None:
        self._lexicon = lexicon
        self._english_lexicon = Lexicon("en")
        self._listed_names = frozenset(_LISTED_NAMES.split())

    def find_name(self, spelling: str, lemma: str | None) -> str | None:
        """Return the name that `spelling`, listed under `lemma`, is a form of."""
        for form in (spelling, spelling.removesuffix("s")):
            is_plural = lemma is not None and len(lemma) < len(form)
            if form in self._listed_names or (_PLACE_NAME.fullmatch(form) and not is_plural):
                return form
        return lemma if lemma and lemma[0].isupper() and self._is_international_name(lemma) else None

    def _is_international_name(self, lemma: str) -> bool:
        """Return whether English uses `lemma` about as often, and not as a common word."""
        english = self._english_lexicon
        frequency = english.get_frequency(lemma)
        if not frequency or lemma in _INTERNATIONAL_NOUNS:
            return False
        is_english_name = english.get_lemma(lemma) == lemma
        has_noun_inflection = self._has_noun_inflection(lemma)
        if english.get_lemma(lemma.lower()) or has_noun_inflection:
            if not is_english_name or english.get_frequency(f"{lemma}s"):
                return False
        elif not lemma.istitle():
            return is_english_name
        # German nouns are English surnames too, but those are far rarer in English.
        is_doubtful = has_noun_inflection or not is_english_name
        min_ratio = _MIN_DOUBTFUL_ENGLISH_FREQUENCY_RATIO if is_doubtful else _MIN_ENGLISH_FREQUENCY_RATIO
        return frequency > min_ratio * self._lexicon.get_frequency(lemma)

    def _has_noun_inflection(self, lemma: str) -> bool:
        return any(self._lexicon.get_lemma(lemma + ending) == lemma for ending in _NOUN_ONLY_ENDINGS)


def mark_surnames(tokens: list[Token]) -> list[Token]:
    """Return `tokens` with a noun after a title marked as a name, unless a determiner precedes the title."""
    return [
        token._replace(lemma=token.text, pos="name") if _is_surname(tokens, index) else token
        for index, token in enumerate(tokens)
    ]


def _is_surname(tokens: list[Token], index: int) -> bool:
    if index == 0 or tokens[index - 1].text not in _TITLES or tokens[index].pos != "noun":
        return False
    title = tokens[index - 1]
    # Only an abbreviation has a period before the space.
    is_adjacent = tokens[index].start - title.end == (2 if title.text in {"Dr", "Prof"} else 1)
    return is_adjacent and (index == 1 or tokens[index - 2].pos not in {"determiner", "adjective"})
