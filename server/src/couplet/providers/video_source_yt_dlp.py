from couplet.settings import Settings


class YtDlpVideoSource:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
