"""Typed access to the demo scripts and to the files generated from them."""

import tomllib
from functools import cache
from pathlib import Path
from typing import Literal

from pydantic import BaseModel, ConfigDict, Field, TypeAdapter

DEMO_DIRECTORY = Path(__file__).parent
VIDEO_DIRECTORY = DEMO_DIRECTORY / "videos"
DICTIONARY_PATH = DEMO_DIRECTORY / "dictionary.jsonl"
TIMINGS_PATH = DEMO_DIRECTORY / "timings.json"


class DemoModel(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")


class Construction(DemoModel):
    """A grammar construction; `span` is a substring of the line's text."""

    span: str
    name: str
    level: str
    explanation: str


class WordMeaning(DemoModel):
    """The meaning of the word form `surface` in one line."""

    surface: str
    meaning: str
    note: str


class Line(DemoModel):
    text: str
    translation: str
    speech: str | None = Field(default=None, description="Synthesizer input, if not `text`.")
    grammar: tuple[Construction, ...] = ()
    meanings: tuple[WordMeaning, ...] = ()


class Script(DemoModel):
    id: str = Field(pattern=r"^[0-9A-Za-z_-]{11}$")
    title: str
    channel: str
    language: str
    translation_language: str = "en"
    topics: tuple[str, ...]
    shelf: Literal["beginner", "intermediate", "advanced"]
    captions: Literal["both", "target", "none"] = "both"
    availability: Literal["public", "private"] = "public"
    scene: str
    palette: str
    voice: str
    lines: tuple[Line, ...]


class Timing(DemoModel):
    start_ms: int
    end_ms: int


TIMINGS_ADAPTER = TypeAdapter(dict[str, list[Timing]])


@cache
def load_scripts() -> dict[str, Script]:
    """Return every script by video id, which is the stem of its file name."""
    return {
        path.stem: Script(id=path.stem, **tomllib.loads(path.read_text(encoding="utf-8")))
        for path in sorted((DEMO_DIRECTORY / "scripts").glob("*.toml"))
    }


def find_line(language: str, text: str) -> Line | None:
    """Return the demo line in `language` whose text equals `text`."""
    scripts = (script for script in load_scripts().values() if script.language == language)
    return next((line for script in scripts for line in script.lines if line.text == text), None)


def load_transcript(video_id: str) -> list[tuple[Timing, Line]]:
    """Return the lines of `video_id` with their timings; raise KeyError for an unknown id."""
    timings = TIMINGS_ADAPTER.validate_json(TIMINGS_PATH.read_bytes())[video_id]
    return list(zip(timings, load_scripts()[video_id].lines, strict=True))
