import pytest

from couplet.linguistics.tokenization import tokenize_text


def get_lemmas(sentence):
    return [(token.text, token.lemma) for token in tokenize_text(sentence, "ko")]


def test_a_word_keeps_its_particle_or_ending_and_its_lemma_drops_it():
    assert get_lemmas("밥을 먹었어요.") == [("밥을", "밥"), ("먹었어요", "먹다")]
    assert get_lemmas("과일을 먹습니다.") == [("과일을", "과일"), ("먹습니다", "먹다")]


@pytest.mark.parametrize(
    ("text", "lemma", "pos"),
    [
        ("공부했습니다", "공부하다", "verb"),
        ("깨끗한", "깨끗하다", "adjective"),
        ("도와주세요", "돕다", "verb"),
        ("학생이에요", "학생", "noun"),
        ("친구들이", "친구", "noun"),
        ("서울에서", "서울", "name"),
        ("iPhone을", "iPhone", "name"),
        ("3개를", "3개", "number"),
    ],
)
def test_the_lemma_ends_at_the_first_predicate_stem_or_particle(text, lemma, pos):
    assert [(token.lemma, token.pos) for token in tokenize_text(text, "ko")] == [(lemma, pos)]


def test_romanization_follows_the_sound_changes():
    (token,) = tokenize_text("먹습니다", "ko")

    assert (token.reading, token.lemma_reading) == ("meokseumnida", "meokda")


def test_a_compound_that_may_insert_n_has_no_romanization():
    assert tokenize_text("여름옷과 가을여행을", "ko")[1].reading is None


def test_a_word_with_digits_has_no_romanization():
    assert tokenize_text("3개를", "ko")[0].reading is None
