"""Write the demo's media, captions and dictionary. Run as `python -m dev.demo.generate`."""

import json
import math
from pathlib import Path
from tempfile import TemporaryDirectory

import webvtt

from dev.demo.dictionary import write_dictionary
from dev.demo.loader import (
    TIMINGS_ADAPTER,
    TIMINGS_PATH,
    VIDEO_DIRECTORY,
    Script,
    Timing,
    load_scripts,
)
from dev.demo.rendering import render_thumbnail, render_video
from dev.demo.speech import synthesize_narration


def format_timestamp(milliseconds: int) -> str:
    minutes, remainder_ms = divmod(milliseconds, 60_000)
    return f"00:{minutes:02}:{remainder_ms / 1000:06.3f}"


def write_track(video_id: str, language: str, texts: list[str], timings: list[Timing]) -> None:
    captions = [
        webvtt.Caption(format_timestamp(timing.start_ms), format_timestamp(timing.end_ms), text)
        for text, timing in zip(texts, timings, strict=True)
    ]
    webvtt.WebVTT(captions=captions).save(str(VIDEO_DIRECTORY / f"{video_id}.{language}.vtt"))


def write_tracks(script: Script, timings: list[Timing]) -> None:
    if script.captions != "none":
        write_track(script.id, script.language, [line.text for line in script.lines], timings)
    if script.captions == "both":
        translations = [line.translation for line in script.lines]
        write_track(script.id, script.translation_language, translations, timings)


def write_info(script: Script, duration_ms: int) -> None:
    info = {
        "id": script.id,
        "title": script.title,
        "channel": script.channel,
        "duration": math.ceil(duration_ms / 1000),
        "language": script.language,
        "tags": script.topics,
        "shelf": script.shelf,
        "availability": script.availability,
        "playable_in_embed": True,
        "live_status": "not_live",
        "age_limit": 0,
    }
    (VIDEO_DIRECTORY / f"{script.id}.info.json").write_text(
        json.dumps(info, ensure_ascii=False, indent=2) + "\n", encoding="utf-8"
    )


def generate_video(script: Script, temporary_directory: Path) -> list[Timing]:
    """Write every file of `script` to VIDEO_DIRECTORY and return the timings of its lines."""
    narration = synthesize_narration(script, temporary_directory)
    write_info(script, narration.duration_ms)
    write_tracks(script, narration.timings)
    render_thumbnail(script, temporary_directory, VIDEO_DIRECTORY / f"{script.id}.jpg")
    if script.availability == "public":
        render_video(script, narration, temporary_directory, VIDEO_DIRECTORY / f"{script.id}.mp4")
    return narration.timings


def generate_demo() -> None:
    timings: dict[str, list[Timing]] = {}
    for script in load_scripts().values():
        with TemporaryDirectory() as temporary_directory:
            timings[script.id] = generate_video(script, Path(temporary_directory))
    TIMINGS_PATH.write_bytes(TIMINGS_ADAPTER.dump_json(timings) + b"\n")
    write_dictionary()


if __name__ == "__main__":
    generate_demo()
