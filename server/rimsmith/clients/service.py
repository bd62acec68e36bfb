from datetime import datetime
from typing import Any, Protocol

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from rimsmith.access.context import Caller, Context
from rimsmith.access.roles import Role
from rimsmith.chats.lifecycle import create_client_chat
from rimsmith.clients.models import Client
from rimsmith.clients.schemas import ClientCreate, ClientQuery, ClientResponse, ClientUpdate
from rimsmith.clients.search import build_client_condition
from rimsmith.core.database import find_by_id, get_by_id, insert_entity
from rimsmith.core.errors import InvalidInputError, RuleViolationError
from rimsmith.core.locks import acquire_lock, lock_rows
from rimsmith.core.pagination import Page, fetch_page
from rimsmith.realtime.changes import publish_client_change, publish_client_edit

CONTACT_FIELDS = ("phone", "email")


class ClientExistsError(RuleViolationError):
    code = "client_exists"


def select_clients(caller: Caller) -> Select[Client]:
    statement = select(Client).where(Client.company_id == caller.company.id)
    if caller.role == Role.CLIENT:
        return statement.where(Client.id == caller.client_id)
    return statement


def select_clients_with_vehicles(caller: Caller) -> Select[Client]:
    return select_clients(caller).options(selectinload(Client.vehicles))


def build_client_response(context: Context, client: Client) -> ClientResponse:
    return ClientResponse.model_validate(client).redact_for_caller(context.caller)


async def get_client(context: Context, client_id: str) -> Client:
    return await get_by_id(context.session, select_clients_with_vehicles(context.caller), client_id)


async def lock_client(context: Context, client_id: str) -> Client:
    """Lock the client, which guards their orders, payments, balance and points."""
    return await get_by_id(context.session, lock_rows(select_clients(context.caller)), client_id)


class ClientRecord(Protocol):
    @property
    def client_id(self) -> str: ...


async def lock_client_of(context: Context, record: ClientRecord) -> Client:
    """Lock the record's client, and reload record, which may have changed during the wait."""
    client = await lock_client(context, record.client_id)
    await context.session.refresh(record)
    return client


async def list_clients(context: Context, query: ClientQuery) -> Page[ClientResponse]:
    """List clients, most recently active first."""
    statement = select_clients_with_vehicles(context.caller)
    if query.search:
        statement = statement.where(await build_client_condition(context, Client.id, query.search))
    page = await fetch_page(context.session, statement, query, (Client.last_activity_at, Client.id))
    return page.map_rows(lambda client: build_client_response(context, client))


async def create_client(context: Context, request: ClientCreate) -> Client:
    company_id = context.caller.company.id
    await acquire_lock(context.session, company_id)
    statement = select_clients_with_vehicles(context.caller)
    stored_client = await find_by_id(context.session, statement, request.id)
    if stored_client:
        return stored_client

    await check_contacts(context, request.id, request.model_dump())
    publish_client_change(context, request.id)
    return await insert_client(context.session, company_id, request, context.now)


async def insert_client(
    session: AsyncSession, company_id: str, request: ClientCreate, now: datetime
) -> Client:
    client = Client(
        **request.model_dump(),
        company_id=company_id,
        vehicles=[],
        last_activity_at=now,
        created_at=now,
    )
    client.update_search_key()
    await insert_entity(session, client)
    create_client_chat(session, client)
    return client


async def update_client(context: Context, client_id: str, request: ClientUpdate) -> Client:
    await acquire_lock(context.session, context.caller.company.id)
    client = await get_client(context, client_id)
    changes = request.get_changes()
    await check_contacts(
        context, client.id, {"phone": client.phone, "email": client.email} | changes
    )
    client.apply_changes(changes)
    client.update_search_key()
    await publish_client_edit(context, client.id)
    return client


async def find_client_by_contact(
    session: AsyncSession, company_id: str, field_name: str, value: str
) -> Client | None:
    statement = select(Client).filter_by(company_id=company_id, **{field_name: value})
    return (await session.scalars(statement)).one_or_none()


async def check_contacts(context: Context, client_id: str, values: dict[str, Any]) -> None:
    """Raise unless values has a contact and no other client has it. Needs the company lock."""
    contacts = {name: values[name] for name in CONTACT_FIELDS if values[name]}
    if not contacts:
        raise InvalidInputError("phone or email is required", fields={"phone": "contact_required"})

    company_id = context.caller.company.id
    for field_name, value in contacts.items():
        holder = await find_client_by_contact(context.session, company_id, field_name, value)
        if holder and holder.id != client_id:
            raise ClientExistsError(
                f"client_id={holder.id} already has this {field_name}",
                fields={field_name: ClientExistsError.code},
                details={"clientId": holder.id, "clientName": holder.name},
            )
