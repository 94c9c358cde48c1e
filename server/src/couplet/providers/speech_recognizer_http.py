from couplet.settings import Settings


class HttpSpeechRecognizer:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
