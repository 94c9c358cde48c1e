"""Spanish words."""

from couplet.linguistics.analyzers.inflection import Inflection, SuffixRules
from couplet.linguistics.analyzers.lexicon import Lexicon
from couplet.linguistics.analyzers.morphology import Morphology
from couplet.linguistics.analyzers.tagger import Collocation, Syntax, Tagger
from couplet.linguistics.tokens import Analyzer

_SYNTAX = Syntax(
    lang="es",
    closed_words={
        "determiner": """el la,las,los>el un una,unos,unas>un este esta,estos,estas>este ese
            esa,esos,esas>ese aquel aquella,aquellos,aquellas>aquel mi,mis>mi tu,tus>tu su,sus>su
            nuestro,nuestra,nuestros,nuestras>nuestro vuestro,vuestra,vuestros,vuestras>vuestro cada al del
            otro,otra,otros,otras>otro algún,alguna,algunos,algunas>alguno cualquier ningún,ninguna>ninguno
            mucha,muchos,muchas>mucho cuyo,cuya,cuyos,cuyas>cuyo""",
        "preverbal_pronoun": """yo tú me te se le nos os les lo? la? las? los? quien que? él ella ellos
            ellas usted nosotros""",
        "pronoun": """él ella ellos ellas usted ustedes nosotros nosotras vosotros vosotras mí ti esto eso
            aquello algo nada alguien nadie qué cuánto quién cuál que uno conmigo contigo
            todo,toda,todos,todas>todo""",
        "preposition": "a ante con contra de desde durante en hacia hasta para por según sin tras",
        "conjunction": "y e o u ni pero sino que si porque aunque cuando mientras pues como donde",
        "adverb": """no sí muy más menos tan ya también tampoco siempre nunca aquí allí ahí allá acá ahora
            hoy ayer antes después luego entonces así bien casi todavía aún además apenas mucho dónde cómo
            cuándo quizá quizás lejos dentro incluso jamás acerca""",
        "number": """cero dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince
            veinte treinta cuarenta cincuenta sesenta setenta ochenta noventa cien mil""",
        "name": "maría>María pablo>Pablo laura>Laura carmen>Carmen teresa>Teresa jesús>Jesús japón>Japón",
        "interjection": "gracias hola adiós ay oh eh ojalá",
        "adjective": """gran>grande buen,buena,buenos,buenas>bueno san>santo primer,primera,primeras>primero
            tercer,tercera>tercero última,últimas>último misma,mismas>mismo""",
        "finite": """he,ha,has,han,hay>haber hace>hacer dime,dile,dinos>decir dame,dale,danos>dar
            vete,vámonos>ir es>ser como>comer? venga,vengan,vengas,vengo>venir pido>pedir supe>saber
            date>dar hazlo,hazla,hazme>hacer ponte,ponlo>poner""",
        "participle": "sido>ser",
    },
    extra_analyses={
        "preposition": "entre sobre bajo",
        "adjective": "segundo,segunda>segundo",
        "adverb": "fuera cerca mal solo tanto tarde mañana temprano",
        "finite": "vino>venir ven>venir haz>hacer sal>salir pon>poner ten>tener sé>saber di>decir",
    },
    collocations=[
        # Ir and ser share their preterite, and only ir takes a destination or a reflexive pronoun.
        Collocation(
            {"finite": "fui,fuiste,fue,fuimos,fuisteis,fueron>ir"},
            after="[mts]e|nos|os|ad[oó]nde",
            before="al?|hacia|hasta|all[íá]",
        ),
        Collocation({"finite": "ve>ir"}, before="al|hacia|por"),
        Collocation({"finite": "fuiste,fuimos,fuisteis>ser"}, before="tú|nosotros|muy|tan|el|la|una?"),
        Collocation({"finite": "mira>mirar"}, after="", before="al?|hacia|est[oea]|es[oea]|el|la|los|las"),
        Collocation({"finite": "fuera>ser"}, after="si|ojalá|que|aunque"),
        Collocation({"noun": "ganas>gana"}, before="de"),
    ],
    number_pattern=r"(?:dieci|veinti)\w+|(?:dos|tres|cuatro|seis|sete|ocho|nove)cient[oa]s|quinient[oa]s",
    roles={
        "degree_adverb": "muy tan",
        "state_copula": "estar",
        "auxiliary": "haber",
        "copula": "ser",
        "modal": "poder deber querer soler",
    },
    transitions={
        "noun": {"adjective": 3, "participle": 0.5},
        "finite": {"participle": 0.15},
        "degree_adverb": {"participle": 0.1},
        "preverbal_pronoun": {"conjunction": 0.3},
        "copula": {"participle": 15, "adjective": 1.5},
        "adjective": {"noun": 1.5, "adjective": 0.5, "finite": 0.5},
        "determiner": {"adjective": 1.2},
    },
)
_PRONOUNS = "(?:[mts]e|n?os)?(?:[mts]e|n?os|l[aeo]s?)"
_PRESENT = "(?<=..)(?:o|[ae][sn]?)"
_INFLECTION = Inflection(
    verb_probes=SuffixRules({"ar": "aba ando ó aron", "[eií]r": "iendo yendo ieron ió ían ía"}),
    verb_relatives=SuffixRules(
        {
            _PRESENT: "ar er ir",
            "(?<=..)([ae])s?": r"\1n",
            "(?<=[aei]r)se": "",
            f"(ue|ie)([^aeiou]+){_PRESENT}": r"\1\2an \1\2en",
            "(?<=al|en|on)g(?:o|a[sn]?)": "ir er",
            "ad[oa]s?": "ar",
            "(?<=..)id[oa]s?": "er ir",
            "vist[oa]s?": "ver",
            "puest[oa]s?": "poner",
            "(h|f)ech[oa]s?": r"\1acer",
            "dich[oa]s?": "decir",
            "iert[oa]s?": "rir",
            "uelt[oa]s?": "olver",
            "uert[oa]s?": "orir",
            "scrit[oa]s?": "scribir",
        }
    ),
    verb_tags={
        "participle": ".*(?:..ad|^dad|.[ií]d|vist|puest|[hf]ech|dich|[iu]ert|uelt|scrit)[oa]s?",
        "infinitive": f".*[aei]r{_PRONOUNS}",
        "gerund": ".*(?:a|ie|ye)ndo",
    },
    singulars=SuffixRules(
        {
            "(?<=[aeiouáé])(?<!ione)s": "",
            "(?<=[^aeo])es": "",
            "ces": "z",
            "ones": "ón",
            "ines": "ín",
            "eses": "és",
        }
    ),
    plurals=SuffixRules({"(?<=[aeo])": "s", "(?<=[lrnd])": "es"}),
    adjective_bases=SuffixRules({"a": "o", "(?<=or|ol)a": "", "esa": "és", "ana": "án"}),
    adjective_probes=SuffixRules({"o": "amente ísimo", "(?<=[elrz])": "mente"}),
    adjective_pattern=".{3,}(?:os|ic|iv|ari|ori|an|pe)o|.{3,}(?:án|és|ol)|.{3,}(?:al|ble|nte)",
    adverb_pattern=".{4,}mente",
    has_feminine_nouns=True,
    participle_adjective_share=2.2,
    enclitics=SuffixRules(
        {
            "[mts]e|n?os|l[aeo]s?": "",
            **{
                rf"{accented}(\w*?){_PRONOUNS}": rf"{plain}\1"
                for accented, plain in zip("áéíóú", "aeiou", strict=True)
            },
        }
    ),
)


def create_analyzer() -> Analyzer:
    """Load the Spanish analyzer."""
    return Tagger(_SYNTAX, Morphology(Lexicon("es"), _INFLECTION).find_candidates).analyze
