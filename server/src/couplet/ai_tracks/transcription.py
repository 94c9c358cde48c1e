"""One step of AI subtitles: transcribes the next chunk of audio."""

from couplet.ai_tracks.audio import read_audio_chunk
from couplet.ai_tracks.segments import convert_segments
from couplet.ai_tracks.service import check_duration
from couplet.ai_tracks.steps import StepResult
from couplet.providers.speech_recognizer import SpeechChunk, SpeechRecognizerUnavailableError
from couplet.providers.video_source import VideoSourceError
from couplet.runtime import Runtime
from couplet.subtitles.captions import CaptionSet
from couplet.subtitles.models import SubtitleTrack
from couplet.subtitles.preparation import prepare_cues
from couplet.videos.media_locations import use_media_location
from couplet.videos.service import get_video

# The first chunk is short so that the first lines arrive soon.
FIRST_CHUNK_MS = 30_000
CHUNK_MS = 120_000
TRUNCATION_TOLERANCE_MS = 30_000


def transcribe_next_chunk(runtime: Runtime, track: SubtitleTrack) -> StepResult:
    recognizer = runtime.providers.speech_recognizer
    if recognizer is None:
        raise SpeechRecognizerUnavailableError("SPEECH_RECOGNITION_URL is not set on this worker")
    with runtime.create_session() as session:
        duration_ms = get_video(session, track.video_id).duration_sec * 1000

    start_ms = track.resume_position_ms
    with use_media_location(runtime.providers.video_source.locate_audio, track.video_id) as location:
        audio = read_audio_chunk(location, start_ms, CHUNK_MS if start_ms else FIRST_CHUNK_MS)
        end_ms = start_ms + audio.duration_ms
        if audio.is_last and end_ms < duration_ms - TRUNCATION_TOLERANCE_MS:
            raise VideoSourceError("source_failed", f"The audio ended at {end_ms} of {duration_ms} ms")
    # The source reports no duration for some videos, so the limit also applies to the audio itself.
    check_duration(start_ms // 1000)

    segments = []
    if audio.find_audible_range(0, audio.duration_ms):
        chunk = SpeechChunk(track.video_id, start_ms, end_ms, audio.encode_wav())
        segments = recognizer.transcribe_chunk(chunk, track.lang)
    cues = prepare_cues(
        CaptionSet(convert_segments(segments, audio, track.lang), is_automatic=True), track.lang
    )
    return StepResult(cues, end_ms, progress=end_ms / max(duration_ms, end_ms, 1), is_last=audio.is_last)
