from typing import Annotated

from fastapi import APIRouter, Query

from rimsmith.access.permissions import AnyClient, AnyEmployee
from rimsmith.home import service
from rimsmith.home.schemas import ClientHomeResponse, HomeQuery, HomeResponse

router = APIRouter(tags=["home"])


@router.get("/home")
async def get_home(context: AnyEmployee, query: Annotated[HomeQuery, Query()]) -> HomeResponse:
    return await service.get_home(context, query)


@router.get("/client-home")
async def get_client_home(context: AnyClient) -> ClientHomeResponse:
    return await service.get_client_home(context)
