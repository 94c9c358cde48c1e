import pytest

from tests.lookup_support import build_entry, get_glosses, import_entries, look_up


def build_translations(sense, *members):
    return [{"lang_code": lang, "word": word, "sense": sense} for lang, word in members]


@pytest.fixture(autouse=True)
def dictionary(session):
    translations = [
        *build_translations(
            "bound pages",
            *[("es", "libro"), ("es", "tomo"), ("de", "Buch"), ("ar", "كِتَاب"), ("fi", "kirja")],
            *[("ko", "책"), ("cmn", "書 /书")],
        ),
        *build_translations("record of bets", ("es", "registro"), ("ar", "سِجِلّ")),
    ]
    import_entries(
        session,
        build_entry("en", "book", "noun", "A bound set of pages.", translations=translations),
        build_entry("de", "Buch", "noun", "book"),
        build_entry("ko", "책", "noun", "book"),
    )


def describe_senses(result):
    return [(sense["gloss"], sense["glossLang"], sense["isApproximate"]) for sense in result["senses"]]


def test_an_english_word_is_glossed_by_its_translations_before_its_english_senses(client, session):
    result = look_up(client, session, "en", "I read the books.", "books", native_lang="es")
    assert describe_senses(result) == [
        ("libro, tomo", "es", False),
        ("registro", "es", False),
        ("A bound set of pages.", "en", False),
    ]


def test_translations_that_share_an_english_sense_are_approximate_glosses(client, session):
    result = look_up(client, session, "de", "Das Buch ist gut.", "Buch", native_lang="ar")
    assert describe_senses(result) == [("كِتَاب", "ar", True), ("book", "en", False)]


@pytest.mark.parametrize(("native_lang", "expected"), [("zh-Hans", "书"), ("zh-Hant", "書")])
def test_chinese_glosses_are_written_in_the_script_of_the_learner(client, session, native_lang, expected):
    result = look_up(client, session, "ko", "책을 읽어요.", "책을", native_lang=native_lang)
    assert describe_senses(result) == [(expected, native_lang, True), ("book", "en", False)]


def test_the_most_widely_translated_sense_gives_the_first_approximate_gloss(client, session):
    rare_sense = build_translations("cart", ("de", "Hund"), ("es", "vagoneta"))
    common_sense = build_translations("animal", ("de", "Hund"), ("es", "perro"), ("fr", "chien"))
    import_entries(
        session,
        build_entry("en", "minecart", "noun", "A cart.", translations=rare_sense),
        build_entry("en", "dog", "noun", "An animal.", translations=common_sense),
    )
    assert get_glosses(look_up(client, session, "de", "Der Hund bellt.", "Hund", native_lang="es")) == [
        "perro",
        "vagoneta",
    ]


def test_a_dictionary_of_the_pair_replaces_approximate_glosses(client, session):
    import_entries(session, build_entry("de", "Buch", "noun", "libro impreso"), gloss_lang="es")
    result = look_up(client, session, "de", "Das Buch ist gut.", "Buch", native_lang="es")
    assert get_glosses(result) == ["libro impreso", "book"]


def test_a_word_without_an_entry_is_glossed_by_the_english_word_that_it_translates(client, session):
    result = look_up(client, session, "es", "Es un tomo.", "tomo")
    assert describe_senses(result) == [("book", "en", False)]
