"""Turns captions of any origin into cues with tokens, without a database."""

from dataclasses import replace
from typing import TypeGuard

from couplet.linguistics.analysis import analyze_text
from couplet.linguistics.chinese_script import ChineseScript, convert_chinese_script
from couplet.linguistics.languages import TARGET_LANGUAGES, TargetLanguage
from couplet.linguistics.tokens import Token
from couplet.subtitles.captions import CaptionSet, PreparedCue
from couplet.subtitles.cleaning import SOUND_LABEL, clean_captions
from couplet.subtitles.regrouping import regroup_captions, split_long_captions

CHINESE_SCRIPTS: tuple[ChineseScript, ...] = ("zh-Hans", "zh-Hant")


def prepare_cues(caption_set: CaptionSet, lang: str) -> list[PreparedCue]:
    """Clean, regroup and, in a target language, tokenize captions. The first call loads an analyzer."""
    captions = clean_captions(caption_set)
    if lang in CHINESE_SCRIPTS:
        captions = [replace(item, text=convert_chinese_script(item.text, lang)) for item in captions]
    build_cues = regroup_captions if caption_set.is_automatic else split_long_captions
    cues: list[PreparedCue] = []
    for caption in build_cues(captions, lang):
        # Words that share one start time would otherwise give a cue that is never shown.
        start_ms = max(caption.start_ms, cues[-1].end_ms if cues else 0)
        end_ms = max(caption.end_ms, start_ms + 1)
        cues.append(PreparedCue(start_ms, end_ms, caption.text, find_tokens(caption.text, lang)))
    return cues


def is_target_language(lang: str) -> TypeGuard[TargetLanguage]:
    return lang in TARGET_LANGUAGES


def find_tokens(text: str, lang: str) -> list[Token]:
    if not is_target_language(lang) or SOUND_LABEL.fullmatch(text):
        return []
    return analyze_text(text, lang)
