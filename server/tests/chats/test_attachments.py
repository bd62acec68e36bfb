from functools import partial

import pytest

from rimsmith.core.models import generate_id
from tests.support.api import read_body, read_error, read_invalid_fields
from tests.support.images import build_image
from tests.support.recordings import build_mp4, build_webm

VOICE = build_mp4(b"soun", brand=b"M4A ")
VIDEO = build_mp4(b"vide", b"soun")


@pytest.fixture
def upload_file(http_client, owner_api, branch_chat):
    """Upload as the owner, with a file name and declared type that the server must ignore."""

    def post_file(kind, content, **fields):
        return http_client.post(
            f"/chats/{branch_chat['id']}/attachments",
            data={"kind": kind, **fields},
            files={"file": ("page.html", content, "text/html")},
            headers=owner_api.headers,
        )

    return post_file


@pytest.fixture
def send_voice(upload_file, send_message):
    attachment = read_body(upload_file("voice", VOICE, waveform="0,50,100"))
    return partial(send_message, text=None, kind="voice", attachmentId=attachment["id"])


@pytest.mark.parametrize(
    ("kind", "content", "expected_type"),
    [
        pytest.param("photo", build_image(image_format="PNG"), "image/jpeg", id="png"),
        pytest.param("voice", VOICE, "audio/mp4", id="m4a"),
        pytest.param("voice", build_webm(b"A_OPUS"), "audio/webm", id="webm_audio"),
        pytest.param("video", VIDEO, "video/mp4", id="mp4"),
        pytest.param("video", VIDEO + b"camera trailer", "video/mp4", id="mp4_with_trailer"),
        pytest.param("video", build_mp4(b"vide", brand=b"qt  "), "video/quicktime", id="mov"),
        pytest.param("video", build_webm(b"V_VP8"), "video/webm", id="webm_video"),
    ],
)
def test_served_type_follows_the_content(http_client, upload_file, kind, content, expected_type):
    attachment = read_body(upload_file(kind, content, durationMs=5000))

    assert http_client.get(attachment["url"]).headers["content-type"] == expected_type


def test_video_is_stored_unchanged(http_client, upload_file):
    assert http_client.get(read_body(upload_file("video", VIDEO))["url"]).content == VIDEO


@pytest.mark.parametrize(
    ("kind", "content", "expected_code"),
    [
        pytest.param("photo", b"<svg/>", "invalid_image", id="svg"),
        pytest.param("video", b"<html></html>", "invalid_recording", id="html"),
        pytest.param("video", VIDEO[:-10], "invalid_recording", id="truncated"),
        pytest.param("video", VOICE, "invalid_recording", id="audio_as_video"),
        pytest.param("voice", VIDEO, "invalid_recording", id="video_as_voice"),
        pytest.param("voice", b"", "invalid_recording", id="empty"),
    ],
)
def test_invalid_content_is_refused(upload_file, kind, content, expected_code):
    assert read_error(upload_file(kind, content)) == (422, expected_code)


@pytest.mark.parametrize(
    ("declared_ms", "header_ms", "expected_result"),
    [
        (300_000, 300_400, (201, None)),
        (300_001, 0, (422, "voice_too_long")),
        (5000, 600_000, (422, "voice_too_long")),
    ],
)
def test_voice_is_limited_to_five_minutes(upload_file, declared_ms, header_ms, expected_result):
    content = build_mp4(b"soun", duration_ms=header_ms)

    assert read_error(upload_file("voice", content, durationMs=declared_ms)) == expected_result


def test_video_above_100_megabytes_is_refused(upload_file):
    content = build_mp4(b"vide", sample_bytes=100 * 1024 * 1024)

    assert read_error(upload_file("video", content)) == (413, "too_large")


@pytest.mark.parametrize(
    ("waveform", "expected_field"), [("1,101", "waveform.1"), ("1," * 65, "waveform")]
)
def test_invalid_waveform_is_refused(upload_file, waveform, expected_field):
    assert read_invalid_fields(upload_file("voice", VOICE, waveform=waveform)) == [expected_field]


def test_simultaneous_retries_store_one_file(upload_file, run_concurrently, count_media_files):
    upload = partial(upload_file, "video", VIDEO, id=generate_id())

    responses = run_concurrently(upload, upload, upload)

    assert len({read_body(response)["url"] for response in responses}) == 1
    assert count_media_files() == 1


def test_voice_message_has_duration_and_waveform(owner_api, branch_chat, send_voice):
    attachment = send_voice(owner_api, branch_chat)["attachment"]

    assert (attachment["durationMs"], attachment["waveform"]) == (5000, [0, 50, 100])


def test_attachment_is_refused_in_another_chat(owner_api, client_chat, send_voice):
    assert send_voice(owner_api, client_chat)["code"] == "not_found"


def test_attachment_is_refused_from_another_sender(manager_api, branch_chat, send_voice):
    assert send_voice(manager_api, branch_chat)["code"] == "not_found"


def test_attachment_is_refused_as_another_kind(owner_api, branch_chat, send_voice):
    assert send_voice(owner_api, branch_chat, kind="video")["code"] == "not_found"
