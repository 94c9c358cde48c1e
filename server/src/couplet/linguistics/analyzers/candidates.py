"""The possible analyses of a word, before its context selects one."""

from collections.abc import Mapping
from typing import Literal, NamedTuple

from couplet.linguistics.tokens import PartOfSpeech

Tag = Literal[
    "noun",
    "name",
    "number",
    "adjective",
    "adverb",
    "finite",
    "infinitive",
    "participle",
    "gerund",
    "determiner",
    "preposition",
    "pronoun",
    "preverbal_pronoun",
    "infinitive_marker",
    "particle",
    "conjunction",
    "interjection",
    "unknown",
]
VERB_TAGS: frozenset[Tag] = frozenset({"finite", "infinitive", "participle", "gerund"})
PARTS_OF_SPEECH: Mapping[Tag, PartOfSpeech | None] = {
    **dict.fromkeys(VERB_TAGS, "verb"),
    "noun": "noun",
    "name": "name",
    "number": "number",
    "adjective": "adjective",
    "adverb": "adverb",
    "determiner": "determiner",
    "preposition": "adposition",
    "pronoun": "pronoun",
    "preverbal_pronoun": "pronoun",
    "infinitive_marker": "particle",
    "particle": "particle",
    "conjunction": "conjunction",
    "interjection": "interjection",
    "unknown": None,
}


class Candidate(NamedTuple):
    """One analysis of a word; `weight` is its likelihood relative to the word's other analyses."""

    lemma: str
    tag: Tag
    weight: float = 1.0


def parse_word_table(table: Mapping[Tag, str]) -> dict[str, list[Candidate]]:
    """Return the candidates of each form in `table`, whose values are space-separated entries.

    An entry is `form`, which is its own lemma, or `form,form>lemma`. A trailing `?` marks an
    analysis as much less likely than the form's others.
    """
    candidates: dict[str, list[Candidate]] = {}
    for tag, entries in table.items():
        for entry in entries.split():
            forms, _, lemma = entry.rstrip("?").partition(">")
            weight = 0.1 if entry.endswith("?") else 1.0
            for form in forms.split(","):
                candidates.setdefault(form, []).append(Candidate(lemma or form, tag, weight))
    return candidates
