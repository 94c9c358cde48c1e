"""German words; a capital letter tells a noun from a verb or an adjective."""

import re

from couplet.linguistics.analyzers.candidates import Candidate
from couplet.linguistics.analyzers.lexicon import UNLISTED_FREQUENCY, Lexicon
from couplet.linguistics.analyzers.morphology import SuffixRules
from couplet.linguistics.analyzers.separable_verbs import SeparableVerbAnalyzer
from couplet.linguistics.analyzers.tagger import Syntax, Tagger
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
    closed_words={
        "determiner": f"""der die das den dem des ein kein mein dein sein ihr unser euer am im ins
            zum zur vom beim {_DECLINED_DETERMINERS}""",
        "preverbal_pronoun": "ich du er wir man",
        "pronoun": """sie es ihr mich mir dich dir ihn ihm uns euch ihnen sich was wer etwas nichts
            alles alle jemand niemand das die der""",
        "preposition": """in an auf aus bei mit nach von vor zu für über unter um durch gegen ohne
            zwischen seit bis""",
        "infinitive_marker": "zu",
        "conjunction": "und oder aber denn dass weil wenn als ob wie sondern obwohl",
        "adverb": """nicht auch noch schon nur sehr so hier da dort jetzt heute gestern dann immer
            nie oft wo warum doch mal wieder mehr gern gerne vielleicht anders bereits""",
        "number": "eins zwei drei vier fünf sechs sieben acht neun zehn elf zwölf hundert tausend",
        "interjection": "ja nein hallo danke tschüss",
        "infinitive": "sein",
        "finite": "meine,meinen>meinen?",
    },
    extra_analyses={"finite": "weiß>wissen"},
    verb_roles={"haben": "auxiliary", "sein": "copula", "werden": "copula"},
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
_MIN_COMPOUND_PART_LENGTH = 3


class _GermanMorphology:
    def __init__(self) -> None:
        self._lexicon = Lexicon("de")

    def find_candidates(self, spelling: str, is_capital_distinctive: bool) -> list[Candidate]:
        form = spelling.lower()
        if spelling[0].islower():
            return self._find_lowercase_candidates(form) or [self._find_noun(form.capitalize())]
        is_shouted = spelling.isupper() and not is_capital_distinctive
        noun = self._find_noun(form.capitalize() if is_shouted else spelling)
        if is_capital_distinctive:
            return [noun]
        return [noun, *self._find_lowercase_candidates(form)]

    def is_verb(self, lemma: str) -> bool:
        probes = _VERB_PROBES.apply(lemma)
        return any(self._lexicon.get_lemma(probe) == lemma for probe in probes)

    def _find_noun(self, spelling: str) -> Candidate:
        lemma = self._lexicon.get_lemma(spelling)
        if lemma and lemma[0].isupper():
            return Candidate(lemma, "noun", 0.3 if lemma == spelling else 0.1)
        if lemma or self._lexicon.get_lemma(spelling.lower()):
            return Candidate(spelling, "noun", 0.01)
        for index in range(_MIN_COMPOUND_PART_LENGTH, len(spelling) - _MIN_COMPOUND_PART_LENGTH):
            head, tail = spelling[:index], spelling[index:].capitalize()
            tail_lemma = self._lexicon.get_lemma(tail)
            if tail_lemma and tail_lemma[0].isupper() and self._lexicon.get_frequency(tail_lemma):
                return Candidate(head + (tail_lemma if "-" in head[-1] else tail_lemma.lower()), "noun")
        return Candidate(spelling, "name", 0.1)

    def _find_lowercase_candidates(self, form: str) -> list[Candidate]:
        listed_lemma = self._lexicon.get_lemma(form)
        if not listed_lemma and self._lexicon.get_lemma(form.capitalize()):
            is_noun = not _PARTICIPLE.fullmatch(_ADJECTIVE_ENDING.sub("", form))
            if is_noun and not self._lexicon.get_lemma(_ADJECTIVE_ENDING.sub("", form)):
                return []
        lemma = listed_lemma or self._lexicon.guess_lemma(form)
        stem = _ADJECTIVE_ENDING.sub("", form)
        is_declined_participle = stem != form and bool(_PARTICIPLE.fullmatch(stem))
        verb = self._find_verb(form, lemma)
        candidates = []
        if is_declined_participle:
            candidates.append(Candidate(stem, "adjective", 0.5))
        elif not self.is_verb(lemma):
            base = lemma if lemma.islower() else stem
            candidates.append(Candidate(base, "adjective"))
        if verb:
            is_participle = bool(_PARTICIPLE.fullmatch(form))
            weight = 1.0 if verb == lemma else self._weigh_unlisted_verb(form, verb, is_participle)
            candidates.append(Candidate(verb, "finite", weight))
            if verb == form or is_participle:
                candidates.append(Candidate(verb, "infinitive" if verb == form else "participle", weight))
        return candidates

    def _find_verb(self, form: str, listed_lemma: str) -> str | None:
        if self.is_verb(listed_lemma) and self._lexicon.get_frequency(listed_lemma):
            return listed_lemma
        verbs = filter(self.is_verb, [listed_lemma, *_VERB_RELATIVES.apply(form)])
        return max(verbs, key=self._lexicon.get_frequency, default=None)

    def _weigh_unlisted_verb(self, form: str, verb: str, is_participle: bool) -> float:
        verb_frequency = self._lexicon.get_frequency(verb) + UNLISTED_FREQUENCY
        ratio = verb_frequency / (self._lexicon.get_frequency(form) + UNLISTED_FREQUENCY)
        return ratio * 8 if is_participle else min(ratio, 1) * 0.3


def create_analyzer() -> Analyzer:
    """Load the German analyzer."""
    morphology = _GermanMorphology()
    return SeparableVerbAnalyzer(
        tagger=Tagger(_SYNTAX, morphology.find_candidates),
        particles=frozenset(_PARTICLES.split()),
        is_verb=morphology.is_verb,
        is_particle_position=lambda next_word: next_word.tag == "conjunction",
    )
