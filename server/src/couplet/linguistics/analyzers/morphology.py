"""Proposes the verb, noun and adjective analyses of a form from a language's suffix rules.

The lexicon has one lemma per form and no part of speech. The rules recover both from related
forms: Spanish `cuenta` is also a verb because `cuentan` has the lemma `contar`, and `contar` is a
verb because `contaba` has that lemma.
"""

import re
from collections.abc import Mapping
from dataclasses import dataclass, field, replace
from functools import lru_cache

from couplet.linguistics.analyzers.candidates import Candidate, Tag
from couplet.linguistics.analyzers.lexicon import UNLISTED_FREQUENCY, Lexicon

_VERB_CACHE_SIZE = 4096
_MIN_COMPOUND_PART_LENGTH = 3
_MIN_RELIABLE_STEM_LENGTH = 4
_MIN_ADJECTIVE_LENGTH = 3
_MIN_COMMON_VERB_FREQUENCY = 3e-6


class SuffixRules:
    """Rewrites the end of a form; each key is a pattern, each value its space-separated results."""

    def __init__(self, rules: Mapping[str, str] | None = None) -> None:
        self._rules = [
            (re.compile(f"(?:{pattern})$"), replacements.split(" "))
            for pattern, replacements in (rules or {}).items()
        ]

    def apply(self, form: str) -> list[str]:
        """Return every rewriting of `form`, in rule order."""
        return [
            form[: match.start()] + (match.expand(suffix) if "\\" in suffix else suffix)
            for pattern, suffixes in self._rules
            if (match := pattern.search(form))
            for suffix in suffixes
        ]


@dataclass(frozen=True)
class Inflection:
    """The suffix rules of a language; the patterns are matched against a whole form."""

    verb_probes: SuffixRules
    """From an infinitive to forms that only a verb has."""
    verb_relatives: SuffixRules
    """From an ambiguous form to the infinitive or another form of the same verb."""
    verb_tags: Mapping[Tag, str]
    """The pattern of each kind of verb form other than the infinitive."""
    singulars: SuffixRules
    plurals: SuffixRules
    adjective_bases: SuffixRules
    """From a feminine or otherwise agreeing adjective to its dictionary form."""
    adjective_probes: SuffixRules
    """From an adjective to forms that only an adjective has."""
    adjective_pattern: str
    adverb_pattern: str
    participle_adjective_share: float
    """How often a participle is an adjective with a dictionary entry of its own."""
    enclitics: SuffixRules = field(default_factory=SuffixRules)
    """From a verb with attached pronouns to the verb alone."""
    has_compounds: bool = False
    paradigm_share: float = 0.3
    """How frequent an ambiguous verb form is, relative to all other forms of its verb."""
    has_feminine_nouns: bool = False
    """Whether a noun can look like a feminine adjective, as Spanish `política` does."""
    infinitive_share: float = 0.5
    """How often a form that looks like an infinitive is one, beyond what its paradigm suggests."""
    is_infinitive_finite: bool = False
    """Whether the infinitive is also a form of the present tense."""


class Morphology:
    """Finds the candidates of open-class words."""

    def __init__(self, lexicon: Lexicon, inflection: Inflection) -> None:
        self._lexicon = lexicon
        self._inflection = inflection
        self._inflection_frequencies = lexicon.sum_inflection_frequencies()
        self.get_verb_frequency = lru_cache(_VERB_CACHE_SIZE)(self._compute_verb_frequency)

    def find_candidates(self, spelling: str, is_capital_distinctive: bool) -> list[Candidate]:
        """Return the analyses of `spelling`."""
        if self._is_name(spelling, is_capital_distinctive):
            return [Candidate(spelling, "name")]
        return self.find_common_candidates(spelling.lower())

    def find_common_candidates(self, form: str) -> list[Candidate]:
        """Return the analyses of the lowercase `form` as a word other than a name."""
        if re.fullmatch(self._inflection.adverb_pattern, form):
            return [Candidate(form, "adverb"), *self._find_verbs(form)]
        if listed_lemma := self._lexicon.get_lemma(form):
            # The lexicon lists some infinitives with a pronoun, and reflexive verbs, as lemmas.
            verbs = self._find_enclitic_verbs(listed_lemma) or self._find_enclitic_verbs(form)
            if verbs and verbs[0].tag == "infinitive":
                return verbs
        elif candidates := self._find_enclitic_verbs(form) or self._find_compounds(form):
            return candidates
        verbs = self._find_verbs(form)
        return [*verbs, *self._find_nominals(form, verbs)]

    def is_adjective(self, lemma: str) -> bool:
        """Return whether `lemma` has the suffix or the related forms of an adjective."""
        if re.fullmatch(self._inflection.adjective_pattern, lemma):
            return bool(self._lexicon.get_lemma(lemma))
        probes = self._inflection.adjective_probes.apply(lemma)
        return any(
            probe_lemma == lemma or (probe_lemma in {None, probe} and self._lexicon.get_frequency(probe))
            for probe, probe_lemma in zip(probes, map(self._lexicon.get_lemma, probes), strict=True)
        )

    def _is_name(self, spelling: str, is_capital_distinctive: bool) -> bool:
        if not spelling[0].isupper():
            return False
        form = spelling.lower()
        is_listed_name = self._lexicon.get_lemma(form.capitalize()) == form.capitalize()
        if listed_lemma := self._lexicon.get_lemma(form):
            if is_capital_distinctive:
                return is_listed_name or listed_lemma == form
            return is_listed_name and self._is_more_frequent(form, listed_lemma, 20)
        if is_capital_distinctive or is_listed_name:
            return True
        is_inflected = self._lexicon.guess_lemma(form).lower() != form
        return not (is_inflected or self._find_enclitic_verbs(form) or self._find_compounds(form))

    def _compute_verb_frequency(self, lemma: str) -> float:
        """Return the frequency of the probe forms of `lemma`, or 0 if it is not a verb."""
        probes = set(self._inflection.verb_probes.apply(lemma))
        listed_probes = [probe for probe in probes if self._lexicon.get_lemma(probe) == lemma]
        if not listed_probes:
            return 0.0
        return 2 * (sum(map(self._lexicon.get_frequency, listed_probes)) + UNLISTED_FREQUENCY)

    def _find_verbs(self, form: str) -> list[Candidate]:
        """Return the analyses of `form` as the most frequent verb that it can belong to."""
        listed_lemma = self._lexicon.get_lemma(form) or self._lexicon.guess_lemma(form)
        weights = {listed_lemma: self.get_verb_frequency(listed_lemma)}
        relatives = self._inflection.verb_relatives.apply(form)
        for relative in dict.fromkeys([form, *relatives]):
            relative_lemma = self._lexicon.get_lemma(relative)
            lemma = relative if self.get_verb_frequency(relative) else relative_lemma
            if lemma and self.get_verb_frequency(lemma):
                weights.setdefault(lemma, self.get_verb_frequency(lemma))
                if relative not in {form, lemma}:
                    weights[lemma] += self._lexicon.get_frequency(relative)
        trusted_lemma = listed_lemma if self._lexicon.get_frequency(listed_lemma) else None
        lemma = max(weights, key=lambda item: weights[item] * (10 if item == trusted_lemma else 1))
        is_plural = lemma in self._inflection.singulars.apply(form) and lemma not in relatives
        if not weights[lemma] or is_plural:
            return []
        tags = self._get_verb_tags(form, lemma)
        other_forms_frequency = self._inflection_frequencies.get(lemma, 0.0)
        if lemma == listed_lemma != form:
            other_forms_frequency -= self._lexicon.get_frequency(form)
        weight = max(weights[lemma], self._inflection.paradigm_share * other_forms_frequency)
        frequency = self._lexicon.get_frequency(form)
        if lemma == form:
            weight += self._inflection.infinitive_share * frequency
        elif not self._lexicon.is_plausible_lemma(lemma, form):
            weight = min(weight, frequency) * (
                1 if self.get_verb_frequency(lemma) > _MIN_COMMON_VERB_FREQUENCY else 0.05
            )
        elif lemma == listed_lemma or tags == ["participle"]:
            weight += min(0.4 * frequency, 10 * weight)
        return [Candidate(lemma, tag, weight / len(tags)) for tag in tags]

    def _get_verb_tags(self, form: str, lemma: str) -> list[Tag]:
        if form == lemma:
            is_finite = self._inflection.is_infinitive_finite
            return ["infinitive", "finite"] if is_finite else ["infinitive"]
        patterns = self._inflection.verb_tags
        return [tag for tag in patterns if re.fullmatch(patterns[tag], form)] or ["finite"]

    def _find_enclitic_verbs(self, form: str) -> list[Candidate]:
        verbs = [
            verb
            for host in self._inflection.enclitics.apply(form)
            if self._lexicon.get_lemma(host)
            for verb in self._find_verbs(host)
        ]
        return [max(verbs, key=lambda verb: verb.weight)] if verbs else []

    def _find_compounds(self, form: str) -> list[Candidate]:
        """Inflect `form` like its longest listed last part."""
        if "-" in form:
            indexes = [form.rindex("-") + 1]
        elif self._inflection.has_compounds:
            indexes = list(range(_MIN_COMPOUND_PART_LENGTH, len(form) - _MIN_COMPOUND_PART_LENGTH))
        else:
            return []
        for index in indexes:
            if self._lexicon.get_lemma(form[index:]):
                return [
                    replace(
                        candidate,
                        lemma=form[:index] + candidate.lemma,
                        weight=candidate.weight * (0.05 if candidate.tag == "finite" else 1),
                    )
                    for candidate in self.find_common_candidates(form[index:])
                    if self._lexicon.is_plausible_lemma(form[:index] + candidate.lemma, form)
                ]
        return []

    def _find_nominals(self, form: str, verbs: list[Candidate]) -> list[Candidate]:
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
        is_noun = self._is_more_frequent(singular, bases[0], 1)
        adjective_weight = (participle.weight + weight) * self._inflection.participle_adjective_share
        return [
            Candidate(singular, "noun", weight * (3 if is_noun else 0.25)),
            Candidate(bases[0], "adjective", adjective_weight * (0.2 if is_noun else 1)),
        ]

    def _find_adjective(self, form: str, singular: str, bases: list[str]) -> tuple[str, float]:
        """Return the adjective lemma of `form` and how often `form` is that and not a noun."""
        listed_lemma = self._lexicon.get_lemma(form)
        adjective = next(filter(self.is_adjective, bases), None)
        if adjective == singular and listed_lemma not in bases[:-1]:
            return adjective, 0.8
        if adjective:
            adjective = listed_lemma if listed_lemma in bases[:-1] and listed_lemma else adjective
            return adjective, 0.4 if self._is_more_frequent(singular, adjective, 2.5) else 0.9
        if bases[0] == singular or self._is_more_frequent(singular, bases[0], 2):
            return singular, 0.05
        return bases[0], 0.65 if bases[0] == listed_lemma else 0.15

    def _is_more_frequent(self, form: str, base: str, min_ratio: float) -> bool:
        """Return whether `form` is too frequent to be only an inflection of `base`."""
        frequency, base_frequency = map(self._lexicon.get_frequency, (form, base))
        return frequency > min_ratio * (base_frequency + 3 * UNLISTED_FREQUENCY)

    def _find_adjective_bases(self, form: str, singular: str) -> list[str]:
        is_romance = self._inflection.has_feminine_nouns
        bases = self._inflection.adjective_bases.apply(singular if is_romance else form)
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
        if is_romance or singular == form:
            return [*listed_bases, singular]
        return [singular, *listed_bases]

    def _find_singular(self, form: str) -> str:
        """Return the noun lemma of `form`; a feminine noun does not take the masculine lemma."""
        singulars = self._inflection.singulars.apply(form)
        listed_lemma = self._lexicon.get_lemma(form)
        if listed_lemma and listed_lemma != form and not self.get_verb_frequency(listed_lemma):
            feminines = (form, *singulars) if self._inflection.has_feminine_nouns else ()
            for feminine in feminines:
                if listed_lemma in self._inflection.adjective_bases.apply(feminine):
                    return feminine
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
        return form if self.get_verb_frequency(guessed_lemma) else guessed_lemma

    def _is_singular_of(self, singular: str, form: str) -> bool:
        frequency, form_frequency = map(self._lexicon.get_frequency, (singular, form))
        singular_lemma = self._lexicon.get_lemma(singular)
        if self._lexicon.get_lemma(form) == form and not self.get_verb_frequency(form):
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
            lemma in lemmas and not self.get_verb_frequency(lemma)
            for lemma in map(self._lexicon.get_lemma, (form, lemmas[0], *plurals))
        )
        is_rare_verb = verb_frequency < min(_MIN_COMMON_VERB_FREQUENCY, frequency / 5)
        if is_listed_nominal or is_rare_verb or not verbs:
            return frequency
        if verbs[0].lemma not in (form, *self._inflection.verb_relatives.apply(form)):
            # An irregular or distinctive verb form is rarely a noun as well.
            return 0.005 * min(frequency, verb_frequency)
        plural_frequency = max(map(self._lexicon.get_frequency, plurals), default=0)
        return max(0.02 * min(frequency, verb_frequency), 0.5 * min(frequency, 4 * plural_frequency))
