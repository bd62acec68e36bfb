from typing import Annotated

from fastapi import APIRouter, Query

from rimsmith.access.permissions import LoyaltyReader
from rimsmith.core.pagination import Page
from rimsmith.loyalty import queries
from rimsmith.loyalty.schemas import LoyaltyEntryQuery, LoyaltyEntryResponse

router = APIRouter(tags=["loyalty"])


@router.get("/loyalty-entries")
async def list_loyalty_entries(
    context: LoyaltyReader, query: Annotated[LoyaltyEntryQuery, Query()]
) -> Page[LoyaltyEntryResponse]:
    return await queries.list_entries(context, query)
