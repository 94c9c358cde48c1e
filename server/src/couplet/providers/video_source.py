from typing import Protocol


class VideoSource(Protocol): ...
