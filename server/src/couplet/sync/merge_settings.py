"""Merges synced settings and mirrors the language and level keys in the user's profile."""

from typing import Any

import orjson
from pydantic import TypeAdapter
from sqlalchemy import func, select

from couplet.errors import InvalidInputError
from couplet.linguistics.frameworks import FRAMEWORK_LEVELS, get_framework
from couplet.linguistics.languages import NativeLanguage, TargetLanguage
from couplet.sync.batch import RecordBatch
from couplet.sync.models import Setting
from couplet.sync.operations import SetSetting
from couplet.users.models import User

MAX_SETTING_COUNT = 100

PROFILE_SETTINGS: dict[str, TypeAdapter[Any]] = {
    "interfaceLang": TypeAdapter(NativeLanguage),
    "targetLang": TypeAdapter(TargetLanguage),
    "nativeLang": TypeAdapter(NativeLanguage),
    "isLevelFrameworkEnabled": TypeAdapter(bool),
    "levelThresholds": TypeAdapter(dict[str, str]),
}


def validate_setting(operation: SetSetting) -> None:
    try:
        value = orjson.loads(operation.value)
        if adapter := PROFILE_SETTINGS.get(operation.key):
            adapter.validate_python(value, strict=True)
    except ValueError as error:
        raise InvalidInputError("invalid_operation", "value is not valid JSON for this key") from error


def create_setting(batch: RecordBatch, key: str) -> Setting:
    setting_count = batch.session.scalar(select(func.count()).where(Setting.user_id == batch.user_id)) or 0
    if setting_count >= MAX_SETTING_COUNT:
        raise InvalidInputError("too_many_settings", f"A user has at most {MAX_SETTING_COUNT} settings")
    return Setting(key=key, edited_at=0)


def set_setting(batch: RecordBatch, operation: SetSetting) -> None:
    validate_setting(operation)
    setting = batch.find(Setting, operation.key) or create_setting(batch, operation.key)
    if operation.timestamp >= setting.edited_at:
        setting.value = operation.value
        setting.edited_at = operation.timestamp
    batch.publish(setting)
    if operation.key in PROFILE_SETTINGS:
        update_profile(batch)


def update_profile(batch: RecordBatch) -> None:
    batch.prefetch(Setting, [(key,) for key in PROFILE_SETTINGS])
    values = {
        key: adapter.validate_json(setting.value)
        for key, adapter in PROFILE_SETTINGS.items()
        if (setting := batch.find(Setting, key))
    }
    user = batch.session.get_one(User, batch.user_id, populate_existing=True)
    user.interface_lang = values.get("interfaceLang", user.interface_lang)
    user.native_lang = values.get("nativeLang", user.native_lang)
    target_lang = values.get("targetLang", user.target_lang)
    user.target_lang = target_lang

    framework = get_framework(target_lang)
    is_enabled = values.get("isLevelFrameworkEnabled", user.level_framework != "none")
    threshold = values.get("levelThresholds", {target_lang: user.level_threshold}).get(target_lang)
    user.level_framework = framework if is_enabled else "none"
    user.level_threshold = threshold if is_enabled and threshold in FRAMEWORK_LEVELS[framework] else None
