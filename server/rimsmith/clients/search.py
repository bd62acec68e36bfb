"""Search by client name, phone, e-mail or plate, for any list whose rows name a client."""

from typing import Any

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, false, or_, select

from rimsmith.access.context import Context
from rimsmith.clients.models import Client
from rimsmith.core.search import normalize_plate, split_search_term
from rimsmith.core.subqueries import build_exists_filter
from rimsmith.vehicles.models import Vehicle

MAX_INLINE_IDS = 300
SEARCH_INDEX_NAMES = {
    Client: "ix_clients_company_id_search_key",
    Vehicle: "ix_vehicles_company_id_search_key_client_id",
}


async def build_match_condition(
    context: Context, column: SQLColumnExpression[Any], matching_ids: Select[str]
) -> ColumnElement[bool]:
    """Return `column IN matching_ids` in the form that is fastest for the number of matches.

    A rare term is fastest as an index look-up of its few ids. A common term fills a page after a
    short scan of the list, checking each row.
    """
    model = matching_ids.column_descriptions[0]["entity"]
    # MySQL rates all indexes on company_id alike, but only this one avoids reading each row.
    index_hint = f"FORCE INDEX ({SEARCH_INDEX_NAMES[model]})"
    statement = matching_ids.with_hint(model, index_hint, "mysql").limit(MAX_INLINE_IDS + 1)
    ids = (await context.session.scalars(statement)).all()
    if not ids:
        return false()
    if len(ids) <= MAX_INLINE_IDS:
        return column.in_(ids)
    matches = matching_ids.subquery()
    return build_exists_filter(select(matches).where(matches.c[0] == column))


async def build_contact_condition(
    context: Context, client_id: SQLColumnExpression[Any], term: str
) -> ColumnElement[bool]:
    """Match rows whose client has every word of term in their name, phone or e-mail."""
    words = split_search_term(term)
    if not words:
        return false()
    matching_ids = select(Client.id).where(
        Client.company_id == context.caller.company.id,
        *(Client.search_key.contains(word) for word in words),
    )
    return await build_match_condition(context, client_id, matching_ids)


async def build_plate_condition(
    context: Context,
    column: SQLColumnExpression[Any],
    vehicle_column: SQLColumnExpression[str],
    term: str,
) -> ColumnElement[bool]:
    """Match rows whose column equals vehicle_column of a vehicle with term in its plate."""
    plate = normalize_plate(term)
    if not plate:
        return false()
    matching_ids = select(vehicle_column).where(
        Vehicle.company_id == context.caller.company.id, Vehicle.search_key.contains(plate)
    )
    return await build_match_condition(context, column, matching_ids)


async def build_client_condition(
    context: Context, client_id: SQLColumnExpression[Any], term: str
) -> ColumnElement[bool]:
    """Match rows whose client matches term by contact or by the plate of any vehicle."""
    return or_(
        await build_contact_condition(context, client_id, term),
        await build_plate_condition(context, client_id, Vehicle.client_id, term),
    )
