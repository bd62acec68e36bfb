"""Re-encodes an untrusted image as upright sRGB JPEGs without metadata. CPU-bound."""

import struct
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageCms, ImageOps

from rimsmith.core.errors import InvalidInputError, TooLargeError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 64_000_000
FULL_SIZE = (2048, 2048)
THUMBNAIL_SIZE = (480, 480)
JPEG_QUALITY = 85

# Pillow's parsers have no common exception class.
DECODING_ERRORS = (OSError, SyntaxError, TypeError, ValueError, struct.error)


class InvalidImageError(InvalidInputError):
    code = "invalid_image"

    def __init__(self) -> None:
        super().__init__(
            "file is not a complete JPEG, PNG or WebP image", fields={"file": self.code}
        )


class TooManyPixelsError(TooLargeError):
    def __init__(self) -> None:
        super().__init__(f"image exceeds max_pixel_count={MAX_PIXEL_COUNT}")


@dataclass(frozen=True)
class EncodedImage:
    content: bytes
    thumbnail_content: bytes
    width: int
    height: int


def transcode_image(source: BinaryIO) -> EncodedImage:
    try:
        image = decode_image(source)
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    except DECODING_ERRORS as error:
        raise InvalidImageError from error
    return encode_image(image)


def decode_image(source: BinaryIO) -> Image.Image:
    # Image.open parses only the header, so the size is checked before any pixel is decoded.
    with Image.open(source, formats=ACCEPTED_FORMATS) as original:
        if original.width * original.height > MAX_PIXEL_COUNT:
            raise TooManyPixelsError
        original.draft("RGB", FULL_SIZE)
        ImageOps.exif_transpose(original, in_place=True)
        image = convert_to_rgb(original)
    image.thumbnail(FULL_SIZE)
    apply_color_profile(image)

    # A new image has none of the metadata that Pillow would copy into the JPEG.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image if image.mode == "RGBA" else None)
    return canvas


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert() would clip 16-bit values instead of scaling them.
        image = image.point(lambda value: value / 256)
    return image.convert("RGBA" if image.has_transparency_data else "RGB")


def apply_color_profile(image: Image.Image) -> None:
    """Convert image to sRGB in place. An unusable profile is ignored, as viewers ignore it."""
    profile = image.info.get("icc_profile")
    if not profile:
        return
    srgb_profile = ImageCms.createProfile("sRGB")
    with suppress(ImageCms.PyCMSError):
        ImageCms.profileToProfile(image, BytesIO(profile), srgb_profile, inPlace=True)


def encode_image(image: Image.Image) -> EncodedImage:
    thumbnail = image.copy()
    thumbnail.thumbnail(THUMBNAIL_SIZE)
    return EncodedImage(encode_jpeg(image), encode_jpeg(thumbnail), image.width, image.height)


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
