"""The set of providers that one process uses."""

from dataclasses import dataclass

from couplet.providers.language_model import LanguageModel
from couplet.providers.mailer import Mailer
from couplet.providers.receipt_verifier import ReceiptVerifier
from couplet.providers.recording_source import RecordingSource
from couplet.providers.speech_recognizer import SpeechRecognizer
from couplet.providers.video_source import VideoSource


@dataclass
class Providers:
    """A provider that is None is not configured, and the app does not offer its features."""

    mailer: Mailer
    video_source: VideoSource
    recording_source: RecordingSource
    language_model: LanguageModel | None
    speech_recognizer: SpeechRecognizer | None
    receipt_verifier: ReceiptVerifier | None
