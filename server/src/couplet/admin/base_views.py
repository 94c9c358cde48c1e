"""What the site's tables and pages share."""

from collections.abc import Callable, Sequence
from http import HTTPStatus
from typing import Any, ClassVar, TypeVar

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import ColumnElement, Select
from sqlalchemy.orm import Session
from starlette.datastructures import FormData, UploadFile
from starlette.requests import Request
from starlette.responses import Response
from starlette_admin import CustomView, RowActionsPosition, get_flashed_messages
from starlette_admin.contrib.sqla import ModelView

from couplet.database import Base
from couplet.errors import InvalidInputError
from couplet.runtime import Runtime

ResultT = TypeVar("ResultT")


async def run_in_session(request: Request, operation: Callable[[Session], ResultT]) -> ResultT:
    """Run `operation` in the request's session, which starlette-admin commits after a successful response."""
    return await run_in_threadpool(operation, request.state.session)


async def read_uploaded_file(form: FormData) -> bytes:
    file = form.get("file")
    if not isinstance(file, UploadFile) or not file.filename:
        raise InvalidInputError("missing_file", "No file was chosen")
    return await file.read()


class TableView(ModelView):
    """The rows of `model_class` that match `condition`, without the library's create, delete or import."""

    model_class: ClassVar[type[Base]]
    condition: ClassVar[ColumnElement[bool]]
    empty_message: ClassVar[str]

    exporters: Sequence[str] = ()
    page_size = 25
    column_visibility = False
    row_actions_position = RowActionsPosition.AFTER_COLUMNS

    def __init__(self, runtime: Runtime) -> None:
        self.runtime = runtime
        super().__init__(self.model_class)

    def get_list_query(self, request: Request) -> Select[Any]:
        return super().get_list_query(request).where(self.condition)

    def get_count_query(self, request: Request) -> Select[Any]:
        return super().get_count_query(request).where(self.condition)

    def build_order_clauses(
        self, request: Request, sorts: Sequence[tuple[str, str]], stmt: Select[Any]
    ) -> Select[Any]:
        """End with the primary key, so that rows with equal values do not repeat across pages."""
        return super().build_order_clauses(request, [*sorts, ("id", "asc")], stmt)

    def can_create(self, request: Request) -> bool:
        return False

    can_edit = can_delete = can_import = can_export = can_create


class Page(CustomView):
    template_name: ClassVar[str]

    def __init__(self, runtime: Runtime) -> None:
        self.runtime = runtime
        super().__init__()

    def render_page(self, request: Request, status: int = HTTPStatus.OK, **context: object) -> Response:
        assert self.templates is not None
        context |= {"title": self.menu_label, "flashed_messages": get_flashed_messages(request)}
        return self.templates.TemplateResponse(request, self.template_name, context, status)
