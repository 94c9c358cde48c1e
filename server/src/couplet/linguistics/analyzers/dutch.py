"""Dutch words."""

import re
from functools import partial

from couplet.linguistics.analyzers.candidates import PARTS_OF_SPEECH, VERB_TAGS, Candidate
from couplet.linguistics.analyzers.inflection import Inflection, SuffixRules
from couplet.linguistics.analyzers.lexicon import Lexicon
from couplet.linguistics.analyzers.morphology import Morphology
from couplet.linguistics.analyzers.separable_verbs import SeparableVerbAnalyzer
from couplet.linguistics.analyzers.tagger import Collocation, Syntax, Tagger
from couplet.linguistics.tokens import Analyzer

_PARTICLES = """aan achter af bekend bezig bij binnen buiten deel dicht door gelijk goed in klaar kwijt
    langs los mee gebruik vorm mis na neer om onder op open over plaats rond samen schoon stil tegen terecht
    terug thuis toe uit vast voor voort vooruit vrij weg"""
_SYNTAX = Syntax(
    lang="nl",
    closed_words={
        "determiner": """de het een deze die dit dat mijn jouw uw haar ons,onze>ons hun geen zo'n
            elk,elke>elk ieder,iedere>ieder alle je?""",
        "preverbal_pronoun": "ik jij hij zij ze wij we men het?",
        "pronoun": """je u jullie me mij jou hem haar ons hen zich het dit dat die wat wie iets niets alles
            iemand niemand iedereen elkaar da's>dat sommige sommigen degene""",
        "preposition": """van in op aan met voor naar bij uit over door om tot tegen onder tussen zonder na
            tijdens volgens sinds achter per langs""",
        "infinitive_marker": "te",
        # A preposition without an object stands before the verbs at the end of its clause.
        "particle": "aan? op? uit? in? over? voor? van? door? bij?",
        "conjunction": "en of maar want dat als omdat toen terwijl dan hoewel",
        "adverb": """niet ook nog al wel nu hier daar er zo toch altijd nooit vaak heel erg waar hoe waarom
            misschien even eens alleen meer af mee toe terug te? graag vandaag gisteren
            eerst zelfs vervolgens steeds soms
            weer veel pas eveneens netjes""",
        "noun": "haar? weer? internet reden",
        "adjective": "ander,andere>ander eerste vierde laatste nodig",
        "infinitive": "hebben weten rijden",
        "number": "nul één",
        "interjection": "ja nee hallo hoi bedankt sorry oké oeps eh",
        "finite": "is,ben,bent,was,waren>zijn kan>kunnen wil>willen at>eten las>lezen",
    },
    extra_analyses={"determiner": "zijn", "adverb": "weg"},
    collocations=[
        # A bare stem before one of these words is an imperative.
        Collocation(
            {"finite": "wacht>wachten laat>laten kijk>kijken dank>danken"},
            before="even|eens|maar|me|mij|ons|hem|je|u",
        ),
        Collocation({"finite": "spijt>spijten"}, after="het|dat"),
    ],
    number_pattern=(
        "(?:(?:een(?=en)|twee|drie|vier|vijf|zes|zeven|acht|negen|tien|elf|twaalf|(?:der|veer)tien"
        "|(?:twin|der|veer|vijf|zes|zeven|tach|negen)tig|honderd|duizend)(?:[eë]n(?=.+tig))?)+"
    ),
    roles={
        "degree_adverb": "heel erg",
        "auxiliary": "hebben",
        "copula": "zijn worden",
        "modal": "kunnen zullen willen moeten mogen laten",
    },
    transitions={
        "noun": {"noun": 0.4, "infinitive": 1.5, "participle": 1.5, "adjective": 0.6},
        "preposition": {"infinitive": 0.1, "finite": 0.05},
        "particle": {**dict.fromkeys(PARTS_OF_SPEECH, 0.1), "infinitive": 6, "participle": 6},
        "determiner": {"adjective": 3, "participle": 1},
        "adjective": {"noun": 3, "finite": 0.4},
        "infinitive": {"finite": 0.5},
        "participle": {"finite": 1, "infinitive": 2, "noun": 1.5},
        "finite": {"preverbal_pronoun": 5},
        "auxiliary": {"participle": 5},
        "modal": {"noun": 0.6},
    },
)
_LONG_VOWEL = r"([aeou])\1"
_INFLECTION = Inflection(
    verb_probes=SuffixRules(
        {
            "(?<=[^aeiou])en": "t de te den ten",
            r"([^aeiou])\1en": r"\1t \1de \1te \1ten",
            "(?<![aeiou])([aeou])([^aeiou])en": r"\1\1\2t \1\1\2de \1\1\2te",
            "(?<![aeiou])([aeou])ven": r"\1\1ft",
            "(?<![aeiou])([aeou])zen": r"\1\1st",
            "ven": "ft",
            "zen": "st",
            "(?<=[^aeiou])ten": "tend tende",
            "en": "end ende",
            "(?<=[aeiou]{2})n|(?<=ij)n": "t nde",
            "(?<=[aeiou]i)en": "t de",
        }
    ),
    paradigm_share=1.5,
    verb_relatives=SuffixRules(
        {
            "(?:(?<=[aeiou][eiu][^aeiou])|(?<=[^aeiou]{2})|(?<=[eo]ei|aai|ooi))t?": "en",
            "(?<!e)": "t",
            f"{_LONG_VOWEL}([^aeiou])t?": r"\1\2en",
            "(?<![aeiou])([aeiou])([^aeiou])": r"\1\2\2en",
            "ende?": "en",
            "(?<=..[dt])e": "",
            "(?<=[gt])aat": "aan",
        }
    ),
    verb_tags={
        "participle": "(?:.*ge|be|ver|ont|her|er).{2,}(?:[dt]e?|en)|.*ende?",
        "finite": "(?!.*ge.{3}|.*ende?$).*",
    },
    singulars=SuffixRules(
        {
            "en|'?s|n": "",
            r"([^aeiou])\1en": r"\1",
            "(?<![aeiou])([aeou])([^aeiou])en": r"\1\1\2",
            "ven": "f",
            "zen": "s",
            "heden": "heid",
        }
    ),
    plurals=SuffixRules({"": "en s je", "([^aeiou])": r"\1\1en"}),
    adjective_bases=SuffixRules(
        {
            "e": "",
            r"([^aeiou])\1e": r"\1",
            "(?<![aeiou])([aeou])([^aeiou])e": r"\1\1\2",
            "ve": "f",
            "ze": "s",
            "ële": "eel",
        }
    ),
    adjective_probes=SuffixRules({"": "ste ere heid"}),
    adjective_pattern=".{2,}(?:ig|lijk|isch|baar|zaam|loos|ief|eel|aal|air|eus)",
    adverb_pattern="(?:daar|hier|waar|er)(?:aan|bij|door|in|mee|na|om|op|over|uit|van|voor)",
    participle_adjective_share=0.1,
    has_compounds=True,
    infinitive_share=1.5,
    is_infinitive_finite=True,
)
# An adjective of origin is capitalized like a name.
_ADJECTIVE_OF_ORIGIN = re.compile("[A-Z].{2,}(?:se|sche)")
_FEMININE_AGENT = re.compile(".{3,}[glprk]sters?")
# The lexicon lists the singular of a diminutive under its base word, but not the plural.
_DIMINUTIVE_PLURAL = re.compile("(.{3,}je)s")
_STEM_INFINITIVES = SuffixRules({"(?<!t)": "en", f"{_LONG_VOWEL}([^aeiout])": r"\1\2en"})
_BARE_STEM_WEIGHT = 0.1
_TAGS_AFTER_PARTICLE = VERB_TAGS | {"infinitive_marker", "preposition", "conjunction"}


def create_analyzer() -> Analyzer:
    """Load the Dutch analyzer."""
    morphology = Morphology(Lexicon("nl"), _INFLECTION)
    return SeparableVerbAnalyzer(
        tagger=Tagger(_SYNTAX, partial(_find_candidates, morphology)),
        particles=frozenset(_PARTICLES.split()),
        is_verb=morphology.is_verb,
        is_particle_position=lambda next_word: next_word.tag in _TAGS_AFTER_PARTICLE,
    )


def _find_candidates(morphology: Morphology, spelling: str, is_capital_distinctive: bool) -> list[Candidate]:
    if is_capital_distinctive and _ADJECTIVE_OF_ORIGIN.fullmatch(spelling):
        base = re.sub("(?<=[^aeiou]e)se$", "ese", spelling)
        return [Candidate(base.removesuffix("e"), "adjective")]
    form = spelling.lower()
    if _FEMININE_AGENT.fullmatch(form):
        return [Candidate(form.removesuffix("s"), "noun")]
    if diminutive := _DIMINUTIVE_PLURAL.fullmatch(form):
        spelling = spelling[: diminutive.end(1)]
    # The bare stem is a verb only next to ik or je, or in an imperative.
    return [
        candidate._replace(weight=candidate.weight * _BARE_STEM_WEIGHT)
        if candidate.tag == "finite" and candidate.lemma in _STEM_INFINITIVES.apply(form)
        else candidate
        for candidate in morphology.find_candidates(spelling, is_capital_distinctive)
    ]
