import pytest

from couplet.auth.codes import issue_code
from couplet.main import create_app


def test_curator_signs_in_with_the_emailed_code(browser):
    browser.sign_in("Curator@Example.com")

    assert browser.is_signed_in()


def test_wrong_code_is_refused(browser):
    browser.submit_form("/login", email="curator@example.com")

    response = browser.submit_form("/login", email="curator@example.com", code="wrong")

    assert "That code is wrong or has expired." in response.text
    assert not browser.is_signed_in()


def test_unlisted_email_gets_no_mail(browser, runtime):
    response = browser.submit_form("/login", email="learner@example.com")

    assert "Check your email" in response.text
    assert runtime.providers.mailer.last_codes == {}


def test_valid_code_of_a_learner_is_refused(browser, runtime):
    code = issue_code(runtime, "learner@example.com", "address")

    browser.submit_form("/login", email="learner@example.com", code=code)

    assert not browser.is_signed_in()


@pytest.mark.parametrize("path", ["/videos/list", "/add", "/captions", "/_api/videos/relation-lookup"])
def test_pages_need_a_session(browser, path):
    assert browser.get_page(path).url.path == "/admin/login"


def test_unlisting_a_curator_ends_the_session(curator, runtime):
    runtime.settings.curator_emails = ""

    assert not curator.is_signed_in()


def test_sign_out_ends_the_session(curator):
    curator.submit_form("/logout")

    assert not curator.is_signed_in()


def test_form_without_the_csrf_token_is_refused(curator, catalog):
    response = curator.client.post("/admin/add", data={"link": "youtu.be/video-00001"})

    assert (response.status_code, catalog.load_job()) == (403, None)


def test_site_starts_without_a_warning(runtime, caplog):
    create_app(runtime)

    assert caplog.messages == []
