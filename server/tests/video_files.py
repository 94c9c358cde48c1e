"""Pictures and videos whose content a test can identify."""

from io import BytesIO

import av
from PIL import Image

FRAME_RATE = 10
FRAME_COUNT = 60
GRAY_STEP = 4


def write_gray_ramp(path):
    """Write an H.264 video, with B-frames, whose picture at each index has the gray GRAY_STEP * index."""
    with av.open(str(path), "w") as container:
        stream = container.add_stream(
            "libx264", FRAME_RATE, {"g": "20", "bf": "2", "sc_threshold": "0", "qp": "1"}
        )
        stream.cctx.width, stream.cctx.height = 64, 48
        for index in range(FRAME_COUNT):
            image = Image.new("RGB", (64, 48), (GRAY_STEP * index,) * 3)
            container.mux(stream.encode(av.VideoFrame.from_image(image)))
        container.mux(stream.encode())


def identify_frame_index(content):
    return round(Image.open(BytesIO(content)).convert("L").getpixel((32, 24)) / GRAY_STEP)


def build_image(image_format="PNG", size=(40, 30), mode="RGB", **options):
    content = BytesIO()
    Image.new(mode, size).save(content, image_format, **options)
    return content.getvalue()
