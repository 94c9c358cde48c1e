import pytest
from pydantic import ValidationError
from sqlalchemy import select

from couplet.ai_tracks.leases import claim_job
from couplet.ai_tracks.runner import run_step
from couplet.providers.language_model import InvalidModelResponseError
from couplet.providers.speech_recognizer_http import HttpSpeechRecognizer
from couplet.subtitles.models import Cue, SubtitleTrack
from dev.testing.accounts import create_learner
from dev.testing.memory_video_source import MemoryVideoSource
from dev.testing.sample_videos import create_video
from dev.testing.tone_audio import PERIOD_MS, recognize_tones, write_tone_audio
from dev.testing.transcription_server import run_transcription_server

LANGUAGES = {"targetLang": "es", "nativeLang": "en"}


class ScriptedRecognizer:
    def __init__(self):
        self.respond = recognize_tones
        self.uploads = []

    def record_and_respond(self, upload):
        self.uploads.append(upload)
        return self.respond(upload)


class UppercaseModel:
    """Translates by uppercasing; `distort` changes a response before its validation."""

    def __init__(self):
        self.prompts = []
        self.distort = lambda response: response

    def generate_response(self, prompt, response_type, timeout_seconds):
        self.prompts.append(prompt)
        lines = {
            key: {"source": text, "translation": text.upper()} for key, text in prompt.data["lines"].items()
        }
        try:
            return response_type.model_validate(self.distort(lines))
        except ValidationError as error:
            raise InvalidModelResponseError("The output does not match the schema") from error


class Jobs:
    """Requests jobs through the API and runs them in the test's process."""

    def __init__(self, runtime, client, directory):
        self.runtime = runtime
        self.client = client
        self.directory = directory

    def add_video(self, **columns):
        with self.runtime.create_session.begin() as session:
            return create_video(session, **columns).id

    def add_tone_video(self, tone_count, suffix="m4a", **options):
        video_id = self.add_video(duration_sec=tone_count * PERIOD_MS // 1000)
        path = self.directory / f"{video_id}.{suffix}"
        write_tone_audio(path, tone_count, **options)
        self.runtime.providers.video_source.media_paths[video_id] = str(path)
        return video_id

    def request(self, video_id, kind="ai-subtitles", headers=None, **languages):
        return self.client.post(f"/videos/{video_id}/{kind}", json=LANGUAGES | languages, headers=headers)

    def run_step(self):
        run_step(self.runtime, claim_job(self.runtime))

    def run_all(self):
        self.runtime.task_queue.run_all()

    def get_tracks(self, video_id):
        return self.client.get(f"/videos/{video_id}/tracks", params=LANGUAGES).json()

    def load_cues(self, video_id, origin="ai_transcribed"):
        with self.runtime.create_session() as session:
            query = select(Cue).join(SubtitleTrack).filter_by(video_id=video_id, origin=origin)
            return session.scalars(query.order_by(Cue.index)).all()

    def load_texts(self, video_id, origin="ai_transcribed"):
        return [cue.text for cue in self.load_cues(video_id, origin)]


@pytest.fixture
def learner(runtime):
    return create_learner(runtime, is_premium=True)


@pytest.fixture
def recognizer(runtime):
    recognizer = ScriptedRecognizer()
    with run_transcription_server(recognizer.record_and_respond) as url:
        runtime.settings.speech_recognition_url = url
        runtime.providers.speech_recognizer = HttpSpeechRecognizer(runtime.settings)
        yield recognizer


@pytest.fixture
def model(runtime):
    runtime.providers.language_model = UppercaseModel()
    return runtime.providers.language_model


@pytest.fixture
def jobs(runtime, client, recognizer, tmp_path):
    runtime.providers.video_source = MemoryVideoSource()
    return Jobs(runtime, client, tmp_path)
