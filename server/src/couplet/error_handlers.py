"""Converts exceptions to `{code, detail}` responses."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from limits.errors import StorageError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from couplet.errors import CoupletError
from couplet.schemas import ErrorResponse

MAX_REPORTED_VALIDATION_ERRORS = 5

logger = logging.getLogger(__name__)


def build_error_response(status: int, error: ErrorResponse) -> Response:
    body = error.model_dump_json(by_alias=True, exclude_none=True)
    return Response(body, status_code=status, media_type="application/json")


def install_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(CoupletError)
    async def handle_expected_error(request: Request, error: CoupletError) -> Response:
        return build_error_response(error.status, ErrorResponse.model_validate(error))

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(request: Request, error: RequestValidationError) -> Response:
        detail = "; ".join(
            f"{'.'.join(map(str, item['loc']))}: {item['msg']}"
            for item in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
        )
        return build_error_response(
            HTTPStatus.UNPROCESSABLE_ENTITY, ErrorResponse(code="invalid_request", detail=detail)
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> Response:
        code = HTTPStatus(error.status_code).name.lower()
        response = build_error_response(error.status_code, ErrorResponse(code=code, detail=error.detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    @app.exception_handler(StorageError)
    async def handle_storage_outage(request: Request, error: Exception) -> Response:
        logger.warning("Storage is unavailable: %s", error)
        return build_error_response(
            HTTPStatus.SERVICE_UNAVAILABLE,
            ErrorResponse(code="service_unavailable", detail="PostgreSQL or Redis did not respond"),
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> Response:
        """Starlette raises the error again afterwards, so that the server logs its traceback."""
        return build_error_response(
            HTTPStatus.INTERNAL_SERVER_ERROR,
            ErrorResponse(code="internal_server_error", detail="The request failed unexpectedly"),
        )
