"""Hands the stand-ins to the production server."""

from fastapi import APIRouter
from pydantic import DirectoryPath, SecretStr

from couplet.providers.production import create_production_providers
from couplet.runtime import Runtime, create_runtime
from couplet.settings import Settings
from dev.demo.dictionary_loading import load_demo_dictionary
from dev.demo.loader import VIDEO_DIRECTORY
from dev.demo.video_loading import load_local_videos
from dev.stand_ins.language_model import DemoLanguageModel
from dev.stand_ins.mailer import LogMailer
from dev.stand_ins.mailer import router as mailer_router
from dev.stand_ins.offline_video_source import OfflineVideoSource
from dev.stand_ins.player import router as player_router
from dev.stand_ins.receipt_verifier import FakeReceiptVerifier
from dev.stand_ins.speech_recognizer import DemoSpeechRecognizer
from dev.stand_ins.video_copies import CopyingVideoSource
from dev.stand_ins.video_copies import router as video_copies_router
from dev.stand_ins.video_routes import router as video_router

DEV_ROUTERS: list[APIRouter] = [player_router, mailer_router, video_router, video_copies_router]


class DevSettings(Settings):
    secret_key: SecretStr = SecretStr("development-secret-that-production-refuses")
    curator_emails: str = "curator@example.com"
    max_sign_in_requests_per_address_per_hour: int = 100_000
    dev_video_directory: DirectoryPath | None = None
    dev_local_videos_only: bool = False


def create_dev_runtime() -> Runtime:
    settings = DevSettings()
    providers = create_production_providers(settings)
    providers.mailer = LogMailer()
    providers.language_model = providers.language_model or DemoLanguageModel()
    providers.speech_recognizer = providers.speech_recognizer or DemoSpeechRecognizer()
    providers.receipt_verifier = FakeReceiptVerifier()
    video_directories = [path for path in (VIDEO_DIRECTORY, settings.dev_video_directory) if path]
    remote_source = OfflineVideoSource() if settings.dev_local_videos_only else providers.video_source
    providers.video_source = CopyingVideoSource(video_directories, remote_source)
    return create_runtime(settings, providers)


def load_demo(runtime: Runtime) -> None:
    """Add the demo videos and dictionary entries that the database lacks."""
    load_demo_dictionary(runtime)
    load_local_videos(runtime)
