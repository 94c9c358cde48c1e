import pytest

from couplet.linguistics.analysis import analyze_text
from couplet.linguistics.frameworks import FRAMEWORK_LEVELS, get_framework
from couplet.linguistics.frequency import get_zipf_frequency
from couplet.linguistics.levels import index_level_list


def get_level(word, lang):
    token = analyze_text(word, lang)[0]
    return token.level, token.is_level_estimated


@pytest.mark.parametrize(
    ("word", "lang", "level"),
    [("食べました", "ja", "N5"), ("わかる", "ja", "N5"), ("经济", "zh", "3"), ("經濟", "zh", "3")],
)
def test_a_word_in_a_bundled_list_has_the_listed_level(word, lang, level):
    assert get_level(word, lang) == (level, False)


@pytest.mark.parametrize(
    ("lang", "common_word", "rare_word"),
    [("en", "house", "parsimony"), ("ko", "먹었어요", "탄핵소추"), ("th", "กิน", "ชิมลาง")],
)
def test_an_unlisted_word_has_a_level_estimated_from_its_frequency(lang, common_word, rare_word):
    levels = FRAMEWORK_LEVELS[get_framework(lang)]

    assert get_level(common_word, lang) == (levels[0], True)
    assert get_level(rare_word, lang) == (levels[-1], True)


def test_a_rare_inflection_has_the_level_of_its_lemma():
    assert get_level("comiésemos", "es") == get_level("comer", "es")


def test_the_frequency_of_a_lemma_includes_its_inflections():
    # The form "eye" alone is below 5.1.
    assert get_zipf_frequency("eye", "en") > 5.2


@pytest.mark.parametrize(
    ("lang", "word"), [("ar", "صديقتي"), ("ru", "яблоками"), ("pl", "przyjaciółką"), ("tr", "gülüyor")]
)
def test_a_common_word_with_many_uncommon_forms_has_a_beginner_level(lang, word):
    assert get_level(word, lang)[0] in {"A1", "A2"}


@pytest.mark.parametrize(("lang", "word"), [("fr", "peut-être"), ("ru", "что-то")])
def test_a_hyphenated_word_has_the_level_of_its_rarest_part(lang, word):
    assert get_level(word, lang)[0] == "A1"


def test_names_and_numbers_have_no_level():
    tokens = analyze_text("We met Kowalski in 1999.", "en")

    assert [token.text for token in tokens if token.level is None] == ["Kowalski", "1999"]


def test_a_japanese_particle_does_not_take_the_level_of_a_listed_homograph():
    assert analyze_text("猫と犬", "ja")[1].level == "N5"


def test_a_word_that_is_listed_twice_has_its_easier_level():
    assert index_level_list([("Bank", "B2"), ("bank", "A1")], "en") == {"bank": "A1"}


def test_a_listed_inflection_grades_its_lemma_unless_that_is_listed_too():
    levels = index_level_list([("boots", "A2"), ("shoes", "A1"), ("shoe", "B1")], "en")

    assert (levels["boot"], levels["shoe"]) == ("A2", "B1")
