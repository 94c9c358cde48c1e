"""Orders the entries and senses of a term so that the everyday meaning comes first."""

from collections.abc import Sequence
from enum import IntEnum
from typing import NamedTuple

from couplet.dictionary.keys import normalize_reading
from couplet.dictionary.models import StoredSense
from couplet.dictionary.queries import MAX_LINK_DEPTH, Entry, EntryIndex
from couplet.dictionary.terms import Term
from couplet.dictionary.wiktextract import DEMOTING_LABELS

FUNCTION_WORD_CLASSES = frozenset({"pronoun", "determiner", "adposition", "conjunction", "particle"})
UNINFLECTED_CLASSES = FUNCTION_WORD_CLASSES | {"adverb", "interjection"}


class Relation(IntEnum):
    """How an entry relates to the term, most relevant first."""

    LEXICALIZED_FORM = 0
    """The tapped form as a word in its own right: `gracias` rather than the plural of `gracia`."""
    LEMMA = 1
    SURFACE_FORM = 2
    LINK_TARGET = 3


class Candidate(NamedTuple):
    entry: Entry
    relation: Relation


def rank_entries(term: Term, index: EntryIndex) -> list[Candidate]:
    candidates = collect_candidates(term, index)
    if len(candidates) < 2:
        return candidates
    likely_classes = infer_word_classes(term, candidates)
    return sorted(
        candidates,
        key=lambda candidate: (
            is_marginal(candidate.entry, term),
            has_other_reading(candidate.entry, term),
            candidate.relation,
            candidate.entry.pos not in likely_classes,
        ),
    )


def rank_senses(term: Term, entries: Sequence[Entry]) -> list[tuple[Entry, StoredSense]]:
    """Interleave the senses of ranked `entries`: every homograph's first sense precedes any second."""
    ranked_senses = sorted(
        (
            (
                entry.is_approximate,
                is_marginal(entry, term) or not DEMOTING_LABELS.isdisjoint(sense["labels"]),
                sense_index,
                entry_index,
            )
            for entry_index, entry in enumerate(entries)
            for sense_index, sense in enumerate(entry.senses)
        )
    )
    return [(entries[index], entries[index].senses[sense_index]) for *_, sense_index, index in ranked_senses]


def collect_candidates(term: Term, index: EntryIndex) -> list[Candidate]:
    lemma_key = next((key for key in term.lemma_keys if index[key]), term.lemma_keys[0])
    candidates = [Candidate(entry, Relation.LEMMA) for entry in index[lemma_key]]
    is_verb = term.pos == "verb" or (term.pos is None and any(e.pos == "verb" for e in index[lemma_key]))
    visited_keys = {lemma_key}
    for key in term.surface_keys:
        if key not in visited_keys:
            visited_keys.add(key)
            for entry in index[key]:
                is_lexicalized = entry.pos in UNINFLECTED_CLASSES and not is_verb
                relation = Relation.LEXICALIZED_FORM if is_lexicalized else Relation.SURFACE_FORM
                candidates.append(Candidate(entry, relation))
    sources = [candidate.entry for candidate in candidates]
    for _ in range(MAX_LINK_DEPTH):
        sources = follow_links(sources, index, visited_keys)
        candidates += [Candidate(entry, Relation.LINK_TARGET) for entry in sources]
    return candidates


def follow_links(sources: Sequence[Entry], index: EntryIndex, visited_keys: set[str]) -> list[Entry]:
    """Return the entries that `sources` link to: those of the same part of speech, if there are any."""
    targets: list[Entry] = []
    for source in sources:
        for key in source.linked_keys:
            if key not in visited_keys:
                visited_keys.add(key)
                entries = index.get(key, [])
                targets += [entry for entry in entries if entry.pos == source.pos] or entries
    return targets


def infer_word_classes(term: Term, candidates: Sequence[Candidate]) -> set[str | None]:
    """Return the parts of speech that the term most likely has."""
    available_classes = {entry.pos for entry, _ in candidates if entry.senses}
    if term.pos and term.pos in available_classes:
        return {term.pos}
    if inflected_classes := {entry.pos for entry, _ in candidates if term.lemma_keys[0] in entry.linked_keys}:
        return inflected_classes
    if function_classes := available_classes & FUNCTION_WORD_CLASSES:
        return function_classes
    # An adverb outranks a noun of the same spelling (`bien`, `pas`), but not an adjective or a verb.
    if "adverb" in available_classes and available_classes.isdisjoint({"adjective", "verb"}):
        return {"adverb"}
    return {"verb"} if "verb" in available_classes and term.lemma.lower() != term.text.lower() else set()


def is_marginal(entry: Entry, term: Term) -> bool:
    """Return whether `entry` is a symbol, a name or an acronym that only shares the term's letters."""
    if term.pos == "name":
        return False
    is_capitalized = entry.headword != entry.key and entry.headword[:1].isupper()
    return entry.pos in ("symbol", "name") or (is_capitalized and term.lemma.islower())


def has_other_reading(entry: Entry, term: Term) -> bool:
    return bool(term.reading and entry.readings and normalize_reading(term.reading) not in entry.readings)
