import pytest

from couplet.dictionary.service import define_term
from couplet.dictionary.terms import TokenizedText, build_term
from couplet.linguistics.tokens import Token
from tests.lookup_support import build_entry, build_form, get_glosses, import_entries, look_up


def define_token(session, lang, text, lemma, **fields):
    cue = TokenizedText(lang, text, [Token(text, lemma, 0, len(text), **fields)])
    return define_term(session, cue, build_term(cue, 0, 1), "en")[0].model_dump()


@pytest.mark.parametrize(
    ("word", "expected"), [("Sí", "yes"), ("gracias", "thanks"), ("Ella", "she"), ("muy", "very")]
)
def test_a_form_that_is_a_word_of_its_own_shows_its_own_meaning_first(client, session, word, expected):
    import_entries(
        session,
        build_entry("es", "él", "pron", "he"),
        build_entry("es", "gracia", "noun", "grace"),
        build_entry("es", "mucho", "adv", "much"),
        build_entry("es", "sí", "particle", "yes"),
        build_entry("es", "sí", "pron", "himself"),
        build_form("es", "gracias", "noun", "gracia"),
        build_entry("es", "gracias", "intj", "thanks"),
        build_entry("es", "ella", "pron", "she"),
        build_entry(
            "es", "muy", "adv", {"glosses": ["short form of mucho; very"], "alt_of": [{"word": "mucho"}]}
        ),
    )
    assert get_glosses(look_up(client, session, "es", "Sí, gracias. Ella es muy alta.", word))[0] == expected


def test_the_surface_form_follows_the_first_sense_of_a_verb(session):
    import_entries(
        session,
        build_entry("es", "derramado", "adj", "spilt"),
        build_entry("es", "derramar", "verb", "to spill", "to shed"),
    )
    senses = define_token(session, "es", "derramado", "derramar")["senses"]
    assert [(sense["headword"], sense["gloss"]) for sense in senses] == [
        ("derramar", "to spill"),
        ("derramado", "spilt"),
        ("derramar", "to shed"),
    ]


def test_each_homograph_shows_its_first_sense_before_any_second(session):
    import_entries(
        session,
        build_entry("es", "vela", "noun", "candle", "vigil"),
        build_entry("es", "vela", "noun", "sail"),
    )
    assert get_glosses(define_token(session, "es", "vela", "vela")) == ["candle", "sail", "vigil"]


def test_the_part_of_speech_of_the_token_comes_first(session):
    import_entries(
        session, build_entry("ru", "знать", "noun", "nobility"), build_entry("ru", "знать", "verb", "know")
    )
    assert get_glosses(define_token(session, "ru", "знать", "знать", pos="verb")) == ["know", "nobility"]


def test_the_kana_reading_of_the_token_comes_first(session):
    def build_reading(kana, gloss):
        return build_entry(
            "ja", "方", "noun", gloss, forms=[{"form": "方", "tags": ["canonical"], "ruby": [["方", kana]]}]
        )

    import_entries(session, build_reading("ほう", "direction"), build_reading("かた", "person"))
    assert get_glosses(define_token(session, "ja", "方", "方", reading="かた")) == ["person", "direction"]


def test_the_pinyin_of_the_token_ranks_traditional_entries(session):
    def build_reading(pinyin, gloss):
        sounds = [{"zh_pron": f"{pinyin} (x²)", "tags": ["Mandarin", "Standard", "Pinyin"]}]
        return build_entry("zh", "長", "character", gloss, sounds=sounds)

    import_entries(session, build_reading("cháng", "long"), build_reading("zhǎng", "to grow"))
    assert get_glosses(define_token(session, "zh", "长", "长", reading="zhǎng")) == ["to grow", "long"]


def test_rare_and_vulgar_senses_come_last_with_their_labels(session):
    import_entries(
        session,
        build_entry("fr", "chat", "noun", {"glosses": ["old use"], "tags": ["archaic", "masculine"]}),
        build_entry("fr", "chat", "noun", "(vulgar) rude use", "cat", "tomcat"),
    )
    senses = define_token(session, "fr", "chat", "chat")["senses"]
    assert [(sense["gloss"], sense["labels"]) for sense in senses] == [
        ("cat", []),
        ("tomcat", []),
        ("old use", ["archaic"]),
        ("rude use", ["vulgar"]),
    ]


def test_a_name_follows_every_sense_of_the_common_word(session):
    import_entries(
        session,
        build_entry("es", "León", "name", "a city"),
        build_entry("es", "león", "noun", "lion", "hero"),
    )
    assert get_glosses(define_token(session, "es", "león", "león")) == ["lion", "hero", "a city"]


def test_a_form_of_entry_leads_to_its_stressed_lemma(session):
    import_entries(
        session, build_form("ru", "снегу", "noun", "сне́г"), build_entry("ru", "снег", "noun", "snow")
    )
    assert get_glosses(define_token(session, "ru", "снегу", "снегу")) == ["snow"]


def test_a_gloss_that_only_quotes_another_word_leads_to_that_word(session):
    import_entries(
        session,
        build_entry("es", "su", "det", 'short form of "suyo"'),
        build_entry("es", "suyo", "det", "his"),
    )
    assert get_glosses(define_token(session, "es", "su", "su")) == ["his"]


def test_a_redirect_leads_to_its_target(session):
    import_entries(
        session,
        build_entry("ja", "たぬき", "soft-redirect", redirects=["狸"]),
        build_entry("ja", "狸", "noun", "raccoon dog"),
    )
    assert get_glosses(define_token(session, "ja", "たぬき", "たぬき")) == ["raccoon dog"]


def test_entries_that_refer_to_each_other_give_no_sense(session):
    import_entries(session, build_form("es", "aa", "noun", "bb"), build_form("es", "bb", "noun", "aa"))
    assert get_glosses(define_token(session, "es", "aa", "aa")) == []


def test_a_nested_sense_shows_its_own_gloss(session):
    import_entries(session, build_entry("es", "ir", "verb", {"glosses": ["Of motion:", "to go"]}))
    assert get_glosses(define_token(session, "es", "ir", "ir")) == ["to go"]


@pytest.mark.parametrize(
    ("lang", "lemma", "headword"),
    [
        ("ko", "43개", "개"),
        ("ja", "勉強する", "勉強"),
        ("es", "quejar", "quejarse"),
        ("de", "Nichts", "nichts"),
    ],
)
def test_a_missing_lemma_falls_back_to_a_related_headword(session, lang, lemma, headword):
    import_entries(session, build_entry(lang, headword, "unknown", "gloss"))
    assert get_glosses(define_token(session, lang, lemma, lemma)) == ["gloss"]


def test_the_transcription_belongs_to_the_homograph_in_use(session):
    import_entries(
        session,
        build_entry("en", "record", "noun", "an account", sounds=[{"ipa": "/ˈɹɛkɔːd/"}]),
        build_entry("en", "record", "verb", "to write down", sounds=[{"ipa": "/ɹɪˈkɔːd/"}]),
    )
    assert define_token(session, "en", "recorded", "record", pos="verb")["phonetic"] == "/ɹɪˈkɔːd/"


def test_a_lemma_never_shows_the_transcription_of_its_surface_form(session):
    import_entries(
        session,
        build_entry("fr", "est", "noun", "east", sounds=[{"ipa": "/ɛst/"}]),
        build_entry("fr", "être", "verb", "to be"),
    )
    assert define_token(session, "fr", "est", "être")["phonetic"] is None
