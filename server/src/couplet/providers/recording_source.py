from typing import Protocol


class RecordingSource(Protocol): ...
