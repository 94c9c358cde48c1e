"""Rendering of the SVG scene templates to thumbnails and videos with ffmpeg."""

import math
import subprocess
import tomllib
from pathlib import Path
from string import Template

from dev.demo.loader import DEMO_DIRECTORY, Script
from dev.demo.speech import Narration

SCENE_DIRECTORY = DEMO_DIRECTORY / "scenes"
FRAME_RATE = 15
TRANSITION_FRAME_COUNT = 8
THUMBNAIL_PROGRESS = 0.35
ENCODER_OPTIONS = (
    *("-c:v", "libx264", "-crf", "27", "-g", "150", "-pix_fmt", "yuv420p"),
    *("-c:a", "aac", "-b:a", "32k", "-movflags", "+faststart"),
)


def run_ffmpeg(*arguments: str | Path) -> None:
    subprocess.run(["ffmpeg", "-y", "-loglevel", "error", *arguments], check=True)


def read_scene_file(name: str) -> str:
    return (SCENE_DIRECTORY / name).read_text(encoding="utf-8")


def draw_scene(script: Script, progress: float) -> str:
    """Return the SVG of the script's scene at `progress`, from 0 (first line) to 1 (last)."""
    values = tomllib.loads(read_scene_file("palettes.toml"))[script.palette] | {
        "sun_x": 90 + 460 * progress,
        "sun_y": 110 - 55 * math.sin(math.pi * progress),
        "subject_x": 70 + 500 * progress,
    }
    scene = Template(read_scene_file(f"{script.scene}.svg")).substitute(values)
    return Template(read_scene_file("layout.svg")).substitute(values, scene=scene)


def render_thumbnail(script: Script, temporary_directory: Path, output_path: Path) -> None:
    source_path = temporary_directory / "thumbnail.svg"
    source_path.write_text(draw_scene(script, THUMBNAIL_PROGRESS), encoding="utf-8")
    run_ffmpeg("-i", source_path, "-q:v", "2", "-pix_fmt", "yuvj444p", output_path)


def compute_keyframes(narration: Narration) -> list[tuple[float, float]]:
    """Return (seconds, progress) pairs: the scene is static during a line and moves before it."""
    keyframes = [(0.0, 0.0)]
    transition_count = len(narration.timings) - 1
    for index, timing in enumerate(narration.timings[1:]):
        start_seconds = timing.start_ms / 1000 - (TRANSITION_FRAME_COUNT + 1) / FRAME_RATE
        for frame in range(1, TRANSITION_FRAME_COUNT + 1):
            eased_fraction = (1 - math.cos(math.pi * frame / TRANSITION_FRAME_COUNT)) / 2
            progress = (index + eased_fraction) / transition_count
            keyframes.append((start_seconds + frame / FRAME_RATE, progress))
    return [*keyframes, (narration.duration_ms / 1000, 1.0)]


def render_video(script: Script, narration: Narration, temporary_directory: Path, output_path: Path) -> None:
    keyframes = compute_keyframes(narration)
    playlist = []
    for index, (seconds, progress) in enumerate(keyframes):
        frame_path = temporary_directory / f"{index}.svg"
        frame_path.write_text(draw_scene(script, progress), encoding="utf-8")
        playlist.append(f"file {frame_path.name}")
        if index + 1 < len(keyframes):
            playlist.append(f"duration {keyframes[index + 1][0] - seconds:.4f}")
    playlist_path = temporary_directory / "frames.txt"
    playlist_path.write_text("\n".join(playlist), encoding="utf-8")
    run_ffmpeg(
        *("-f", "concat", "-i", playlist_path, "-i", narration.path),
        *("-vf", f"format=yuv420p,fps={FRAME_RATE}", *ENCODER_OPTIONS, output_path),
    )
