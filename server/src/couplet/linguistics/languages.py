"""The languages that Couplet teaches and the languages that it explains them in."""

from typing import Literal, get_args

TargetLanguage = Literal[
    "en", "es", "fr", "de", "it", "pt", "ru", "ja", "ko", "zh", "ar", "tr", "nl", "pl", "sv", "th"
]
NativeLanguage = Literal[
    "en", "es", "fr", "de", "it", "pt", "ru", "ja", "ko", "zh-Hans", "zh-Hant",
    "ar", "tr", "nl", "pl", "sv", "th", "uk", "vi", "id", "hi",
]  # fmt: skip

TARGET_LANGUAGES: tuple[TargetLanguage, ...] = get_args(TargetLanguage)
NATIVE_LANGUAGES: tuple[NativeLanguage, ...] = get_args(NativeLanguage)
