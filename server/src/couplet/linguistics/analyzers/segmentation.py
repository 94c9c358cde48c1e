"""Word segmentation by dynamic programming, for scripts without spaces."""

import math
from collections.abc import Mapping, Sequence

_MAX_WORD_UNIT_COUNT = 10
# Above the cost of any listed word, so that text is left unknown only where no word fits.
_UNKNOWN_WORD_COST = 16.0
_UNKNOWN_UNIT_COST = 7.0


def find_cheapest_segmentation(units: Sequence[str], word_costs: Mapping[str, float]) -> list[str]:
    """Join `units` into the words with the lowest total cost, a negative log probability.

    A run of units that is not in `word_costs` can form an unknown word, at a cost that grows with
    its length.
    """
    total_costs = [0.0] + [math.inf] * len(units)
    word_starts = [0] * (len(units) + 1)
    for start in range(len(units)):
        word = ""
        unknown_cost = _UNKNOWN_WORD_COST
        for end, unit in enumerate(units[start : start + _MAX_WORD_UNIT_COUNT], start + 1):
            word += unit
            unknown_cost += _UNKNOWN_UNIT_COST
            total_cost = total_costs[start] + word_costs.get(word, unknown_cost)
            if total_cost < total_costs[end]:
                total_costs[end], word_starts[end] = total_cost, start

    words = []
    end = len(units)
    while end > 0:
        words.append("".join(units[word_starts[end] : end]))
        end = word_starts[end]
    return words[::-1]
