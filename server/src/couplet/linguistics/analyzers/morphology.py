"""Proposes the verb, noun and adjective analyses of a form from a language's suffix rules.

The lexicon has one lemma per form and no part of speech. The rules recover both from related
forms: Spanish `cuenta` is also a verb because `cuentan` has the lemma `contar`, and `contar` is a
verb because `contaba` has that lemma.
"""

import re

from couplet.linguistics.analyzers.candidates import Candidate
from couplet.linguistics.analyzers.inflection import Inflection
from couplet.linguistics.analyzers.lexicon import Lexicon
from couplet.linguistics.analyzers.nominals import NominalFinder
from couplet.linguistics.analyzers.verbs import VerbFinder

_MIN_COMPOUND_PART_LENGTH = 3


class Morphology:
    """Finds the candidates of open-class words."""

    def __init__(self, lexicon: Lexicon, inflection: Inflection) -> None:
        self._lexicon = lexicon
        self._inflection = inflection
        self._verbs = VerbFinder(lexicon, inflection)
        self._nominals = NominalFinder(lexicon, inflection, self._verbs.is_verb)

    def find_candidates(self, spelling: str, is_capital_distinctive: bool) -> list[Candidate]:
        """Return the analyses of `spelling`."""
        if self._is_name(spelling, is_capital_distinctive):
            return [Candidate(spelling, "name")]
        return self.find_common_candidates(spelling.lower())

    def is_verb(self, lemma: str) -> bool:
        """Return whether `lemma` is the infinitive of a verb."""
        return self._verbs.is_verb(lemma)

    def find_common_candidates(self, form: str) -> list[Candidate]:
        """Return the analyses of the lowercase `form` as a word other than a name."""
        if re.fullmatch(self._inflection.adverb_pattern, form):
            return [Candidate(form, "adverb"), *self._verbs.find_candidates(form)]
        if listed_lemma := self._lexicon.get_lemma(form):
            # The lexicon lists some infinitives with a pronoun, and reflexive verbs, as lemmas.
            verbs = self._verbs.find_enclitic_candidates(
                listed_lemma
            ) or self._verbs.find_enclitic_candidates(form)
            if verbs and verbs[0].tag == "infinitive":
                return verbs
        elif candidates := self._verbs.find_enclitic_candidates(form) or self._find_compounds(form):
            return candidates
        verbs = self._verbs.find_candidates(form)
        return [*verbs, *self._nominals.find_candidates(form, verbs)]

    def _is_name(self, spelling: str, is_capital_distinctive: bool) -> bool:
        if not spelling[0].isupper():
            return False
        form = spelling.lower()
        is_listed_name = self._lexicon.get_lemma(form.capitalize()) == form.capitalize()
        if listed_lemma := self._lexicon.get_lemma(form):
            if is_capital_distinctive:
                return is_listed_name or listed_lemma == form
            return is_listed_name and self._lexicon.is_more_frequent(form, listed_lemma, 20)
        if is_capital_distinctive or is_listed_name:
            return True
        if re.fullmatch(self._inflection.adverb_pattern, form):
            return False
        is_inflected = self._lexicon.guess_lemma(form).lower() != form
        return not (is_inflected or self._verbs.find_enclitic_candidates(form) or self._find_compounds(form))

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
                    candidate._replace(
                        lemma=form[:index] + candidate.lemma,
                        weight=candidate.weight * (0.05 if candidate.tag == "finite" else 1),
                    )
                    for candidate in self.find_common_candidates(form[index:])
                    if self._lexicon.is_plausible_lemma(form[:index] + candidate.lemma, form)
                ]
        return []
