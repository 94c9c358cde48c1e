"""Finds the sentences that span several cues."""

from collections.abc import Sequence

from couplet.subtitles.captions import PreparedCue
from couplet.subtitles.text import has_sentence_end

MAX_CUES_PER_SENTENCE = 6
MAX_GAP_IN_SENTENCE_MS = 2000
MIN_FULL_STOP_SHARE = 0.1


def find_sentence_indexes(cues: Sequence[PreparedCue]) -> list[int]:
    """Return, for each cue, the index of the first cue of its sentence.

    Cues are joined only up to a closing punctuation mark. Where the track gives no such evidence, as
    lyrics and most Japanese subtitles do not, each cue is a sentence.
    """
    indexes = list(range(len(cues)))
    if sum(cue.text.endswith((".", "。")) for cue in cues) < MIN_FULL_STOP_SHARE * len(cues):
        return indexes
    first_index = 0
    for index, cue in enumerate(cues):
        if index > 0 and cue.start_ms - cues[index - 1].end_ms > MAX_GAP_IN_SENTENCE_MS:
            first_index = index
        if has_sentence_end(cue.text) or cue.text.endswith(("]", "♪")):
            cue_count = index + 1 - first_index
            if cue_count <= MAX_CUES_PER_SENTENCE:
                indexes[first_index : index + 1] = [first_index] * cue_count
            first_index = index + 1
    return indexes
