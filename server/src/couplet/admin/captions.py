from http import HTTPStatus

from fastapi.concurrency import run_in_threadpool
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response
from starlette_admin import flash, route
from starlette_admin.helpers import detail_url

from couplet.admin.base_views import Page, read_uploaded_file
from couplet.admin.labels import CAPTION_LANGUAGE_CHOICES, get_language_name
from couplet.catalog.values import create_value_error
from couplet.errors import InvalidInputError
from couplet.languages import LANGUAGE_NAMES
from couplet.subtitles.ingestion import store_native_track
from couplet.subtitles.parsing import parse_captions
from couplet.subtitles.preparation import prepare_cues
from couplet.threads import run_transaction
from couplet.videos.links import VIDEO_ID
from couplet.videos.models import Video


class CaptionUploadPage(Page):
    menu_label = "Upload captions"
    path = "/captions"
    route_name = "upload_captions"
    add_to_menu = False
    template_name = "upload_captions.html"

    @route("", methods=["GET", "POST"])
    async def index(self, request: Request) -> Response:
        video = await self.load_video(request.query_params.get("pk", ""))
        form = await request.form()
        lang = str(form.get("lang", video.lang))
        context = {"video": video, "lang": lang, "languages": CAPTION_LANGUAGE_CHOICES}
        if request.method != "POST":
            return self.render_page(request, HTTPStatus.OK, **context)
        try:
            cue_count = await run_in_threadpool(
                self.store_captions, video, lang, await read_uploaded_file(form)
            )
        except InvalidInputError as error:
            return self.render_page(request, HTTPStatus.UNPROCESSABLE_ENTITY, error=error.detail, **context)
        flash(request, f"{get_language_name(lang)} captions saved. Lines: {cue_count}.", "success")
        return RedirectResponse(detail_url(request, "videos", video.id), HTTPStatus.SEE_OTHER)

    async def load_video(self, video_id: str) -> Video:
        if VIDEO_ID.fullmatch(video_id):
            video = await run_transaction(self.runtime, lambda session: session.get(Video, video_id))
            if video is not None and video.is_in_catalog:
                return video
        raise HTTPException(HTTPStatus.NOT_FOUND)

    def store_captions(self, video: Video, lang: str, content: bytes) -> int:
        if lang not in LANGUAGE_NAMES:
            raise create_value_error("Language", lang, "a caption language")
        caption_set = parse_captions(content)
        cues = prepare_cues(caption_set, lang)
        with self.runtime.create_session.begin() as session:
            store_native_track(session, video.id, lang, cues, caption_set.is_automatic)
        return len(cues)
