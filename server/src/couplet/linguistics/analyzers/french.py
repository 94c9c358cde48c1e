"""French words; an elided word and a pronoun after a hyphen are tokens of their own."""

import regex

from couplet.linguistics.analyzers.inflection import Inflection, SuffixRules
from couplet.linguistics.analyzers.lexicon import Lexicon
from couplet.linguistics.analyzers.morphology import Morphology
from couplet.linguistics.analyzers.tagger import Collocation, Syntax, Tagger
from couplet.linguistics.analyzers.words import APOSTROPHE, HYPHEN, LETTERS, NUMBER
from couplet.linguistics.tokens import Analyzer

_ELISION = "[cdjlmnst]|(?:jus|lors|puis|quoi)?qu"
_HYPHENATED_PRONOUN = (
    rf"(?:t{HYPHEN})?(?:je|tu|ils?|elles?|on|[nv]ous|[mt]oi|lui|leur|les?|la|ce|y|en|là|ci)"
    rf"(?!\w|{HYPHEN}(?!(?:[mt]oi|[nv]ous|lui|leur|y|en)\b))"
)
_SYNTAX = Syntax(
    lang="fr",
    word_pattern=regex.compile(
        rf"{NUMBER}|(?:{_ELISION}){APOSTROPHE}|rendez{HYPHEN}vous\b|(?<={HYPHEN})t{HYPHEN}\w+"
        rf"|{LETTERS}(?:(?:{APOSTROPHE}|{HYPHEN}(?!{_HYPHENATED_PRONOUN})){LETTERS})*",
        regex.IGNORECASE,
    ),
    closed_words={
        "determiner": """le la,les,l'>le un une>un des du au aux ce cet,cette,ces>ce mon,ma,mes>mon
            ton,ta,tes>ton son,sa,ses>son notre,nos>notre votre,vos>votre leur,leurs>leur chaque
            quelque,quelques>quelque plusieurs aucun,aucune>aucun quel,quelle,quels,quelles>quel""",
        "preverbal_pronoun": """je,j'>je tu il elle on nous vous ils elles me,m'>me te,t'>te se,s'>se c'>ce
            qui y lui en? le? la? les? l'>le? leur? ça cela""",
        "pronoun": """moi toi eux ce? ceci rien quoi dont celui celle ceux celles quelqu'un t-il>il
            t-elle>elle t-on>on tout,toute,tous,toutes>tout""",
        "particle": "ne,n'>ne",
        "preposition": """de,d'>de à en dans par pour sur sous avec sans chez vers depuis
            jusque,jusqu'>jusque""",
        "conjunction": """et ou mais donc ni car que,qu'>que si quand comme où lorsque,lorsqu'>lorsque
            puisque,puisqu'>puisque quoique,quoiqu'>quoique""",
        "adverb": """pas plus moins très trop bien aussi déjà encore toujours jamais souvent ici là alors
            puis ensuite ainsi beaucoup peu assez aujourd'hui hier demain non oui même maintenant peut-être
            pourquoi comment mieux vite parfois tôt aussitôt partout quelquefois voici""",
        "noun": "pas?",
        "adjective": "première,premières>premier dernière,dernières>dernier",
        "number": "zéro cent mille",
        "name": "martin>Martin marc>Marc luc>Luc japon>Japon brésil>Brésil",
        "interjection": "merci bonjour bonsoir salut voilà ouais oh ah",
        "finite": "est,es,suis>être a,as,ai>avoir tais>taire",
    },
    extra_analyses={
        "preposition": "entre contre avant après devant pendant",
        "noun": "été?",
        "participle": "été>être",
    },
    collocations=[
        # The lexicon lists these verb forms as nouns.
        Collocation(
            {
                "finite": """sommes>être vis,vit>vivre mets>mettre sors,sort>sortir pars,part>partir
                    sens>sentir cours>courir""",
            },
            after="je|tu|il|elle|on|nous|qui|ne|[mts]e|y",
            before="nous|tu|toi|moi",
        ),
        Collocation({"finite": "suis>suivre"}, after="te|vous|le|la|les", before="moi|nous"),
    ],
    number_pattern=(
        "(?:(?:deux|trois|quatre|cinq|six|sept|huit|dix|onze|douze|treize|quatorze|quinze|seize|vingts?"
        "|trente|quarante|cinquante|soixante)(?:-(?:et-)?(?:un|neuf)?)?)+"
    ),
    roles={
        "degree_adverb": "très",
        "auxiliary": "avoir",
        "copula": "être",
        "modal": "pouvoir devoir vouloir aller falloir",
    },
    transitions={
        "noun": {"adjective": 3, "participle": 1.5},
        "clause_start": {"participle": 1.5},
        "particle": {"finite": 6, "preverbal_pronoun": 6, "noun": 0.01, "determiner": 0.05},
        "copula": {"participle": 8},
        "adjective": {"noun": 1.5, "adjective": 0.5, "finite": 0.5},
        "determiner": {"adjective": 1.2},
    },
)
_INFLECTION = Inflection(
    verb_probes=SuffixRules(
        {
            "er": "ait aient ez era é",
            "ir": "ira irent issait ait",
            "oir": "ait ez",
            "re": "ra rait ront ait",
            "faire": "faisait",
            "être": "était",
        }
    ),
    verb_relatives=SuffixRules(
        {
            "es?|ent|ai[st]|ée?s?|a|ant|i?ons": "er",
            "issent": "ir",
            "è(.)es?": r"é\1er e\1er",
            "è(..)es?": r"é\1er",
            "(?<!^v)(?:ie?s?|it)": "ir ire re",
            "(?<=..)ue?s?": "re ir oir evoir aître",
            "^d[uû]e?s?": "devoir",
            "^vue?s?": "voir",
            "^lue?s?": "lire",
            "es?": "ent",
            "(?<!v)ite?s?": "ire",
            "erte?s?": "rir",
            "inte?s?": "indre",
            "mise?s?": "mettre",
            "prise?s?": "prendre",
            "morte?s?": "mourir",
            "^née?s?": "naître",
        }
    ),
    verb_tags={
        "participle": ".*(?:é|(?<!a)i|[uû]|(?:[^a]|fa|tra)it|ert|int|mis|pris|mort)e?s?",
        "finite": ".*(?:i[est]s?|[^éiut]es?)",
        "gerund": ".*ant",
    },
    singulars=SuffixRules({"(?<!s)s|(?<=[ae]u)x": "", "aux": "al"}),
    plurals=SuffixRules({"(?<![sxz])": "s"}),
    adjective_bases=SuffixRules(
        {
            r"([lnts])\1e": r"\1",
            "ère": "er",
            "ète": "et",
            "ve": "f",
            "euse": "eux eur",
            "trice": "teur",
            "(?<=[éiudtlnsr])e": "",
        }
    ),
    adjective_probes=SuffixRules(
        {
            "(?<=[^e])": "ement",
            "([lnt])": r"\1\1ement",
            "(?<=[éi])|(?<=ide|ple|ile|ste|ème)": "ment",
            "er": "èrement",
            "([ae])nt": r"\1mment",
        }
    ),
    adjective_pattern=".{3,}(?:ième|al|el|if|eux|ique|ble|aire|ien|ais|ois|ain|ant)",
    adverb_pattern=".{2,}(?:[ae]m|[aeu]le|lle|que|ive|use|ère|ble|aine|ai|olu|nte|cte|ile)ment",
    has_feminine_nouns=True,
    participle_adjective_share=0.2,
)


def create_analyzer() -> Analyzer:
    """Load the French analyzer."""
    return Tagger(_SYNTAX, Morphology(Lexicon("fr"), _INFLECTION).find_candidates).analyze
