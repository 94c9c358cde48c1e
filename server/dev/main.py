"""The API with the stand-ins and their routes."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from couplet.main import create_app
from dev.wiring import DEV_ROUTERS, create_dev_runtime


def create_dev_app() -> FastAPI:
    app = create_app(create_dev_runtime())
    # Only the browser preview needs CORS; a phone sends no Origin header.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["*"]
    )
    for router in DEV_ROUTERS:
        app.include_router(router, include_in_schema=False)
    return app
