from datetime import datetime

from rimsmith.core.pagination import PageQuery
from rimsmith.core.schemas import ApiModel, Id
from rimsmith.loyalty.models import LoyaltyEntryKind


class LoyaltyEntryQuery(PageQuery):
    client_id: Id | None = None


class LoyaltyEntryResponse(ApiModel):
    id: str
    client_id: str
    order_id: str
    order_number: int
    kind: LoyaltyEntryKind
    points: int
    at: datetime
