"""Audio whose "sentences" are tones at known times, and a recognizer that finds them in a chunk."""

import io
import wave
from pathlib import Path

import av
import numpy as np

from couplet.ai_tracks.audio import SAMPLE_RATE, SAMPLES_PER_MS
from dev.testing.transcription_server import Upload

PERIOD_MS = 4000
TONE_START_MS = 1000
TONE_DURATION_MS = 2000
AMPLITUDE = 8000
BIT_RATE = 24_000
DETECTION_FRAME_MS = 10


def write_tone_audio(path: Path, tone_count: int, *, codec: str = "aac", amplitude: int = AMPLITUDE) -> None:
    times_ms = np.arange(PERIOD_MS * SAMPLES_PER_MS) / SAMPLES_PER_MS
    is_tone = (times_ms >= TONE_START_MS) & (times_ms < TONE_START_MS + TONE_DURATION_MS)
    period = (amplitude * np.sin(2 * np.pi * 0.44 * times_ms) * is_tone).astype(np.int16)
    with av.open(str(path), "w") as container:
        stream = container.add_stream(codec, rate=SAMPLE_RATE, layout="mono", bit_rate=BIT_RATE)
        assert isinstance(stream, av.AudioStream)
        for index in range(tone_count):
            frame = av.AudioFrame.from_ndarray(period.reshape(1, -1), format="s16", layout="mono")
            frame.sample_rate = SAMPLE_RATE
            frame.pts = index * len(period)
            container.mux(stream.encode(frame))
        container.mux(stream.encode(None))


def get_tone_text(index: int) -> str:
    return f"Esta es la frase {index}."


def recognize_tones(upload: Upload) -> tuple[int, object]:
    with wave.open(io.BytesIO(upload.fields["file"])) as wav_file:
        samples = np.frombuffer(wav_file.readframes(wav_file.getnframes()), np.int16)
    frame_size = DETECTION_FRAME_MS * SAMPLES_PER_MS
    peaks = samples[: len(samples) // frame_size * frame_size].reshape(-1, frame_size).max(axis=1)
    edges_ms = (
        np.flatnonzero(np.diff(peaks > AMPLITUDE / 4, prepend=False, append=False)) * DETECTION_FRAME_MS
    )
    segments = [
        {
            "start": start / 1000,
            "end": end / 1000,
            "text": get_tone_text((upload.start_ms + start) // PERIOD_MS),
        }
        for start, end in edges_ms.reshape(-1, 2).tolist()
    ]
    return 200, {"segments": segments}
