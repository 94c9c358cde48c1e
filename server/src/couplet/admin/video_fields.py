"""The columns of the video tables. Each view needs its own instances, since it modifies them."""

from typing import Any

from sqlalchemy import ColumnElement, func, select
from starlette.requests import Request
from starlette_admin import BaseField, DateTimeField, EnumField, FloatField, RequestAction, StringField
from starlette_admin.filters import FilterApplyContext
from starlette_admin.filters.enum import InFilter

from couplet.admin.base_views import run_in_session
from couplet.admin.labels import DATE_FORMAT, SHELF_CHOICES, TOPIC_CHOICES, get_language_name
from couplet.catalog.progress import get_reason_label
from couplet.subtitles.models import Cue, SubtitleTrack
from couplet.videos.models import Video, VideoReport

MAX_LISTED_REPORT_COUNT = 50
PLAYER_ERROR_LABELS = {100: "Private or removed", 101: "Embedding is off", 150: "Embedding is off"}
ORIGIN_LABELS = {
    "native": "Captions",
    "ai_transcribed": "AI subtitles",
    "machine_translated": "AI translation",
}


class TopicFilter(InFilter):
    label = "Includes any of"

    def apply(self, ctx: FilterApplyContext) -> ColumnElement[bool]:
        condition: ColumnElement[bool] = Video.topics.overlap(ctx.value)
        return condition


async def count_reports(request: Request, video: Video) -> int | None:
    query = select(func.count()).where(VideoReport.video_id == video.id)
    return await run_in_session(request, lambda session: session.scalar(query))


async def list_reports(request: Request, video: Video) -> list[tuple[str, str]]:
    """Return the time and the cause of the latest reports, without their authors."""
    query = select(VideoReport).filter_by(video_id=video.id).order_by(VideoReport.created_at.desc())
    reports = await run_in_session(
        request, lambda session: session.scalars(query.limit(MAX_LISTED_REPORT_COUNT)).all()
    )
    return [(f"{item.created_at:{DATE_FORMAT}} UTC", describe_report(item)) for item in reports]


def describe_report(report: VideoReport) -> str:
    if report.player_error_code is None:
        return "Did not play"
    label = PLAYER_ERROR_LABELS.get(report.player_error_code, "Did not play")
    return f"{label} (player error {report.player_error_code})"


async def list_first_lines(request: Request, video: Video) -> list[tuple[str, str]]:
    """Return the name and the first line of each ready track."""
    query = (
        select(SubtitleTrack.lang, SubtitleTrack.origin, Cue.text)
        .join(Cue, (Cue.track_id == SubtitleTrack.id) & (Cue.index == 0))
        .where(SubtitleTrack.video_id == video.id, SubtitleTrack.status == "ready")
        .order_by(SubtitleTrack.lang)
    )
    rows = await run_in_session(request, lambda session: session.execute(query).all())
    return [(f"{get_language_name(lang)} · {ORIGIN_LABELS[origin]}", text) for lang, origin, text in rows]


def describe_availability(request: Request, video: Video) -> str:
    return get_reason_label(video.unavailable_reason) or "Plays"


def create_video_fields(language_field: BaseField) -> list[BaseField]:
    override_options: dict[str, Any] = {"exclude_from_list": True, "exclude_from_detail": True}
    return [
        StringField("title", list_template="fields/video_title.html"),
        StringField("channel"),
        StringField("id", label="Link", detail_template="fields/video_link.html", exclude_from_list=True),
        language_field,
        EnumField("shelf", choices=SHELF_CHOICES),
        FloatField("difficulty", label="Score"),
        StringField(
            "difficulty_override",
            label="Score",
            help_text="From 0 (easiest) to 100. Leave it empty to use the score from the captions.",
            **override_options,
        ),
        EnumField(
            "shelf_override",
            label="Shelf",
            choices=SHELF_CHOICES,
            help_text="Leave it empty to shelve the video by its score.",
            **override_options,
        ),
        EnumField(
            "topics",
            choices=TOPIC_CHOICES,
            multiple=True,
            select2=False,
            filters=[TopicFilter],
            form_template="fields/checkboxes.html",
            list_template="fields/badges.html",
            detail_template="fields/badges.html",
        ),
        StringField("availability", label="On YouTube", getter=describe_availability),
        DateTimeField("checked_at", label="Last checked", output_format=DATE_FORMAT, exclude_from_list=True),
        DateTimeField("flagged_at", label="Flagged", output_format=DATE_FORMAT),
        BaseField("report_count", label="Reports", getter=count_reports, exclude_from_detail=True),
        BaseField(
            "reports", getter=list_reports, detail_template="fields/pairs.html", exclude_from_list=True
        ),
        BaseField(
            "subtitles", getter=list_first_lines, detail_template="fields/pairs.html", exclude_from_list=True
        ),
    ]


def create_any_language_field() -> StringField:
    """A pasted video can be in a language that Couplet does not teach, which an EnumField rejects."""

    def format_language(request: Request, lang: str | None) -> str:
        return get_language_name(lang)

    actions = (RequestAction.LIST, RequestAction.DETAIL)
    return StringField("lang", label="Language", formatter=dict.fromkeys(actions, format_language))
