"""What the server holds for a video, and what follows from it for one pair of languages."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from couplet.subtitles.models import ACTIVE_STATUSES, CaptionFetch, SubtitleTrack
from couplet.subtitles.schemas import CaptionState, LanguagePair
from couplet.subtitles.selection import list_tracks, select_native_track, select_target_track
from couplet.videos.models import Video
from couplet.videos.service import may_have_captions


@dataclass(frozen=True)
class VideoState:
    video: Video | None
    tracks: Sequence[SubtitleTrack]
    fetch_statuses: dict[str, str]
    languages: LanguagePair

    @property
    def target_track(self) -> SubtitleTrack | None:
        return select_target_track(self.tracks, self.languages.target_lang)

    @property
    def native_track(self) -> SubtitleTrack | None:
        if self.is_monolingual:
            return None
        return select_native_track(self.tracks, self.languages.native_lang, self.target_track)

    @property
    def transcription(self) -> SubtitleTrack | None:
        key = ("ai_transcribed", self.languages.target_lang)
        return next((track for track in self.tracks if (track.origin, track.lang) == key), None)

    @property
    def translation(self) -> SubtitleTrack | None:
        """The translation of the target track, or else the running one of a transcription."""
        translations = {
            track.source_track_id: track
            for track in self.tracks
            if track.origin == "machine_translated" and track.lang == self.languages.native_lang
        }
        if self.target_track and self.target_track.id in translations:
            return translations[self.target_track.id]
        # A failure of that job says nothing about the target track, which can still be translated.
        upcoming = translations.get(self.transcription.id) if self.transcription else None
        return upcoming if upcoming and upcoming.status in ACTIVE_STATUSES else None

    def list_missing_langs(self) -> set[str]:
        """Return the languages of the pair that have no finished track."""
        pairs = (
            (self.languages.target_lang, self.target_track),
            (self.languages.native_lang, self.target_track if self.is_monolingual else self.native_track),
        )
        return {lang for lang, track in pairs if track is None or track.status != "ready"}

    @property
    def is_monolingual(self) -> bool:
        return self.languages.target_lang == self.languages.native_lang

    def list_fetchable_langs(self) -> set[str]:
        """Return the missing languages that the source may have and that no job covers."""
        return {
            lang for lang in self.list_missing_langs() - self.fetch_statuses.keys() if self.is_offered(lang)
        }

    def is_offered(self, lang: str) -> bool:
        video = self.video
        return video is None or (not video.unavailable_reason and may_have_captions(video, lang))

    def get_caption_state(self, lang: str) -> CaptionState:
        fetch_status = self.fetch_statuses.get(lang)
        is_missing = lang in self.list_missing_langs()
        if is_missing and (fetch_status in {"pending", "processing"} or lang in self.list_fetchable_langs()):
            return "fetching"
        if self.video and self.video.unavailable_reason:
            return "unavailable"
        if not is_missing:
            return "ready"
        if fetch_status == "failed":
            return "fetch_failed"
        # With only translated captions, AI subtitles are still the way to study the spoken language.
        is_other_language = self.video and self.video.caption_langs and self.video.lang != lang
        return "other_language" if is_other_language and lang == self.languages.target_lang else "no_captions"


def load_video_state(session: Session, video_id: str, languages: LanguagePair) -> VideoState:
    # A job deletes its row after it stores its track, so reading the jobs first never misses both.
    fetches = session.execute(select(CaptionFetch.lang, CaptionFetch.status).filter_by(video_id=video_id))
    fetch_statuses: dict[str, str] = {fetch.lang: fetch.status for fetch in fetches}
    return VideoState(session.get(Video, video_id), list_tracks(session, video_id), fetch_statuses, languages)
