import pytest

from couplet.linguistics.difficulty import TokenizedCue, compute_difficulty
from couplet.linguistics.shelves import get_shelf
from couplet.linguistics.tokenization import tokenize_text

EASY_SENTENCE = "We walk to the old house."
HARD_SENTENCE = (
    "Notwithstanding the tribunal's equivocal verdict, the beleaguered consortium relinquished "
    "its lucrative concessions amid mounting allegations of pervasive fiscal malfeasance and collusion."
)


def create_cues(texts, duration_ms=None, pause_ms=0, lang="en"):
    if duration_ms is None:
        return [TokenizedCue(text, tokenize_text(text, lang)) for text in texts]
    starts_ms = [index * (duration_ms + pause_ms) for index in range(len(texts))]
    return [
        TokenizedCue(text, tokenize_text(text, lang), start_ms, start_ms + duration_ms)
        for text, start_ms in zip(texts, starts_ms, strict=True)
    ]


def score_texts(texts, lang="en", **timing):
    return compute_difficulty(create_cues(texts, lang=lang, **timing), lang)


def test_slow_simple_speech_is_on_the_beginner_shelf():
    assert get_shelf(score_texts([EASY_SENTENCE] * 5, duration_ms=4000)) == "beginner"


def test_fast_complex_speech_is_on_the_advanced_shelf():
    assert get_shelf(score_texts([HARD_SENTENCE] * 5, duration_ms=6000)) == "advanced"


def test_faster_speech_scores_higher():
    texts = [EASY_SENTENCE] * 5

    assert score_texts(texts, duration_ms=2000) > score_texts(texts, duration_ms=4000)


def test_rarer_words_score_higher():
    assert score_texts(["We trudge to the derelict manor."]) > score_texts([EASY_SENTENCE])


def test_longer_sentences_score_higher():
    assert score_texts(["We go home and we eat and we talk."]) > score_texts(["We go home. We eat. We talk."])


def test_the_score_does_not_grow_with_length():
    texts = [EASY_SENTENCE, HARD_SENTENCE]

    assert score_texts(texts * 50, duration_ms=5000) == score_texts(texts, duration_ms=5000)


def test_a_long_silence_does_not_lower_the_speech_rate_further():
    texts = [EASY_SENTENCE] * 5

    assert score_texts(texts, duration_ms=1000, pause_ms=60_000) == score_texts(
        texts, duration_ms=1000, pause_ms=5000
    )


def test_a_sentence_that_spans_cues_counts_once():
    assert score_texts(["We walk to", "the old house."]) == score_texts([EASY_SENTENCE])


def test_each_cue_counts_as_a_sentence_in_unpunctuated_captions():
    assert score_texts(["we walk to the old house"] * 30) == score_texts([EASY_SENTENCE] * 30)


@pytest.mark.parametrize("texts", [[], ["♪ ♪"], ["1, 2, 3"]])
def test_cues_without_vocabulary_have_no_score(texts):
    assert score_texts(texts) is None


@pytest.mark.parametrize(
    ("difficulty", "shelf"),
    [(0, "beginner"), (29.9, "beginner"), (30, "intermediate"), (55, "advanced"), (100, "advanced")],
)
def test_a_score_sets_the_shelf(difficulty, shelf):
    assert get_shelf(difficulty) == shelf
