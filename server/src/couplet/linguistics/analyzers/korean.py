"""Korean: a token is a word with its particles or endings, analyzed into morphemes by Kiwi."""

import re
from collections.abc import Iterator
from functools import lru_cache, partial
from itertools import pairwise
from typing import NamedTuple

from kiwipiepy import Kiwi
from koroman import romanize

from couplet.linguistics.tokens import Analyzer, PartOfSpeech, RubySegment, Token


class _Morpheme(NamedTuple):
    form: str
    tag: str
    """A Sejong tag, without Kiwi's suffix for irregular conjugation."""
    start: int


_WORD = re.compile(r"(?:[^\W_]|(?<=\d)[.,:](?=\d))+")
_HANGUL_WORD = re.compile("[가-힣]+")
_ISOLATED_JAMO = re.compile("[\u1100-\u11ff]")
_PREDICATE_TAGS = {"VV", "VA", "VX", "VCN", "XSV", "XSA"}
_COPULA_TAG = "VCP"
_PARTS_OF_SPEECH: dict[str, PartOfSpeech] = {
    "NNG": "noun",
    "NNB": "noun",
    "XSN": "noun",
    "NNP": "name",
    "SL": "name",
    "NP": "pronoun",
    "NR": "number",
    "SN": "number",
    "VV": "verb",
    "VX": "verb",
    "XSV": "verb",
    "VCP": "verb",
    "VA": "adjective",
    "VCN": "adjective",
    "XSA": "adjective",
    "MM": "determiner",
    "MAG": "adverb",
    "XSM": "adverb",
    "MAJ": "conjunction",
    "IC": "interjection",
}
# The syllables that begin with i or y, before which a compound may insert an n sound.
_N_INSERTION_SYLLABLE = re.compile("[야-얳여-옣요-욯유-윻이-잏]")
_FINAL_CONSONANT_COUNT = 28
# Narrower than Kiwi's default of 8, which is slower and no more accurate.
_BEAM_CUTOFF = 6


def create_analyzer() -> Analyzer:
    # The optional dictionaries hold titles and names that swallow ordinary words.
    kiwi = Kiwi(num_workers=1, load_default_dict=False, load_multi_dict=False)
    kiwi.global_config.cutoff_threshold = _BEAM_CUTOFF
    return partial(_analyze_text, kiwi=kiwi)


def _analyze_text(text: str, kiwi: Kiwi) -> list[Token]:
    return [_create_token(word, morphemes) for word, morphemes in _group_morphemes(text, kiwi)]


def _group_morphemes(text: str, kiwi: Kiwi) -> Iterator[tuple[re.Match[str], list[_Morpheme]]]:
    """Yield each written word with the morphemes that start in it."""
    morphemes_by_start: dict[int, list[_Morpheme]] = {}
    for item in kiwi.tokenize(text):
        morpheme = _Morpheme(item.form, item.tag.partition("-")[0], item.start)
        morphemes_by_start.setdefault(item.start, []).append(morpheme)
    for word in _WORD.finditer(text):
        starts = range(*word.span())
        yield word, [item for start in starts for item in morphemes_by_start.get(start, [])]


def _create_token(word: re.Match[str], morphemes: list[_Morpheme]) -> Token:
    stem = _get_stem(morphemes)
    lemma, pos = _get_lemma(word, stem)
    if _may_insert_n(stem):
        return Token(word[0], lemma, *word.span(), pos)
    reading = _romanize_word(word[0])
    return Token(
        word[0],
        lemma,
        *word.span(),
        pos,
        reading=reading,
        lemma_reading=_romanize_word(lemma),
        ruby=(RubySegment(word[0], reading),) if reading else (),
    )


def _get_stem(morphemes: list[_Morpheme]) -> list[_Morpheme]:
    """Return the morphemes up to the first predicate stem, or before the first particle."""
    stem = morphemes[:1]
    for morpheme in morphemes[1:]:
        is_plural_suffix = (morpheme.form, morpheme.tag) == ("들", "XSN")
        is_grammatical = morpheme.tag.startswith(("J", "E")) or morpheme.tag == _COPULA_TAG
        if stem[-1].tag in _PREDICATE_TAGS or is_grammatical or is_plural_suffix:
            break
        stem.append(morpheme)
    return stem


def _get_lemma(word: re.Match[str], stem: list[_Morpheme]) -> tuple[str, PartOfSpeech | None]:
    if not stem:
        return word[0], None
    tag = stem[-1].tag
    lemma = "".join(morpheme.form for morpheme in stem)
    if tag in _PREDICATE_TAGS or tag == _COPULA_TAG:
        lemma += "다"
    if _ISOLATED_JAMO.search(lemma):
        lemma = word[0]
    if word[0][0].isdigit():
        return lemma, "number"
    return lemma, "particle" if tag.startswith("J") else _PARTS_OF_SPEECH.get(tag)


def _may_insert_n(stem: list[_Morpheme]) -> bool:
    """Return whether `stem` is a compound whose pronunciation koroman may get wrong (서울역)."""
    return any(
        (ord(left.form[-1]) - ord("가")) % _FINAL_CONSONANT_COUNT != 0
        and right.tag.startswith("NN")
        and _N_INSERTION_SYLLABLE.match(right.form)
        for left, right in pairwise(stem)
    )


@lru_cache(maxsize=20_000)
def _romanize_word(word: str) -> str | None:
    """Return the Revised Romanization of `word` as it is pronounced, if it is all Hangul."""
    return str(romanize(word)) if _HANGUL_WORD.fullmatch(word) else None
