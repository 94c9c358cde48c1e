from http import HTTPStatus

from fastapi.concurrency import run_in_threadpool
from starlette.datastructures import FormData
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response
from starlette_admin import flash, route

from couplet.admin.base_views import Page, read_uploaded_file
from couplet.admin.labels import SHELF_CHOICES, TARGET_LANGUAGE_CHOICES, TOPIC_CHOICES
from couplet.catalog.link_table import read_link_table
from couplet.catalog.schemas import VideoRequest
from couplet.catalog.service import queue_curated_import, queue_imports
from couplet.catalog.tasks import run_catalog_jobs
from couplet.catalog.values import parse_difficulty, parse_language, parse_shelf, parse_topics
from couplet.errors import InvalidInputError
from couplet.threads import run_transaction
from couplet.videos.links import parse_video_link
from couplet.videos.schemas import MAX_LINK_LENGTH


class AddVideosPage(Page):
    menu_label = "Add videos"
    icon = "fa-solid fa-plus"
    path = "/add"
    route_name = "add_videos"
    template_name = "add_videos.html"

    def is_active(self, request: Request) -> bool:
        return request.url.path.startswith(request.url_for("admin:add_videos").path)

    @route("", methods=["GET", "POST"])
    async def index(self, request: Request) -> Response:
        if request.method != "POST":
            return self.render_forms(request)
        form = await request.form()
        try:
            video = parse_link_form(form)
        except InvalidInputError as error:
            return self.render_forms(request, HTTPStatus.UNPROCESSABLE_ENTITY, form, link_error=error.detail)
        now = self.runtime.get_now()
        await run_transaction(self.runtime, lambda session: queue_curated_import(session, video, now))
        await run_in_threadpool(self.runtime.task_queue.enqueue, run_catalog_jobs)
        flash(request, "The video is next in line. Reload this page to see how it went.", "success")
        url = request.url_for("admin:list", key="imports").include_query_params(q=video.target_id)
        return RedirectResponse(url, HTTPStatus.SEE_OTHER)

    @route("/csv", methods=["POST"])
    async def upload_csv(self, request: Request) -> Response:
        try:
            table = await run_in_threadpool(read_link_table, await read_uploaded_file(await request.form()))
        except InvalidInputError as error:
            return self.render_forms(request, HTTPStatus.UNPROCESSABLE_ENTITY, csv_error=error.detail)
        now = self.runtime.get_now()
        count = await run_transaction(
            self.runtime, lambda session: queue_imports(session, table.requests, now)
        )
        await run_in_threadpool(self.runtime.task_queue.enqueue, run_catalog_jobs)
        return self.render_forms(request, table=table, queued_count=count)

    def render_forms(
        self, request: Request, status: int = HTTPStatus.OK, form: FormData | None = None, **context: object
    ) -> Response:
        return self.render_page(
            request,
            status,
            form=form or FormData(),
            languages=TARGET_LANGUAGE_CHOICES,
            shelves=SHELF_CHOICES,
            topics=TOPIC_CHOICES,
            **context,
        )


def parse_link_form(form: FormData) -> VideoRequest:
    link, lang, shelf, score = (
        str(form.get(name, "")).strip() for name in ("link", "lang", "shelf", "score")
    )
    return VideoRequest(
        target_id=parse_video_link(link[:MAX_LINK_LENGTH]).video_id,
        lang=parse_language(lang),
        topics=parse_topics(",".join(map(str, form.getlist("topics")))),
        shelf=parse_shelf(shelf),
        difficulty=parse_difficulty(score),
    )
