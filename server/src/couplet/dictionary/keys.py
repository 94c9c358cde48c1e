"""The forms under which words and readings are stored and compared."""

from couplet.linguistics.chinese_script import convert_chinese_script
from couplet.linguistics.normalization import normalize_key, normalize_text


def build_key(text: str, lang: str) -> str:
    """Return the dictionary key of `text`. Both Chinese scripts share the Simplified key."""
    return normalize_key(convert_chinese_script(text, "zh-Hans") if lang == "zh" else text, lang)


def normalize_reading(reading: str) -> str:
    return "".join(filter(str.isalpha, normalize_text(reading).lower()))
