from couplet.settings import Settings


class HttpLanguageModel:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
