"""Polish words, from Morfeusz's analyses ranked by the frequency of their lemmas."""

import re
from collections.abc import Mapping
from functools import partial

from morfeusz2 import Morfeusz

from couplet.linguistics.analyzers.candidates import Candidate, Tag
from couplet.linguistics.analyzers.lexicon import UNLISTED_FREQUENCY
from couplet.linguistics.analyzers.tagger import Syntax, Tagger
from couplet.linguistics.frequency import get_word_frequencies
from couplet.linguistics.tokens import Analyzer

_SYNTAX = Syntax(
    lang="pl",
    closed_words={
        "pronoun": "to co kto nic coś ktoś ja ty on ona ono my wy oni one jego jej ich go mu się",
        "conjunction": "i a ale że bo czy lub albo jak oraz więc",
        "particle": "nie tak no też",
        "preposition": "w z na do o od po za przez dla przy bez u pod nad przed",
        "finite": "ma,mam,mamy,mają>mieć",
        "interjection": "dziękuję cześć",
    },
    extra_analyses={"adverb": "może"},
    verb_roles={"być": "copula", "zostać": "copula"},
    transitions={"noun": {"noun": 0.8}, "adjective": {"noun": 2.5}},
)
_TAGS: Mapping[str, Tag] = {
    **dict.fromkeys(["subst", "depr", "ger"], "noun"),
    **dict.fromkeys(["adj", "adja", "adjp", "adjc"], "adjective"),
    **dict.fromkeys(["adv", "pred"], "adverb"),
    **dict.fromkeys(["fin", "praet", "impt", "imps", "bedzie", "cond", "winien"], "finite"),
    "inf": "infinitive",
    **dict.fromkeys(["pact", "ppas"], "participle"),
    **dict.fromkeys(["pcon", "pant"], "gerund"),
    "num": "number",
    **dict.fromkeys(["ppron12", "ppron3", "siebie"], "pronoun"),
    "prep": "preposition",
    **dict.fromkeys(["conj", "comp"], "conjunction"),
    "part": "particle",
    "interj": "interjection",
}
_RARE_WORD_CLASSES = frozenset({"impt", "depr", "brev", "interj", "frag", "adja"})
_VERBAL_NOUN_ENDING = re.compile("(?<=[nc]i)(?:e|a|u|em|om|ami|ach)$")


def create_analyzer() -> Analyzer:
    """Load the Polish analyzer."""
    # "composite" keeps a past tense and its personal ending in one segment.
    morfeusz = Morfeusz(generate=False, praet="composite")
    return Tagger(_SYNTAX, partial(_find_candidates, morfeusz)).analyze


def _find_candidates(
    morfeusz: Morfeusz, spelling: str, is_capital_distinctive: bool
) -> list[Candidate]:
    head, hyphen, last_part = spelling.rpartition("-")
    candidates = [
        _create_candidate(last_part, lemma, tags, word_types, labels, is_capital_distinctive)
        for start, _, (_, lemma, tags, word_types, labels) in morfeusz.analyse(last_part)
        if start == 0 and tags != "ign"
    ]
    if not candidates:
        is_name = spelling[0].isupper()
        return [Candidate(spelling, "name" if is_name else "unknown")]
    return [Candidate(head + hyphen + item.lemma, item.tag, item.weight) for item in candidates]


def _create_candidate(
    spelling: str,
    lemma: str,
    tags: str,
    word_types: list[str],
    labels: list[str],
    is_capital_distinctive: bool,
) -> Candidate:
    # A colon separates a lemma from its homonym index, and a word class from its features.
    lemma = lemma.partition(":")[0] or spelling
    word_class = tags.partition(":")[0]
    if word_class == "ger":
        lemma = _VERBAL_NOUN_ENDING.sub("e", spelling.lower().replace("ń", "nie"))
    weight = get_word_frequencies("pl").get(lemma.lower(), UNLISTED_FREQUENCY)
    if labels or word_class in _RARE_WORD_CLASSES:
        weight *= 0.05
    if lemma[0].isupper() and "nazwa_pospolita" not in word_types:
        return Candidate(lemma, "name", weight * (10 if is_capital_distinctive else 0.1))
    return Candidate(lemma, _TAGS.get(word_class, "unknown"), weight)
