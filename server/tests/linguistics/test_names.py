import pytest

from couplet.linguistics.tokenization import tokenize_text


def list_texts(sentence, lang, pos):
    return [token.text for token in tokenize_text(sentence, lang) if token.pos == pos]


@pytest.mark.parametrize(
    ("lang", "sentence", "expected"),
    [
        ("ar", "صديقتي Maria تحب السفر.", "Maria"),
        ("ru", "Я смотрю youtube.", "youtube"),
        ("ja", "友達のMaríaです。", "María"),
        ("ko", "친구 Иван 좋아요", "Иван"),
        ("es", "Vivo en 東京.", "東京"),
    ],
)
def test_a_word_in_a_foreign_script_is_a_name(lang, sentence, expected):
    assert list_texts(sentence, lang, "name") == [expected]


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("Jürgen wohnt in München.", ["Jürgen", "München"]),
        ("Wir fahren von Würzburg nach Spanien.", ["Würzburg", "Spanien"]),
        ("Das ist Anita.", ["Anita"]),
        ("Da kommt Frau Schneider.", ["Schneider"]),
        ("Er gibt der Frau Blumen.", []),
        ("Im November suchen die Familien einen Vogel im Internet.", []),
    ],
)
def test_german_names_are_told_from_nouns(sentence, expected):
    assert list_texts(sentence, "de", "name") == expected


def test_a_listed_arabic_name_loses_its_conjunction():
    tokens = tokenize_text("مريم وخالد", "ar")

    assert [(token.lemma, token.pos) for token in tokens] == [("مريم", "name"), ("خالد", "name")]


def test_an_arabic_word_that_never_inflects_is_a_name():
    assert list_texts("يسكن توماس في باريس", "ar", "name") == ["توماس", "باريس"]


@pytest.mark.parametrize("word", ["سمعن", "مبتسمة", "شيئا", "ايضا", "استطيع"])
def test_an_uncommon_form_or_spelling_of_an_arabic_word_is_not_a_name(word):
    assert list_texts(word, "ar", "name") == []


def test_an_unlisted_katakana_word_is_a_name():
    assert list_texts("ゾルベグィレはケーキを食べた。", "ja", "name") == ["ゾルベグィレ"]


def test_an_unlisted_russian_name_keeps_its_spelling():
    token = tokenize_text("Мбонгиле пришла.", "ru")[0]

    assert (token.lemma, token.pos) == ("Мбонгиле", "name")


def test_the_period_of_a_title_does_not_end_the_sentence():
    assert "Brown" in list_texts("Ask Mr. Brown.", "en", "name")


@pytest.mark.parametrize(
    ("lang", "sentence", "expected"),
    [("es", "María está aquí.", ["María"]), ("fr", "Lentement, il avance.", []), ("en", "Hey Dad!", [])],
)
def test_a_capital_alone_does_not_decide_whether_a_word_is_a_name(lang, sentence, expected):
    assert list_texts(sentence, lang, "name") == expected


@pytest.mark.parametrize(
    ("lang", "word"),
    [
        ("en", "fifteen"),
        ("es", "veintidós"),
        ("fr", "quatre-vingt-dix"),
        ("de", "einundzwanzig"),
        ("it", "quindici"),
        ("pt", "duzentos"),
        ("nl", "tweeëntwintig"),
        ("sv", "trettiofem"),
        ("tr", "otuz"),
        ("ar", "خمسة"),
    ],
)
def test_a_number_word_is_a_number(lang, word):
    assert list_texts(word, lang, "number") == [word]
