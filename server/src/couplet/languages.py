"""The English names of languages, and the language of a tag such as `pt-BR` or `zh-Hant`."""

LANGUAGE_NAMES = {
    "ar": "Arabic",
    "de": "German",
    "en": "English",
    "es": "Spanish",
    "fr": "French",
    "hi": "Hindi",
    "id": "Indonesian",
    "it": "Italian",
    "ja": "Japanese",
    "ko": "Korean",
    "nl": "Dutch",
    "pl": "Polish",
    "pt": "Portuguese",
    "ru": "Russian",
    "sv": "Swedish",
    "th": "Thai",
    "tr": "Turkish",
    "uk": "Ukrainian",
    "vi": "Vietnamese",
    "zh": "Chinese",
    "zh-Hans": "Simplified Chinese",
    "zh-Hant": "Traditional Chinese",
}
# YouTube still uses the withdrawn code for Indonesian.
LANGUAGE_ALIASES = {"in": "id"}


def get_base_language(language_tag: str) -> str:
    base_language = language_tag.replace("_", "-").partition("-")[0].lower()
    return LANGUAGE_ALIASES.get(base_language, base_language)
