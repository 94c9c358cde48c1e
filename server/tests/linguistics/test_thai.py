import pytest

from couplet.linguistics.tokenization import tokenize_text


def get_texts(sentence):
    return [token.text for token in tokenize_text(sentence, "th")]


def test_a_sentence_is_split_into_words_with_their_parts_of_speech():
    assert [(token.text, token.pos) for token in tokenize_text("ผมชอบแมว", "th")] == [
        ("ผม", "pronoun"),
        ("ชอบ", "verb"),
        ("แมว", "noun"),
    ]


@pytest.mark.parametrize(
    ("texts", "lemmas"),
    [
        (["ฉัน", "ท\u0e4d\u0e32งาน"], ["ฉัน", "ทำงาน"]),
        (["น\u0e4d\u0e49\u0e32", "อร่อย"], ["น้ำ", "อร่อย"]),
        (["\u0e40\u0e40มว", "นอน"], ["แมว", "นอน"]),
    ],
)
def test_a_vowel_typed_as_two_characters_keeps_its_text_and_has_the_usual_lemma(texts, lemmas):
    tokens = tokenize_text("".join(texts), "th")

    assert [token.text for token in tokens] == texts
    assert [token.lemma for token in tokens] == lemmas


def test_an_unknown_word_stays_whole_between_known_words():
    assert get_texts("ฉันชอบพิบิมบับมาก") == ["ฉัน", "ชอบ", "พิบิมบับ", "มาก"]


def test_an_abbreviation_keeps_its_periods():
    assert get_texts("ในพ.ศ. ๒๕๖๐") == ["ใน", "พ.ศ.", "๒๕๖๐"]


def test_the_repetition_mark_is_not_a_word():
    assert get_texts("เด็กๆ") == ["เด็ก"]
