from typing import Annotated

from fastapi import APIRouter, Query

from rimsmith.access.permissions import ClientCreator, ClientEditor, ClientReader
from rimsmith.clients import service
from rimsmith.clients.schemas import ClientCreate, ClientQuery, ClientResponse, ClientUpdate
from rimsmith.core.pagination import Page
from rimsmith.core.schemas import Id

router = APIRouter(tags=["clients"])


@router.get("/clients")
async def list_clients(
    context: ClientReader, query: Annotated[ClientQuery, Query()]
) -> Page[ClientResponse]:
    return await service.list_clients(context, query)


@router.post("/clients", status_code=201)
async def create_client(context: ClientCreator, request: ClientCreate) -> ClientResponse:
    return service.build_client_response(context, await service.create_client(context, request))


@router.get("/clients/{client_id}")
async def get_client(context: ClientReader, client_id: Id) -> ClientResponse:
    return service.build_client_response(context, await service.get_client(context, client_id))


@router.patch("/clients/{client_id}")
async def update_client(
    context: ClientEditor, client_id: Id, request: ClientUpdate
) -> ClientResponse:
    client = await service.update_client(context, client_id, request)
    return service.build_client_response(context, client)
