from dataclasses import dataclass, field

from couplet.linguistics.languages import TargetLanguage
from couplet.linguistics.shelves import Shelf
from couplet.videos.models import Topic


@dataclass(frozen=True)
class VideoRequest:
    """A video to import. `shelf` and `difficulty` override the computed values."""

    target_id: str
    lang: str | None = None
    topics: list[Topic] = field(default_factory=list)
    shelf: Shelf | None = None
    difficulty: float | None = None


@dataclass(frozen=True)
class CollectionRequest:
    """A channel or playlist to import and to follow."""

    target_id: str
    lang: TargetLanguage | None
    topics: list[Topic]
    max_video_count: int
