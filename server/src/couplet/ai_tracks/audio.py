"""Decodes a video's audio one chunk at a time, and finds its silences."""

import io
import wave
from dataclasses import dataclass
from functools import cached_property

import av
import numpy as np
from numpy.typing import NDArray

from couplet.providers.video_source import MediaLocation, VideoSourceError

SAMPLE_RATE = 16_000
SAMPLES_PER_MS = SAMPLE_RATE // 1000
FRAME_MS = 20
SILENCE_RMS = 50
"""On the 16-bit scale, which is about -56 dBFS."""
PAUSE_MS = 400
SEEK_MARGIN_MS = 1000
READ_TIMEOUT_SECONDS = 30


@dataclass
class Audio:
    """Mono samples that begin `start_ms` into the video. Methods take times relative to that."""

    start_ms: int
    samples: NDArray[np.int16]
    is_last: bool

    @property
    def duration_ms(self) -> int:
        return len(self.samples) // SAMPLES_PER_MS

    @cached_property
    def frame_levels(self) -> NDArray[np.float32]:
        """The RMS of each FRAME_MS."""
        frame_size = FRAME_MS * SAMPLES_PER_MS
        frames = self.samples[: self.duration_ms // FRAME_MS * frame_size].reshape(-1, frame_size)
        levels: NDArray[np.float32] = np.sqrt(np.mean(frames.astype(np.float32) ** 2, axis=1))
        return levels

    def find_audible_range(self, start_ms: int, end_ms: int) -> tuple[int, int] | None:
        """Return the interval without its leading and trailing silence, or None if it is all silent."""
        first_frame = max(start_ms, 0) // FRAME_MS
        audible = np.flatnonzero(self.frame_levels[first_frame : end_ms // FRAME_MS + 1] > SILENCE_RMS)
        if not len(audible):
            return None
        return (first_frame + int(audible[0])) * FRAME_MS, (first_frame + int(audible[-1]) + 1) * FRAME_MS

    def cut_at_pause(self) -> "Audio":
        """Return the audio up to the middle of the quietest PAUSE_MS in its last third."""
        first_frame = len(self.frame_levels) * 2 // 3
        pause_frame_count = PAUSE_MS // FRAME_MS
        loudness = np.convolve(self.frame_levels[first_frame:], np.ones(pause_frame_count), mode="valid")
        cut_ms = (first_frame + int(np.argmin(loudness)) + pause_frame_count // 2) * FRAME_MS
        return Audio(self.start_ms, self.samples[: cut_ms * SAMPLES_PER_MS], is_last=False)

    def encode_wav(self) -> bytes:
        content = io.BytesIO()
        with wave.open(content, "wb") as wav_file:
            wav_file.setparams((1, 2, SAMPLE_RATE, 0, "NONE", ""))
            wav_file.writeframes(self.samples.tobytes())
        return content.getvalue()


def read_audio_chunk(location: MediaLocation, start_ms: int, max_duration_ms: int) -> Audio:
    """Return at most `max_duration_ms` of audio, ending at a pause or at the end of the stream."""
    try:
        audio = decode_audio(location, start_ms, max_duration_ms)
    except av.FFmpegError as error:
        # The error's text quotes the signed URL.
        raise VideoSourceError("source_failed", f"Reading the audio failed: {type(error).__name__}") from None
    return audio if audio.is_last else audio.cut_at_pause()


def decode_audio(location: MediaLocation, start_ms: int, duration_ms: int) -> Audio:
    """Seek to `start_ms` and decode only what follows, so that the cost does not grow with the video."""
    samples = np.zeros(duration_ms * SAMPLES_PER_MS, np.int16)
    sample_count = 0
    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)
    with av.open(location.url, options=dict(location.options), timeout=READ_TIMEOUT_SECONDS) as container:
        if start_ms > SEEK_MARGIN_MS:
            container.seek((start_ms - SEEK_MARGIN_MS) * av.time_base // 1000)
        for source_frame in container.decode(audio=0):
            for frame in resampler.resample(source_frame):
                # Each frame is placed by its timestamp, so that a gap in the stream shifts nothing.
                offset = round((frame.time or 0) * SAMPLE_RATE) - start_ms * SAMPLES_PER_MS
                if offset >= len(samples):
                    return Audio(start_ms, samples, is_last=False)
                values = frame.to_ndarray()[0][max(-offset, 0) : len(samples) - offset]
                sample_count = max(offset, 0) + len(values)
                samples[max(offset, 0) : sample_count] = values
    return Audio(start_ms, samples[:sample_count], is_last=True)
