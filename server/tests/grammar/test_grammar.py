import pytest

from couplet.quotas.service import GRAMMAR, charge_quota
from tests.lookup_support import FakeLanguageModel, get_used_count, store_track

PHRASAL_VERB = {"span": "gave up", "name": "Phrasal verb", "level": "B1", "explanation": "Means to quit."}


@pytest.fixture
def model(runtime):
    model = FakeLanguageModel(lambda data: {"items": model.items})
    model.items = [PHRASAL_VERB]
    runtime.providers.language_model = model
    return model


@pytest.fixture
def track(session):
    return store_track(session, "en", "It was hard.", "She finally gave", "up smoking.", "Good for her.")


def request_grammar(client, track, cue_index=1):
    return client.post(
        "/grammar", json={"trackId": str(track.id), "cueIndex": cue_index, "nativeLang": "es"}
    ).json()


@pytest.mark.parametrize("cue_index", [1, 2])
def test_a_sentence_split_over_two_cues_is_explained_whole(client, model, track, cue_index):
    result = request_grammar(client, track, cue_index)
    assert result["sentence"] == model.prompts[0].data["sentence"] == "She finally gave up smoking."
    assert (result["framework"], result["items"]) == ("CEFR", [PHRASAL_VERB])


def test_the_cues_of_one_sentence_share_one_charge(client, model, track):
    request_grammar(client, track, 1)
    quota = request_grammar(client, track, 2)["quota"]
    assert (quota["used"], quota["limit"]) == (1, 10)


@pytest.mark.parametrize("changes", [{"span": "gives in"}, {"span": ""}, {"level": "N3"}, {}])
def test_an_invalid_or_repeated_item_is_dropped(client, model, track, changes):
    model.items = [PHRASAL_VERB | changes, PHRASAL_VERB]
    assert request_grammar(client, track)["items"] == [PHRASAL_VERB]


def test_levels_follow_the_framework_of_the_language(client, session, model):
    model.items = [PHRASAL_VERB | {"span": "ました", "level": "JLPT N5"}]
    result = request_grammar(client, store_track(session, "ja", "友達が来ました。"), 0)
    assert (result["framework"], result["items"][0]["level"]) == ("JLPT", "N5")


def test_a_response_with_only_invalid_items_is_a_free_failure_that_is_not_cached(client, model, track):
    model.items = [PHRASAL_VERB | {"span": "gives in"}]
    assert request_grammar(client, track)["code"] == "invalid_model_response"
    assert get_used_count(client, "grammar") == 0
    model.items = [PHRASAL_VERB]
    assert request_grammar(client, track)["items"] == [PHRASAL_VERB]


def test_a_sentence_with_nothing_notable_is_free(client, model, track):
    model.items = []
    result = request_grammar(client, track)
    assert (result["items"], result["quota"]["used"]) == ([], 0)


def test_the_eleventh_sentence_of_the_month_is_refused_before_the_model_is_called(
    client, session, learner, clock, model, track
):
    for index in range(10):
        charge_quota(session, learner.user, GRAMMAR, str(index), clock.now)
    session.commit()
    assert (request_grammar(client, track)["code"], model.prompts) == ("grammar_limit_reached", [])
