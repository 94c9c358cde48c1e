"""Reads single pictures out of a video stream."""

import av
from av.container import InputContainer
from av.video import VideoFrame

from couplet.frames.images import encode_frame
from couplet.providers.video_source import MediaLocation, VideoSourceError

READ_TIMEOUT_SECONDS = 10
MAX_LAST_FRAME_SECONDS = 1
"""How long after its start the last picture of a stream still counts as shown."""


def read_frame(location: MediaLocation, timestamp_ms: int) -> bytes:
    """Return the picture that is shown at `timestamp_ms` as a JPEG."""
    try:
        with av.open(location.url, options=dict(location.options), timeout=READ_TIMEOUT_SECONDS) as container:
            frame = decode_frame(container, timestamp_ms) if container.streams.video else None
    except av.FFmpegError as error:
        # The error's text quotes the signed URL.
        raise VideoSourceError("source_failed", f"Reading the video failed: {type(error).__name__}") from None
    if frame is None:
        raise VideoSourceError("source_failed", f"The stream has no picture at {timestamp_ms} ms")
    return encode_frame(frame.to_image())


def decode_frame(container: InputContainer, timestamp_ms: int) -> VideoFrame | None:
    """Seek to the preceding keyframe and decode from there, so that little of the stream is read."""
    timestamp_sec = timestamp_ms / 1000
    container.seek(timestamp_ms * av.time_base // 1000)
    shown_frame, shown_time_sec = None, 0.0
    for frame in container.decode(video=0):
        if frame.time is None:
            continue
        if frame.time > timestamp_sec:
            return shown_frame or frame
        shown_frame, shown_time_sec = frame, frame.time
    return shown_frame if timestamp_sec - shown_time_sec <= MAX_LAST_FRAME_SECONDS else None
