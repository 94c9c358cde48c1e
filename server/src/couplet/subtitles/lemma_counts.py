"""A track's vocabulary as a packed array, so that hundreds of videos can be scored in one request."""

from collections import Counter
from collections.abc import Iterable
from zlib import crc32

import numpy as np

from couplet.linguistics.frameworks import FRAMEWORK_LEVELS, get_framework
from couplet.linguistics.tokens import Token

LEMMA_COUNT_TYPE = np.dtype([("lemma_id", "<u4"), ("level_index", "u1"), ("count", "<u4")])


def get_lemma_id(lemma: str) -> int:
    """Hash a token's lemma. With 20,000 known words, one lemma in 200,000 collides with one of them."""
    return crc32(lemma.encode())


def pack_lemma_counts(tokens: Iterable[Token], lang: str) -> bytes:
    """Count the lemmas of `tokens`. Names and numbers, which have no level, are left out."""
    levels = FRAMEWORK_LEVELS[get_framework(lang)]
    counts = Counter((token.lemma, token.level) for token in tokens if token.level in levels)
    rows = [(get_lemma_id(lemma), levels.index(level), count) for (lemma, level), count in counts.items()]
    return np.array(rows, dtype=LEMMA_COUNT_TYPE).tobytes()
