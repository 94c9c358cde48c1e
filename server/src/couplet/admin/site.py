from http import HTTPStatus
from pathlib import Path

from fastapi import FastAPI
from starlette.middleware import Middleware
from starlette.middleware.base import BaseHTTPMiddleware, RequestResponseEndpoint
from starlette.requests import Request
from starlette.responses import PlainTextResponse, Response
from starlette_admin.contrib.sqla import Admin
from starlette_admin.helpers import static_url

from couplet.admin.add_videos import AddVideosPage
from couplet.admin.captions import CaptionUploadPage
from couplet.admin.jobs import CatalogJobView, FailedAiJobView
from couplet.admin.overview import OverviewPage
from couplet.admin.sign_in import CuratorAuthProvider
from couplet.admin.videos import FlaggedVideoView, ListedVideoView
from couplet.runtime import Runtime

PACKAGE_DIRECTORY = Path(__file__).parent
# starlette-admin's templates hold inline scripts and styles.
CONTENT_SECURITY_POLICY = (
    "default-src 'self' 'unsafe-inline'; img-src 'self' data:; form-action 'self'; frame-ancestors 'none'"
)


async def add_security_policy(request: Request, call_next: RequestResponseEndpoint) -> Response:
    response = await call_next(request)
    response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    return response


async def reject_unstorable_query(request: Request, call_next: RequestResponseEndpoint) -> Response:
    """starlette-admin passes query parameters to PostgreSQL, which cannot take U+0000."""
    if "%00" in request.url.query:
        return PlainTextResponse("The query string contains U+0000", HTTPStatus.BAD_REQUEST)
    return await call_next(request)


def mount_admin_site(app: FastAPI, runtime: Runtime) -> None:
    admin = Admin(
        runtime.create_session,
        title="Couplet",
        favicon_url=lambda request: static_url(request, "logo.svg"),
        templates_dir=str(PACKAGE_DIRECTORY / "templates"),
        static_dir=str(PACKAGE_DIRECTORY / "static"),
        index_view=OverviewPage(runtime),
        auth_provider=CuratorAuthProvider(runtime),
        secret_key=runtime.settings.secret_key.get_secret_value(),
        middlewares=[
            Middleware(BaseHTTPMiddleware, dispatch=add_security_policy),
            Middleware(BaseHTTPMiddleware, dispatch=reject_unstorable_query),
        ],
    )
    for create_view in (
        ListedVideoView,
        AddVideosPage,
        FlaggedVideoView,
        CatalogJobView,
        FailedAiJobView,
        CaptionUploadPage,
    ):
        admin.add_view(create_view(runtime))
    admin.mount_to(app)
