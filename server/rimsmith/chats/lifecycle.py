"""Keeps a chat for every branch, client and order. The record must be flushed first."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rimsmith.access.audiences import Audience
from rimsmith.access.context import Context
from rimsmith.branches.models import Branch
from rimsmith.chats.membership import list_members
from rimsmith.chats.models import Chat, ChatKind
from rimsmith.clients.models import Client
from rimsmith.core.locks import lock_rows
from rimsmith.orders.models import Order
from rimsmith.realtime.publishing import publish_change
from rimsmith.realtime.schemas import Resource


def create_branch_chat(session: AsyncSession, branch: Branch) -> None:
    session.add(
        Chat(
            company_id=branch.company_id,
            kind=ChatKind.TEAM,
            branch_id=branch.id,
            last_activity_at=branch.created_at,
        )
    )


def create_client_chat(session: AsyncSession, client: Client) -> None:
    session.add(Chat(company_id=client.company_id, kind=ChatKind.CLIENT, client_id=client.id))


def create_order_chat(session: AsyncSession, order: Order) -> None:
    session.add(
        Chat(
            company_id=order.company_id,
            kind=ChatKind.ORDER,
            order_id=order.id,
            branch_id=order.branch_id,
            technician_id=order.technician_id,
        )
    )


async def reassign_order_chat(context: Context, order: Order) -> None:
    """Apply a change of the order's branch or technician to its chat."""
    session = context.session
    chat = (await session.scalars(lock_rows(select(Chat).filter_by(order_id=order.id)))).one()
    former_members = await list_members(session, chat)
    chat.branch_id, chat.technician_id = order.branch_id, order.technician_id
    members = await list_members(session, chat)
    publish_chat_change(context, {user.id for user in (*former_members, *members)})


def publish_chat_change(context: Context, employee_ids: set[str]) -> None:
    audience = Audience(staff_roles=[], employee_ids=employee_ids)
    publish_change(context, Resource.CHATS, audience)
