"""Read receipts and unread counts. Lock the chat before incrementing or advancing a state."""

from collections.abc import Collection

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from rimsmith.access.context import Caller, Context
from rimsmith.chats.membership import select_chats
from rimsmith.chats.models import Chat, ReadState
from rimsmith.core.subqueries import build_exists_filter
from rimsmith.push.service import PushTopic, withdraw_pushes

# The badge shows "99+" from here on, so counting further would only cost time.
MAX_UNREAD_COUNT = 100


async def load_read_states(
    session: AsyncSession, chat: Chat, user_ids: Collection[str]
) -> dict[str, ReadState]:
    """Map each of user_ids to its state. A state that is not stored yet is not added to session."""
    statement = select(ReadState).filter_by(chat_id=chat.id)
    stored_states = {state.user_id: state for state in await session.scalars(statement)}
    return {
        user_id: stored_states.get(user_id)
        or ReadState(chat_id=chat.id, user_id=user_id, last_read_sequence=0, unread_count=0)
        for user_id in user_ids
    }


async def increment_unread_counts(
    session: AsyncSession, chat: Chat, user_ids: Collection[str]
) -> None:
    for state in (await load_read_states(session, chat, user_ids)).values():
        state.unread_count += 1
        session.add(state)


async def advance_read_state(context: Context, chat: Chat, sequence: int) -> bool:
    """Mark chat as read by the caller up to sequence, and return whether that changed anything."""
    session, user_id = context.session, context.caller.user.id
    state = (await load_read_states(session, chat, [user_id]))[user_id]
    if sequence <= state.last_read_sequence:
        return False
    state.last_read_sequence = sequence
    state.unread_count = min(state.unread_count, chat.last_sequence - sequence)
    session.add(state)
    await withdraw_pushes(session, user_id, PushTopic(chat.id, sequence))
    return True


def build_membership_condition(caller: Caller) -> ColumnElement[bool]:
    chat_id = select_chats(caller).with_only_columns(Chat.id).where(Chat.id == ReadState.chat_id)
    return build_exists_filter(chat_id)


async def count_unread_messages(context: Context) -> int:
    statement = select(ReadState.unread_count).where(
        ReadState.user_id == context.caller.user.id,
        ReadState.unread_count > 0,
        build_membership_condition(context.caller),
    )
    unread_counts = await context.session.scalars(statement.limit(MAX_UNREAD_COUNT))
    return min(sum(unread_counts), MAX_UNREAD_COUNT)


async def reset_former_unread_counts(session: AsyncSession, member: Caller) -> None:
    """Reset the chats that member has left, which count_unread_messages would keep scanning."""
    statement = update(ReadState).where(
        ReadState.user_id == member.user.id,
        ReadState.unread_count > 0,
        ~build_membership_condition(member),
    )
    await session.execute(
        statement.values(unread_count=0), execution_options={"synchronize_session": False}
    )
