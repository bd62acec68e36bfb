"""Links accounts to the workshop's client records. The company must be locked."""

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from rimsmith.access.context import AccountContext
from rimsmith.clients.models import Client
from rimsmith.clients.schemas import ClientCreate
from rimsmith.clients.service import CONTACT_FIELDS, find_client_by_contact, insert_client
from rimsmith.core.errors import RuleViolationError


class ClientLinkedElsewhereError(RuleViolationError):
    code = "client_linked_elsewhere"


async def find_or_create_client(context: AccountContext, company_id: str, name: str) -> Client:
    """Return the unlinked client who has one of the account's verified contacts, or a new one."""
    unused_contacts = {}
    for field_name in CONTACT_FIELDS:
        value = getattr(context.identity.account, field_name)
        if value is None:
            continue
        client = await find_client_by_contact(context.session, company_id, field_name, value)
        if client is None:
            unused_contacts[field_name] = value
        elif client.user_id is None:
            return client

    if not unused_contacts:
        raise ClientLinkedElsewhereError("the client with this contact has another account")
    request = ClientCreate(name=name, **unused_contacts)
    return await insert_client(context.session, company_id, request, context.now)


async def add_client_contact(
    session: AsyncSession, user_id: str, field_name: str, value: str
) -> None:
    """Give the user's client a newly verified contact, unless that would overwrite or merge."""
    client = await session.scalar(select(Client).where(Client.user_id == user_id))
    if client is None or getattr(client, field_name):
        return
    if await find_client_by_contact(session, client.company_id, field_name, value):
        return
    setattr(client, field_name, value)
    client.update_search_key()


async def unlink_client(session: AsyncSession, user_id: str) -> None:
    await session.execute(update(Client).where(Client.user_id == user_id).values(user_id=None))
