from typing import Annotated

from fastapi import APIRouter, Query

from rimsmith.access.permissions import EmployeeReader, SettingsEditor
from rimsmith.core.pagination import Page
from rimsmith.core.schemas import Id
from rimsmith.users import employment, service
from rimsmith.users.schemas import UserQuery, UserResponse, UserUpdate

router = APIRouter(tags=["users"])


@router.get("/users")
async def list_employees(
    context: EmployeeReader, query: Annotated[UserQuery, Query()]
) -> Page[UserResponse]:
    return await service.list_employees(context, query)


@router.get("/users/{user_id}")
async def get_employee(context: EmployeeReader, user_id: Id) -> UserResponse:
    return await service.get_employee_response(context, user_id)


@router.patch("/users/{user_id}")
async def update_employee(
    context: SettingsEditor, user_id: Id, request: UserUpdate
) -> UserResponse:
    await employment.update_employee(context, user_id, request)
    return await service.get_employee_response(context, user_id)
