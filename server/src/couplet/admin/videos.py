"""The tables of listed and of flagged videos."""

from collections.abc import Callable, Sequence
from functools import partial
from http import HTTPStatus
from typing import Any

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Session
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response
from starlette_admin import ActionSelection, EnumField, action, flash, link_row_action, row_action
from starlette_admin.exceptions import FormValidationError

from couplet.admin.base_views import TableView, run_in_session
from couplet.admin.labels import TARGET_LANGUAGE_CHOICES
from couplet.admin.video_fields import create_any_language_field, create_video_fields
from couplet.catalog.service import dismiss_flag, remove_video
from couplet.catalog.values import parse_difficulty, parse_shelf, parse_topics
from couplet.errors import InvalidInputError
from couplet.videos.models import Video
from couplet.videos.search import fold_text

REMOVE_OPTIONS: dict[str, Any] = {
    "name": "remove",
    "text": "Remove",
    "confirmation": "Remove from Discover? Imports won't add it again. Learners keep their saved words.",
    "submit_btn_text": "Remove",
    "submit_btn_class": "btn-danger",
    "icon_class": "fa-solid fa-trash",
}
DISMISS_OPTIONS: dict[str, Any] = {
    "name": "dismiss",
    "text": "Dismiss",
    "confirmation": "Clear the flag and its reports? A video that YouTube no longer plays stays hidden.",
    "submit_btn_text": "Dismiss",
    "icon_class": "fa-solid fa-check",
}
EDITABLE_FIELDS = ("difficulty_override", "shelf_override", "topics")


async def change_videos(
    request: Request, videos: Sequence[Video], change: Callable[[Session, str], None]
) -> None:
    def change_all(session: Session) -> None:
        for video in videos:
            change(session, video.id)

    await run_in_session(request, change_all)


class VideoView(TableView):
    model_class = Video
    display_name = "Video"
    detail_template = "video_detail.html"

    def get_search_query(self, request: Request, term: str) -> ColumnElement[bool]:
        text = term.strip()
        return Video.search_text.contains(fold_text(text), autoescape=True) | (Video.id == text)

    async def repr(self, obj: Video, request: Request) -> str:
        return obj.title

    @action(**REMOVE_OPTIONS)
    async def remove_selection(self, request: Request, selection: ActionSelection) -> None:
        await self.remove_videos(request, await selection.rows())

    @row_action(**REMOVE_OPTIONS, custom_response=True)
    async def remove_row(self, request: Request, video_id: str) -> Response:
        await self.remove_videos(request, await self.find_by_pks(request, [video_id]))
        return self.redirect_to_list(request)

    async def remove_videos(self, request: Request, videos: Sequence[Video]) -> None:
        await change_videos(request, videos, partial(remove_video, now=self.runtime.get_now()))
        flash(request, f"Videos removed from Discover: {len(videos)}.", "success")

    def redirect_to_list(self, request: Request) -> Response:
        """The library would reload the detail page, whose row has left the table."""
        return RedirectResponse(request.url_for("admin:list", key=self.key), HTTPStatus.SEE_OTHER)


class ListedVideoView(VideoView):
    key = "videos"
    menu_label = "Videos"
    icon = "fa-solid fa-film"
    condition = Video.is_in_catalog.is_(True)
    empty_message = "No videos here. Use Add videos to fill Discover."

    fields = create_video_fields(EnumField("lang", label="Language", choices=TARGET_LANGUAGE_CHOICES))
    exclude_fields_from_list = ("channel", "availability", "flagged_at", "report_count")
    exclude_fields_from_edit = tuple({field.name for field in fields}.difference(EDITABLE_FIELDS))
    searchable_fields = ("title", "lang", "shelf", "difficulty", "topics")
    sortable_fields = ("title", "lang", "difficulty")
    fields_default_sort = ("lang", "difficulty")
    actions = ("remove",)
    row_actions = ("edit", "upload_captions", "remove")

    def can_edit(self, request: Request) -> bool:
        return True

    async def edit(self, request: Request, pk: str, data: dict[str, Any]) -> object:
        texts = {
            "difficulty_override": (parse_difficulty, data["difficulty_override"]),
            "shelf_override": (parse_shelf, data["shelf_override"]),
            "topics": (parse_topics, ",".join(data["topics"])),
        }
        values = {}
        for name, (parse_value, text) in texts.items():
            try:
                values[name] = parse_value((text or "").strip())
            except InvalidInputError as error:
                raise FormValidationError({name: error.detail}) from error
        return await super().edit(request, pk, values)

    @link_row_action(
        name="upload_captions", text="Upload captions", icon_class="fa-solid fa-closed-captioning"
    )
    def link_caption_upload(self, request: Request, video_id: str) -> str:
        return str(request.url_for("admin:upload_captions").include_query_params(pk=video_id))


class FlaggedVideoView(VideoView):
    key = "flagged"
    menu_label = "Flagged"
    icon = "fa-solid fa-flag"
    condition = Video.flagged_at.is_not(None)
    empty_message = "Nothing flagged here. Videos that stop playing show up in this list."

    fields = create_video_fields(create_any_language_field())
    exclude_fields_from_list = ("channel", "shelf", "difficulty", "topics")
    searchable_fields = ("title",)
    sortable_fields = ("title", "lang", "flagged_at")
    fields_default_sort = (("flagged_at", True),)
    actions = row_actions = ("dismiss", "remove")

    @action(**DISMISS_OPTIONS)
    async def dismiss_selection(self, request: Request, selection: ActionSelection) -> None:
        await self.dismiss_flags(request, await selection.rows())

    @row_action(**DISMISS_OPTIONS, custom_response=True)
    async def dismiss_row(self, request: Request, video_id: str) -> Response:
        await self.dismiss_flags(request, await self.find_by_pks(request, [video_id]))
        return self.redirect_to_list(request)

    async def dismiss_flags(self, request: Request, videos: Sequence[Video]) -> None:
        await change_videos(request, videos, dismiss_flag)
        flash(request, f"Flags dismissed: {len(videos)}.", "success")
