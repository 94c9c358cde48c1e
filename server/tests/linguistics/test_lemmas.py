import pytest

from couplet.linguistics.tokenization import tokenize_text


def find_token(sentence, word, lang):
    return next(token for token in tokenize_text(sentence, lang) if token.text == word)


def list_lemmas(sentence, lang):
    return [token.lemma for token in tokenize_text(sentence, lang)]


@pytest.mark.parametrize(
    ("lang", "sentence", "word", "expected"),
    [
        ("en", "We saw a fox.", "saw", ("see", "verb")),
        ("en", "The saw is sharp.", "saw", ("saw", "noun")),
        ("en", "I left my keys.", "left", ("leave", "verb")),
        ("es", "Ella cuenta un cuento.", "cuenta", ("contar", "verb")),
        ("es", "La cuenta, por favor.", "cuenta", ("cuenta", "noun")),
        ("es", "Yo como pan.", "como", ("comer", "verb")),
        ("es", "Trabajo como mi padre.", "como", ("como", "conjunction")),
        ("fr", "Il porte la valise.", "porte", ("porter", "verb")),
        ("fr", "Elle ferme la porte.", "porte", ("porte", "noun")),
        ("it", "L'uomo porta la valigia.", "porta", ("portare", "verb")),
        ("it", "Apri la porta.", "porta", ("porta", "noun")),
        ("pt", "Eu trabalho em casa.", "trabalho", ("trabalhar", "verb")),
        ("pt", "O trabalho acabou.", "trabalho", ("trabalho", "noun")),
        ("nl", "Elke ochtend fiets ik.", "fiets", ("fietsen", "verb")),
        ("nl", "De fiets is nieuw.", "fiets", ("fiets", "noun")),
        ("ru", "Я хочу есть.", "есть", ("есть", "verb")),
        ("ru", "У меня есть брат.", "есть", ("быть", "verb")),
    ],
)
def test_neighbouring_words_select_the_meaning_of_a_homograph(lang, sentence, word, expected):
    token = find_token(sentence, word, lang)

    assert (token.lemma, token.pos) == expected


@pytest.mark.parametrize(
    ("lang", "sentence", "word", "expected"),
    [
        ("en", "She was playing.", "playing", "play"),
        ("en", "They have gone.", "gone", "go"),
        ("es", "Mi amiga sale hoy.", "sale", "salir"),
        ("pt", "A minha filha chegou.", "filha", "filha"),
        ("de", "Er hat gegessen.", "gegessen", "essen"),
        ("sv", "Flickorna läser.", "Flickorna", "flicka"),
    ],
)
def test_a_common_word_is_not_filed_under_an_obscure_one(lang, sentence, word, expected):
    assert find_token(sentence, word, lang).lemma == expected


@pytest.mark.parametrize(
    ("lang", "sentence", "word"),
    [("es", "Tarda un mes.", "mes"), ("fr", "Il reste un mois.", "mois"), ("es", "Quiero el pan.", "pan")],
)
def test_a_noun_that_only_looks_inflected_is_its_own_lemma(lang, sentence, word):
    assert find_token(sentence, word, lang).lemma == word


def test_function_words_keep_the_form_that_a_learner_looks_up():
    assert list_lemmas("Sí, gracias. Ella es muy alta.", "es") == [
        "sí",
        "gracias",
        "ella",
        "ser",
        "muy",
        "alto",
    ]


def test_a_feminine_noun_stays_feminine_while_its_adjective_becomes_masculine():
    assert list_lemmas("Mi hermana pequeña", "es") == ["mi", "hermana", "pequeño"]


@pytest.mark.parametrize(
    ("lang", "sentence", "word", "expected"),
    [
        ("es", "Ha cerrado la tienda.", "cerrado", "cerrar"),
        ("es", "La tienda está cerrada.", "cerrada", "cerrado"),
        ("fr", "Elle a ouvert la porte.", "ouvert", "ouvrir"),
        ("it", "Ha scritto un libro.", "scritto", "scrivere"),
        ("en", "I am very tired.", "tired", "tired"),
        ("de", "Die geschlossene Tür", "geschlossene", "geschlossen"),
        ("sv", "En stängd dörr", "stängd", "stängd"),
    ],
)
def test_a_participle_is_a_verb_after_an_auxiliary_and_otherwise_an_adjective(lang, sentence, word, expected):
    assert find_token(sentence, word, lang).lemma == expected


@pytest.mark.parametrize(
    ("lang", "word", "expected"),
    [
        ("es", "dámelo", "dar"),
        ("es", "verte", "ver"),
        ("es", "siéntate", "sentar"),
        ("it", "vederti", "vedere"),
        ("pt", "fazê-lo", "fazer"),
        ("pt", "chama-se", "chamar"),
    ],
)
def test_a_verb_with_attached_pronouns_has_the_infinitive_as_lemma(lang, word, expected):
    assert list_lemmas(word, lang) == [expected]


@pytest.mark.parametrize(
    ("lang", "sentence", "word", "expected"),
    [
        ("de", "Die Gartenzwergmützen", "Gartenzwergmützen", "Gartenzwergmütze"),
        ("nl", "De tuinkabouterhuizen", "tuinkabouterhuizen", "tuinkabouterhuis"),
        ("sv", "Alla trädgårdsböckerna", "trädgårdsböckerna", "trädgårdsbok"),
    ],
)
def test_an_unlisted_compound_inflects_like_its_last_part(lang, sentence, word, expected):
    assert find_token(sentence, word, lang).lemma == expected


@pytest.mark.parametrize(
    ("lang", "sentence", "expected"),
    [
        ("de", "Der Zug kommt um acht an.", {"kommt": "ankommen", "an": "ankommen", "um": "um"}),
        ("de", "Ich stehe auf und rufe dich an.", {"stehe": "aufstehen", "rufe": "anrufen"}),
        ("nl", "Ik bel je morgen op.", {"bel": "opbellen", "op": "opbellen"}),
        ("nl", "Vergeet niet op te bellen.", {"op": "opbellen", "bellen": "opbellen"}),
    ],
)
def test_a_separable_verb_and_its_particle_share_one_lemma(lang, sentence, expected):
    assert {word: find_token(sentence, word, lang).lemma for word in expected} == expected


@pytest.mark.parametrize(
    ("lang", "sentence", "expected"),
    [
        ("de", "Ich denke an dich.", ["ich", "denken", "an", "dich"]),
        ("nl", "Hij zit op de stoel.", ["hij", "zitten", "op", "de", "stoel"]),
    ],
)
def test_a_preposition_is_not_joined_to_the_verb(lang, sentence, expected):
    assert list_lemmas(sentence, lang) == expected


def test_a_german_noun_and_the_verb_with_its_spelling_are_separate_words():
    assert list_lemmas("Wir essen das Essen.", "de") == ["wir", "essen", "das", "Essen"]


def test_german_nouns_are_recognized_in_lowercase_captions():
    assert list_lemmas("ein bier im garten", "de") == ["ein", "Bier", "im", "Garten"]


def test_a_swedish_neuter_adjective_agrees_with_its_noun():
    assert find_token("Ett stort hus", "stort", "sv").lemma == "stor"


@pytest.mark.parametrize(("sentence", "expected"), [("Işık yandı.", "ışık"), ("İnsan düşünür.", "insan")])
def test_turkish_capitals_lowercase_by_turkish_rules(sentence, expected):
    assert list_lemmas(sentence, "tr")[0] == expected


def test_a_turkish_verb_has_the_infinitive_as_lemma():
    assert list_lemmas("Mum bütün gece yandı.", "tr") == ["mum", "bütün", "gece", "yanmak"]


@pytest.mark.parametrize(
    ("word", "expected"),
    [
        ("kitabı", "kitap"),
        ("oyuncuları", "oyuncu"),
        ("gökyüzünde", "gökyüzü"),
        ("istiyorum", "istemek"),
        ("öldürdü", "öldürmek"),
        ("buluştu", "buluşmak"),
    ],
)
def test_a_turkish_word_loses_its_inflection_and_keeps_its_derivation(word, expected):
    assert list_lemmas(word, "tr") == [expected]


@pytest.mark.parametrize(
    ("word", "expected"),
    [
        ("وَبِالْكِتَابِ", "كتاب"),
        ("صديقتي", "صديقة"),
        ("أصدقائها", "صديق"),
        ("السيارات", "سيارة"),
        ("يقولون", "قال"),
        ("وشربنا", "شرب"),
    ],
)
def test_an_arabic_word_is_one_token_whose_lemma_has_no_clitics(word, expected):
    assert list_lemmas(word, "ar") == [expected]


def test_an_arabic_adjective_becomes_masculine_while_its_noun_stays_feminine():
    assert list_lemmas("المدرسة الجديدة", "ar") == ["مدرسة", "جديد"]


def test_russian_stress_marks_do_not_change_the_lemma():
    assert list_lemmas("Мы купи\u0301ли кни\u0301ги", "ru") == ["мы", "купить", "книга"]


def test_a_polish_verb_with_a_personal_ending_is_one_word():
    assert list_lemmas("Zrobiłbym to", "pl") == ["zrobić", "to"]


def test_a_polish_form_with_several_analyses_takes_the_common_lemma():
    assert list_lemmas("Ludzie czytali książki", "pl") == ["człowiek", "czytać", "książka"]


@pytest.mark.parametrize(
    ("lang", "sentence", "word", "expected"),
    [
        ("en", "This is John's dog.", "John's", "John"),
        ("es", "Me llamo Ana.", "Ana", "Ana"),
        ("it", "Vado a Roma.", "Roma", "Roma"),
        ("de", "Sie wohnt in Berlin.", "Berlin", "Berlin"),
        ("ru", "Мы живём в Москве.", "Москве", "Москва"),
        ("pl", "Mieszkam w Polsce.", "Polsce", "Polska"),
        ("tr", "Ben İstanbul'da yaşıyorum.", "İstanbul'da", "İstanbul"),
    ],
)
def test_a_name_is_marked_and_keeps_its_capital(lang, sentence, word, expected):
    token = find_token(sentence, word, lang)

    assert (token.lemma, token.pos) == (expected, "name")


@pytest.mark.parametrize("sentence", ["THE DOGS ARE RUNNING", "The Dogs Are Running"])
def test_capitals_on_every_word_do_not_make_names(sentence):
    assert list_lemmas(sentence, "en") == ["the", "dog", "be", "run"]


@pytest.mark.parametrize(
    ("lang", "word"), [("en", "1,200.50"), ("en", "3rd"), ("es", "tres"), ("ar", "٢٠٢٤")]
)
def test_a_number_is_one_marked_token(lang, word):
    assert [(token.text, token.pos) for token in tokenize_text(word, lang)] == [(word, "number")]
