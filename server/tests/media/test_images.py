import asyncio

import pytest
from PIL import ExifTags, Image, ImageCms

from tests.support.api import read_error
from tests.support.images import build_image, encode_test_image

INVALID_FILES = {
    "empty": b"",
    "svg": b"<svg></svg>",
    "gif": build_image(image_format="GIF"),
    "truncated-jpeg": build_image((800, 600))[:2000],
    "truncated-png": build_image((800, 600), "PNG")[:200],
    "truncated-webp": build_image((800, 600), "WEBP")[:200],
}


@pytest.fixture
def rotated_photo(create_photo):
    """Stored in landscape with a white left half, which orientation 6 displays at the top."""
    image = Image.new("RGB", (80, 40))
    image.paste("white", (0, 0, 40, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (53.0, 20.0, 0.0)}
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return create_photo(
        encode_test_image(image, exif=exif, comment="Private", xmp=b"<x/>", icc_profile=profile)
    )


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
def test_exif_orientation_is_applied(rotated_photo, fetch_image, url_field):
    image = fetch_image(rotated_photo[url_field]).convert("L")

    assert (image.size, image.getpixel((20, 10)), image.getpixel((20, 70))) == ((40, 80), 255, 0)


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
def test_metadata_is_removed(rotated_photo, fetch_image, url_field):
    image = fetch_image(rotated_photo[url_field])

    assert set(image.info) == {"jfif", "jfif_version", "jfif_unit", "jfif_density"}


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_large_image_is_scaled_down(create_photo, fetch_image, image_format):
    photo = create_photo(build_image((2400, 1200), image_format))

    assert (photo["width"], photo["height"]) == fetch_image(photo["url"]).size == (2048, 1024)
    assert fetch_image(photo["thumbnailUrl"]).size == (480, 240)


@pytest.mark.parametrize(
    ("image_format", "mode", "color", "expected"),
    [
        ("PNG", "RGBA", (0, 0, 0, 0), (255, 255, 255)),
        ("PNG", "I;16", 32768, (128, 128, 128)),
        ("PNG", "P", "gray", (128, 128, 128)),
        ("JPEG", "CMYK", (0, 0, 0, 255), (0, 0, 0)),
    ],
)
def test_color_mode_is_converted(create_photo, fetch_image, image_format, mode, color, expected):
    photo = create_photo(build_image(image_format=image_format, mode=mode, color=color))

    assert fetch_image(photo["url"]).getpixel((0, 0)) == expected


@pytest.mark.parametrize(
    "metadata", [{"icc_profile": b"corrupt"}, {"exif": b"Exif\0\0corrupt data"}]
)
def test_corrupt_metadata_is_ignored(create_photo, metadata):
    assert create_photo(build_image((40, 30), **metadata))["width"] == 40


@pytest.mark.parametrize("case", INVALID_FILES)
def test_invalid_content_is_refused_despite_jpeg_name(owner_api, order, case):
    assert read_error(owner_api.upload_photo(order, INVALID_FILES[case])) == (422, "invalid_image")


@pytest.mark.parametrize("size", [(8001, 8000), (14_000, 14_000)])
def test_excess_pixel_count_is_refused_from_header_alone(owner_api, order, size):
    header = build_image(size, "PNG", mode="1", color=0)[:100]

    assert read_error(owner_api.upload_photo(order, header)) == (413, "too_large")


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(26_214_400, 201), (26_214_401, 413), (30_000_000, 413)]
)
def test_file_limit_is_25_megabytes(owner_api, order, byte_count, expected_status):
    content = build_image().ljust(byte_count, b"\0")

    assert owner_api.upload_photo(order, content).status_code == expected_status


def test_upload_is_refused_while_processing_queue_is_full(owner_api, order, monkeypatch):
    monkeypatch.setattr("rimsmith.media.images.pending_images", asyncio.Semaphore(0))

    assert read_error(owner_api.upload_photo(order)) == (503, "unavailable")


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer unsigned"}])
def test_upload_without_valid_token_is_not_read(http_client, order, headers):
    chunks = iter([b"unread"])
    headers = {**headers, "Content-Type": "multipart/form-data; boundary=x"}

    response = http_client.post(f"/orders/{order['id']}/photos", content=chunks, headers=headers)

    assert (response.status_code, list(chunks)) == (401, [b"unread"])
