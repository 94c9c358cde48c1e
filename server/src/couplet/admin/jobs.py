"""The tables of catalog jobs and of failed AI jobs. A periodic task picks up each job that is reset."""

from collections.abc import Sequence
from typing import Any, get_args

from sqlalchemy import select
from starlette.requests import Request
from starlette_admin import (
    ActionSelection,
    DateTimeField,
    EnumField,
    IntegerField,
    StringField,
    action,
    flash,
    row_action,
)

from couplet.admin.base_views import TableView, run_in_session
from couplet.admin.labels import CAPTION_LANGUAGE_CHOICES, DATE_FORMAT, TARGET_LANGUAGE_CHOICES, build_choices
from couplet.admin.video_fields import ORIGIN_LABELS
from couplet.ai_tracks.service import reset_job
from couplet.catalog.models import CatalogJob, JobStatus
from couplet.catalog.progress import get_reason_label
from couplet.catalog.service import reset_catalog_job
from couplet.subtitles.models import SubtitleTrack
from couplet.videos.models import Video

RESET_OPTIONS: dict[str, Any] = {
    "name": "reset",
    "text": "Try again",
    "icon_class": "fa-solid fa-rotate-right",
}


async def find_video_title(request: Request, job: CatalogJob | SubtitleTrack) -> str | None:
    video_id = job.target_id if isinstance(job, CatalogJob) else job.video_id
    query = select(Video.title).filter_by(id=video_id)
    return await run_in_session(request, lambda session: session.scalar(query))


def describe_reason(request: Request, job: CatalogJob) -> str | None:
    return get_reason_label(job.reason) or None


def describe_failure(request: Request, track: SubtitleTrack) -> str:
    return get_reason_label(track.failure_code).replace("_", " ")


class JobView(TableView):
    actions: Sequence[str] = ("reset",)
    row_actions: Sequence[str] = ("reset",)

    def can_view_detail(self, request: Request) -> bool:
        return False

    @action(**RESET_OPTIONS)
    async def reset_selection(self, request: Request, selection: ActionSelection) -> None:
        self.reset_jobs(request, await selection.rows())

    @row_action(**RESET_OPTIONS)
    async def reset_row(self, request: Request, job_id: str) -> None:
        self.reset_jobs(request, await self.find_by_pks(request, [job_id]))

    def reset_jobs(self, request: Request, jobs: Sequence[CatalogJob | SubtitleTrack]) -> None:
        unsuccessful_jobs = list(filter(is_resettable, jobs))
        for job in unsuccessful_jobs:
            if isinstance(job, CatalogJob):
                reset_catalog_job(job, self.runtime.get_now())
            else:
                reset_job(job, self.runtime.get_now())
        flash(request, f"Jobs queued again: {len(unsuccessful_jobs)}.", "success")


def is_resettable(job: CatalogJob | SubtitleTrack) -> bool:
    return job.status in ("failed", "skipped")


class CatalogJobView(JobView):
    model_class = CatalogJob
    key = "imports"
    menu_label = "Imports"
    icon = "fa-solid fa-list-check"
    condition = CatalogJob.kind != "recheck"
    empty_message = "No imports here. Use Add videos to start one."

    fields = (
        StringField("id", exclude_from_list=True),
        StringField("target_id", label="YouTube id"),
        StringField("title", getter=find_video_title, list_template="fields/wrapped_text.html"),
        EnumField("kind", choices=[("import", "Video"), ("listing", "Channel or playlist")]),
        EnumField("lang", label="Language", choices=TARGET_LANGUAGE_CHOICES),
        EnumField("status", choices=build_choices(get_args(JobStatus)), list_template="fields/status.html"),
        StringField("reason", getter=describe_reason),
        DateTimeField("updated_at", label="Updated", output_format=DATE_FORMAT),
    )
    searchable_fields = ("target_id", "kind", "lang", "status")
    sortable_fields = ("kind", "lang", "status", "reason", "updated_at")
    fields_default_sort = (("updated_at", True),)
    row_actions = ("reset", "unfollow")

    async def is_row_action_allowed_for_obj(self, request: Request, name: str, obj: CatalogJob) -> bool:
        return is_resettable(obj) if name == "reset" else obj.kind == "listing"

    @row_action(
        name="unfollow",
        text="Stop following",
        confirmation="Stop adding its new uploads? Its videos stay in Discover.",
        submit_btn_text="Stop following",
        icon_class="fa-solid fa-ban",
    )
    async def unfollow_collection(self, request: Request, job_id: str) -> None:
        await self.delete(request, [job_id])
        flash(request, "Its new uploads won't be added.", "success")


class FailedAiJobView(JobView):
    model_class = SubtitleTrack
    key = "ai-jobs"
    menu_label = "Failed AI jobs"
    icon = "fa-solid fa-triangle-exclamation"
    condition = SubtitleTrack.status == "failed"
    empty_message = "No failed AI subtitles or translations here."

    fields = (
        StringField("id", exclude_from_list=True),
        StringField("video_id", label="YouTube id"),
        StringField("title", getter=find_video_title, list_template="fields/wrapped_text.html"),
        EnumField("origin", label="Kind", choices=list(ORIGIN_LABELS.items())),
        EnumField("lang", label="Language", choices=CAPTION_LANGUAGE_CHOICES),
        StringField("failure_code", label="Reason", getter=describe_failure),
        IntegerField("retries_left"),
    )
    searchable_fields = ("video_id", "origin", "lang")
    sortable_fields = ("video_id", "origin", "lang", "failure_code")
    fields_default_sort = ("video_id",)
