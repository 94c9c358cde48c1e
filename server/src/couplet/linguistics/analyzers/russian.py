"""Russian words, from pymorphy3's analyses ranked by the frequency of their lemmas."""

from collections import defaultdict
from collections.abc import Mapping
from functools import lru_cache, partial
from itertools import zip_longest

from pymorphy3 import MorphAnalyzer
from pymorphy3.analyzer import Parse

from couplet.linguistics.analyzers.candidates import Candidate, Tag
from couplet.linguistics.analyzers.lexicon import UNLISTED_FREQUENCY
from couplet.linguistics.analyzers.tagger import Collocation, Syntax, Tagger, create_token
from couplet.linguistics.analyzers.words import compile_hyphen_splitting_pattern
from couplet.linguistics.frequency import get_word_frequencies
from couplet.linguistics.normalization import normalize_key
from couplet.linguistics.tokens import Analyzer, Token

# These are not short adjectives to a learner, even as the predicate.
_INVARIABLE_ADVERBS = "уже потом больше меньше хорошо конечно точно действительно возможно дальше позже"
_SYNTAX = Syntax(
    lang="ru",
    word_pattern=compile_hyphen_splitting_pattern(
        bound_prefixes=r"\p{L}|по|во|из|кое|экс|вице|пол|чуть", bound_suffixes="то|либо|нибудь|ка|таки"
    ),
    closed_words={
        "pronoun": "это всё все его её их",
        "preverbal_pronoun": "я ты он она мы вы они",
        "adverb": _INVARIABLE_ADVERBS,
        "adjective": """должен,должна,должно,должны>должен рад,рада,рады>рад
            уверен,уверена,уверены>уверенный""",
        "noun": """г,гг>год ч>час мин>минута руб>рубль шт>штука ул>улица тыс>тысяча км>километр см>сантиметр
            кг>килограмм мг>миллиграмм мл>миллилитр деньги,денег,деньгам,деньгами,деньгах>деньги""",
        "finite": "есть>быть кажется>казаться значит>значить",
        "infinitive": "есть?",
        "interjection": "спасибо привет пожалуйста",
    },
    collocations=[
        Collocation({"finite": "еду>ехать лечу>лететь"}, before="во?|на|к|домой|туда"),
        Collocation({"finite": "села>сесть"}, after="я|ты|она", before="на|в|за|рядом"),
        Collocation({"finite": "стоит>стоять"}, before="на|в|у|перед|под|рядом|около|возле|там|здесь"),
    ],
    roles={"copula": "быть", "modal": "хотеть мочь любить"},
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
_FREQUENCY_EXPONENT = 0.2
_MIN_PREDICATE_SCORE = 0.1


def create_analyzer() -> Analyzer:
    """Load the Russian analyzer."""
    morphology = MorphAnalyzer()
    return partial(_analyze, morphology, Tagger(_SYNTAX, partial(_find_candidates, morphology)))


def _analyze(morphology: MorphAnalyzer, tagger: Tagger, text: str) -> list[Token]:
    """Read an adverb as a short adjective when it is the only predicate of its clause."""
    tokens = []
    for clause in tagger.tag_clauses(text):
        has_predicate = any(
            item.tag in {"finite", "participle", "gerund"} and item.lemma != "быть" for _, item in clause
        )
        for (word, candidate), following in zip_longest(clause, clause[1:]):
            is_modifier = following is not None and following[1].tag in {"adjective", "adverb"}
            is_predicate = candidate.tag == "adverb" and not (has_predicate or is_modifier)
            adjective = _find_short_adjective(morphology, candidate.lemma) if is_predicate else None
            tokens.append(create_token(word, adjective or candidate))
    return tokens


@lru_cache(maxsize=1024)
def _find_short_adjective(morphology: MorphAnalyzer, adverb: str) -> Candidate | None:
    if adverb in _INVARIABLE_ADVERBS.split():
        return None
    parses = morphology.parse(adverb)
    predicate_score = sum(parse.score for parse in parses if parse.tag.POS in {"ADJS", "PRED"})
    adjective = next((parse for parse in parses if parse.tag.POS == "ADJS"), None)
    if adjective is None or predicate_score < _MIN_PREDICATE_SCORE:
        return None
    return Candidate(adjective.normal_form, "adjective")


def _find_candidates(
    morphology: MorphAnalyzer, spelling: str, is_capital_distinctive: bool
) -> list[Candidate]:
    frequencies = get_word_frequencies("ru")
    unstressed_spelling = spelling.replace("\u0301", "") or spelling
    parses = morphology.parse(unstressed_spelling)
    is_unlisted = not parses[0].is_known and normalize_key(spelling, "ru") not in frequencies
    if is_unlisted and spelling.istitle() and "-" not in spelling:
        # The paradigm that pymorphy3 guesses for a foreign name is usually wrong.
        return [Candidate(unstressed_spelling, "name")]
    weights: defaultdict[tuple[str, Tag], float] = defaultdict(float)
    for parse in parses:
        tag = _get_tag(parse, spelling, is_capital_distinctive)
        lemma = parse.normal_form
        frequency = frequencies.get(normalize_key(lemma, "ru"), UNLISTED_FREQUENCY)
        weight = (parse.score + 0.001) * frequency**_FREQUENCY_EXPONENT
        if tag == "noun" and spelling.lower() != lemma and lemma.endswith("ие"):
            # The dictionary files счастье and its like under an obsolete spelling.
            lemma = max(lemma, f"{lemma[:-2]}ье", key=lambda item: frequencies.get(item, 0))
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
    if "Prnt" in parse.tag:
        return "adverb"
    if "Apro" in parse.tag:
        return "determiner"
    return _TAGS.get(parse.tag.POS, "unknown")
