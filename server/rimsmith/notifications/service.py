"""Sends a notification to the inbox, the socket and the push outbox."""

from collections.abc import Iterable
from dataclasses import dataclass

from rimsmith.access.context import Context
from rimsmith.adapters.push_gateway import PushMessage
from rimsmith.appointments.models import Appointment
from rimsmith.branches.models import Branch
from rimsmith.cash.models import Handover
from rimsmith.core.database import insert_entity
from rimsmith.core.time_zones import localize_datetimes
from rimsmith.notifications.models import Notification, NotificationKind, RecordType
from rimsmith.notifications.schemas import NotificationResponse
from rimsmith.orders.models import Order
from rimsmith.payments.models import Payment
from rimsmith.push.service import enqueue_push
from rimsmith.realtime.publishing import publish_frame
from rimsmith.realtime.schemas import build_frame

RECORD_TYPES = {
    Order: RecordType.ORDER,
    Appointment: RecordType.APPOINTMENT,
    Handover: RecordType.HANDOVER,
    Payment: RecordType.PAYMENT,
}
PUSH_DATA_FIELDS = {"id", "record_type", "record_id"}


@dataclass(frozen=True)
class NotificationContent:
    kind: NotificationKind
    record: Order | Appointment | Handover | Payment
    title: str
    body: str


async def create_notifications(
    context: Context, user_ids: Iterable[str], content: NotificationContent
) -> None:
    session, record = context.session, content.record
    for user_id in user_ids:
        branch = await session.get_one(Branch, record.branch_id)
        notification = Notification(
            user_id=user_id,
            branch_id=branch.id,
            kind=content.kind,
            record_type=RECORD_TYPES[type(record)],
            record_id=record.id,
            title=content.title,
            body=content.body,
            created_at=context.now,
        )
        response = NotificationResponse.model_validate(await insert_entity(session, notification))
        localize_datetimes(response, branch.time_zone)
        frame = build_frame("notification.new", response)
        publish_frame(context.runtime, session, [user_id], frame)

        data = response.model_dump(mode="json", by_alias=True, include=PUSH_DATA_FIELDS)
        expires_at = record.start if isinstance(record, Appointment) else None
        message = PushMessage(content.title, content.body, data)
        await enqueue_push(context, [user_id], message, expires_at)
