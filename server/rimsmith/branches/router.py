from typing import Annotated

from fastapi import APIRouter, Query

from rimsmith.access.permissions import AnyMember, SettingsEditor
from rimsmith.branches import editing, service
from rimsmith.branches.schemas import BranchCreate, BranchResponse, BranchUpdate
from rimsmith.core.pagination import Page, PageQuery
from rimsmith.core.schemas import Id

router = APIRouter(tags=["branches"])


@router.get("/branches")
async def list_branches(
    context: AnyMember, query: Annotated[PageQuery, Query()]
) -> Page[BranchResponse]:
    return await service.list_branches(context, query)


@router.post("/branches", status_code=201)
async def create_branch(context: SettingsEditor, request: BranchCreate) -> BranchResponse:
    branch = await service.create_branch(context, request)
    return service.build_branch_response(branch, context.now)


@router.get("/branches/{branch_id}")
async def get_branch(context: AnyMember, branch_id: Id) -> BranchResponse:
    branch = await service.get_branch(context, branch_id)
    return service.build_branch_response(branch, context.now)


@router.patch("/branches/{branch_id}")
async def update_branch(
    context: SettingsEditor, branch_id: Id, request: BranchUpdate
) -> BranchResponse:
    branch = await editing.update_branch(context, branch_id, request)
    return service.build_branch_response(branch, context.now)
