"""The fields that Couplet reads from a line of wiktextract JSONL, and their conversion."""

import re
from collections.abc import Iterator

from pydantic import BaseModel, Field

from couplet.dictionary.keys import normalize_reading
from couplet.dictionary.models import StoredSense
from couplet.languages import get_base_language
from couplet.linguistics.languages import NATIVE_LANGUAGES
from couplet.providers.recording_source import is_wikimedia_url
from couplet.schemas import StorableText

MAX_WORD_LENGTH = 200
MAX_SENSES_PER_ENTRY = 12
GLOSS_LANGUAGES = tuple(dict.fromkeys(map(get_base_language, NATIVE_LANGUAGES)))

_POS_CODES = {
    "noun": "noun counter classifier",
    "verb": "verb",
    "adjective": "adj adj_noun adj_verb adnominal",
    "adverb": "adv",
    "name": "name",
    "number": "num",
    "pronoun": "pron",
    "determiner": "det determiner article art",
    "adposition": "prep postp contraction",
    "conjunction": "conj",
    "particle": "particle",
    "interjection": "intj interj",
    "symbol": "letter symbol punct prefix suffix infix affix syllable abbrev",
}
PARTS_OF_SPEECH = {code: pos for pos, codes in _POS_CODES.items() for code in codes.split()}

DEMOTING_LABELS = frozenset(
    {"archaic", "dated", "derogatory", "dialectal", "historical", "literary", "nonstandard", "obsolete"}
    | {"offensive", "poetic", "rare", "slang", "uncommon", "vulgar"}
)
USAGE_LABELS = DEMOTING_LABELS | {"colloquial", "figuratively", "formal", "honorific", "humble", "informal"}
# The English edition files every Chinese language under "zh" and tags the senses.
CHINESE_TOPOLECTS = frozenset({"Cantonese", "Gan", "Hakka", "Hokkien", "Min", "Teochew", "Wu", "Xiang"})

LEADING_LABELS = re.compile(r"\(([^()]*)\) ")
# Matches "apocopic form of mucho; very" and "female equivalent of niño: girl".
MEANING_AFTER_REFERENCE = re.compile(
    r"\b(?:form|equivalent|degree|inflection|plural|singular) of \S+(?: \([^()]*\))?[;:] (.+)"
)
# Dictionaries converted from other formats have no `form_of`, only a gloss such as 'plural of "casa"'.
QUOTED_REFERENCE = re.compile(r'[a-z/ -]+ of "([^"]+)"')


class Reference(BaseModel):
    word: StorableText = ""


class Translation(BaseModel):
    word: StorableText = ""
    lang_code: str | None = None
    code: str | None = None
    sense: str | None = None
    sense_index: str | int | None = None
    tags: tuple[str, ...] = ()

    @property
    def lang(self) -> str:
        code = get_base_language(self.lang_code or self.code or "")
        return "zh" if code == "cmn" else code


class WiktextractSense(BaseModel):
    glosses: tuple[StorableText, ...] = ()
    tags: tuple[str, ...] = ()
    form_of: tuple[Reference, ...] = ()
    alt_of: tuple[Reference, ...] = ()
    translations: tuple[Translation, ...] = ()


class Sound(BaseModel):
    ipa: StorableText | None = None
    mp3_url: StorableText | None = None
    zh_pron: str | None = None
    tags: tuple[str, ...] = ()


class Form(BaseModel):
    form: str = ""
    tags: tuple[str, ...] = ()
    ruby: tuple[tuple[str, ...], ...] = ()


class WiktextractEntry(BaseModel):
    word: StorableText = Field(min_length=1)
    lang_code: str
    pos: str = "unknown"
    senses: tuple[WiktextractSense, ...] = ()
    sounds: tuple[Sound, ...] = ()
    forms: tuple[Form, ...] = ()
    redirects: tuple[StorableText, ...] = ()
    translations: tuple[Translation, ...] = ()


def extract_senses(entry: WiktextractEntry) -> list[StoredSense]:
    """Return the senses that state a meaning, with the everyday ones first."""
    senses = [sense for source in entry.senses if (sense := convert_sense(source))]
    senses.sort(key=lambda sense: not DEMOTING_LABELS.isdisjoint(sense["labels"]))
    return senses[:MAX_SENSES_PER_ENTRY]


def convert_sense(sense: WiktextractSense) -> StoredSense | None:
    # A nested sense lists the glosses of its ancestors before its own.
    gloss = sense.glosses[-1].strip() if sense.glosses else ""
    tags = set(sense.tags)
    if match := LEADING_LABELS.match(gloss):
        qualifiers = set(match[1].split(", "))
        tags |= qualifiers
        if qualifiers <= USAGE_LABELS:
            gloss = gloss[match.end() :]
    if match := MEANING_AFTER_REFERENCE.search(gloss):
        gloss = match[1]
    elif list_references(sense):
        return None
    if tags & CHINESE_TOPOLECTS and "Mandarin" not in tags:
        tags.add("dialectal")
    return StoredSense(gloss=gloss, labels=sorted(tags & USAGE_LABELS)) if gloss else None


def extract_linked_words(entry: WiktextractEntry) -> list[str]:
    """Return the words that `entry` refers to. Rare uses count only if it has no other sense."""
    senses = [sense for sense in entry.senses if DEMOTING_LABELS.isdisjoint(sense.tags)] or entry.senses
    return [*entry.redirects, *(word for sense in senses for word in list_references(sense))]


def list_references(sense: WiktextractSense) -> list[str]:
    if sense.glosses and (match := QUOTED_REFERENCE.fullmatch(sense.glosses[0])):
        return [match[1]]
    return [reference.word for reference in sense.form_of + sense.alt_of]


def extract_sounds(entry: WiktextractEntry) -> list[Sound]:
    if entry.lang_code != "zh":
        return list(entry.sounds)
    return [sound for sound in entry.sounds if "Mandarin" in sound.tags and is_standard(sound)]


def is_standard(sound: Sound) -> bool:
    return bool(sound.mp3_url) or any(tag.startswith("Standard") for tag in sound.tags)


def extract_ipa(entry: WiktextractEntry) -> str | None:
    return next((sound.ipa for sound in extract_sounds(entry) if sound.ipa), None)


def extract_recording_url(entry: WiktextractEntry) -> str | None:
    urls = (sound.mp3_url for sound in extract_sounds(entry) if sound.mp3_url)
    return next(filter(is_wikimedia_url, urls), None)


def extract_readings(entry: WiktextractEntry) -> list[str]:
    """Return the pinyin or kana readings of the headword, which tell homographs apart."""
    readings = [
        sound.zh_pron.partition("(")[0]
        for sound in extract_sounds(entry)
        if sound.zh_pron and "Pinyin" in sound.tags
    ]
    for form in entry.forms:
        if "transliteration" in form.tags:
            readings.append(form.form)
        elif "canonical" in form.tags and form.ruby:
            reading = form.form
            for base, *kana in filter(None, form.ruby):
                reading = reading.replace(base, "".join(kana), 1)
            readings.append(reading)
    return list(dict.fromkeys(map(normalize_reading, readings)))


def extract_synsets(entry: WiktextractEntry) -> Iterator[list[tuple[str, str]]]:
    """Yield the (language, word) pairs of each translated sense, with the headword first."""
    synsets: dict[object, list[tuple[str, str]]] = {}
    for item in (*entry.translations, *(item for sense in entry.senses for item in sense.translations)):
        members = synsets.setdefault(item.sense or item.sense_index, [(entry.lang_code, entry.word)])
        # A Chinese translation is written as "Traditional /Simplified".
        word = (item.word.partition("/")[0] if item.lang == "zh" else item.word).strip()
        is_usable = 0 < len(word) <= MAX_WORD_LENGTH and DEMOTING_LABELS.isdisjoint(item.tags)
        if is_usable and item.lang in GLOSS_LANGUAGES and item.lang != entry.lang_code:
            members.append((item.lang, word))
    return (members for members in synsets.values() if len(members) > 1)
