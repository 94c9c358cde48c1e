"""Kana readings of Sudachi's morphemes, and their alignment with kanji as furigana."""

import re
from collections.abc import Sequence
from functools import lru_cache

from sudachipy import Morpheme

from couplet.linguistics.tokens import RubySegment

_KATAKANA_TO_HIRAGANA = {code: code - 0x60 for code in range(ord("ァ"), ord("ヶ") + 1)}
_KANA = re.compile("[ぁ-ゖァ-ヴー]+")
_KANA_OR_OTHER_RUN = re.compile("[ぁ-ゖァ-ヴー]+|[^ぁ-ゖァ-ヴー]+")
_ALPHANUMERIC = re.compile(r"[\dA-Za-z\uff21-\uff5a]")
_KANJI_NUMBER_AND_COUNTER = re.compile("[一二三四五六七八九十百千]+[本杯匹分階回個歳枚冊台]")

# Sudachi prefers a formal or phonetic reading of these words to the one that is taught.
_EVERYDAY_READINGS = {
    ("私", "わたくし"): "わたし",
    ("明日", "あす"): "あした",
    ("日本", "にっぽん"): "にほん",
    ("日本人", "にっぽんじん"): "にほんじん",
    ("明後日", "みょうごにち"): "あさって",
    ("一昨日", "いっさくにち"): "おととい",
    ("鶏肉", "けいにく"): "とりにく",
    ("言う", "ゆう"): "いう",
}
# 何 is なん before a t, d or n sound and before a counter.
_NAN_CONTEXT = tuple("だでとのなてじ")


def convert_to_hiragana(text: str) -> str:
    """Return `text` with its katakana replaced by hiragana."""
    return text.translate(_KATAKANA_TO_HIRAGANA)


def read_entry(entry: Morpheme) -> str | None:
    """Return the hiragana reading of `entry` out of context, or None if it is uncertain."""
    surface = entry.surface()
    if _KANA.fullmatch(surface):
        return convert_to_hiragana(surface)
    reading = convert_to_hiragana(entry.reading_form())
    if entry.is_oov() or _ALPHANUMERIC.search(surface) or not _KANA.fullmatch(reading):
        return None
    tags = entry.part_of_speech()
    # The spelling of a given name does not determine its reading.
    if tags[2:4] == ("人名", "名") or is_misparsed_quantity(entry):
        return None
    return _EVERYDAY_READINGS.get((surface, reading), reading)


def read_morpheme(morphemes: Sequence[Morpheme], index: int) -> str | None:
    """Return the hiragana reading of `morphemes[index]` in context, or None if it is uncertain."""
    morpheme = morphemes[index]
    previous = morphemes[index - 1] if index > 0 else None
    following = morphemes[index + 1] if index + 1 < len(morphemes) else None
    if morpheme.surface() == "何":
        is_nan = following is not None and (
            following.surface().startswith(_NAN_CONTEXT) or _is_counter(following)
        )
        return "なん" if is_nan else "なに"
    # A number and its counter change each other's sounds (さんぼん, よっか), which Sudachi ignores.
    is_before_counter = _is_number(morpheme) and (
        len(morpheme.surface()) > 1 or (following is not None and _is_counter(following))
    )
    is_after_number = previous is not None and _is_number(previous) and _is_counter(morpheme)
    if (is_before_counter or is_after_number) and not _KANA.fullmatch(morpheme.surface()):
        return None
    return read_entry(morpheme)


def is_misparsed_quantity(morpheme: Morpheme) -> bool:
    """Return whether Sudachi took a number with its counter (三本) for a name."""
    is_name = morpheme.part_of_speech()[1] == "固有名詞"
    return is_name and _KANJI_NUMBER_AND_COUNTER.fullmatch(morpheme.surface()) is not None


@lru_cache(maxsize=20_000)
def align_furigana(text: str, reading: str) -> tuple[RubySegment, ...]:
    """Split `text` into runs of kana and runs of kanji with their part of `reading`.

    Text without kanji gets no segments. If the kana of `text` do not divide `reading` in exactly
    one way, the whole reading goes over the whole text.
    """
    if _KANA.fullmatch(text):
        return ()
    runs = _KANA_OR_OTHER_RUN.findall(text)
    if len(runs) == 1:
        return (RubySegment(text, reading),)
    shortest, longest = (_match_runs(runs, reading, pattern) for pattern in ("(.+?)", "(.+)"))
    if shortest is None or shortest != longest:
        return (RubySegment(text, reading),)
    return tuple(
        RubySegment(run, None if _KANA.fullmatch(run) else run_reading)
        for run, run_reading in zip(runs, shortest, strict=True)
    )


def _match_runs(runs: list[str], reading: str, kanji_pattern: str) -> tuple[str, ...] | None:
    pattern = "".join(
        f"({convert_to_hiragana(run)})" if _KANA.fullmatch(run) else kanji_pattern for run in runs
    )
    match = re.fullmatch(pattern, reading)
    return match.groups() if match else None


def _is_number(morpheme: Morpheme) -> bool:
    return "数詞" in morpheme.part_of_speech() or morpheme.surface() in {"何", "幾"}


def _is_counter(morpheme: Morpheme) -> bool:
    return morpheme.part_of_speech()[0] in {"名詞", "接尾辞"}
