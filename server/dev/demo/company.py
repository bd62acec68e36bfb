"""The company, its branches and its staff."""

from decimal import Decimal
from functools import partial

from dev.demo.members import ANNA, IVAN, LENA, MAX, OWNER, TOM, DemoMember
from dev.demo.state import DemoState
from dev.demo.timeline import CLOSING_TIME, OPEN_WEEKDAYS, OPENING_TIME, TIME_ZONE
from rimsmith.access.callers import load_caller
from rimsmith.access.roles import Role
from rimsmith.auth.service import start_session
from rimsmith.branches.schemas import BranchCreate
from rimsmith.branches.service import create_branch
from rimsmith.companies.schemas import CompanyCreate, CompanyUpdate
from rimsmith.companies.service import create_company, update_company
from rimsmith.invites.joining import join_company
from rimsmith.invites.schemas import InviteCreate, JoinRequest
from rimsmith.invites.service import create_invite
from rimsmith.users.employment import update_employee
from rimsmith.users.schemas import UserUpdate

RIVERSIDE = "Riverside"
AIRPORT_ROAD = "Airport Road"

STAFF_BRANCHES = {
    ANNA: (RIVERSIDE, AIRPORT_ROAD),
    MAX: (RIVERSIDE,),
    LENA: (AIRPORT_ROAD,),
    TOM: (RIVERSIDE,),
    IVAN: (RIVERSIDE, AIRPORT_ROAD),
}

STAFF_PAY = {
    ANNA: UserUpdate(base_salary=260_000),
    MAX: UserUpdate(base_salary=240_000),
    LENA: UserUpdate(base_salary=240_000),
    TOM: UserUpdate(base_salary=120_000, piece_rate_pct=Decimal(15)),
    IVAN: UserUpdate(base_salary=120_000, piece_rate_pct=Decimal(15)),
}


def build_branch(name: str, address: str, phone: str, workstations: int) -> BranchCreate:
    return BranchCreate(
        name=name,
        address=address,
        phone=phone,
        time_zone=TIME_ZONE.key,
        workstations=workstations,
        open_hours=dict.fromkeys(OPEN_WEEKDAYS, (f"{OPENING_TIME:%H:%M}", f"{CLOSING_TIME:%H:%M}")),
    )


async def seed_company(state: DemoState) -> None:
    riverside = build_branch(RIVERSIDE, "14 Mill Lane", "+442079460001", workstations=3)
    airport_road = build_branch(AIRPORT_ROAD, "208 Airport Road", "+442079460002", workstations=2)
    request = CompanyCreate(
        name="Northside Wheels", currency="EUR", owner_name=OWNER.name, branch=riverside
    )
    context = await start_session(
        state.runtime, state.session, OWNER.identifier, state.timeline.current_time
    )
    owner = await create_company(context, request)
    state.callers[OWNER.name] = await load_caller(state.session, owner.id)
    await create_branch(state.build_context(OWNER.name), airport_road)
    await update_company(state.build_context(OWNER.name), CompanyUpdate(storage_fee_per_month=1500))
    state.branch_ids = {RIVERSIDE: riverside.id, AIRPORT_ROAD: airport_road.id}


async def join_member(state: DemoState, member: DemoMember, code: str) -> None:
    context = await start_session(
        state.runtime, state.session, member.identifier, state.timeline.current_time
    )
    request = JoinRequest(code=code, name=member.name)
    user = await join_company(context, request, remote_address="127.0.0.1")
    state.callers[member.name] = await load_caller(state.session, user.id)


async def seed_staff(state: DemoState) -> None:
    for member, branch_names in STAFF_BRANCHES.items():
        branch_ids = [state.branch_ids[name] for name in branch_names]
        request = InviteCreate.model_validate({"role": member.role, "branch_ids": branch_ids})
        invite = await create_invite(state.build_context(OWNER.name), request)
        await join_member(state, member, invite.code)
        user_id = state.callers[member.name].user.id
        await update_employee(state.build_context(OWNER.name), user_id, STAFF_PAY[member])
    state.timeline.schedule_step(5, partial(create_pending_invite, state))


async def create_pending_invite(state: DemoState) -> None:
    request = InviteCreate(role=Role.TECHNICIAN, branch_ids=[state.branch_ids[AIRPORT_ROAD]])
    await create_invite(state.build_context(OWNER.name), request)
