from datetime import timedelta

import jwt
from sqlalchemy import select

from couplet.auth.models import UserSession
from couplet.auth.sessions import decode_token, extend_session
from couplet.auth.tasks import delete_expired_credentials
from dev.testing.accounts import create_learner


def decode_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


def test_request_without_a_token_is_unauthorized(anonymous_client):
    assert anonymous_client.get("/me").status_code == 401


def test_token_signed_with_another_key_is_refused(anonymous_client, learner):
    token = jwt.encode(decode_claims(learner.token), jwt.Key.load("k" * 32, "HS256"))

    assert anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 401


def test_token_expires_after_ninety_days(anonymous_client, runtime, clock):
    clock.advance(days=-91)
    learner = create_learner(runtime)

    assert anonymous_client.get("/me", headers=learner.headers).json()["code"] == "session_expired"


def test_renewal_extends_the_expiry(client, learner, clock):
    clock.advance(days=30)

    renewed_token = client.post("/auth/session/renew").json()["token"]

    extension = decode_claims(renewed_token)["exp"] - decode_claims(learner.token)["exp"]
    assert extension == timedelta(days=30).total_seconds()


def test_sign_out_revokes_the_token(client):
    client.delete("/auth/session")

    assert client.get("/me").json()["code"] == "session_expired"


def test_requests_past_the_rate_limit_are_refused(client, runtime):
    runtime.settings.max_requests_per_minute = 2

    assert [client.get("/me").status_code for _ in range(3)] == [200, 200, 429]


def test_cleanup_deletes_only_expired_sessions(runtime, session, learner, clock):
    clock.advance(days=91)
    current_learner = create_learner(runtime)

    delete_expired_credentials.function(runtime)

    assert session.scalars(select(UserSession.user_id)).all() == [current_learner.user.id]


def test_renewal_that_races_a_sign_out_does_not_restore_the_session(client, runtime, session, learner):
    client.delete("/auth/session")

    token = extend_session(runtime, session, decode_token(runtime, learner.token))
    session.commit()

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 401
