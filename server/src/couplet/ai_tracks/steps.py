"""A job advances in steps, each stored in one transaction: a chunk of audio or a batch of cues."""

from collections.abc import Sequence
from dataclasses import dataclass

from couplet.subtitles.captions import PreparedCue


@dataclass(frozen=True)
class StepResult:
    cues: Sequence[PreparedCue]
    end_position_ms: int
    """Where the next step begins."""
    progress: float
    is_last: bool
