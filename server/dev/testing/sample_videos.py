"""Creates videos and tracks without a source, for tests and benchmarks. Nothing here commits."""

from collections.abc import Sequence
from datetime import UTC, datetime
from secrets import token_urlsafe

from sqlalchemy.orm import Session

from couplet.subtitles.captions import Caption, CaptionSet
from couplet.subtitles.ingestion import ingest_captions
from couplet.subtitles.models import SubtitleTrack
from couplet.videos.models import Video

LINE_DURATION_MS = 3000


def build_video(**columns: object) -> Video:
    now = datetime.now(UTC)
    defaults = {"id": token_urlsafe(8), "title": "Sample", "lang": "es", "duration_sec": 60}
    return Video(**defaults | {"is_in_catalog": True, "checked_at": now, "created_at": now} | columns)


def create_video(session: Session, **columns: object) -> Video:
    video = build_video(**columns)
    session.add(video)
    session.flush()
    return video


def create_track(
    session: Session, video: Video, lines: Sequence[str], lang: str | None = None
) -> SubtitleTrack:
    """Ingest `lines` as consecutive manual cues in `lang`, by default the video's spoken language."""
    captions = [
        Caption(index * LINE_DURATION_MS, (index + 1) * LINE_DURATION_MS, line)
        for index, line in enumerate(lines)
    ]
    track = ingest_captions(session, video.id, lang or str(video.lang), CaptionSet(captions, False))
    session.flush()
    return track
