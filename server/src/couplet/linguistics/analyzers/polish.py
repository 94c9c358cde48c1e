"""Polish words, from Morfeusz's analyses ranked by the frequency of their lemmas."""

from collections.abc import Mapping
from typing import NamedTuple

from morfeusz2 import Morfeusz

from couplet.linguistics.analyzers.candidates import Candidate, Tag
from couplet.linguistics.analyzers.lexicon import UNLISTED_FREQUENCY
from couplet.linguistics.analyzers.tagger import Collocation, Syntax, Tagger
from couplet.linguistics.analyzers.words import compile_hyphen_splitting_pattern
from couplet.linguistics.frequency import get_word_frequencies
from couplet.linguistics.tokens import Analyzer

_SYNTAX = Syntax(
    lang="pl",
    word_pattern=compile_hyphen_splitting_pattern(),
    closed_words={
        "pronoun": "to co kto nic coś ktoś ja ty on ona ono my wy oni one jego jej ich go mu się",
        "conjunction": "i a ale że bo czy lub albo jak oraz więc",
        "particle": "nie tak no też",
        "preposition": "w z na do o od po za przez dla przy bez u pod nad przed",
        "finite": "ma,mam,mamy,mają>mieć",
        "determiner": "wszyscy,wszystkie,wszystkich>wszyscy wszystko",
        "adverb": "dziś dzisiaj jutro wczoraj kiedyś gdzieś razem mniej>mało więcej>dużo",
        "interjection": "dziękuję cześć",
    },
    collocations=[Collocation({"finite": "je>jeść"}, after="on|ona|nie", before="śniadanie|obiad|kolację")],
    roles={"copula": "być zostać"},
    transitions={"noun": {"noun": 0.8}, "adjective": {"noun": 2.5}},
)
_TAGS: Mapping[str, Tag] = {
    **dict.fromkeys(["subst", "depr", "ger", "brev"], "noun"),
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
_WORD_CLASS_WEIGHTS = {
    **dict.fromkeys(["impt", "depr", "brev", "interj", "frag", "adja", "adjc"], 0.01),
    "ger": 0.02,
    "fin": 3,
    "praet": 3,
}
_INITIAL_IMPERATIVE_FACTOR = 100
_RARE_FEATURE = "voc"


class _Analysis(NamedTuple):
    lemma: str
    word_class: str
    is_name: bool
    is_rare: bool


class _PolishMorphology:
    def __init__(self) -> None:
        # "composite" keeps a past tense and its personal ending in one segment.
        self._morfeusz = Morfeusz(generate=False, praet="composite")
        self._frequencies = get_word_frequencies("pl")

    def find_candidates(self, spelling: str, is_capital_distinctive: bool) -> list[Candidate]:
        # Morfeusz knows an abbreviation only with its period.
        analyses = self._analyze(spelling) or self._analyze(f"{spelling}.")
        if not analyses or "-" in spelling:
            return [Candidate(spelling, "name" if spelling[0].isupper() else "unknown")]
        name_weight = 10 if is_capital_distinctive else 0.1
        # An imperative usually starts its sentence, where it looks like a surname.
        is_sentence_start = spelling[0].isupper() and not is_capital_distinctive
        imperatives = [
            Candidate(analysis.lemma, "finite", self._weigh(analysis) * _INITIAL_IMPERATIVE_FACTOR)
            for analysis in analyses
            if is_sentence_start and analysis.word_class == "impt"
        ]
        return imperatives + [
            Candidate(analysis.lemma, "name", self._weigh(analysis) * name_weight)
            if analysis.is_name
            else Candidate(analysis.lemma, _TAGS.get(analysis.word_class, "unknown"), self._weigh(analysis))
            for analysis in analyses
        ]

    def _analyze(self, spelling: str) -> list[_Analysis]:
        # A colon separates a lemma from its homonym index, and a word class from its features.
        analyses = (
            _Analysis(
                lemma=lemma.partition(":")[0].replace("_", " ") or spelling,
                word_class=tags.partition(":")[0],
                is_name=lemma[0].isupper() and "nazwa_pospolita" not in word_types,
                is_rare=bool(labels) or _RARE_FEATURE in tags.split(":"),
            )
            for start, _, (_, lemma, tags, word_types, labels) in self._morfeusz.analyse(spelling)
            if start == 0 and tags != "ign"
        )
        return list(dict.fromkeys(analyses))

    def _weigh(self, analysis: _Analysis) -> float:
        weight = self._frequencies.get(analysis.lemma.lower(), UNLISTED_FREQUENCY)
        weight *= _WORD_CLASS_WEIGHTS.get(analysis.word_class, 1)
        if analysis.is_rare:
            weight *= 0.05
        if analysis.word_class in {"subst", "adj"} and self._is_inflected_form(analysis):
            weight *= 0.05
        return weight

    def _is_inflected_form(self, analysis: _Analysis) -> bool:
        """Return whether the lemma owes its frequency to being a form of another common word."""
        min_frequency = 0.1 * self._frequencies.get(analysis.lemma, 0)
        return any(
            other.lemma != analysis.lemma
            and other.word_class in {"subst", "adj", "pact", "ppas", "praet"}
            and not other.is_rare
            and self._frequencies.get(other.lemma, 0) > min_frequency
            for other in self._analyze(analysis.lemma)
        )


def create_analyzer() -> Analyzer:
    """Load the Polish analyzer."""
    return Tagger(_SYNTAX, _PolishMorphology().find_candidates).analyze
