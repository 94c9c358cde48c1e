"""Defines a word or phrase of a cue for a learner."""

from collections.abc import Sequence
from typing import cast

from sqlalchemy.orm import Session

from couplet.dictionary.keys import build_key
from couplet.dictionary.queries import Entry, EntryIndex, load_entries, load_translations
from couplet.dictionary.ranking import (
    Candidate,
    Relation,
    has_other_reading,
    is_marginal,
    rank_entries,
    rank_senses,
)
from couplet.dictionary.schemas import Definition, Expression, Recording, Sense
from couplet.dictionary.terms import Term, TokenizedText, build_covering_terms
from couplet.languages import get_base_language
from couplet.linguistics.chinese_script import convert_chinese_script
from couplet.linguistics.languages import NativeLanguage
from couplet.linguistics.tokens import PartOfSpeech
from couplet.providers.recording_source import build_file_page_url

MAX_SENSES_PER_LANGUAGE = 10
LANGUAGES_WITH_READINGS = ("ja", "ko", "zh")


def define_term(
    session: Session, cue: TokenizedText, term: Term, native_lang: NativeLanguage
) -> tuple[Definition, Expression | None]:
    """Return the definition of `term` and the longest dictionary expression in `cue` that covers it."""
    phrases = build_covering_terms(cue, term)
    index = load_index(session, cue.lang, [term, *phrases], get_base_language(native_lang))
    definition = build_definition(term, index, cue.lang, native_lang)
    for phrase in phrases:
        if any(index[key] for key in phrase.lemma_keys):
            expression = build_definition(phrase, index, cue.lang, native_lang)
            if expression.senses and expression.lemma != definition.lemma:
                token_range = {"token_start": phrase.token_start, "token_end": phrase.token_end}
                return definition, Expression(**dict(expression), **token_range)
    return definition, None


def load_index(session: Session, lang: str, terms: Sequence[Term], gloss_lang: str) -> EntryIndex:
    """Load the entries of `terms`, and translations for the keys that have no `gloss_lang` sense."""
    index = load_entries(
        session, lang, {key for term in terms for key in (*term.lemma_keys, *term.surface_keys)}
    )
    glossed_keys = {
        key for key, entries in index.items() if any(e.senses and e.gloss_lang == gloss_lang for e in entries)
    }
    is_complete = gloss_lang == "en" and terms[0].lemma_keys[0] in glossed_keys
    if gloss_lang != lang and not is_complete:
        for entry in load_translations(session, lang, index.keys() - glossed_keys, gloss_lang):
            index[entry.key].append(entry)
    return index


def build_definition(term: Term, index: EntryIndex, lang: str, native_lang: NativeLanguage) -> Definition:
    candidates = rank_entries(term, index)
    entries = [candidate.entry for candidate in candidates]
    senses = [
        sense
        for gloss_lang in dict.fromkeys([native_lang, "en"])
        for sense in build_senses(term, entries, gloss_lang)
    ] or build_senses(term, entries, lang)
    lemma, reading = term.lemma, term.reading
    if term.is_phrase and senses:
        lemma = convert_chinese_script(senses[0].headword, "zh-Hans") if lang == "zh" else senses[0].headword
        if build_key(lemma, lang) != term.lemma_keys[0]:
            reading = next((reading for entry in entries for reading in entry.readings), None)
    homophones = select_homophones(term, candidates, build_key(lemma, lang))
    ipa = next((entry.ipa for entry in homophones if entry.ipa), None)
    return Definition(
        lemma=lemma,
        phonetic=reading if lang in LANGUAGES_WITH_READINGS else ipa,
        recording=next(filter(None, map(build_recording, homophones)), None),
        senses=senses,
    )


def build_senses(term: Term, entries: Sequence[Entry], gloss_lang: str) -> list[Sense]:
    stored_lang = get_base_language(gloss_lang)
    senses: dict[str, Sense] = {}
    for entry, sense in rank_senses(term, [entry for entry in entries if entry.gloss_lang == stored_lang]):
        gloss = sense["gloss"]
        if stored_lang == "zh":
            gloss = convert_chinese_script(gloss, "zh-Hant" if gloss_lang == "zh-Hant" else "zh-Hans")
        if gloss not in senses:
            senses[gloss] = Sense(
                gloss=gloss,
                gloss_lang=gloss_lang,
                is_approximate=entry.is_approximate,
                headword=term.lemma
                if entry.key == term.lemma_keys[0] and not term.is_phrase
                else entry.headword,
                pos=None if entry.pos == "symbol" else cast(PartOfSpeech | None, entry.pos),
                labels=sense["labels"],
            )
        if len(senses) == MAX_SENSES_PER_LANGUAGE:
            break
    return list(senses.values())


def select_homophones(term: Term, candidates: Sequence[Candidate], lemma_key: str) -> list[Entry]:
    """Return the lemma's entries that are pronounced like its best one, as far as the dictionary tells."""
    entries = [
        entry
        for entry, relation in candidates
        if relation == Relation.LEMMA
        and entry.key == lemma_key
        and not is_marginal(entry, term)
        and (term.is_phrase or not has_other_reading(entry, term))
    ]
    best_ipa = next((entry.ipa for entry in entries if entry.ipa), None)
    return [entry for entry in entries if entry.ipa in (best_ipa, None)]


def build_recording(entry: Entry) -> Recording | None:
    if entry.recording_url is None:
        return None
    return Recording(
        url=f"/recordings/{entry.recording_id}.mp3",
        source_url=build_file_page_url(entry.recording_url),
        credit=entry.recording_credit,
    )
