"""Conversion between Simplified and Traditional Chinese."""

import re
from functools import cache
from typing import Literal

from opencc import OpenCC

ChineseScript = Literal["zh-Hans", "zh-Hant"]

# Taiwan writes the aspect particle 着 as 著, which Simplified text keeps only where it is read zhù.
# OpenCC's `tw2s` knows this too, but it corrupts input that is already Simplified.
_TAIWANESE_ASPECT_PARTICLE = re.compile("(?<![名显土原巨专编论卓昭译遗])著(?!名|作(?!业)|[称者述录])")
_TAIWANESE_PRONOUNS = str.maketrans("妳牠", "你它")


def convert_chinese_script(text: str, script: ChineseScript) -> str:
    """Return `text` written in `script`, whichever script it is in. Vocabulary is not localized."""
    if script == "zh-Hant":
        return str(_load_converter("s2tw").convert(text))
    simplified = _load_converter("t2s").convert(text).translate(_TAIWANESE_PRONOUNS)
    return _TAIWANESE_ASPECT_PARTICLE.sub("着", simplified)


@cache
def _load_converter(configuration: str) -> OpenCC:
    return OpenCC(configuration)
