from couplet.settings import Settings


class HttpRecordingSource:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
