"""Converts pictures to the one format in which frames are stored."""

from io import BytesIO

from PIL import Image, ImageOps

from couplet.errors import InvalidInputError

UPLOAD_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_UPLOAD_BYTES = 5_000_000
MAX_UPLOAD_PIXELS = 16_000_000
MAX_FRAME_SIZE = (854, 854)
JPEG_QUALITY = 82


def encode_frame(image: Image.Image) -> bytes:
    """Return `image` as a JPEG of at most MAX_FRAME_SIZE, without its metadata."""
    frame = image.convert("RGB")
    frame.thumbnail(MAX_FRAME_SIZE)
    frame.info.clear()
    content = BytesIO()
    frame.save(content, "JPEG", quality=JPEG_QUALITY)
    return content.getvalue()


def reencode_upload(content: bytes) -> bytes:
    """Identify the format from `content` itself, and check the pixel count before decoding."""
    if len(content) > MAX_UPLOAD_BYTES:
        raise InvalidInputError(
            "file_too_large", f"The file is larger than {MAX_UPLOAD_BYTES} bytes", limit=MAX_UPLOAD_BYTES
        )
    pixel_limit_error = InvalidInputError(
        "image_too_large", f"The image has more than {MAX_UPLOAD_PIXELS} pixels", limit=MAX_UPLOAD_PIXELS
    )
    try:
        with Image.open(BytesIO(content), formats=UPLOAD_FORMATS) as image:
            if image.width * image.height > MAX_UPLOAD_PIXELS:
                raise pixel_limit_error
            return encode_frame(ImageOps.exif_transpose(image))
    except Image.DecompressionBombError as error:
        raise pixel_limit_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError(
            "unreadable_image", "The file is not a complete JPEG, PNG or WebP image"
        ) from error
