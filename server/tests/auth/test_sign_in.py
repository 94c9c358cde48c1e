from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from couplet.auth.emails import compose_sign_in_email
from couplet.auth.models import SignInCode
from couplet.linguistics.languages import NATIVE_LANGUAGES
from dev.testing.accounts import DEFAULT_PROFILE

EMAIL = "ana@example.com"


@pytest.fixture
def request_code(anonymous_client):
    return lambda email=EMAIL: anonymous_client.post(
        "/auth/code/request", json={"email": email, "interfaceLang": "en"}
    )


@pytest.fixture
def verify_code(anonymous_client):
    profile = DEFAULT_PROFILE.model_dump(by_alias=True)
    return lambda code, email=EMAIL: anonymous_client.post(
        "/auth/code/verify", json={"email": email, "code": code, "profile": profile}
    )


@pytest.fixture
def code(request_code, runtime):
    request_code()
    return runtime.providers.mailer.last_codes[EMAIL]


@pytest.fixture
def wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_mailed_code_returns_a_token_for_a_new_free_account(anonymous_client, verify_code, code):
    token = verify_code(code).json()["token"]

    account = anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()

    assert (account["user"]["email"], account["entitlement"]["tier"]) == (EMAIL, "free")


def test_email_in_another_case_signs_in_to_the_same_account(request_code, verify_code, code, runtime):
    first_user = verify_code(code).json()["user"]
    request_code(" Ana@Example.COM ")

    second_user = verify_code(runtime.providers.mailer.last_codes[EMAIL], "ANA@example.com").json()["user"]

    assert second_user["id"] == first_user["id"]


def test_code_is_single_use(verify_code, code):
    verify_code(code)

    assert verify_code(code).json()["code"] == "code_expired"


def test_code_expires_after_ten_minutes(verify_code, code, clock):
    clock.advance(minutes=10)

    assert verify_code(code).json()["code"] == "code_expired"


def test_code_is_not_stored_in_plain_text(code, session):
    assert session.scalar(select(SignInCode.code_hmac)) != code


def test_wrong_code_reports_the_attempts_left(verify_code, wrong_code):
    assert [verify_code(wrong_code).json()["attemptsLeft"] for _ in range(4)] == [4, 3, 2, 1]


def test_correct_code_is_refused_after_five_concurrent_failures(verify_code, code, wrong_code):
    with ThreadPoolExecutor(5) as executor:
        list(executor.map(verify_code, [wrong_code] * 5))

    assert verify_code(code).json()["code"] == "too_many_attempts"


def test_resend_does_not_reset_the_hourly_attempt_limit(request_code, verify_code, wrong_code, runtime):
    runtime.settings.max_attempts_per_email_per_hour = 2
    verify_code(wrong_code)
    verify_code(wrong_code)
    request_code()

    response = verify_code(runtime.providers.mailer.last_codes[EMAIL])

    assert response.json()["code"] == "too_many_attempts"


def test_sixth_code_in_an_hour_is_refused(request_code):
    assert [request_code().status_code for _ in range(6)] == [204] * 5 + [429]


def test_address_limit_covers_all_emails(request_code, runtime):
    runtime.settings.max_sign_in_requests_per_address_per_hour = 1
    request_code()

    assert request_code("ben@example.com").json()["code"] == "too_many_requests"


@pytest.mark.parametrize("email", ["ana", "ana@", "ana@example.com\r\nBcc: ben@example.com"])
def test_malformed_email_is_refused(request_code, email):
    assert request_code(email).status_code == 422


@pytest.mark.parametrize("lang", NATIVE_LANGUAGES)
def test_email_exists_in_every_interface_language(lang):
    subject, body = compose_sign_in_email("012345", lang)

    assert subject.endswith("012345")
    assert "012345" in body
