"""Russian words, from pymorphy3's analyses ranked by the frequency of their lemmas."""

from collections import defaultdict
from collections.abc import Mapping
from functools import partial

from pymorphy3 import MorphAnalyzer
from pymorphy3.analyzer import Parse

from couplet.linguistics.analyzers.candidates import Candidate, Tag
from couplet.linguistics.analyzers.lexicon import UNLISTED_FREQUENCY
from couplet.linguistics.analyzers.tagger import Syntax, Tagger
from couplet.linguistics.frequency import get_word_frequencies
from couplet.linguistics.normalization import normalize_key
from couplet.linguistics.tokens import Analyzer

_SYNTAX = Syntax(
    lang="ru",
    closed_words={
        "pronoun": "это всё все его её их",
        "preverbal_pronoun": "я ты он она мы вы они",
        "adverb": "уже потом",
        "interjection": "спасибо привет пожалуйста",
    },
    transitions={"noun": {"noun": 0.7}, "preverbal_pronoun": {"noun": 0.3, "adjective": 0.5}},
)
_TAGS: Mapping[str | None, Tag] = {
    "NOUN": "noun",
    **dict.fromkeys(["ADJF", "ADJS", "COMP"], "adjective"),
    "VERB": "finite",
    "INFN": "infinitive",
    **dict.fromkeys(["PRTF", "PRTS"], "participle"),
    "GRND": "gerund",
    "NUMR": "number",
    **dict.fromkeys(["ADVB", "PRED"], "adverb"),
    "NPRO": "pronoun",
    "PREP": "preposition",
    "CONJ": "conjunction",
    "PRCL": "particle",
    "INTJ": "interjection",
}
_NAME_GRAMMEMES = frozenset({"Name", "Surn", "Patr", "Geox", "Orgn", "Trad"})
_FREQUENCY_EXPONENT = 0.3


def create_analyzer() -> Analyzer:
    """Load the Russian analyzer."""
    return Tagger(_SYNTAX, partial(_find_candidates, MorphAnalyzer())).analyze


def _find_candidates(
    morphology: MorphAnalyzer, spelling: str, is_capital_distinctive: bool
) -> list[Candidate]:
    frequencies = get_word_frequencies("ru")
    unstressed_spelling = spelling.replace("\u0301", "") or spelling
    weights: defaultdict[tuple[str, Tag], float] = defaultdict(float)
    for parse in morphology.parse(unstressed_spelling):
        tag = _get_tag(parse, spelling, is_capital_distinctive)
        lemma = parse.normal_form
        frequency = frequencies.get(normalize_key(lemma, "ru"), UNLISTED_FREQUENCY)
        weight = (parse.score + 0.001) * frequency**_FREQUENCY_EXPONENT
        if tag == "name":
            lemma = lemma.title()
            weight *= 10 if is_capital_distinctive else 1 if spelling[0].isupper() else 0.05
        weights[lemma, tag] += weight
    return [Candidate(lemma, tag, weight) for (lemma, tag), weight in weights.items()]


def _get_tag(parse: Parse, spelling: str, is_capital_distinctive: bool) -> Tag:
    if parse.tag.grammemes & _NAME_GRAMMEMES:
        return "name"
    if not parse.is_known and is_capital_distinctive:
        return "name"
    if "LATN" in parse.tag and spelling[0].isupper():
        return "name"
    if "Apro" in parse.tag:
        return "determiner"
    return _TAGS.get(parse.tag.POS, "unknown")
