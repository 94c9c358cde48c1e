"""Synthesis of a script's narration with espeak-ng."""

import subprocess
import wave
from dataclasses import dataclass
from pathlib import Path

from dev.demo.loader import Line, Script, Timing

SAMPLE_RATE = 22_050  # espeak-ng writes 16-bit mono PCM at this rate.
SAMPLE_WIDTH = 2
WORDS_PER_MINUTE = {"beginner": 130, "intermediate": 175, "advanced": 200}
FIRST_LINE_START_MS = 500
CUE_PADDING_MS = 400
MINIMUM_PAUSE_MS = 1200
MINIMUM_DURATION_MS = 25_000


@dataclass(frozen=True)
class Narration:
    path: Path
    duration_ms: int
    timings: list[Timing]


def get_duration_ms(samples: bytes) -> int:
    return len(samples) // SAMPLE_WIDTH * 1000 // SAMPLE_RATE


def create_silence(duration_ms: int) -> bytes:
    return bytes(duration_ms * SAMPLE_RATE // 1000 * SAMPLE_WIDTH)


def synthesize_line(script: Script, line: Line, output_directory: Path) -> bytes:
    """Return the PCM samples of `line`, with no trailing pause."""
    path = output_directory / "line.wav"
    speed = str(WORDS_PER_MINUTE[script.shelf])
    subprocess.run(
        ["espeak-ng", "-v", script.voice, "-s", speed, "-z", "-w", path, "--stdin"],
        input=(line.speech or line.text).encode(),
        check=True,
    )
    with wave.open(str(path)) as reader:
        return bytes(reader.readframes(reader.getnframes()))


def synthesize_narration(script: Script, output_directory: Path) -> Narration:
    """Write the lines as one WAV file, with pauses that extend it to MINIMUM_DURATION_MS."""
    clips = [synthesize_line(script, line, output_directory) for line in script.lines]
    total_pause_ms = MINIMUM_DURATION_MS - sum(map(get_duration_ms, clips))
    samples = create_silence(FIRST_LINE_START_MS)
    timings = []
    for clip in clips:
        start_ms = get_duration_ms(samples)
        end_ms = start_ms + get_duration_ms(clip) + CUE_PADDING_MS
        timings.append(Timing(start_ms=start_ms, end_ms=end_ms))
        samples += clip + create_silence(max(MINIMUM_PAUSE_MS, total_pause_ms // len(clips)))

    path = output_directory / "narration.wav"
    with wave.open(str(path), "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(SAMPLE_WIDTH)
        writer.setframerate(SAMPLE_RATE)
        writer.writeframes(samples)
    return Narration(path, max(get_duration_ms(samples), MINIMUM_DURATION_MS), timings)
