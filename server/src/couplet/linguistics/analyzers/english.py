"""English words; a contraction or a possessive is one token with the lemma of its first part."""

import re
from functools import partial

from couplet.linguistics.analyzers.candidates import Candidate
from couplet.linguistics.analyzers.inflection import Inflection, SuffixRules
from couplet.linguistics.analyzers.lexicon import Lexicon
from couplet.linguistics.analyzers.morphology import Morphology
from couplet.linguistics.analyzers.tagger import Collocation, Syntax, Tagger
from couplet.linguistics.analyzers.words import compile_hyphen_splitting_pattern
from couplet.linguistics.tokens import Analyzer

_SYNTAX = Syntax(
    lang="en",
    word_pattern=compile_hyphen_splitting_pattern(r"\p{L}|re|co|ex|non|anti|pre|post|semi|mid"),
    closed_words={
        "determiner": """the a an>a my your his her its our their every each no some any another this these
            those that?""",
        "preverbal_pronoun": """i,i'll,i'd>I you,you'll,you'd>you he,he'll,he'd>he it? she,she'll,she'd>she
            we,we'll,we'd>we they,they'll,they'd>they who""",
        "pronoun": """me him her us them it it'll>it this that these those what which something anything
            nothing everything someone anyone everyone somebody nobody everybody all i'm,i've>I
            you're,you've>you we're,we've>we they're,they've>they he's>he she's>she it's>it that's>that
            there's>there what's>what who's>who""",
        "preposition": """of in on at by for with from to into about over under through between without
            during against""",
        "infinitive_marker": "to",
        "conjunction": "and or but if because that than as when while although where after before",
        "adverb": """not never always often also just very too so really already now then here there how why
            again ever soon maybe more most up out""",
        "number": """zero one two three four five six seven eight nine ten eleven twelve hundred thousand
            million""",
        "adjective": "better,best>good worse,worst>bad bigger,biggest>big sorry",
        "name": "mike>Mike sam>Sam tony>Tony jimmy>Jimmy anna>Anna henry>Henry london>London japan>Japan",
        "interjection": "yes yeah oh hello hi hey okay ok thanks please wow",
        "participle": "gone>go been>be done>do",
        "finite": """am,is,are,was,were,isn't,aren't,wasn't,weren't,ain't>be has>have
            hasn't,haven't,hadn't>have does,did,don't,doesn't,didn't>do can't,cannot>can won't>will
            could,couldn't>could would,wouldn't>would should,shouldn't>should shall must might let's>let
            gonna>go wanna>want gotta>get dunno>know gimme>give lemme>let c'mon>come""",
    },
    extra_analyses={"finite": "can will may", "preposition": "like", "adverb": "well still back"},
    collocations=[
        Collocation(
            {"finite": "found>find thought>think won>win"},
            after=r"i|you|s?he|we|they|\w+'(?:ve|d)|ha(?:s|ve|d)",
        ),
        Collocation({"adverb": "left"}, after="turns?|turned|go"),
    ],
    number_pattern="(?:twen|thir|four|for|fif|six|seven|eigh|nine)(?:teen|ty)",
    roles={
        "degree_adverb": "very",
        "auxiliary": "have",
        "copula": "be",
        "modal": "can could will would shall should may might must do",
    },
    transitions={
        "noun": {"noun": 1, "adjective": 0.3},
        "name": {"noun": 1},
        "preposition": {"infinitive": 0.02, "gerund": 3},
        "determiner": {"infinitive": 0.01, "participle": 0.5, "gerund": 0.05},
        "participle": {"noun": 1},
        "adjective": {"noun": 3, "finite": 0.2, "gerund": 0.3, "infinitive": 0.1},
        "copula": {"infinitive": 0.05, "adjective": 6},
        "auxiliary": {"infinitive": 0.05},
    },
)
_IRREGULAR_PAST_TENSES = {
    "ought": "ink ight",
    "ound": "ind",
    "eft": "eave",
    "elt": "eel",
    "^fell": "fall",
    "o(se|ke|re|ve)": r"i\1 ea\1",
    "oke": "eak",
    "(?<=[bl])it": "ite ight",
    "ot": "oot",
}
_INFLECTION = Inflection(
    verb_probes=SuffixRules({"e?": "ing ed", "(?<=[ey])": "ing", "([^aeiouwy])": r"\1\1ing"}),
    verb_relatives=SuffixRules(
        {"s": "", "es|ed|ing": " e", "ie[sd]": "y", r"(.)\1(?:ed|ing)": r"\1"} | _IRREGULAR_PAST_TENSES
    ),
    verb_tags={
        "gerund": ".*ing",
        "participle": ".*(?:[dtn]|ne|ade|un[gk])",
        "finite": ".*(?<!ing)",
    },
    singulars=SuffixRules({"(?<!s)s": "", "(?<=[sxho])es": "", "ies": "y", "ves": "f fe"}),
    plurals=SuffixRules({"(?<!s)": "s", "(?<=[sxh])": "es", "y": "ies"}),
    adjective_bases=SuffixRules(),
    adjective_probes=SuffixRules({"": "ly ness", "y": "ily iness", "e?": "est", "([dgnt])": r"\1\1est"}),
    adjective_pattern=".{3,}(?:ous|ful|less|ive|[ai]ble|ical|ic|ish)",
    adverb_pattern=".{2,}(?:[^iplb]|[au]l|[ai]b|[srdkp]i)ly",
    participle_adjective_share=0.05,
    infinitive_share=0,
    is_infinitive_finite=True,
)
# The participles of verbs of feeling are mostly adjectives with entries of their own.
_PARTICIPIAL_ADJECTIVE = re.compile(
    "(?:amaz|annoy|bor|charm|concern|confus|depress|disappoint|embarrass|excit|exhaust|fascinat"
    "|frighten|frustrat|interest|pleas|relax|satisfy?i?|scar|shock|surpris|tir|worri)(?:ed|ing)"
)
# English capitalizes these common words, which have levels unlike names.
_CAPITALIZED_COMMON_WORD = re.compile(
    r"(?P<lemma>[A-Z][a-z]+day|(?:Jan|Febr)uary|March|April|June|July|August|[A-Z][a-z]+[mo]ber"
    r"|[A-Z][a-z]{2,}(?:ish|ese|ican|pean|[ls]ian)|Mom|Mum|Dad|Mommy|Daddy|Grandma|Grandpa"
    r"|French|German|Dutch|Greek|Arabic)s?"
)
_DROPPED_G = re.compile("(?i)((?:no|some|any|every)thin|(?:do|go|be|com|look|talk|gett|try|say)in)")


def create_analyzer() -> Analyzer:
    """Load the English analyzer."""
    morphology = Morphology(Lexicon("en"), _INFLECTION)
    return Tagger(_SYNTAX, partial(_find_candidates, morphology)).analyze


def _find_candidates(morphology: Morphology, spelling: str, is_capital_distinctive: bool) -> list[Candidate]:
    spelling = re.sub("(?i)'(?:s|ll|d|ve|re)$", "", spelling)
    if match := _DROPPED_G.fullmatch(spelling):
        spelling = f"{match[1]}g"
    if is_capital_distinctive and (match := _CAPITALIZED_COMMON_WORD.fullmatch(spelling)):
        return [Candidate(match["lemma"], "noun"), Candidate(match["lemma"], "adjective")]
    if _PARTICIPIAL_ADJECTIVE.fullmatch(spelling.lower()):
        candidates = morphology.find_common_candidates(spelling.lower())
        weight = 3 * sum(candidate.weight for candidate in candidates)
        return [*candidates, Candidate(spelling.lower(), "adjective", weight)]
    return morphology.find_candidates(spelling, is_capital_distinctive)
