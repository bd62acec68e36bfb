"""Photo statements and responses."""

from typing import Any

from sqlalchemy import JSON, ScalarSelect, Select, case, func, select
from sqlalchemy.orm import aliased

from rimsmith.access.context import Caller, Context
from rimsmith.media.urls import build_media_url
from rimsmith.orders.models import Order
from rimsmith.orders.scope import select_orders
from rimsmith.photos.models import Photo, PhotoKind
from rimsmith.photos.schemas import PhotoResponse


def select_photos(caller: Caller) -> Select[Photo]:
    """Select the photos of the caller's orders, deleted ones included."""
    return select(Photo).where(select_orders(caller).where(Order.id == Photo.order_id).exists())


def select_cover_photo() -> ScalarSelect[Any]:
    """Select [id, thumbnail_key] for the enclosing statement's Order.

    MySQL evaluates a subquery once per row as a column, but three times in a join condition.
    """
    candidate = aliased(Photo)
    # NULL for a before photo, which therefore comes last in descending order.
    after_time = case((candidate.kind == PhotoKind.AFTER, candidate.taken_at))
    return (
        select(func.json_array(candidate.id, candidate.thumbnail_key, type_=JSON))
        .where(candidate.order_id == Order.id, candidate.deleted_at.is_(None))
        .order_by(after_time.desc(), candidate.taken_at, candidate.id)
        .limit(1)
        .correlate(Order)
        .scalar_subquery()
    )


def build_photo_response(context: Context, photo: Photo) -> PhotoResponse:
    return PhotoResponse(
        id=photo.id,
        order_id=photo.order_id,
        kind=photo.kind,
        url=build_media_url(context, photo.file_key),
        thumbnail_url=build_media_url(context, photo.thumbnail_key),
        width=photo.width,
        height=photo.height,
        taken_at=photo.taken_at,
        taken_by=photo.taken_by,
    )
