from typing import Protocol


class SpeechRecognizer(Protocol): ...
