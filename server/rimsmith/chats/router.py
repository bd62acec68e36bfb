from typing import Annotated

from fastapi import APIRouter, File, Query

from rimsmith.access.permissions import ChatEmployee, ChatUser
from rimsmith.chats import (
    attachments,
    custom_chats,
    history,
    membership,
    queries,
    read_states,
    service,
)
from rimsmith.chats.schemas import (
    AttachmentResponse,
    AttachmentUpload,
    ChatContact,
    ChatMembersRequest,
    ChatQuery,
    ChatRequest,
    ChatResponse,
    ChatSummary,
    ChatUnreadCount,
    ChatUpdate,
    MessageResponse,
)
from rimsmith.core.pagination import Page, PageQuery
from rimsmith.core.schemas import Id
from rimsmith.media.uploads import VideoUploadRoute

router = APIRouter(tags=["chats"])
upload_router = APIRouter(tags=["chats"], route_class=VideoUploadRoute)


@router.get("/chats")
async def list_chats(context: ChatUser, query: Annotated[ChatQuery, Query()]) -> Page[ChatSummary]:
    """Newest activity first. Staff get an empty order or client chat only by its filter."""
    return await queries.list_chats(context, query)


@router.post("/chats")
async def open_chat(context: ChatUser, request: ChatRequest) -> ChatResponse:
    """A team chat without a name resolves to the existing one that has the same members."""
    return await queries.build_chat_response(context, await service.open_chat(context, request))


@router.get("/chats/{chat_id}")
async def get_chat(context: ChatUser, chat_id: Id) -> ChatResponse:
    return await queries.build_chat_response(context, await membership.get_chat(context, chat_id))


@router.patch("/chats/{chat_id}")
async def rename_chat(context: ChatEmployee, chat_id: Id, request: ChatUpdate) -> ChatResponse:
    """Only for a custom team chat."""
    chat = await custom_chats.rename_chat(context, chat_id, request.name)
    return await queries.build_chat_response(context, chat)


@router.post("/chats/{chat_id}/members")
async def add_chat_members(
    context: ChatEmployee, chat_id: Id, request: ChatMembersRequest
) -> ChatResponse:
    """Only for a custom team chat. A new member can read its whole history."""
    chat = await custom_chats.add_members(context, chat_id, set(request.member_ids))
    return await queries.build_chat_response(context, chat)


@router.post("/chats/{chat_id}/leave", status_code=204)
async def leave_chat(context: ChatEmployee, chat_id: Id) -> None:
    """Only for a custom team chat."""
    await custom_chats.leave_chat(context, chat_id)


@router.get("/chats/{chat_id}/messages")
async def list_messages(
    context: ChatUser, chat_id: Id, query: Annotated[PageQuery, Query()]
) -> Page[MessageResponse]:
    """Newest first."""
    return await history.list_messages(context, chat_id, query)


@upload_router.post("/chats/{chat_id}/attachments", status_code=201)
async def upload_attachment(
    context: ChatUser, chat_id: Id, request: Annotated[AttachmentUpload, File()]
) -> AttachmentResponse:
    attachment = await attachments.upload_attachment(context, chat_id, request)
    return attachments.build_attachment_response(context, attachment)


@router.get("/chat-unread-count")
async def count_unread_messages(context: ChatUser) -> ChatUnreadCount:
    return ChatUnreadCount(count=await read_states.count_unread_messages(context))


@router.get("/chat-contacts")
async def list_chat_contacts(
    context: ChatEmployee, query: Annotated[PageQuery, Query()]
) -> Page[ChatContact]:
    """The active colleagues who share a branch with the caller and have the `chats` section."""
    return await custom_chats.list_contacts(context, query)
