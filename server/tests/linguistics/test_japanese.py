import pytest

from couplet.linguistics.analyzers.japanese_readings import align_furigana
from couplet.linguistics.tokenization import tokenize_text
from couplet.linguistics.tokens import RubySegment


def find_token(sentence, text):
    return next(token for token in tokenize_text(sentence, "ja") if token.text == text)


def test_a_verb_has_its_own_reading_and_that_of_its_lemma():
    token = find_token("友達が来ました。", "来ました")

    assert (token.reading, token.lemma, token.lemma_reading) == ("きました", "来る", "くる")


@pytest.mark.parametrize(
    ("text", "lemma"),
    [
        ("食べています", "食べる"),
        ("行きませんでした", "行く"),
        ("読まなければ", "読む"),
        ("食べちゃった", "食べる"),
        ("高くなかった", "高い"),
        ("降りそう", "降る"),
        ("話せます", "話す"),
    ],
)
def test_an_inflected_word_is_one_token_with_its_dictionary_form(text, lemma):
    assert [(token.text, token.lemma) for token in tokenize_text(text, "ja")] == [(text, lemma)]


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("明日は図書館に行きます", ["明日", "は", "図書館", "に", "行きます"]),
        ("行くでしょう。", ["行く", "でしょう"]),
        ("MP3を聞く", ["MP3", "を", "聞く"]),
        ("見てください！", ["見て", "ください"]),
    ],
)
def test_particles_and_independent_auxiliaries_are_tokens_of_their_own(sentence, expected):
    assert [token.text for token in tokenize_text(sentence, "ja")] == expected


@pytest.mark.parametrize(
    ("spellings", "lemma"),
    [
        (["わかりました", "分かりません"], "分かる"),
        (["猫", "ねこ", "ネコ"], "猫"),
        (["私", "わたし"], "私"),
        (["ご飯", "御飯", "ごはん"], "ご飯"),
        (["コンピュータ", "コンピューター"], "コンピューター"),
    ],
)
def test_the_spellings_of_a_word_share_a_lemma(spellings, lemma):
    assert {tokenize_text(spelling, "ja")[0].lemma for spelling in spellings} == {lemma}


@pytest.mark.parametrize("word", ["する", "いる", "ある", "これ", "ありがとう", "お店", "やっぱり"])
def test_a_lemma_is_never_a_kanji_spelling_that_is_rarely_written(word):
    assert find_token(word, word).lemma == word


@pytest.mark.parametrize(
    ("sentence", "text", "reading"),
    [
        ("私は学生です。", "私", "わたし"),
        ("何を飲む？", "何", "なに"),
        ("何ですか。", "何", "なん"),
        ("一人で行く。", "一人", "ひとり"),
    ],
)
def test_a_word_has_its_everyday_reading_in_context(sentence, text, reading):
    assert find_token(sentence, text).reading == reading


@pytest.mark.parametrize("text", ["三本", "４日", "20歳", "六匹"])
def test_a_number_with_a_counter_has_no_reading(text):
    assert {token.reading for token in tokenize_text(text, "ja")} == {None}


def test_offsets_count_utf16_code_units():
    sentence = "𠮷野家で😀食べる"
    token = find_token(sentence, "食べる")

    assert (token.start, token.end) == (7, 10)


def test_names_and_numbers_are_tagged():
    tokens = tokenize_text("田中は2025", "ja")

    assert [token.pos for token in tokens] == ["name", "particle", "number"]


def test_furigana_covers_only_the_kanji():
    assert find_token("お金を取り出す", "取り出す").ruby == (
        RubySegment("取", "と"),
        RubySegment("り"),
        RubySegment("出", "だ"),
        RubySegment("す"),
    )


def test_a_word_in_kana_has_no_furigana():
    assert find_token("パンです", "パン").ruby == ()


def test_a_reading_that_aligns_in_two_ways_covers_the_whole_word():
    assert align_furigana("物の怪", "もののけ") == (RubySegment("物の怪", "もののけ"),)
