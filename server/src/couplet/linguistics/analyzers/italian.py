"""Italian words; an elided article or pronoun is a token of its own."""

import regex

from couplet.linguistics.analyzers.inflection import Inflection, SuffixRules
from couplet.linguistics.analyzers.lexicon import Lexicon
from couplet.linguistics.analyzers.morphology import Morphology
from couplet.linguistics.analyzers.tagger import Collocation, Syntax, Tagger
from couplet.linguistics.analyzers.words import APOSTROPHE, WORD_PATTERN
from couplet.linguistics.tokens import Analyzer

_ELISION = "[lcdmtsvn]|un|gl|(?:d[ae]|a|ne|su|que)ll|quest|nessun|tutt|senz|com|dov|cos|anch|quand"
_SYNTAX = Syntax(
    lang="it",
    word_pattern=regex.compile(
        rf"(?i:{_ELISION}|po){APOSTROPHE}|(?i:e){APOSTROPHE}(?= )|{WORD_PATTERN.pattern}"
    ),
    closed_words={
        "determiner": """il lo,la,i,gli,le,l'>il un uno una,un'>un del dello della dei degli delle al allo
            alla ai agli alle dal dallo dalla dai dagli dalle nel nello nella nei negli nelle sul sullo
            sulla sui sugli sulle dell'>dello all'>allo dall'>dallo nell'>nello sull'>sullo
            questo,questa,questi,queste,quest'>questo ogni qualche
            quel,quella,quei,quegli,quelle,quell'>quello mio,mia,miei,mie>mio tuo,tua,tuoi,tue>tuo
            suo,sua,suoi,sue>suo nostro,nostra,nostri,nostre>nostro loro vostro,vostra,vostri,vostre>vostro
            nessun,nessuna,nessun'>nessuno alcuni,alcune>alcuno molta,molti,molte>molto""",
        "preverbal_pronoun": """io tu mi,m'>mi ti,t'>ti si,s'>si ci,c'>ci vi,v'>vi ne,n'>ne chi che lui lei
            noi voi lo? la? le? gli? l'>lo? li egli""",
        "pronoun": """lui lei loro noi voi me te sé ciò che cui niente nulla qualcosa qualcuno nessuno
            tutto,tutta,tutti,tutte,tutt'>tutto quello,quelli>quello cos'>cosa""",
        "preposition": "di,d'>di a,ad>a da in con su per tra fra senza,senz'>senza",
        "conjunction": """e,ed>e o ma che se perché quando,quand'>quando come,com'>come mentre né
            dove,dov'>dove""",
        "adverb": """non sì no molto più meno già anche,anch'>anche sempre mai qui qua lì là oggi ieri
            domani poi allora così quasi ancora forse però quindi invece spesso insieme po'
            ecco magari piuttosto""",
        "number": "zero due tre quattro cinque sei sette otto nove dieci cento mille",
        "adjective": """altra,altri,altre,altr'>altro stessa,stessi,stesse>stesso primi,prime>primo
            ultima,ultimi,ultime>ultimo maggior,maggiore,maggiori>maggiore gran>grande triste""",
        "interjection": "grazie ciao arrivederci buongiorno buonasera ehi eh",
        "finite": "è,e',sei,sono>essere so>sapere vai,vattene>andare dimmi>dire dammi>dare",
    },
    extra_analyses={
        "adverb": "bene male solo ora prima proprio subito fa?",
        "adjective": "prima>primo seconda>secondo",
        "preposition": "verso secondo dopo",
        "participle": "stato,stata,stati,state>essere",
    },
    collocations=[
        Collocation({"number": "sei"}, after="ho|ha|alle|le|di|per", before="anni|mesi|giorni|ore|minuti"),
        Collocation({"finite": "danno>dare"}, after="[mtcvs]i|gli|le|loro|non"),
    ],
    number_pattern=(
        "(?:un|do|tre|quattor|quin|se)dici|dici(?:assette|otto|annove)"
        "|trenta|(?:quar|cinqu|sess|sett|ott|nov)anta"
    ),
    roles={"auxiliary": "avere", "copula": "essere venire", "modal": "potere dovere volere"},
    transitions={
        "noun": {"adjective": 3, "participle": 2},
        "copula": {"participle": 8},
        "adjective": {"noun": 1.5, "adjective": 0.5, "finite": 0.5},
        "determiner": {"adjective": 1.2},
    },
)
_PRONOUNS = "(?:[mtscv]e|glie)?(?:[mtscv]i|l[oaie]|gli|ne)"
_IRREGULAR_PARTICIPLES = {
    "[eo]sto": "edere orre ondere",
    "masto": "manere",
    "visto": "vedere",
    "fatto": "fare",
    "atto": "arre",
    "detto": "dire",
    "etto": "eggere igere",
    "otto": "urre ompere",
    "(?<=[iu])tto": "vere ggere",
    "esso": "ettere edere imere",
    "osso": "uovere",
    "usso": "utere",
    "(?<=[aeiour])so": "dere ndere rere",
    "uso": "ondere",
    "olto": "ogliere olgere olvere",
    "elto": "egliere",
    "nto": "ngere ncere mere",
    "erto": "rire",
    "orto": "orire orgere",
    "nato": "nascere",
    "vissuto": "vivere",
}
_PARTICIPLE_STEMS = "|".join(ending[:-1] for ending in _IRREGULAR_PARTICIPLES)
_INFLECTION = Inflection(
    verb_probes=SuffixRules(
        {
            "([aei])re": r"\1va \1vano \1ndo",
            "ire": "endo",
            "are": "ò",
            "(fa|di|du)r?re": r"\1ceva \1cendo",
            "orre": "oneva",
            "arre": "aeva",
        }
    ),
    verb_relatives=SuffixRules(
        {
            "h?[oaie]": "are ere ire",
            "i": "iare",
            "a": "ano",
            "e": "ono",
            "at[oaie]": "are",
            "it[oaie]": "ire",
            "i?ut[oaie]": "ere ire",
            "(?<=[aei]r)": "e",
            "(?<=[aeo]n)": "o",
            **{f"{ending[:-1]}[oaie]": verbs for ending, verbs in _IRREGULAR_PARTICIPLES.items()},
        }
    ),
    verb_tags={
        "participle": f".*(?:.[aiu]t|{_PARTICIPLE_STEMS})[oaie]",
        "finite": ".*(?<![aiu]t.)(?<!ndo)(?<!r)",
        "infinitive": f".*[aei]r(?:{_PRONOUNS})?",
        "gerund": ".*[ae]ndo",
    },
    singulars=SuffixRules({"(?<![cg])i|(?<=[cg])h?i": "o e io", "h?e": "a"}),
    plurals=SuffixRules({"i?o|e": "i", "a": "e", "(?<=[cg])a": "he", "(?<=[cg])o": "hi"}),
    adjective_bases=SuffixRules({"h?issim[oaie]": "o e", "a": "o", "trice": "tore"}),
    adjective_probes=SuffixRules({"o": "amente issimo", "e": "emente issimo", "(?<=[lr])e": "mente"}),
    adjective_pattern=".{3,}(?:os|ic|iv|ari|an)o|.{3,}(?:ale|bile|nte)",
    adverb_pattern=".{4,}mente",
    has_feminine_nouns=True,
    participle_adjective_share=0.2,
    enclitics=SuffixRules({_PRONOUNS: " e", r"(?<=[ai])([mtcl])\1[ioae]": ""}),
)


def create_analyzer() -> Analyzer:
    """Load the Italian analyzer."""
    return Tagger(_SYNTAX, Morphology(Lexicon("it"), _INFLECTION).find_candidates).analyze
