from io import BytesIO

import pytest
from PIL import ExifTags, Image

from couplet.frames.files import count_uploaded_bytes
from couplet.frames.images import MAX_UPLOAD_BYTES
from dev.testing.accounts import create_learner
from tests.sync_support import CONTEXT_ID, build_save, sync_changes
from tests.video_files import build_image


@pytest.fixture(autouse=True)
def saved_word(client):
    sync_changes(client, build_save(1))


def upload_frame(client, content, headers=None):
    files = {"file": ("frame.png", content, "image/png")}
    return client.post("/frames", data={"contextId": CONTEXT_ID}, files=files, headers=headers)


def upload_and_download(client, content):
    return client.get(upload_frame(client, content).json()["frameUrl"]).content


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_upload_is_stored_as_a_jpeg_of_card_size(client, image_format):
    image = Image.open(BytesIO(upload_and_download(client, build_image(image_format, (1708, 960)))))

    assert (image.format, image.size) == ("JPEG", (854, 480))


def test_upload_is_rotated_and_loses_its_metadata(client):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Artist: "private"})

    content = upload_and_download(client, build_image("JPEG", exif=exif, comment="private"))

    assert Image.open(BytesIO(content)).size == (30, 40)
    assert b"private" not in content


def test_upload_is_not_replaced_by_a_capture(client, runtime, source):
    url = upload_frame(client, build_image()).json()["frameUrl"]

    runtime.task_queue.run_all()

    assert sync_changes(client)["contexts"][0]["frameUrl"] == url


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", "unreadable_image", id="svg"),
        pytest.param(build_image("GIF"), "unreadable_image", id="gif"),
        pytest.param(build_image(size=(400, 400))[:80], "unreadable_image", id="truncated"),
        pytest.param(build_image(size=(4001, 4000), mode="1"), "image_too_large", id="pixels"),
        pytest.param(bytes(MAX_UPLOAD_BYTES + 1), "file_too_large", id="bytes"),
    ],
)
def test_unacceptable_file_is_refused(client, content, expected_code):
    response = upload_frame(client, content)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


def test_upload_past_the_user_limit_is_refused_and_keeps_the_frame(client, runtime, learner):
    url = upload_frame(client, build_image()).json()["frameUrl"]
    runtime.settings.max_upload_bytes_per_user = limit = count_uploaded_bytes(
        runtime.settings, learner.user.id
    )

    assert upload_frame(client, build_image()).status_code == 429
    assert count_uploaded_bytes(runtime.settings, learner.user.id) == limit
    assert sync_changes(client)["contexts"][0]["frameUrl"] == url


def test_upload_to_the_context_of_another_user_is_refused(client, runtime):
    assert upload_frame(client, build_image(), create_learner(runtime).headers).status_code == 404
