"""Builds the production adapters from the settings."""

from couplet.providers.language_model_http import HttpLanguageModel
from couplet.providers.mailer import SmtpMailer
from couplet.providers.recording_source_http import HttpRecordingSource
from couplet.providers.registry import Providers
from couplet.providers.speech_recognizer_http import HttpSpeechRecognizer
from couplet.providers.video_source_yt_dlp import YtDlpVideoSource
from couplet.settings import Settings


def create_production_providers(settings: Settings) -> Providers:
    return Providers(
        mailer=SmtpMailer(settings),
        video_source=YtDlpVideoSource(),
        recording_source=HttpRecordingSource(settings),
        language_model=HttpLanguageModel(settings) if settings.language_model_url else None,
        speech_recognizer=HttpSpeechRecognizer(settings) if settings.speech_recognition_url else None,
        receipt_verifier=None,
    )
