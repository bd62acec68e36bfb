from typing import Annotated

from fastapi import APIRouter, Query

from rimsmith.access.permissions import AnyMember
from rimsmith.core.pagination import Page, PageQuery
from rimsmith.core.schemas import Id
from rimsmith.notifications import inbox
from rimsmith.notifications.schemas import NotificationResponse, UnreadCount

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    context: AnyMember, query: Annotated[PageQuery, Query()]
) -> Page[NotificationResponse]:
    return await inbox.list_notifications(context, query)


@router.get("/notifications/unread-count")
async def count_unread_notifications(context: AnyMember) -> UnreadCount:
    return await inbox.count_unread(context)


@router.post("/notifications/read")
async def mark_all_notifications_read(context: AnyMember) -> UnreadCount:
    await inbox.mark_all_read(context)
    return await inbox.count_unread(context)


@router.post("/notifications/{notification_id}/read")
async def mark_notification_read(context: AnyMember, notification_id: Id) -> UnreadCount:
    await inbox.mark_read(context, notification_id)
    return await inbox.count_unread(context)
