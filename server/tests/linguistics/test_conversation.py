import pytest

from couplet.linguistics.tokenization import tokenize_text


def get_lemma(sentence, word, lang):
    return next(token.lemma for token in tokenize_text(sentence, lang) if token.text == word)


@pytest.mark.parametrize(
    ("lang", "sentence", "word", "expected"),
    [
        ("es", "Ayer fui a la playa.", "fui", "ir"),
        ("es", "Se fue sin hablar.", "fue", "ir"),
        ("es", "Fue muy divertido.", "Fue", "ser"),
        ("es", "Ojalá fuera verdad.", "fuera", "ser"),
        ("pt", "Ele foi embora.", "foi", "ir"),
        ("pt", "Foi comprar pão.", "Foi", "ir"),
        ("pt", "O filme foi bom.", "foi", "ser"),
        ("fr", "Nous sommes prêts.", "sommes", "être"),
        ("fr", "Je te suis.", "suis", "suivre"),
        ("fr", "Je vis à Paris.", "vis", "vivre"),
        ("it", "Ho sei anni.", "sei", "sei"),
        ("it", "Tu sei pronta.", "sei", "essere"),
        ("en", "I found it.", "found", "find"),
        ("en", "Turn left.", "left", "left"),
        ("de", "Das gehört mir.", "gehört", "gehören"),
        ("de", "Ich habe es gehört.", "gehört", "hören"),
        ("sv", "Vi åt middag.", "åt", "äta"),
        ("ru", "Я лечу в Москву.", "лечу", "лететь"),
        ("pl", "Mama je obiad.", "je", "jeść"),
    ],
)
def test_a_collocation_selects_the_lemma_of_a_shared_form(lang, sentence, word, expected):
    assert get_lemma(sentence, word, lang) == expected


def test_a_collocation_does_not_cross_punctuation():
    assert get_lemma("Así fue. A nadie le gustó.", "fue", "es") == "ser"


@pytest.mark.parametrize(
    ("lang", "sentence", "word", "expected"),
    [
        ("es", "Mira esto.", "Mira", "mirar"),
        ("nl", "Wacht even.", "Wacht", "wachten"),
        ("sv", "Hjälp mig!", "Hjälp", "hjälpa"),
        ("pl", "Poczekaj chwilę.", "Poczekaj", "poczekać"),
        ("tr", "Buraya gel!", "gel", "gelmek"),
        ("tr", "Şuna bakın.", "bakın", "bakmak"),
    ],
)
def test_an_imperative_has_the_infinitive_as_lemma(lang, sentence, word, expected):
    assert get_lemma(sentence, word, lang) == expected


@pytest.mark.parametrize(
    ("lang", "sentence", "word", "expected"),
    [
        ("es", "Venga conmigo.", "Venga", "venir"),
        ("it", "Non lo so.", "so", "sapere"),
        ("fr", "Viens vite.", "vite", "vite"),
        ("de", "Das gefällt mir.", "gefällt", "gefallen"),
        ("de", "Der Fluss ist breit.", "Fluss", "Fluss"),
        ("nl", "Zij is psycholoog.", "psycholoog", "psycholoog"),
        ("nl", "De gele bloem", "gele", "geel"),
        ("sv", "Jag dricker mjölk.", "mjölk", "mjölk"),
        ("sv", "Hon kör bil.", "kör", "köra"),
        ("sv", "Det är en kurs.", "kurs", "kurs"),
        ("sv", "Hon packade väskan.", "packade", "packa"),
        ("en", "It's nothin'.", "nothin", "nothing"),
        ("ru", "Всё хорошо.", "хорошо", "хорошо"),
    ],
)
def test_an_everyday_word_is_not_filed_under_a_rare_homograph(lang, sentence, word, expected):
    assert get_lemma(sentence, word, lang) == expected


@pytest.mark.parametrize(
    ("word", "expected"), [("anlamadım", "anlamak"), ("gelemem", "gelmek"), ("bağırdı", "bağırmak")]
)
def test_a_turkish_verb_keeps_its_stem_in_the_negative_and_the_past(word, expected):
    assert get_lemma(word, word, "tr") == expected


@pytest.mark.parametrize(("word", "expected"), [("قلت", "قال"), ("اشتريت", "اشترى")])
def test_an_arabic_weak_verb_regains_its_long_vowel(word, expected):
    assert get_lemma(word, word, "ar") == expected


@pytest.mark.parametrize(("word", "expected"), [("صديقي", "صديق"), ("بيتنا", "بيت")])
def test_an_arabic_noun_loses_a_first_person_possessive(word, expected):
    assert get_lemma(word, word, "ar") == expected


def test_a_dutch_diminutive_has_one_lemma_in_both_numbers():
    assert get_lemma("Twee matjes", "matjes", "nl") == get_lemma("Een matje", "matje", "nl")


def test_a_dutch_particle_does_not_join_a_verb_into_a_noun():
    assert get_lemma("Daar moet je aan denken.", "denken", "nl") == "denken"


@pytest.mark.parametrize("expression", ["すみません", "ごめんなさい", "いただきます", "おばあさん"])
def test_a_japanese_fixed_expression_is_one_word(expression):
    tokens = tokenize_text(f"{expression}。", "ja")

    assert [(token.text, token.lemma, token.reading) for token in tokens] == [(expression,) * 3]


def test_a_japanese_auxiliary_is_not_the_expression_with_its_spelling():
    assert get_lemma("教えていただきます。", "いただきます", "ja") == "頂く"
