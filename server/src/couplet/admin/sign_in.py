"""Signs in the curators of CURATOR_EMAILS with an emailed code."""

import re
from datetime import timedelta
from functools import partial
from http import HTTPStatus

from fastapi.concurrency import run_in_threadpool
from itsdangerous import BadSignature, URLSafeTimedSerializer
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response
from starlette.routing import Route
from starlette.templating import Jinja2Templates
from starlette_admin.auth import AdminUser, BaseAuthProvider

from couplet.auth.codes import redeem_code, send_code
from couplet.auth.dependencies import get_client_address
from couplet.errors import CoupletError, UnauthorizedError
from couplet.runtime import Runtime

COOKIE_NAME = "couplet_curator"
COOKIE_PATH = "/admin"
SESSION_LIFETIME_SECONDS = int(timedelta(hours=12).total_seconds())

WRONG_CODE_MESSAGE = "That code is wrong or has expired."
ERROR_MESSAGES = {
    "too_many_attempts": "Too many wrong codes. Ask for a new one.",
    "too_many_codes": "Too many codes were sent. Try again in an hour.",
    "too_many_requests": "Too many tries. Try again in an hour.",
    "mail_unavailable": "The email could not be sent. Try again in a moment.",
    "email_refused": "The mail server refused this address.",
}


class CuratorAuthProvider(BaseAuthProvider):
    def __init__(self, runtime: Runtime) -> None:
        super().__init__()
        self.runtime = runtime
        self.signer = URLSafeTimedSerializer(runtime.settings.secret_key.get_secret_value(), salt=COOKIE_NAME)

    def is_curator(self, email: str) -> bool:
        return email in re.findall(r"[^\s,;]+", self.runtime.settings.curator_emails.lower())

    async def authenticate(self, request: Request) -> AdminUser | None:
        """The list is checked on each request, so that removing an email ends its sessions."""
        try:
            email = self.signer.loads(request.cookies.get(COOKIE_NAME, ""), max_age=SESSION_LIFETIME_SECONDS)
        except BadSignature:
            return None
        return AdminUser(username=email) if self.is_curator(email) else None

    def get_routes(self, templates: Jinja2Templates) -> list[Route]:
        return [
            Route(self.login_path, partial(self.sign_in, templates), methods=["GET", "POST"], name="login"),
            Route(self.logout_path, self.sign_out, methods=["POST"], name="logout"),
        ]

    async def sign_in(self, templates: Jinja2Templates, request: Request) -> Response:
        form = await request.form()
        email = str(form.get("email", "")).strip().lower()
        has_code = "code" in form
        try:
            if has_code:
                return await self.verify_code(request, email, "".join(str(form["code"]).split()))
            if self.is_curator(email):
                await send_code(self.runtime, email, await get_client_address(request), "en")
        except CoupletError as error:
            message = ERROR_MESSAGES.get(error.code, WRONG_CODE_MESSAGE)
            context = {"email": email, "is_code_step": has_code, "error": message}
            return templates.TemplateResponse(request, "sign_in.html", context, HTTPStatus.BAD_REQUEST)
        return templates.TemplateResponse(
            request, "sign_in.html", {"email": email, "is_code_step": bool(email)}
        )

    async def verify_code(self, request: Request, email: str, code: str) -> Response:
        # Anyone can obtain a valid code from the app's own sign-in.
        if not self.is_curator(email):
            raise UnauthorizedError("wrong_code", "The email is not in CURATOR_EMAILS")
        await run_in_threadpool(redeem_code, self.runtime, email, code, await get_client_address(request))
        response = RedirectResponse(request.url_for("admin:index"), HTTPStatus.SEE_OTHER)
        response.set_cookie(
            COOKIE_NAME,
            self.signer.dumps(email),
            max_age=SESSION_LIFETIME_SECONDS,
            path=COOKIE_PATH,
            secure=request.url.scheme == "https",
            httponly=True,
        )
        return response

    async def sign_out(self, request: Request) -> Response:
        response = RedirectResponse(request.url_for("admin:login"), HTTPStatus.SEE_OTHER)
        response.delete_cookie(COOKIE_NAME, path=COOKIE_PATH)
        return response
