"""Resolves a request to the chat of an order, a client or a set of colleagues."""

from rimsmith.access.context import Context
from rimsmith.chats.custom_chats import open_custom_chat
from rimsmith.chats.membership import select_chats
from rimsmith.chats.models import Chat
from rimsmith.chats.schemas import ChatRequest, OrderChatRequest, TeamChatRequest
from rimsmith.core.errors import InvalidInputError, NotFoundError


async def open_chat(context: Context, request: ChatRequest) -> Chat:
    if isinstance(request, TeamChatRequest):
        return await open_custom_chat(context, request)
    if isinstance(request, OrderChatRequest):
        return await get_record_chat(context, order_id=request.order_id)

    client_id = request.client_id or context.caller.client_id
    if client_id is None:
        raise InvalidInputError("clientId is required for staff", fields={"clientId": "missing"})
    return await get_record_chat(context, client_id=client_id)


async def get_record_chat(context: Context, **filters: str) -> Chat:
    chat = await context.session.scalar(select_chats(context.caller).filter_by(**filters))
    if chat is None:
        raise NotFoundError(f"Chat with filters={filters} was not found")
    return chat
