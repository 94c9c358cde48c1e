"""German words; a capital letter tells a noun from a verb or an adjective."""

import re

from couplet.linguistics.analyzers.candidates import Candidate, Tag
from couplet.linguistics.analyzers.german_names import GermanNameFinder, mark_surnames
from couplet.linguistics.analyzers.inflection import SuffixRules
from couplet.linguistics.analyzers.lexicon import UNLISTED_FREQUENCY, Lexicon
from couplet.linguistics.analyzers.separable_verbs import SeparableVerbAnalyzer
from couplet.linguistics.analyzers.tagger import Collocation, Syntax, Tagger
from couplet.linguistics.analyzers.words import compile_hyphen_splitting_pattern
from couplet.linguistics.tokens import Analyzer

_PARTICLES = """ab an auf aus bei bereit dabei dar dazu durch ein entgegen fern fest fort frei heim
    her herab heran herauf heraus herein herum herunter hervor hin hinaus hinein hinzu hoch kennen
    klar leid los mit nach nieder raus rein runter statt teil über um unter vor voran voraus vorbei
    wahr weg weiter wieder zu zurecht zurück zusammen"""
_DECLINED_DETERMINERS = " ".join(
    f"{stem}e,{stem}er,{stem}es,{stem}em,{stem}en>{lemma}"
    for stem, lemma in {
        **{stem: stem for stem in ("ein", "kein", "mein", "dein", "sein", "ihr", "unser")},
        **{stem: f"{stem}er" for stem in ("dies", "jed", "welch")},
    }.items()
)
_SYNTAX = Syntax(
    lang="de",
    word_pattern=compile_hyphen_splitting_pattern(),
    closed_words={
        "determiner": f"""der die das den dem des ein kein mein dein sein ihr unser euer am im ins
            zum zur vom beim {_DECLINED_DETERMINERS}""",
        "preverbal_pronoun": "ich du er wir man",
        "pronoun": """sie es ihr mich mir dich dir ihn ihm uns euch ihnen sich was wer etwas nichts alles
            alle jemand niemand das die der""",
        "preposition": """in an auf aus bei mit nach von vor zu für über unter um durch gegen ohne zwischen
            seit bis""",
        "infinitive_marker": "zu",
        "conjunction": "und oder aber denn dass weil wenn als ob wie sondern obwohl",
        "adverb": """nicht auch noch schon nur sehr so hier da dort jetzt heute gestern dann immer nie oft
            wo warum doch mal wieder mehr gern gerne vielleicht anders bereits""",
        "number": "null eins",
        "interjection": "ja nein hallo danke tschüss",
        "infinitive": "sein",
        "finite": "meine,meinen>meinen? gefällt>gefallen fällt>fallen weißt>wissen",
    },
    extra_analyses={"finite": "weiß>wissen"},
    collocations=[
        Collocation({"finite": "gehört>gehören"}, before="mir|dir|ihm|ihr|uns|euch|ihnen|zu[mr]?"),
    ],
    number_pattern=(
        "(?:(?:ein(?=und|hundert|tausend)|zwei|drei|vier|fünf|sechs|sieben|acht|neun|elf|zwölf"
        "|(?:sech|sieb)?zehn|(?:zwan|vier|fünf|sech|sieb|acht|neun)zig|dreißig|hundert|tausend)(?:und)?)+"
    ),
    roles={"auxiliary": "haben", "copula": "sein werden"},
    transitions={
        "noun": {"noun": 0.5, "infinitive": 1.5, "adjective": 0.6},
        "adjective": {"noun": 6, "infinitive": 1},
        "determiner": {"adjective": 4},
        "preposition": {"infinitive": 0.05},
        "infinitive": {"finite": 1},
        "participle": {"finite": 1},
        "copula": {"adjective": 1},
    },
)
_VERB_PROBES = SuffixRules({"e?n": "t te et st"})
_VERB_RELATIVES = SuffixRules(
    {
        "e?(?:t|te|ten|st)|e|": "en n",
        "^(.*?)ge(.{3,}?)(?:e?t|en)": r"\1\2en \1\2n",
        "^(.*?)ge(g?)(.{3,})": r"\1\3",
        "^(.*?)(?:ge)?([^aeiou]+)(?:o|u|ie)([^aeiou]+)en": r"\1\2ie\3en \1\2e\3en \1\2i\3en \1\2ei\3en",
        "^(.*?)(?:ge)?dacht": r"\1denken",
    }
)
_ADJECTIVE_ENDING = re.compile("e[mnrs]?$")
_PARTICIPLE = re.compile("(?:.*ge|be|ver|er|ent|zer|über|unter).{2,}(?:t|en)|.+iert|.+[elr]nd")
_CAPITALIZED_ADJECTIVE = re.compile("(.{3,}(?:isch|lich))e[mnrs]?")
_MIN_COMPOUND_PART_LENGTH = 3
_MIN_LIKELY_WEIGHT = 0.2


class _GermanMorphology:
    def __init__(self) -> None:
        self._lexicon = Lexicon("de")
        self._names = GermanNameFinder(self._lexicon)

    def find_candidates(self, spelling: str, is_capital_distinctive: bool) -> list[Candidate]:
        spelling = spelling.removesuffix("'s")
        form = spelling.lower()
        if is_capital_distinctive:
            noun = self._find_noun(spelling)
            adjective = _CAPITALIZED_ADJECTIVE.fullmatch(form)
            return [noun, Candidate(adjective[1], "adjective", 0.05)] if adjective else [noun]
        noun = self._find_noun(spelling if spelling.istitle() else form.capitalize())
        others = [*self._find_adjectives(form), *self._find_verbs(form)]
        if spelling.islower() and noun.tag == "name":
            return others or [Candidate(form, "unknown")]
        if not others:
            return [noun]
        # Automatic captions are often all lowercase, so a form that no verb explains is a noun.
        max_weight = max(other.weight for other in others)
        if spelling.islower() and max_weight > _MIN_LIKELY_WEIGHT and self._lexicon.get_lemma(form):
            return others
        return [noun, *others]

    def is_verb(self, lemma: str) -> bool:
        probes = _VERB_PROBES.apply(lemma)
        return any(self._lexicon.get_lemma(probe) == lemma for probe in probes)

    def _find_noun(self, spelling: str) -> Candidate:
        lemma = self._lexicon.get_lemma(spelling)
        if name := self._names.find_name(spelling, lemma):
            return Candidate(name, "name", 0.3)
        if lemma and lemma[0].isupper():
            if "ss" in spelling and lemma.endswith("ß"):
                # The lexicon files Fluss under its spelling before 1996.
                lemma = f"{lemma[:-1]}ss"
            return Candidate(lemma, "noun", 0.3 if lemma == spelling else 0.1)
        if lemma or self._lexicon.get_lemma(spelling.lower()):
            return Candidate(spelling, "noun", 0.01)
        for index in range(_MIN_COMPOUND_PART_LENGTH, len(spelling) - _MIN_COMPOUND_PART_LENGTH):
            head = spelling[:index]
            tail_lemma = self._lexicon.get_lemma(spelling[index:].capitalize())
            if tail_lemma and tail_lemma[0].isupper() and self._lexicon.get_frequency(tail_lemma):
                tail = tail_lemma if head.endswith("-") else tail_lemma.lower()
                return Candidate(head + tail, "noun", 0.3)
        return Candidate(spelling, "name", 0.1)

    def _find_adjectives(self, form: str) -> list[Candidate]:
        stem = _ADJECTIVE_ENDING.sub("", form)
        if stem != form and _PARTICIPLE.fullmatch(stem):
            return [Candidate(stem, "adjective", 0.5)]
        lemma = self._lexicon.get_lemma(form)
        if lemma and lemma.islower():
            return [] if self.is_verb(lemma) else [Candidate(lemma, "adjective")]
        if self._lexicon.get_lemma(stem) == stem:
            return [Candidate(stem, "adjective", _MIN_LIKELY_WEIGHT)]
        lemma = self._lexicon.guess_lemma(form)
        return [Candidate(lemma, "adjective", 0.05)] if lemma.islower() else []

    def _find_verbs(self, form: str) -> list[Candidate]:
        listed_lemma = self._lexicon.get_lemma(form) or self._lexicon.guess_lemma(form)
        if self.is_verb(listed_lemma) and self._lexicon.get_frequency(listed_lemma):
            verb = listed_lemma
        else:
            verbs = filter(self.is_verb, [listed_lemma, *_VERB_RELATIVES.apply(form)])
            verb = max(verbs, key=self._lexicon.get_frequency, default="")
        if not verb:
            return []
        verb_frequency, form_frequency = (
            self._lexicon.get_frequency(item) + UNLISTED_FREQUENCY for item in (verb, form)
        )
        ratio = verb_frequency / form_frequency
        if _PARTICIPLE.fullmatch(form) and verb != form:
            weight = min(24 * ratio, 1) if verb == listed_lemma else 8 * ratio
            return [Candidate(verb, "finite", weight), Candidate(verb, "participle", weight)]
        weight = min(2 * ratio, 1) if verb == listed_lemma else 0.3 * min(ratio, 1)
        tags: list[Tag] = ["finite", "infinitive"] if verb == form else ["finite"]
        return [Candidate(verb, tag, weight) for tag in tags]


def create_analyzer() -> Analyzer:
    """Load the German analyzer."""
    morphology = _GermanMorphology()
    analyze_text = SeparableVerbAnalyzer(
        tagger=Tagger(_SYNTAX, morphology.find_candidates),
        particles=frozenset(_PARTICLES.split()),
        is_verb=morphology.is_verb,
        is_particle_position=lambda next_word: next_word.tag == "conjunction",
    )
    return lambda text: mark_surnames(analyze_text(text))
