from datetime import datetime, timedelta

from sqlalchemy import Select, select

from rimsmith.access.audiences import ALL_MEMBERS
from rimsmith.access.context import Caller, Context
from rimsmith.branches.models import Branch
from rimsmith.branches.schemas import BranchCreate, BranchResponse
from rimsmith.chats.lifecycle import create_branch_chat
from rimsmith.core.database import find_by_id, get_by_id, insert_entity
from rimsmith.core.errors import InvalidInputError
from rimsmith.core.locks import acquire_lock, create_lock
from rimsmith.core.pagination import Page, PageQuery, fetch_page
from rimsmith.core.time_zones import convert_to_local
from rimsmith.realtime.publishing import publish_change
from rimsmith.realtime.schemas import Resource

SORT_COLUMNS = (Branch.created_at, Branch.id)


def select_branches(caller: Caller) -> Select[Branch]:
    return select(Branch).where(
        Branch.company_id == caller.company.id, caller.build_branch_condition(Branch.id)
    )


def build_branch_response(branch: Branch, now: datetime) -> BranchResponse:
    utc_offset = convert_to_local(now, branch.time_zone).utcoffset() or timedelta()
    response = BranchResponse.model_validate(branch)
    response.utc_offset_minutes = utc_offset // timedelta(minutes=1)
    return response


async def get_branch(context: Context, branch_id: str) -> Branch:
    return await get_by_id(context.session, select_branches(context.caller), branch_id)


async def lock_branch(context: Context, branch_id: str) -> Branch:
    """Lock the branch's schedule, and return the branch as it is once the lock is held."""
    branch = await get_branch(context, branch_id)
    await acquire_lock(context.session, branch.id)
    await context.session.refresh(branch)
    return branch


async def check_branches(context: Context, branch_ids: list[str]) -> None:
    """Raise unless branch_ids names at least one branch, and only the caller's."""
    if not branch_ids:
        raise InvalidInputError("branchIds must not be empty", fields={"branchIds": "too_short"})
    for branch_id in set(branch_ids):
        await get_branch(context, branch_id)


async def list_all_branches(context: Context) -> list[BranchResponse]:
    statement = select_branches(context.caller).order_by(*SORT_COLUMNS)
    branches = await context.session.scalars(statement)
    return [build_branch_response(branch, context.now) for branch in branches]


async def list_branches(context: Context, query: PageQuery) -> Page[BranchResponse]:
    statement = select_branches(context.caller)
    page = await fetch_page(context.session, statement, query, SORT_COLUMNS, descending=False)
    return page.map_rows(lambda branch: build_branch_response(branch, context.now))


async def create_branch(context: Context, request: BranchCreate) -> Branch:
    company_id = context.caller.company.id
    await acquire_lock(context.session, company_id)
    stored_branch = await find_by_id(context.session, select_branches(context.caller), request.id)
    if stored_branch:
        return stored_branch
    create_lock(context.session, request.id)
    branch = Branch(**request.model_dump(), company_id=company_id, created_at=context.now)
    publish_change(context, Resource.BRANCHES, ALL_MEMBERS)
    await insert_entity(context.session, branch)
    create_branch_chat(context.session, branch)
    return branch
