"""Reads the caller's inbox, and marks its entries read."""

from sqlalchemy import Select, func, update

from rimsmith.access.context import Context
from rimsmith.branches.models import Branch
from rimsmith.core.database import get_by_id
from rimsmith.core.pagination import Page, PageQuery, fetch_page
from rimsmith.notifications.models import Notification
from rimsmith.notifications.schemas import NotificationResponse, UnreadCount
from rimsmith.notifications.scope import select_notifications
from rimsmith.realtime.publishing import publish_frame
from rimsmith.realtime.schemas import Resource, ResourceChange, build_frame

# Bounds the cost of counting for a user who never opens the inbox.
MAX_UNREAD_COUNT = 100


async def list_notifications(context: Context, query: PageQuery) -> Page[NotificationResponse]:
    statement = (
        select_notifications(context.caller)
        .with_only_columns(*Notification.__table__.columns, Branch.time_zone)
        .outerjoin(Branch, Branch.id == Notification.branch_id)
    )
    sort_columns = (Notification.created_at, Notification.id)
    page = await fetch_page(context.session, statement, query, sort_columns)
    return page.map_local_rows(NotificationResponse)


def select_unread_ids(context: Context) -> Select[str]:
    notifications = select_notifications(context.caller).filter_by(is_read=False)
    return notifications.with_only_columns(Notification.id)


async def count_unread(context: Context) -> UnreadCount:
    unread_ids = select_unread_ids(context).limit(MAX_UNREAD_COUNT).subquery()
    result = await context.session.scalars(func.count(unread_ids.c.id).select())
    return UnreadCount(unread_count=result.one())


async def mark_read(context: Context, notification_id: str) -> None:
    statement = select_notifications(context.caller)
    notification = await get_by_id(context.session, statement, notification_id)
    notification.is_read = True
    publish_inbox_change(context)


async def mark_all_read(context: Context) -> None:
    unread = update(Notification).filter_by(user_id=context.caller.user.id, is_read=False)
    await context.session.execute(unread.values(is_read=True))
    publish_inbox_change(context)


def publish_inbox_change(context: Context) -> None:
    frame = build_frame("resource.changed", ResourceChange(resource=Resource.NOTIFICATIONS))
    publish_frame(context.runtime, context.session, [context.caller.user.id], frame)
