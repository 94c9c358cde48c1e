"""Loads rows into a database of the first schema, migrates it, and reads them through today's API."""

import json
from datetime import UTC, datetime
from pathlib import Path

import pytest
from sqlalchemy import select

from couplet.auth.sessions import start_session
from couplet.database import create_database_engine
from couplet.migrations import migrate_database
from couplet.users.models import User
from dev.databases import create_temporary_database
from dev.testing.accounts import Learner

FIXTURE_DIRECTORY = Path(__file__).with_name("schema_0001")
STORED_AT = datetime(2027, 1, 11, 12, tzinfo=UTC)
TRACKS_URL = "/videos/AbCdEf_hI-1/tracks?targetLang=es&nativeLang=en"


@pytest.fixture
def database_url():
    with create_temporary_database(revision="0001") as url:
        engine = create_database_engine(url)
        with engine.begin() as connection:
            connection.connection.cursor().execute((FIXTURE_DIRECTORY / "rows.sql").read_bytes())
        engine.dispose()
        migrate_database(url)
        yield url


@pytest.fixture
def learner(runtime, clock):
    with runtime.create_session.begin() as session:
        user = session.scalars(select(User)).one()
        token = start_session(runtime, session, user.id)
    clock.now = STORED_AT
    return Learner(user, token)


def test_new_phone_restores_every_stored_record(client):
    changes = client.post("/sync", json={"cursor": 0, "operations": []}).json()["changes"]

    assert changes == json.loads((FIXTURE_DIRECTORY / "changes.json").read_bytes())


def test_account_keeps_its_tier_and_quota(client):
    account = client.get("/me").json()

    assert (account["entitlement"]["tier"], account["quotas"]["translations"]["used"]) == ("premium", 1)


def test_stored_cue_finds_its_stored_sense(client):
    track_id = client.get(TRACKS_URL).json()["target"]["id"]
    selection = {"trackId": track_id, "cueIndex": 0, "tokenStart": 2, "tokenEnd": 3, "nativeLang": "en"}

    assert client.post("/lookup", json=selection).json()["senses"][0]["gloss"] == "market"
