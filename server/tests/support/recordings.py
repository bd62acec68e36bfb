"""Containers that have valid headers and no playable samples."""

import struct


def build_box(box_type, payload):
    return struct.pack(">I4s", len(payload) + 8, box_type) + payload


def build_mp4(*handler_types, brand=b"mp42", duration_ms=5000, sample_bytes=16):
    header = build_box(b"mvhd", struct.pack(">12xII80x", 1000, duration_ms))
    tracks = [
        build_box(b"trak", build_box(b"mdia", build_box(b"hdlr", bytes(8) + handler_type)))
        for handler_type in handler_types
    ]
    return (
        build_box(b"ftyp", brand + bytes(4))
        + build_box(b"mdat", bytes(sample_bytes))
        + build_box(b"moov", header + b"".join(tracks))
    )


def build_webm(codec_id):
    return b"\x1a\x45\xdf\xa3\x87\x42\x82\x84webm\x86" + bytes([0x80 | len(codec_id)]) + codec_id
