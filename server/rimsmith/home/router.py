from typing import Annotated

from fastapi import APIRouter, Query

from rimsmith.access.permissions import AnyEmployee
from rimsmith.home import service
from rimsmith.home.schemas import HomeQuery, HomeResponse

router = APIRouter(tags=["home"])


@router.get("/home")
async def get_home(context: AnyEmployee, query: Annotated[HomeQuery, Query()]) -> HomeResponse:
    return await service.get_home(context, query)
