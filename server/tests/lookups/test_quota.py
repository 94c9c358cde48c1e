from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest

from couplet.quotas.service import TRANSLATIONS, charge_quota
from dev.testing.accounts import create_learner
from tests.lookup_support import build_entry, get_used_count, import_entries, select_words, store_track


@pytest.fixture
def bodies(session, learner, clock):
    """Twenty different lookups for a learner who has used 14 translations."""
    import_entries(session, build_entry("es", "casa", "noun", "house"))
    for index in range(14):
        charge_quota(session, learner.user, TRANSLATIONS, str(index), clock.now)
    track = store_track(session, "es", *(f"La casa {index}." for index in range(20)))
    return [select_words(session, track, "casa", cue_index=index) for index in range(20)]


def count_statuses(client, bodies):
    with ThreadPoolExecutor(len(bodies)) as executor:
        return Counter(executor.map(lambda body: client.post("/lookup", json=body).status_code, bodies))


def test_twenty_different_concurrent_lookups_at_14_used_grant_exactly_one(client, bodies):
    assert count_statuses(client, bodies) == {200: 1, 402: 19}
    assert get_used_count(client, "translations") == 15


def test_twenty_identical_concurrent_lookups_all_succeed_and_cost_one(client, bodies):
    assert count_statuses(client, [bodies[0]] * 20) == {200: 20}
    assert get_used_count(client, "translations") == 15


def test_a_refusal_carries_the_limit_and_the_reset_time_but_no_sense(client, bodies):
    quota = client.post("/lookup", json=bodies[0]).json()["quota"]
    error = client.post("/lookup", json=bodies[1]).json()
    assert error.keys() == {"code", "detail", "limit", "resetsAt"}
    assert (error["code"], error["limit"], error["resetsAt"]) == (
        "translation_limit_reached",
        15,
        quota["resetsAt"],
    )


def test_a_premium_learner_has_no_limit(runtime, client, bodies):
    client.headers.update(create_learner(runtime, is_premium=True).headers)
    assert count_statuses(client, bodies) == {200: 20}
