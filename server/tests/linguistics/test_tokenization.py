import unicodedata
from concurrent.futures import ThreadPoolExecutor
from itertools import pairwise

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from couplet.linguistics.languages import TARGET_LANGUAGES
from couplet.linguistics.normalization import normalize_text
from couplet.linguistics.tokenization import MAX_CHUNK_LENGTH, tokenize_text

SENTENCES = {
    "ar": "وَذهبت إلى المدرسة الجديدة",
    "de": "Der Zug fährt um acht ab, geht's?",
    "en": "She doesn't like John's e-mail.",
    "es": "¿Dónde está el niño? Dámelo.",
    "fr": "L’enfant s'amuse, n'est-ce pas ?",
    "it": "Dov'è l’acqua? Un po' più là.",
    "ja": "𠮷野家でご飯を食べました。",
    "ko": "밥을 먹었어요.",
    "nl": "Ik bel je 's morgens op, hè.",
    "pl": "Zrobiłbym to w biało-czerwonej łodzi.",
    "pt": "Vou fazê-lo amanhã à noite.",
    "ru": "Кто-то купи́л ещё две книги.",
    "sv": "Flickorna läser böckerna.",
    "th": "ฉันทำงานที่บ้าน",
    "tr": "Işık İstanbul'da yandı.",
    "zh": "他長得很高，我们走吧。",
}
SPECIAL_FRAGMENTS = [
    *["😀", "👩‍👩‍👧", "1️⃣", "𠮷", "\ud83d", "\ude00", "\0", "\u00ad", "\u0301", "\u0640", "\u064b", "\u02bc"],
    *[" ", "\n", "-", "'", "’", "'s", ".", "İ", "ß", "3,5", "A"],
]


def create_text_strategy(lang):
    sentence = SENTENCES[lang]
    words = [sentence, *sentence.split(), unicodedata.normalize("NFD", sentence), sentence.upper()]
    fragments = st.one_of(
        st.sampled_from(words),
        st.sampled_from(SPECIAL_FRAGMENTS),
        st.text(sentence, max_size=8),
        st.text(max_size=4),
    )
    return st.lists(fragments, max_size=12).map("".join)


def assert_tokens_match_text(text, lang):
    code_units = normalize_text(text).encode("utf-16-le", "surrogatepass")
    tokens = tokenize_text(text, lang)
    assert all(left.end <= right.start for left, right in pairwise(tokens))
    for token in tokens:
        assert token.text
        assert token.lemma
        assert code_units[2 * token.start : 2 * token.end].decode("utf-16-le") == token.text


def list_texts(sentence, lang):
    return [token.text for token in tokenize_text(sentence, lang)]


@pytest.mark.parametrize("lang", TARGET_LANGUAGES)
@settings(derandomize=True, database=None, deadline=None, max_examples=100)
@given(data=st.data())
def test_tokens_never_overlap_and_slice_back_to_their_text(lang, data):
    assert_tokens_match_text(data.draw(create_text_strategy(lang)), lang)


@pytest.mark.parametrize("lang", TARGET_LANGUAGES)
@pytest.mark.parametrize("separator", [" 😀 ", ""])
def test_offsets_hold_in_text_of_several_chunks(lang, separator):
    unit = SENTENCES[lang] + separator if separator else SENTENCES[lang][:3].strip()

    assert_tokens_match_text(unit * (3 * MAX_CHUNK_LENGTH // len(unit)), lang)


def test_a_long_text_is_not_cut_inside_a_word():
    assert set(list_texts("elephant " * MAX_CHUNK_LENGTH, "en")) == {"elephant"}


@pytest.mark.parametrize("lang", TARGET_LANGUAGES)
@pytest.mark.parametrize("text", ["", " … ♪ 😀 !"])
def test_text_without_words_has_no_tokens(lang, text):
    assert tokenize_text(text, lang) == []


def test_offsets_count_utf16_code_units_of_the_composed_text():
    tokens = tokenize_text(unicodedata.normalize("NFD", "😀 café 😀 niño"), "es")

    assert [(token.text, token.start, token.end) for token in tokens] == [("café", 3, 7), ("niño", 11, 15)]


@pytest.mark.parametrize("apostrophe", ["'", "’"])
def test_french_elisions_are_separate_tokens_with_either_apostrophe(apostrophe):
    tokens = tokenize_text(f"L{apostrophe}enfant s{apostrophe}amuse.", "fr")

    assert [(token.lemma, token.start, token.end) for token in tokens] == [
        ("le", 0, 2),
        ("enfant", 2, 8),
        ("se", 9, 11),
        ("amuser", 11, 16),
    ]


@pytest.mark.parametrize(
    ("lang", "sentence", "expected"),
    [
        ("fr", "Va-t-il aujourd'hui au rendez-vous ?", ["Va", "t-il", "aujourd'hui", "au", "rendez-vous"]),
        ("fr", "Donne-le-moi.", ["Donne", "le", "moi"]),
        ("it", "Dov'è l'acqua?", ["Dov'", "è", "l'", "acqua"]),
        ("en", "Don't e-mail a decision-maker.", ["Don't", "e-mail", "a", "decision", "maker"]),
        ("de", "Die U-Bahn-Station", ["Die", "U-Bahn", "Station"]),
        ("ru", "Кто-то из-за угла", ["Кто-то", "из-за", "угла"]),
    ],
)
def test_apostrophes_and_hyphens_split_only_separate_words(lang, sentence, expected):
    assert list_texts(sentence, lang) == expected


def test_concurrent_calls_return_the_same_tokens_as_a_single_call():
    text = SENTENCES["pl"] * 20
    with ThreadPoolExecutor(max_workers=4) as executor:
        results = list(executor.map(tokenize_text, [text] * 16, ["pl"] * 16))

    assert results == [tokenize_text(text, "pl")] * 16
