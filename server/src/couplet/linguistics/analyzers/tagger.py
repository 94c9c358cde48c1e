"""Selects one candidate per word from its neighbours, with the Viterbi algorithm."""

import re
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from functools import lru_cache
from typing import Literal, NamedTuple

import regex

from couplet.linguistics.analyzers.candidates import (
    PARTS_OF_SPEECH,
    VERB_TAGS,
    Candidate,
    Tag,
    parse_word_table,
)
from couplet.linguistics.analyzers.words import WORD_PATTERN, Word, split_words
from couplet.linguistics.normalization import convert_to_lowercase
from couplet.linguistics.tokens import Token

Role = Literal["auxiliary", "copula", "state_copula", "modal", "degree_adverb"]
Context = Tag | Role | Literal["clause_start", "attributive_adjective", "attributive_adverb"]
"""What the next word follows. An attributive word stands between a determiner and its noun."""
Transitions = Mapping[Context, Mapping[Tag, float]]
CandidateFinder = Callable[[str, bool], Sequence[Candidate]]
"""Takes a word's spelling and whether its capital is distinctive; returns at least one analysis."""

_CANDIDATE_CACHE_SIZE = 8192
_MAX_WORD_LENGTH = 64
_NUMERAL = regex.compile(r"\d[\d.,:-]*(?:'\p{L}+|-?\p{L}{1,3})?")

# How much more or less likely than usual a tag is after a context; a missing factor is 1.
_DEFAULT_TRANSITIONS: Transitions = {
    "clause_start": {"participle": 0.5},
    "determiner": {
        "noun": 4, "adjective": 2, "finite": 0.01, "infinitive": 0.05, "participle": 0.05,
        "gerund": 0.1, "determiner": 0.2, "preposition": 0.05, "preverbal_pronoun": 0.05,
        "conjunction": 0.1,
    },
    "number": {"noun": 3, "finite": 0.3},
    "preposition": {
        "noun": 2, "determiner": 3, "infinitive": 2, "finite": 0.01, "participle": 0.1,
        "preposition": 0.2, "preverbal_pronoun": 0.3,
    },
    "preverbal_pronoun": {
        "finite": 6, "noun": 0.015, "adjective": 0.05, "name": 0.1, "participle": 0.1,
        "determiner": 0.2, "preposition": 0.2, "number": 0.1,
    },
    "infinitive_marker": {
        "infinitive": 8, "finite": 0.05, "noun": 0.05, "adjective": 0.05, "determiner": 0.05,
        "name": 0.05,
    },
    "noun": {"noun": 0.2, "finite": 1.5, "infinitive": 0.3, "preposition": 1.5},
    "name": {"noun": 0.3, "finite": 2, "infinitive": 0.3},
    "adjective": {"noun": 2, "determiner": 0.4, "infinitive": 0.3},
    "attributive_adjective": {
        **dict.fromkeys(PARTS_OF_SPEECH, 0.1), "noun": 2.5, "name": 1.5, "adjective": 0.5,
        "conjunction": 0.4, "number": 0.5, "finite": 0.05, "infinitive": 0.05, "unknown": 1,
    },
    "attributive_adverb": {**dict.fromkeys(PARTS_OF_SPEECH, 0.1), "adjective": 3, "participle": 1},
    "finite": {"finite": 0.05, "determiner": 2, "preposition": 1.5},
    "infinitive": {"finite": 0.1, "determiner": 2, "preposition": 1.5},
    "participle": {"finite": 0.3, "preposition": 2, "noun": 0.5},
    "gerund": {"finite": 0.2, "determiner": 2},
    "auxiliary": {"participle": 30, "finite": 0.03, "determiner": 2},
    "copula": {"participle": 4, "gerund": 4, "adjective": 3, "finite": 0.03, "determiner": 2},
    "state_copula": {"adjective": 4, "gerund": 4, "participle": 0.3, "noun": 0.3, "finite": 0.03},
    "degree_adverb": {"adjective": 10, "adverb": 5, "noun": 0.2, "finite": 0.1},
    "modal": {"infinitive": 10, "finite": 0.05, "noun": 0.3},
}  # fmt: skip
_CLAUSE_END_FACTORS: Mapping[Context, float] = dict.fromkeys(
    ["determiner", "attributive_adjective", "attributive_adverb"], 0.15
)


@dataclass(frozen=True)
class Collocation:
    """Analyses that replace all others next to certain words.

    `words` is a table for `parse_word_table`. `after` and `before` are patterns of the previous and
    of the next word in the clause, in lowercase; one match is enough.
    """

    words: Mapping[Tag, str]
    after: str | None = None
    before: str | None = None

    def matches_context(self, words: Sequence[Word], index: int) -> bool:
        """Return whether a neighbour of `words[index]` matches; a missing neighbour is an empty string."""
        previous_form = words[index - 1].spelling.lower() if index > 0 else ""
        next_form = words[index + 1].spelling.lower() if index + 1 < len(words) else ""
        return any(
            pattern is not None and re.fullmatch(pattern, form)
            for pattern, form in ((self.after, previous_form), (self.before, next_form))
        )


@dataclass(frozen=True)
class Syntax:
    """What the tagger knows about a language.

    `closed_words` and `extra_analyses` are tables for `parse_word_table`. The first replaces the
    candidates of its forms; the second adds to them. `roles` lists lemmas, separated by
    spaces. `transitions` overrides single factors. `number_pattern` matches the number words.
    """

    lang: str
    closed_words: Mapping[Tag, str] = field(default_factory=dict)
    extra_analyses: Mapping[Tag, str] = field(default_factory=dict)
    collocations: Sequence[Collocation] = ()
    number_pattern: str | None = None
    roles: Mapping[Role, str] = field(default_factory=dict)
    transitions: Transitions = field(default_factory=dict)
    word_pattern: regex.Pattern[str] = WORD_PATTERN


class _Path(NamedTuple):
    score: float
    candidate: Candidate | None = None
    previous: "_Path | None" = None


class Tagger:
    """Analyzes text with the candidates that `find_candidates` proposes for each word."""

    def __init__(self, syntax: Syntax, find_candidates: CandidateFinder) -> None:
        self._syntax = syntax
        self._find_open_candidates = find_candidates
        self._closed_words = parse_word_table(syntax.closed_words)
        self._extra_analyses = parse_word_table(syntax.extra_analyses)
        self._collocations: dict[str, list[tuple[Collocation, list[Candidate]]]] = {}
        for collocation in syntax.collocations:
            for form, candidates in parse_word_table(collocation.words).items():
                self._collocations.setdefault(form, []).append((collocation, candidates))
        self._roles: dict[str, Context] = {
            lemma: role for role, lemmas in syntax.roles.items() for lemma in lemmas.split()
        }
        self._transitions = {
            (context, tag): factor
            for transitions in (_DEFAULT_TRANSITIONS, syntax.transitions)
            for context, factors in transitions.items()
            for tag, factor in factors.items()
        }
        self._get_candidates = lru_cache(_CANDIDATE_CACHE_SIZE)(self._find_candidates)

    def analyze(self, text: str) -> list[Token]:
        """Return the tokens of `text`."""
        return [
            create_token(word, candidate) for clause in self.tag_clauses(text) for word, candidate in clause
        ]

    def tag_clauses(self, text: str) -> list[list[tuple[Word, Candidate]]]:
        """Return the words of `text` with their selected candidates, grouped by punctuation."""
        clauses: list[list[Word]] = []
        for word in split_words(text, self._syntax.word_pattern):
            if word.is_clause_start:
                clauses.append([])
            clauses[-1].append(word)
        return [list(zip(words, self._select_candidates(words), strict=True)) for words in clauses]

    def _find_candidates(self, spelling: str, is_capital_distinctive: bool) -> list[Candidate]:
        if _NUMERAL.fullmatch(spelling):
            return [Candidate(spelling, "number")]
        form = convert_to_lowercase(spelling, self._syntax.lang)
        if len(form) > _MAX_WORD_LENGTH:
            return [Candidate(form, "unknown")]
        if form in self._closed_words:
            return self._closed_words[form]
        if self._syntax.number_pattern and re.fullmatch(self._syntax.number_pattern, form):
            return [Candidate(form, "number")]
        candidates = self._find_open_candidates(spelling, is_capital_distinctive)
        total_weight = sum(candidate.weight for candidate in candidates)
        return [
            *(Candidate(item.lemma, item.tag, item.weight / total_weight) for item in candidates),
            *self._extra_analyses.get(form, []),
        ]

    def _select_candidates(self, words: list[Word]) -> list[Candidate]:
        candidate_lists = [self._get_candidates_in_context(words, index) for index in range(len(words))]
        if all(len(candidates) == 1 for candidates in candidate_lists):
            return [candidates[0] for candidates in candidate_lists]
        paths: dict[Context, _Path] = {"clause_start": _Path(1.0)}
        for candidates in candidate_lists:
            paths = self._extend_paths(paths, candidates)
        path = paths[max(paths, key=lambda key: paths[key].score * _CLAUSE_END_FACTORS.get(key, 1))]
        selected = []
        while path.candidate and path.previous:
            selected.append(path.candidate)
            path = path.previous
        return selected[::-1]

    def _get_candidates_in_context(self, words: list[Word], index: int) -> list[Candidate]:
        word = words[index]
        for collocation, candidates in self._collocations.get(word.spelling.lower(), ()):
            if collocation.matches_context(words, index):
                return candidates
        return self._get_candidates(word.spelling, word.is_capital_distinctive)

    def _extend_paths(self, paths: dict[Context, _Path], candidates: list[Candidate]) -> dict[Context, _Path]:
        # Dividing by the best score keeps the product of a long clause from underflowing.
        best_score = max(path.score for path in paths.values())
        extended: dict[Context, _Path] = {}
        for candidate in candidates:
            for context, path in paths.items():
                factor = self._transitions.get((context, candidate.tag), 1)
                score = path.score / best_score * factor * candidate.weight
                next_context = self._get_next_context(context, candidate)
                if next_context not in extended or score > extended[next_context].score:
                    extended[next_context] = _Path(score, candidate, path)
        return extended

    def _get_next_context(self, context: Context, candidate: Candidate) -> Context:
        is_attributive = context in {"determiner", "attributive_adjective", "attributive_adverb"}
        if candidate.tag == "adverb":
            return "attributive_adverb" if is_attributive else self._get_adverb_context(context, candidate)
        if is_attributive and candidate.tag in {"adjective", "participle", "gerund"}:
            return "attributive_adjective"
        if candidate.tag in VERB_TAGS:
            return self._roles.get(candidate.lemma, candidate.tag)
        return candidate.tag

    def _get_adverb_context(self, context: Context, adverb: Candidate) -> Context:
        """Pass `context` on, since most adverbs can stand between any two words."""
        return "degree_adverb" if self._roles.get(adverb.lemma) == "degree_adverb" else context


def create_token(word: Word, candidate: Candidate) -> Token:
    """Return the token of `word` under the analysis `candidate`."""
    return Token(word.text, candidate.lemma, word.start, word.end, PARTS_OF_SPEECH[candidate.tag])
