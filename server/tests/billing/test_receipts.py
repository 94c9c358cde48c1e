import json
from datetime import timedelta

import pytest

from couplet.providers.production import create_production_providers
from dev.testing.accounts import create_learner


@pytest.fixture
def submit_receipt(client, clock):
    def submit(*, days=3, is_trial=True, transaction_id="transaction-1", headers=None):
        expires_at = (clock.now + timedelta(days=days)).isoformat()
        receipt = json.dumps({"transactionId": transaction_id, "isTrial": is_trial, "expiresAt": expires_at})
        return client.post("/billing/receipts", json={"receipt": receipt}, headers=headers)

    return submit


def get_tier(client):
    return client.get("/me").json()["entitlement"]["tier"]


def test_trial_receipt_grants_the_trial_at_once(submit_receipt):
    assert submit_receipt().json()["tier"] == "trial"


def test_tier_returns_to_free_when_the_trial_expires(submit_receipt, client, clock):
    submit_receipt()
    clock.advance(days=3)

    assert get_tier(client) == "free"


def test_expired_trial_counts_as_a_purchase(submit_receipt):
    assert submit_receipt(days=-1).json()["hasPurchased"] is True


def test_renewal_turns_the_trial_into_premium(submit_receipt):
    submit_receipt()

    assert submit_receipt(days=30, is_trial=False).json()["tier"] == "premium"


def test_restoring_an_expired_purchase_keeps_the_active_one(submit_receipt):
    submit_receipt(days=30, is_trial=False)

    assert submit_receipt(days=-5, transaction_id="transaction-0").json()["tier"] == "premium"


def test_transaction_belongs_to_one_account(submit_receipt, runtime):
    submit_receipt()

    assert submit_receipt(headers=create_learner(runtime).headers).json()["code"] == "receipt_in_use"


def test_unverifiable_receipt_is_refused(client):
    assert client.post("/billing/receipts", json={"receipt": "premium"}).json()["code"] == "invalid_receipt"


def test_production_providers_reject_a_fake_receipt(submit_receipt, client, runtime):
    runtime.providers = create_production_providers(runtime.settings)

    assert submit_receipt().json()["code"] == "purchases_unavailable"
    assert get_tier(client) == "free"


def test_profile_update_cannot_set_the_tier(client):
    client.patch("/me", json={"timeZone": "UTC", "tier": "premium", "entitlement": {"tier": "premium"}})

    assert get_tier(client) == "free"
