"""Rejoins the German and Dutch verbs whose particle stands apart from them."""

from collections.abc import Callable, Set
from dataclasses import dataclass

from couplet.linguistics.analyzers.candidates import VERB_TAGS, Candidate
from couplet.linguistics.analyzers.tagger import Tagger, create_token
from couplet.linguistics.analyzers.words import Word
from couplet.linguistics.tokens import Token

Clause = list[tuple[Word, Candidate]]

_MAX_PARTICLE_DISTANCE = 30


@dataclass(frozen=True)
class SeparableVerbAnalyzer:
    """Gives a particle and its verb the lemma of the whole verb."""

    tagger: Tagger
    particles: Set[str]
    is_verb: Callable[[str], bool]
    is_particle_position: Callable[[Candidate], bool]
    """Whether a particle can stand before the given word; one can always end a clause."""

    def __call__(self, text: str) -> list[Token]:
        """Return the tokens of `text`."""
        clauses = self.tagger.tag_clauses(text)
        for clause in clauses:
            for index, (word, _) in enumerate(clause):
                if word.spelling.lower() in self.particles and not word.is_capital_distinctive:
                    self._rejoin_particle(clause, index)
        return [create_token(word, candidate) for clause in clauses for word, candidate in clause]

    def _rejoin_particle(self, clause: Clause, particle_index: int) -> None:
        is_last = particle_index == len(clause) - 1
        if not is_last and not self.is_particle_position(clause[particle_index + 1][1]):
            return
        particle = clause[particle_index][0]
        for verb_index in _find_verb_indexes(clause, particle_index):
            word, verb = clause[verb_index]
            lemma = particle.spelling.lower() + verb.lemma
            if self.is_verb(lemma):
                joined_verb = verb._replace(lemma=lemma)
                clause[verb_index] = (word, joined_verb)
                clause[particle_index] = (particle, joined_verb)
                return


def _find_verb_indexes(clause: Clause, particle_index: int) -> list[int]:
    """Return the last of the verbs right after the particle, then the two nearest before it."""
    following_indexes = []
    for index in range(particle_index + 1, min(len(clause), particle_index + 6)):
        tag = clause[index][1].tag
        if tag in VERB_TAGS:
            following_indexes.append(index)
        elif tag != "infinitive_marker":
            break
    first_index = max(0, particle_index - _MAX_PARTICLE_DISTANCE)
    preceding_indexes = [
        index for index in range(first_index, particle_index) if clause[index][1].tag in VERB_TAGS
    ]
    return following_indexes[-1:] + preceding_indexes[:-3:-1]
