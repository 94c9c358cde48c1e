"""Swedish words."""

import re
from functools import partial

from couplet.linguistics.analyzers.candidates import VERB_TAGS, Candidate
from couplet.linguistics.analyzers.inflection import Inflection, SuffixRules
from couplet.linguistics.analyzers.lexicon import Lexicon
from couplet.linguistics.analyzers.morphology import Morphology
from couplet.linguistics.analyzers.tagger import Collocation, Syntax, Tagger
from couplet.linguistics.tokens import Analyzer

_SYNTAX = Syntax(
    lang="sv",
    closed_words={
        "determiner": """en ett>en den det de denna,detta,dessa>denna min,mitt,mina>min varje
            din,ditt,dina>din sin,sitt,sina>sin vår,vårt,våra>vår hans hennes deras dess någon,några>någon
            ingen,inget,inga>ingen samma""",
        "preverbal_pronoun": "jag du han hon vi ni man som det de den detta dessa",
        "pronoun": """mig,mej>mig dig,dej>dig sig honom henne oss er dem vad vem något,nåt>något nån>någon
            allt alla detta ingenting""",
        "preposition": """i på av till för med om från vid under över efter mot mellan genom utan hos inom
            ur åt enligt""",
        "infinitive_marker": "att",
        "conjunction": "och eller men att om när eftersom än som medan samt",
        "adverb": """inte också bara nu då här där så ju nog redan alltid aldrig ofta mycket hur varför
            kanske även sedan ännu ut in upp ner hem bort fram lite ganska igen dock endast alltså både mer
            mera mest därför lika vidare snart helt samman snarare sen""",
        "number": "noll",
        "interjection": "ja nej hej tack fan",
        "adjective": """kul första andra>annan sista nästa enda bra,bättre,bästa>bra
            liten,litet,lilla,små,mindre,minsta>liten sådan,sådant,sådana>sådan låg? galen""",
        "noun": "man? vår? bad? gånger>gång",
        "name": "peter>Peter emma>Emma karl>Karl sven>Sven",
        "finite": """är>vara har,hade>ha ska,skall>skola finns,fanns,finnas>finnas kan>kunna tycks>tyckas
            hoppas lyckas,lyckades>lyckas minns>minnas känns,kändes>kännas minnas mår>må
            sker>ske ler>le lär>lära satt>sitta låg>ligga bad>be vann>vinna hann>hinna""",
        "participle": "haft>ha satt>sätta?",
    },
    extra_analyses={"adverb": "var? senare först senast"},
    collocations=[
        Collocation({"finite": "åt>äta"}, after="jag|du|han|hon|vi|ni|de|dom|och"),
        Collocation({"adverb": "var"}, before=r"är|bor|finns|ligger|har|ska|kan"),
        # A bare stem before an object pronoun is an imperative.
        Collocation({"finite": "hjälp>hjälpa sätt>sätta"}, before="[md]ig|oss|er"),
    ],
    number_pattern=(
        "(?:två|tre|fyra|fem|sex|sju|åtta|nio|tio|elva|tolv|(?:tret|fjor|fem|sex|sjut|ar|nit)ton|tjugo"
        "|(?:tret|fyr|sjut|åt|nit)tio|hundra|tusen)+"
    ),
    roles={
        "degree_adverb": "ganska",
        "auxiliary": "ha",
        "copula": "vara bli",
        "modal": "kunna skola vilja måste böra få behöva",
    },
    transitions={
        "noun": {"adjective": 0.5},
        "preposition": {"infinitive": 0.02, "adjective": 2},
        "adjective": {"noun": 3, "finite": 0.4},
        "copula": {"participle": 0.1, "adjective": 5},
        "preverbal_pronoun": {"adjective": 0.3},
        "determiner": {"adjective": 3, "adverb": 1.5},
    },
)
_INFLECTION = Inflection(
    verb_probes=SuffixRules(
        {"a": "ade at ats de te t it its er", "ära": "ar är", "öra": "orde ör", "(?<=[^a])": "r dde tt vit"}
    ),
    verb_relatives=SuffixRules(
        {"a(?:r|de|t)?s?|er|[dt]es?|ts?|s|ande": "a", "(?<=[^a])r|dde|(?<=[^ä])tt": ""}
    ),
    verb_tags={"participle": ".*ts?", "infinitive": ".*as", "finite": ".*(?<![td])(?<!ts)"},
    singulars=SuffixRules(
        {
            "(?:e[nt]|[ae]r|[ae]rna|ena)s?": " e",
            "(?<=[aeo])(?:[nt]|r|rna|na)s?|s": "",
            "or(?:nas?|s)?": "a",
        }
    ),
    plurals=SuffixRules({"e?": "en et ens erna arna", "a": "an or"}),
    adjective_bases=SuffixRules({"at|ade": "ad", "[at]": "", "t": "d", "na|et": "en"}),
    adjective_probes=SuffixRules({"": "aste ast"}),
    adjective_pattern=".{2,}(?:ig|isk|ell|iv|bar|sam|lös|full|al|är)",
    adverb_pattern=".{3,}(?:ligen|vis|lunda)",
    participle_adjective_share=0.05,
    has_compounds=True,
)
_NEUTER = re.compile(".+[^ae]t")
_PAST_INFINITIVES = SuffixRules({"a?de": "a", "mde": "mma"})
_PARTICIPLE_BASES = SuffixRules(
    {"(?<=..)(?:ad|ade|at)": "ad", "(?<=..[ae]nde)": "", "(?<=[^ae][dt])a|(?<=[^ae]d)": "", "(?<!r)na": "en"}
)


def create_analyzer() -> Analyzer:
    """Load the Swedish analyzer."""
    lexicon = Lexicon("sv")
    morphology = Morphology(lexicon, _INFLECTION)
    return Tagger(_SYNTAX, partial(_find_candidates, lexicon, morphology)).analyze


def _is_verb_form(lexicon: Lexicon, form: str, infinitive: str) -> bool:
    """Return false if `form` lacks the final a that all forms of a regular verb have: mjölk, mjölka."""
    is_regular = lexicon.get_lemma(f"{infinitive}de") in {infinitive, f"{infinitive}d"}
    # The other conjugations have a present tense in -er or, after an r, the bare stem.
    has_other_conjugation = form.endswith("r") or lexicon.get_lemma(f"{infinitive[:-1]}er") == infinitive
    lacks_final_vowel = infinitive in {f"{form}a", f"{form.removesuffix('t')}a"}
    return not (lacks_final_vowel and is_regular) or has_other_conjugation


def _find_candidates(
    lexicon: Lexicon, morphology: Morphology, spelling: str, is_capital_distinctive: bool
) -> list[Candidate]:
    """Add the adverb that a neuter adjective forms and the adjective that a participle forms."""
    form = spelling.lower()
    if form.endswith("de") and lexicon.get_lemma(form) == form[:-1] and not is_capital_distinctive:
        # The lexicon files some past tenses under their participle: packade, bestämde.
        infinitive = max(_PAST_INFINITIVES.apply(form), key=lexicon.get_frequency)
        if lexicon.get_frequency(infinitive) and (form.endswith("ade") or morphology.is_verb(infinitive)):
            return [Candidate(infinitive, "finite"), Candidate(form[:-1], "adjective", 0.3)]
    candidates = [
        item
        for item in morphology.find_candidates(spelling, is_capital_distinctive)
        if item.tag not in VERB_TAGS or _is_verb_form(lexicon, form, item.lemma)
    ] or [Candidate(form, "noun")]
    likeliest = max(candidates, key=lambda candidate: candidate.weight)
    adjective = next((item for item in candidates if item.tag == "adjective"), None)
    is_neuter = likeliest.tag not in VERB_TAGS and _NEUTER.fullmatch(form)
    if is_neuter and adjective and adjective.lemma != form:
        weight = sum(candidate.weight for candidate in candidates)
        return [Candidate(adjective.lemma, "adjective", weight), Candidate(form, "adverb", 2.5 * weight)]
    verb = next((item for item in candidates if item.tag in VERB_TAGS), None)
    if verb is None or verb.lemma == form:
        return candidates
    share = 0.05 if form.endswith("t") else 0.3 if form.endswith("ade") else 20
    bases = _PARTICIPLE_BASES.apply(form)
    return [*candidates, *(Candidate(base, "adjective", verb.weight * share) for base in bases)]
