"""Portuguese words."""

from couplet.linguistics.analyzers.inflection import Inflection, SuffixRules
from couplet.linguistics.analyzers.lexicon import Lexicon
from couplet.linguistics.analyzers.morphology import Morphology
from couplet.linguistics.analyzers.tagger import Collocation, Syntax, Tagger
from couplet.linguistics.tokens import Analyzer

_SYNTAX = Syntax(
    lang="pt",
    closed_words={
        "determiner": """o a,os,as>o um uma,uns,umas>um do da dos das no na nos nas ao à aos às pelo pela
            pelos pelas num numa este,esta,estes,estas>este esse,essa,esses,essas>esse
            aquele,aquela,aqueles,aquelas>aquele neste nesta nesse nessa deste desta desse dessa
            meu,minha,meus,minhas>meu teu,tua,teus,tuas>teu seu,sua,seus,suas>seu cada qualquer
            nosso,nossa,nossos,nossas>nosso outro,outra,outros,outras>outro
            algum,alguma,alguns,algumas>algum nenhum,nenhuma>nenhum muita,muitos,muitas>muito""",
        "preverbal_pronoun": "eu tu me te se lhe lhes nos? o? a? os? quem que? ele ela eles elas nós você",
        "pronoun": """ele ela eles elas nós você vocês mim isto isso aquilo tudo nada algo alguém ninguém
            que qual dele dela deles delas todo,toda,todos,todas>todo""",
        "preposition": "a? de em por para pra com sem sob sobre entre até desde contra após",
        "conjunction": "e ou mas nem que se porque quando como embora enquanto pois onde",
        "adverb": """não sim muito mais menos tão já também sempre nunca aqui ali aí lá agora hoje ontem
            amanhã antes depois logo então assim bem quase ainda só apenas talvez cadê""",
        "number": """zero dois,duas>dois três quatro cinco seis sete oito nove dez onze doze treze
            catorze quinze vinte trinta quarenta cinquenta sessenta setenta oitenta noventa cem mil""",
        "adjective": "primeira,primeiras>primeiro última,últimas>último próxima,próximas>próximo",
        "name": "maria>Maria brasil>Brasil europa>Europa frança>França japão>Japão",
        "interjection": "olá oi tchau adeus",
        "finite": "é,são>ser há>haver quer>querer como>comer? li>ler",
    },
    extra_analyses={
        "adverb": "fora cerca mal",
        "preposition": "segundo",
        "interjection": "obrigado,obrigada>obrigado",
    },
    collocations=[
        # Ir and ser share their preterite, and only ir takes a destination or an infinitive.
        Collocation(
            {"finite": "fui,foste,foi,fomos,foram>ir"},
            after="aonde",
            before=r"aos?|às?|até|para|pr[ao]|embora|lá|(?!qualquer|mulher|líder|super|popular|regular)\w*[aei]r",
        ),
        Collocation({"noun": "comida"}, after="a|da|de|sua|minha|uma|muita|sem|com"),
    ],
    number_pattern=(
        "dez[aeo](?:sseis|ssete|ito|nove)|(?:duz|trez|quinh|(?:quatro|seis|sete|oito|nove)c)ent[oa]s"
    ),
    roles={
        "degree_adverb": "tão",
        "auxiliary": "ter haver",
        "copula": "ser estar",
        "modal": "poder dever querer ir",
    },
    transitions={
        "noun": {"adjective": 3, "participle": 2},
        "adjective": {"noun": 1.5, "adjective": 0.5, "finite": 0.5},
        "determiner": {"adjective": 1.2},
    },
)
_PRONOUN = "-(?:[mts]e|[nv]os|lhes?|[ln]?[oa]s?)"
_INFLECTION = Inflection(
    verb_probes=SuffixRules({"ar": "ava ando ou", "([eio])r": r"\1ndo \1u \1ram iam", "ôr": "ondo"}),
    verb_relatives=SuffixRules(
        {
            "(?<=..)(?:o|[ae][sm]?)": "ar er ir",
            "([ae])s?": r"\1m",
            "ad[oa]s?": "ar",
            "[ií]d[oa]s?": "er ir",
            "vist[oa]s?": "ver",
            "post[oa]s?": "por pôr",
            "feit[oa]s?": "fazer",
            "dit[oa]s?": "dizer",
            "bert[oa]s?": "brir",
            "scrit[oa]s?": "screver",
            "eleit[oa]s?": "eleger",
            "pres[oa]s?": "prender",
        }
    ),
    verb_tags={
        "participle": ".*(?:..ad|^dad|.[ií]d|vist|post|feit|dit|bert|scrit|eleit|pres)[oa]s?",
        "gerund": ".*[aeio]ndo",
    },
    singulars=SuffixRules(
        {
            "(?<=[aeiouãáéê])s": "",
            "(?<=[rzs])es": "",
            "[õã]es": "ão",
            "([aeou])is": r"\1l",
            "ns": "m",
            "eses": "ês",
        }
    ),
    plurals=SuffixRules({"(?<=[aeo])": "s", "(?<=[rz])": "es"}),
    adjective_bases=SuffixRules({"a": "o", "(?<=or|ol)a": "", "esa": "ês", "ã": "ão"}),
    adjective_probes=SuffixRules({"o": "amente íssimo", "(?<=[elrz])": "mente"}),
    adjective_pattern=".{3,}(?:os|ic|iv|ári|an)o|.{3,}(?:al|vel|nte)",
    adverb_pattern=".{4,}mente",
    has_feminine_nouns=True,
    participle_adjective_share=0.25,
    enclitics=SuffixRules(
        {
            "á-l[oa]s?": "ar",
            "ê-l[oa]s?": "er",
            "[ií]-l[oa]s?": "ir",
            "ô-l[oa]s?": "or ôr",
            "mo-nos": "mos",
            f"{_PRONOUN}(?:-(?:ei|ás?|emos|ão|ia[sm]?))?": "",
        }
    ),
)


def create_analyzer() -> Analyzer:
    """Load the Portuguese analyzer."""
    return Tagger(_SYNTAX, Morphology(Lexicon("pt"), _INFLECTION).find_candidates).analyze
