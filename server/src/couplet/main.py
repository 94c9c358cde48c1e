"""The HTTP API."""

from http import HTTPStatus
from importlib.metadata import version

from fastapi import APIRouter, FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from sqlalchemy import select

from couplet.admin.site import mount_admin_site
from couplet.cache_control import NoStoreMiddleware
from couplet.dependencies import DatabaseSession
from couplet.discovery import import_feature_modules
from couplet.error_handlers import install_error_handlers
from couplet.providers.production import create_production_providers
from couplet.runtime import Runtime, create_runtime
from couplet.schemas import ErrorResponse
from couplet.settings import ProductionSettings

MAX_BODY_BYTES = 10_000_000

health_router = APIRouter(tags=["health"])


@health_router.get("/health", status_code=HTTPStatus.NO_CONTENT)
def check_health(session: DatabaseSession) -> None:
    session.execute(select(1))


def create_app(runtime: Runtime) -> FastAPI:
    app = FastAPI(
        title="Couplet",
        version=version("couplet"),
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        max_body_size=MAX_BODY_BYTES,
        # The interactive documentation page loads its scripts from another host.
        docs=None,
    )
    app.state.runtime = runtime
    app.add_middleware(GZipMiddleware, minimum_size=2000, compresslevel=5)
    app.add_middleware(NoStoreMiddleware)
    install_error_handlers(app)
    app.include_router(health_router)
    for module in import_feature_modules("router"):
        app.include_router(module.router)
    mount_admin_site(app, runtime)
    return app


def create_production_app() -> FastAPI:
    settings = ProductionSettings()
    return create_app(create_runtime(settings, create_production_providers(settings)))
