from urllib.parse import parse_qsl, urlsplit

from tests.access.expectation import CLIENTS, Expectation, Variant
from tests.support.images import build_image

IN_SCOPE = "owner manager technician"
REFUSALS = {403: CLIENTS, 404: "foreign_owner other_manager other_technician"}


def parse_media_url(url):
    parts = urlsplit(url)
    return {"key": parts.path.removeprefix("/media/"), **dict(parse_qsl(parts.query))}


EXPECTATIONS = [
    Expectation(
        "uploadPhoto",
        {201: IN_SCOPE, **REFUSALS},
        lambda order: {"order_id": order["id"], "kind": "before", "file": build_image()},
        sections="orders",
        variants=[
            Variant(
                "repeated id of another company's photo",
                {409: "foreign_owner"},
                lambda photo, foreign_order: {"id": photo["id"], "order_id": foreign_order["id"]},
            )
        ],
    ),
    Expectation(
        "deletePhoto",
        {200: IN_SCOPE, **REFUSALS},
        lambda technician_photo: {"photo_id": technician_photo["id"]},
        sections="orders",
        variants=[
            Variant(
                "a colleague's photo",
                {200: "manager", 403: "technician"},
                lambda photo: {"photo_id": photo["id"]},
            )
        ],
    ),
    Expectation(
        "getMediaFile",
        {200: "anonymous"},
        lambda create_photo: parse_media_url(create_photo()["url"]),
        variants=[
            Variant("wrong signature", {403: "anonymous owner"}, lambda: {"signature": "é"}),
            Variant("later expiry", {403: "anonymous"}, lambda: {"expires": 9_999_999_999}),
            Variant(
                "another file's key",
                {403: "anonymous"},
                lambda photo: {"key": parse_media_url(photo["url"])["key"]},
            ),
        ],
    ),
]
