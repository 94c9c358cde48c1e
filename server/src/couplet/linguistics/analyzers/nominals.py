"""Finds the noun and the adjective that a form can belong to."""

import re
from collections.abc import Callable

from couplet.linguistics.analyzers.candidates import Candidate
from couplet.linguistics.analyzers.inflection import Inflection, SuffixRules
from couplet.linguistics.analyzers.lexicon import UNLISTED_FREQUENCY, Lexicon
from couplet.linguistics.analyzers.verbs import MIN_COMMON_VERB_FREQUENCY

_FEMININES = SuffixRules({"(?<=nt|st|od)": "e in", "oog": "oge"})
_MIN_RELIABLE_STEM_LENGTH = 4
_MIN_ADJECTIVE_LENGTH = 3


class NominalFinder:
    """Weighs a form as a noun and as an adjective, on the same scale as its verb candidates."""

    def __init__(self, lexicon: Lexicon, inflection: Inflection, is_verb: Callable[[str], bool]) -> None:
        self._lexicon = lexicon
        self._inflection = inflection
        self._is_verb = is_verb

    def find_candidates(self, form: str, verbs: list[Candidate]) -> list[Candidate]:
        """Return the analyses of `form` as a noun and as an adjective."""
        singular = self._find_singular(form)
        bases = self._find_adjective_bases(form, singular)
        weight = self._estimate_nominal_frequency(form, [singular, *bases], verbs)
        adjective, share = self._find_adjective(form, singular, bases)
        participle = next((verb for verb in verbs if verb.tag == "participle"), None)
        if participle is None or (len(verbs) > 1 and self._lexicon.get_lemma(form) != participle.lemma):
            return [
                Candidate(singular, "noun", weight * (1 - share)),
                Candidate(adjective, "adjective", weight * share),
            ]
        is_noun = self._lexicon.is_more_frequent(singular, bases[0], 1)
        is_listed_noun = self._lexicon.get_lemma(form) == singular != bases[0]
        noun_share = 3 if is_noun else 1 if is_listed_noun else 0.25
        adjective_weight = (participle.weight + weight) * self._inflection.participle_adjective_share
        return [
            Candidate(singular, "noun", weight * noun_share),
            Candidate(bases[0], "adjective", adjective_weight * (0.03 if is_noun else 1)),
        ]

    def _find_adjective(self, form: str, singular: str, bases: list[str]) -> tuple[str, float]:
        """Return the adjective lemma of `form` and how often `form` is that and not a noun."""
        listed_lemma = self._lexicon.get_lemma(form)
        adjective = next(filter(self._is_adjective, bases), None)
        if adjective == singular and listed_lemma not in bases[:-1]:
            return adjective, 0.8
        if adjective:
            adjective = listed_lemma if listed_lemma in bases[:-1] and listed_lemma else adjective
            return adjective, 0.4 if self._lexicon.is_more_frequent(singular, adjective, 2.5) else 0.9
        if bases[0] == singular or self._lexicon.is_more_frequent(singular, bases[0], 2):
            return singular, 0.05
        if listed_lemma == singular:
            return bases[0], 0.1
        return bases[0], 0.65 if bases[0] == listed_lemma else 0.3

    def _is_adjective(self, lemma: str) -> bool:
        """Return whether `lemma` has the suffix or the related forms of an adjective."""
        if re.fullmatch(self._inflection.adjective_pattern, lemma):
            return bool(self._lexicon.get_lemma(lemma))
        probes = self._inflection.adjective_probes.apply(lemma)
        return any(
            probe_lemma == lemma or (probe_lemma in {None, probe} and self._lexicon.get_frequency(probe))
            for probe, probe_lemma in zip(probes, map(self._lexicon.get_lemma, probes), strict=True)
        )

    def _find_adjective_bases(self, form: str, singular: str) -> list[str]:
        """Return the possible adjective lemmas of `form`, likeliest first; `singular` is one."""
        has_feminine_nouns = self._inflection.has_feminine_nouns
        bases = self._inflection.adjective_bases.apply(singular if has_feminine_nouns else form)
        min_ratio = 0.3 if self._lexicon.get_lemma(form) == form else 0.05
        min_frequency = min_ratio * self._lexicon.get_frequency(singular) - UNLISTED_FREQUENCY
        listed_bases = [
            base
            for base in bases
            if len(base) >= _MIN_ADJECTIVE_LENGTH
            and self._lexicon.get_lemma(base)
            and self._lexicon.get_frequency(base) >= min_frequency
        ]
        listed_bases.sort(key=self._lexicon.get_frequency, reverse=True)
        if has_feminine_nouns or singular == form:
            return [*listed_bases, singular]
        return [singular, *listed_bases]

    def _find_singular(self, form: str) -> str:
        """Return the noun lemma of `form`; a feminine noun does not take the masculine lemma."""
        singulars = self._inflection.singulars.apply(form)
        listed_lemma = self._lexicon.get_lemma(form)
        if listed_lemma and listed_lemma != form and not self._is_verb(listed_lemma):
            feminines = (form, *singulars) if self._inflection.has_feminine_nouns else ()
            for feminine in feminines:
                if listed_lemma in self._inflection.adjective_bases.apply(feminine):
                    return feminine
            if self._is_lemma(form, listed_lemma):
                return form
            if self._lexicon.get_frequency(listed_lemma):
                return listed_lemma.lower()
            # The lexicon files some common words under a rare or obsolete one.
            lemmas = [listed_lemma.lower(), *filter(self._lexicon.get_lemma, singulars)]
            if len(listed_lemma) > len(form):
                lemmas.append(form)
            return max(lemmas, key=self._lexicon.get_frequency)
        singulars = [item for item in singulars if self._is_singular_of(item, form)]
        if singulars:
            return max(singulars, key=self._lexicon.get_frequency)
        guessed_lemma = listed_lemma or self._lexicon.guess_lemma(form).lower()
        return form if self._is_verb(guessed_lemma) else guessed_lemma

    def _is_lemma(self, form: str, listed_lemma: str) -> bool:
        """Return whether `form` is a lemma although the lexicon files it under the rarer `listed_lemma`."""
        if not self._lexicon.is_more_frequent(form, listed_lemma, 3):
            return False
        # Dutch god is filed under its feminine, and Swedish kurs as the genitive of kur.
        if listed_lemma in _FEMININES.apply(form):
            return True
        plurals = filter(self._lexicon.get_frequency, self._inflection.plurals.apply(form))
        return form in map(self._lexicon.get_lemma, plurals)

    def _is_singular_of(self, singular: str, form: str) -> bool:
        frequency, form_frequency = map(self._lexicon.get_frequency, (singular, form))
        singular_lemma = self._lexicon.get_lemma(singular)
        if self._lexicon.get_lemma(form) == form and not self._is_verb(form):
            # The lexicon lists some plurals as lemmas, but most such forms only look plural.
            is_regular = form in self._inflection.plurals.apply(singular)
            is_long = len(singular) >= _MIN_RELIABLE_STEM_LENGTH
            is_listed = singular_lemma == singular
            return is_regular and is_long and is_listed and frequency >= 0.5 * form_frequency
        if singular_lemma or frequency:
            return frequency >= 0.3 * form_frequency
        is_unknown = not self._lexicon.get_lemma(form) and not form_frequency
        return is_unknown and form == f"{singular}s"

    def _estimate_nominal_frequency(self, form: str, lemmas: list[str], verbs: list[Candidate]) -> float:
        """Return how frequent `form` is as one of `lemmas` rather than as one of `verbs`."""
        frequency = self._lexicon.get_frequency(form) + UNLISTED_FREQUENCY
        verb_frequency = sum(verb.weight for verb in verbs)
        plurals = self._inflection.plurals.apply(lemmas[0])
        is_listed_nominal = any(
            lemma in lemmas and not self._is_verb(lemma)
            for lemma in map(self._lexicon.get_lemma, (form, lemmas[0], *plurals))
        )
        is_rare_verb = verb_frequency < min(MIN_COMMON_VERB_FREQUENCY, frequency / 5)
        if is_listed_nominal or is_rare_verb or not verbs:
            return frequency
        if verbs[0].lemma not in (form, *self._inflection.verb_relatives.apply(form)):
            # An irregular or distinctive verb form is rarely a noun as well.
            return 0.005 * min(frequency, verb_frequency)
        plural_frequency = max(map(self._lexicon.get_frequency, plurals), default=0)
        return max(0.02 * min(frequency, verb_frequency), 0.5 * min(frequency, 4 * plural_frequency))
