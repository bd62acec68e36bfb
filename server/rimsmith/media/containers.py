"""Reads the track types and duration from MP4, QuickTime and WebM headers. It decodes nothing."""

import os
import struct
from dataclasses import dataclass
from enum import Enum, auto
from typing import BinaryIO, NamedTuple

HEADER_BYTES = 16 * 1024
EBML_SIGNATURE = b"\x1a\x45\xdf\xa3"
WEBM_DOCUMENT_TYPE = b"\x42\x82\x84webm"
WEBM_AUDIO_CODECS = (b"A_OPUS", b"A_VORBIS")
WEBM_VIDEO_CODECS = (b"V_VP8", b"V_VP9", b"V_AV1", b"V_MPEG4")
# Bounds the work for a file that consists of empty boxes.
MAX_SIBLING_BOXES = 64


class ContainerFormat(Enum):
    MP4 = auto()
    QUICKTIME = auto()
    WEBM = auto()


@dataclass(frozen=True)
class Container:
    format: ContainerFormat
    has_audio: bool
    has_video: bool
    # 0 if unknown: a streaming recorder writes the header before it knows the duration.
    duration_ms: int = 0


class Box(NamedTuple):
    """An ISO base media box. The offsets enclose its payload."""

    type: bytes
    start: int
    end: int


def read_container(source: BinaryIO) -> Container | None:
    """Return None unless source is a supported container. Rewinds source."""
    try:
        header = source.read(HEADER_BYTES)
        if header.startswith(EBML_SIGNATURE) and WEBM_DOCUMENT_TYPE in header:
            return read_webm(header)
        if header[4:8] == b"ftyp":
            return read_iso_media(source, major_brand=header[8:12])
        return None
    except (ValueError, struct.error):
        return None
    finally:
        source.seek(0)


def read_webm(header: bytes) -> Container:
    return Container(
        ContainerFormat.WEBM,
        has_audio=any(codec in header for codec in WEBM_AUDIO_CODECS),
        has_video=any(codec in header for codec in WEBM_VIDEO_CODECS),
    )


def read_iso_media(source: BinaryIO, major_brand: bytes) -> Container:
    root = Box(b"", 0, source.seek(0, os.SEEK_END))
    movie = get_box(source, root, b"moov")
    tracks = [box for box in list_boxes(source, movie) if box.type == b"trak"]
    handler_types = {read_handler_type(source, track) for track in tracks}
    return Container(
        ContainerFormat.QUICKTIME if major_brand == b"qt  " else ContainerFormat.MP4,
        has_audio=b"soun" in handler_types,
        has_video=b"vide" in handler_types,
        duration_ms=read_duration_ms(source, get_box(source, movie, b"mvhd")),
    )


def list_boxes(source: BinaryIO, parent: Box) -> list[Box]:
    boxes: list[Box] = []
    offset = parent.start
    while offset + 8 <= parent.end and len(boxes) < MAX_SIBLING_BOXES:
        source.seek(offset)
        size, box_type = struct.unpack(">I4s", source.read(8))
        # Size 1 means that a 64-bit size follows, and 0 that the box fills its parent.
        if size == 1:
            (size,) = struct.unpack(">Q", source.read(8))
        end = offset + size if size else parent.end
        # Some cameras append a trailer that is not a box.
        if not source.tell() <= end <= parent.end:
            break
        boxes.append(Box(box_type, source.tell(), end))
        offset = end
    return boxes


def get_box(source: BinaryIO, parent: Box, box_type: bytes) -> Box:
    for box in list_boxes(source, parent):
        if box.type == box_type:
            return box
    raise ValueError(f"parent={parent} has no child with box_type={box_type!r}")


def read_handler_type(source: BinaryIO, track: Box) -> bytes:
    handler = get_box(source, get_box(source, track, b"mdia"), b"hdlr")
    source.seek(handler.start + 8)
    return source.read(4)


def read_duration_ms(source: BinaryIO, movie_header: Box) -> int:
    source.seek(movie_header.start)
    payload = source.read(32)
    # Version 1 has 64-bit times. An unknown duration has all bits set, which reads as -1.
    layout = ">20xIq" if payload.startswith(b"\x01") else ">12xIi"
    timescale, duration = struct.unpack_from(layout, payload)
    if timescale == 0:
        raise ValueError("mvhd has timescale=0")
    return int(max(duration, 0) * 1000 // timescale)
