from typing import Any

from sqlalchemy import func, select
from sqlalchemy.orm import Session
from starlette.requests import Request
from starlette.responses import Response
from starlette_admin import route

from couplet.admin.base_views import Page, run_in_session
from couplet.admin.jobs import FailedAiJobView
from couplet.admin.labels import SHELF_CHOICES, TARGET_LANGUAGE_CHOICES
from couplet.admin.videos import FlaggedVideoView
from couplet.catalog.backoff import find_active_backoff
from couplet.catalog.progress import get_reason_label, load_progress
from couplet.videos.models import IS_LISTED, Video


class OverviewPage(Page):
    menu_label = "Overview"
    icon = "fa-solid fa-house"
    path = "/"
    route_name = "index"
    template_name = "overview.html"

    @route("")
    async def index(self, request: Request) -> Response:
        return self.render_page(request, **await run_in_session(request, self.load_context))

    def load_context(self, session: Session) -> dict[str, Any]:
        shelf_sizes = session.execute(
            select(Video.lang, Video.shelf, func.count()).where(IS_LISTED).group_by(Video.lang, Video.shelf)
        )
        backoff = find_active_backoff(session, self.runtime.get_now())
        return {
            "languages": TARGET_LANGUAGE_CHOICES,
            "shelves": SHELF_CHOICES,
            "video_counts": {(lang, shelf): video_count for lang, shelf, video_count in shelf_sizes},
            "flagged_count": session.scalar(select(func.count()).where(FlaggedVideoView.condition)),
            "failed_ai_job_count": session.scalar(select(func.count()).where(FailedAiJobView.condition)),
            "progress": load_progress(session),
            "backoff": backoff,
            "backoff_reason": backoff and get_reason_label(backoff.reason),
        }
