import pytest

from couplet.linguistics.chinese_script import convert_chinese_script
from couplet.linguistics.tokenization import tokenize_text
from couplet.linguistics.tokens import RubySegment


def find_token(sentence, text):
    return next(token for token in tokenize_text(sentence, "zh") if token.text == text)


@pytest.mark.parametrize("sentence", ["他長得很高。", "他长得很高。"])
def test_both_scripts_have_the_same_pinyin(sentence):
    assert " ".join(token.reading for token in tokenize_text(sentence, "zh")) == "tā zhǎng de hěn gāo"


def test_a_traditional_word_keeps_its_text_and_has_a_simplified_lemma():
    token = find_token("我去圖書館。", "圖書館")

    assert token.lemma == "图书馆"
    assert token.ruby == (RubySegment("圖", "tú"), RubySegment("書", "shū"), RubySegment("館", "guǎn"))


def test_a_phrase_that_is_no_dictionary_word_is_split():
    assert [token.text for token in tokenize_text("今天天气很好", "zh")] == ["今天", "天气", "很", "好"]


@pytest.mark.parametrize(
    ("sentence", "text", "reading"),
    [
        ("我得走了。", "得", "děi"),
        ("他得了第一。", "得", "dé"),
        ("他慢慢地走。", "地", "de"),
        ("这块地很大。", "地", "dì"),
        ("这条路很长。", "长", "cháng"),
        ("他教中文。", "教", "jiāo"),
        ("我有三只猫。", "只", "zhī"),
        ("我只喝水。", "只", "zhǐ"),
        ("一隻貓", "隻", "zhī"),
        ("他看著我。", "著", "zhe"),
        ("我明天还钱。", "还", "huán"),
        ("我还没吃。", "还", "hái"),
        ("我为你高兴。", "为", "wèi"),
        ("我去银行。", "银行", "yín háng"),
        ("你买什么东西？", "东西", "dōng xi"),
        ("这个很便宜。", "便宜", "pián yi"),
        ("我不是老师。", "不是", "bù shì"),
        ("快出来！", "出来", "chū lái"),
        ("你去哪儿？", "哪儿", "nǎr"),
    ],
)
def test_a_polyphone_is_read_by_its_context(sentence, text, reading):
    assert find_token(sentence, text).reading == reading


def test_a_polyphone_that_context_does_not_settle_has_no_pinyin():
    token = find_token("请你背。", "背")

    assert (token.reading, token.ruby) == (None, ())


def test_names_and_numbers_are_tagged():
    tokens = tokenize_text("奥巴马，3.5，三十", "zh")

    assert [(token.text, token.pos) for token in tokens] == [
        ("奥巴马", "name"),
        ("3.5", "number"),
        ("三十", "number"),
    ]


@pytest.mark.parametrize(
    ("simplified", "traditional"),
    [("头发很干净", "頭髮很乾淨"), ("他看着著名的画", "他看著著名的畫"), ("为什么", "為什麼")],
)
def test_text_converts_between_the_scripts(simplified, traditional):
    assert convert_chinese_script(traditional, "zh-Hans") == simplified
    assert convert_chinese_script(simplified, "zh-Hant") == traditional


def test_simplified_text_is_unchanged_by_conversion_to_simplified():
    assert convert_chinese_script("这么显著的著作", "zh-Hans") == "这么显著的著作"
