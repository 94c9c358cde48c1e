"""Finds the verb that a form can belong to. A weight estimates the form's frequency as that verb."""

import re
from functools import lru_cache

from couplet.linguistics.analyzers.candidates import Candidate, Tag
from couplet.linguistics.analyzers.inflection import Inflection
from couplet.linguistics.analyzers.lexicon import UNLISTED_FREQUENCY, Lexicon

MIN_COMMON_VERB_FREQUENCY = 3e-6

_VERB_CACHE_SIZE = 8192
_LISTED_LEMMA_PREFERENCE = 10


class VerbFinder:
    """Recognizes a verb by its probe forms: `contar` is one because `contaba` is listed under it."""

    def __init__(self, lexicon: Lexicon, inflection: Inflection) -> None:
        self._lexicon = lexicon
        self._inflection = inflection
        self._inflection_frequencies = lexicon.sum_inflection_frequencies()
        self._get_verb_frequency = lru_cache(_VERB_CACHE_SIZE)(self._compute_verb_frequency)

    def is_verb(self, lemma: str) -> bool:
        """Return whether `lemma` is the infinitive of a verb."""
        return self._get_verb_frequency(lemma) > 0

    def find_candidates(self, form: str) -> list[Candidate]:
        """Return the analyses of `form` as the most frequent verb that it can belong to."""
        listed_lemma = self._lexicon.get_lemma(form) or self._lexicon.guess_lemma(form)
        relatives = self._inflection.verb_relatives.apply(form)
        weights = {listed_lemma: self._get_verb_frequency(listed_lemma)}
        weights |= self._weigh_related_verbs(form, relatives)
        preference = _LISTED_LEMMA_PREFERENCE if self._lexicon.get_frequency(listed_lemma) else 1
        lemma = max(weights, key=lambda item: weights[item] * (preference if item == listed_lemma else 1))
        is_plural_noun = lemma in self._inflection.singulars.apply(form) and lemma not in relatives
        if not weights[lemma] or is_plural_noun:
            return []
        tags = self._get_tags(form, lemma)
        is_certain = lemma == listed_lemma or tags == ["participle"]
        weight = max(weights[lemma], self._estimate_from_paradigm(form, lemma))
        weight = min(weight, 3 * (self._lexicon.get_frequency(form) + 5 * UNLISTED_FREQUENCY))
        weight = self._adjust_to_form(weight, form, lemma, is_certain)
        return [Candidate(lemma, tag, weight / len(tags)) for tag in tags]

    def find_enclitic_candidates(self, form: str) -> list[Candidate]:
        """Return the likeliest analysis of `form` as a verb with attached pronouns, if it has one."""
        verbs = [
            verb
            for host in self._inflection.enclitics.apply(form)
            if self._lexicon.get_lemma(host)
            for verb in self.find_candidates(host)
        ]
        return [max(verbs, key=lambda verb: verb.weight)] if verbs else []

    def _compute_verb_frequency(self, lemma: str) -> float:
        """Return the frequency of the probe forms of `lemma`, or 0 if it is not a verb."""
        if not self._lexicon.get_lemma(lemma):
            return 0.0
        probes = set(self._inflection.verb_probes.apply(lemma))
        listed_probes = [probe for probe in probes if self._lexicon.get_lemma(probe) == lemma]
        if not listed_probes:
            return 0.0
        return 2 * (sum(map(self._lexicon.get_frequency, listed_probes)) + UNLISTED_FREQUENCY)

    def _weigh_related_verbs(self, form: str, relatives: list[str]) -> dict[str, float]:
        weights: dict[str, float] = {}
        for relative in dict.fromkeys([form, *relatives]):
            lemma = relative if self.is_verb(relative) else self._lexicon.get_lemma(relative)
            if lemma and self.is_verb(lemma):
                weights.setdefault(lemma, self._get_verb_frequency(lemma))
                if relative not in {form, lemma}:
                    weights[lemma] += self._lexicon.get_frequency(relative)
        return weights

    def _estimate_from_paradigm(self, form: str, lemma: str) -> float:
        other_forms_frequency = self._inflection_frequencies.get(lemma, 0.0)
        if self._lexicon.get_lemma(form) == lemma != form:
            other_forms_frequency -= self._lexicon.get_frequency(form)
        return self._inflection.paradigm_share * other_forms_frequency

    def _adjust_to_form(self, weight: float, form: str, lemma: str, is_certain: bool) -> float:
        """Credit the verb with part of the frequency of `form`, or discount an obscure verb."""
        frequency = self._lexicon.get_frequency(form)
        if lemma == form:
            return weight + self._inflection.infinitive_share * frequency
        if not self._lexicon.is_plausible_lemma(lemma, form):
            is_common = self._get_verb_frequency(lemma) > MIN_COMMON_VERB_FREQUENCY
            return min(weight, frequency) * (1 if is_common else 0.05)
        return weight + min(0.4 * frequency, 10 * weight) if is_certain else weight

    def _get_tags(self, form: str, lemma: str) -> list[Tag]:
        if form == lemma:
            is_finite = self._inflection.is_infinitive_finite
            return ["infinitive", "finite"] if is_finite else ["infinitive"]
        patterns = self._inflection.verb_tags
        return [tag for tag in patterns if re.fullmatch(patterns[tag], form)] or ["finite"]
