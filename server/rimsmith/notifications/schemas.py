from datetime import datetime

from rimsmith.core.schemas import ApiModel
from rimsmith.notifications.models import NotificationKind, RecordType


class NotificationResponse(ApiModel):
    id: str
    kind: NotificationKind
    record_type: RecordType
    record_id: str
    title: str
    body: str
    is_read: bool
    created_at: datetime


class UnreadCount(ApiModel):
    unread_count: int
