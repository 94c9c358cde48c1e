from datetime import UTC, datetime

import pytest

from couplet.errors import PaymentRequiredError
from couplet.quotas.service import GRAMMAR, TRANSLATIONS, charge_quota, get_quotas
from dev.testing.accounts import create_learner

TOKYO_EVENING = datetime(2027, 1, 31, 14, 59, tzinfo=UTC)
TOKYO_MIDNIGHT = datetime(2027, 1, 31, 15, 0, tzinfo=UTC)


@pytest.fixture
def user(session, learner):
    user = session.merge(learner.user)
    user.time_zone = "Asia/Tokyo"
    return user


def use_quota(session, user, rule, count, now):
    for index in range(count):
        charge_quota(session, user, rule, f"subject-{index}", now)


def test_sixteenth_translation_is_refused_until_local_midnight(session, user):
    use_quota(session, user, TRANSLATIONS, 15, TOKYO_EVENING)

    with pytest.raises(PaymentRequiredError) as refusal:
        charge_quota(session, user, TRANSLATIONS, "new", TOKYO_EVENING)

    assert (refusal.value.limit, refusal.value.resets_at) == (15, TOKYO_MIDNIGHT)


def test_repeated_subject_is_free_at_the_limit(session, user):
    use_quota(session, user, TRANSLATIONS, 15, TOKYO_EVENING)

    assert charge_quota(session, user, TRANSLATIONS, "subject-0", TOKYO_EVENING).used == 15


@pytest.mark.parametrize("rule", [TRANSLATIONS, GRAMMAR])
def test_count_resets_at_the_local_start_of_the_period(session, user, rule):
    use_quota(session, user, rule, 3, TOKYO_EVENING)

    assert charge_quota(session, user, rule, "new", TOKYO_MIDNIGHT).used == 1


def test_moving_west_does_not_start_a_new_day(session, user):
    use_quota(session, user, TRANSLATIONS, 3, TOKYO_MIDNIGHT)
    user.time_zone = "America/Los_Angeles"

    assert charge_quota(session, user, TRANSLATIONS, "new", TOKYO_MIDNIGHT).used == 4


@pytest.mark.parametrize(("is_premium", "expected_limits"), [(False, (15, 10)), (True, (None, 300))])
def test_limits_follow_the_tier(runtime, session, clock, is_premium, expected_limits):
    quotas = get_quotas(session, create_learner(runtime, is_premium=is_premium).user, clock.now)

    assert (quotas.translations.limit, quotas.grammar.limit) == expected_limits
