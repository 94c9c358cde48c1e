import pytest

from tests.catalog_support import Catalog

CURATOR_EMAIL = "curator@example.com"


class Browser:
    """Submits forms with the CSRF token, as the site's pages do."""

    def __init__(self, client, runtime):
        self.client = client
        self.runtime = runtime
        client.get("/admin/login")

    def get_page(self, path, **params):
        return self.client.get(f"/admin{path}", params=params or None)

    def submit_form(self, path, files=None, **fields):
        token = self.client.cookies["starlette_admin_csrftoken"]
        return self.client.post(f"/admin{path}", data={"csrftoken": token, **fields}, files=files)

    def run_row_action(self, view_key, name, pk):
        self.submit_form(f"/_api/{view_key}/row-action?name={name}&pk={pk}").raise_for_status()

    def sign_in(self, email=CURATOR_EMAIL):
        self.submit_form("/login", email=email)
        code = self.runtime.providers.mailer.last_codes[email.lower()]
        return self.submit_form("/login", email=email, code=code)

    def is_signed_in(self):
        return self.get_page("/").url.path == "/admin/"


@pytest.fixture
def browser(anonymous_client, runtime):
    runtime.settings.curator_emails = f"other@example.com, {CURATOR_EMAIL}"
    return Browser(anonymous_client, runtime)


@pytest.fixture
def curator(browser):
    browser.sign_in()
    return browser


@pytest.fixture
def catalog(runtime):
    return Catalog(runtime)
