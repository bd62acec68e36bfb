"""Suggests a free location code from the codes that a branch already uses."""

import re

from rimsmith.access.context import Context
from rimsmith.core.search import normalize_plate
from rimsmith.storage.models import MAX_LOCATION_LENGTH, StorageItem, StorageStatus
from rimsmith.storage.scope import select_storage_items

DEFAULT_BASE_LOCATION = "A-00"
CANDIDATE_COUNT = 100
NUMBERED_LOCATION_PATTERN = re.compile(r"(.*?)([0-9]+)([^0-9]*)")


def list_next_locations(location: str) -> list[str]:
    """Return the codes after location, by incrementing its last number: B-09 gives B-10, B-11."""
    match = NUMBERED_LOCATION_PATTERN.fullmatch(location)
    if not match:
        return []
    prefix, digits, suffix = match.groups()
    numbers = range(int(digits) + 1, int(digits) + 1 + CANDIDATE_COUNT)
    codes = [f"{prefix}{number:0{len(digits)}}{suffix}" for number in numbers]
    return [code for code in codes if len(code) <= MAX_LOCATION_LENGTH]


async def suggest_location(context: Context, branch_id: str) -> str | None:
    """Return the most recently vacated free code, or else a free one after the last check-in's."""
    session = context.session
    branch_items = select_storage_items(context.caller).where(StorageItem.branch_id == branch_id)
    recent_locations = branch_items.with_only_columns(StorageItem.location).order_by(
        StorageItem.status_changed_at.desc()
    )
    is_stored = StorageItem.status == StorageStatus.STORED
    vacated_locations = await session.scalars(
        recent_locations.where(StorageItem.status == StorageStatus.RELEASED).limit(CANDIDATE_COUNT)
    )
    last_location = await session.scalar(recent_locations.where(is_stored).limit(1))
    candidates = [*vacated_locations, *list_next_locations(last_location or DEFAULT_BASE_LOCATION)]

    candidates_by_key = {normalize_plate(candidate): candidate for candidate in candidates}
    key_statement = branch_items.with_only_columns(StorageItem.location_key).where(
        is_stored, StorageItem.location_key.in_(candidates_by_key)
    )
    occupied_keys = set(await session.scalars(key_statement))
    return next((code for key, code in candidates_by_key.items() if key not in occupied_keys), None)
