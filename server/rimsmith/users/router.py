from typing import Annotated

from fastapi import APIRouter, Query

from rimsmith.access.permissions import EmployeeReader
from rimsmith.core.pagination import Page
from rimsmith.users import service
from rimsmith.users.schemas import UserQuery, UserResponse

router = APIRouter(tags=["users"])


@router.get("/users")
async def list_employees(
    context: EmployeeReader, query: Annotated[UserQuery, Query()]
) -> Page[UserResponse]:
    return await service.list_employees(context, query)
