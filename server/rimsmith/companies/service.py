from rimsmith.access.audiences import ALL_EMPLOYEES, ALL_MEMBERS
from rimsmith.access.context import AccountContext, Context
from rimsmith.access.roles import GRANTABLE_SECTIONS, Role, Section
from rimsmith.branches.models import Branch
from rimsmith.chats.lifecycle import create_branch_chat
from rimsmith.companies.currency import change_currency
from rimsmith.companies.models import Company
from rimsmith.companies.schemas import CompanyCreate, CompanyUpdate
from rimsmith.core.database import insert_entity
from rimsmith.core.locks import acquire_lock, create_lock
from rimsmith.invites.join_codes import generate_join_code
from rimsmith.orders.models import OrderCounter
from rimsmith.realtime.publishing import publish_change
from rimsmith.realtime.schemas import Resource
from rimsmith.users.memberships import create_membership, find_membership
from rimsmith.users.models import User


async def create_company(context: AccountContext, request: CompanyCreate) -> User:
    """Create a company with its first branch, and return the owner's membership."""
    await acquire_lock(context.session, request.id)
    stored_owner = await find_membership(context, request.id)
    if stored_owner and stored_owner.active:
        return stored_owner

    company = Company(
        id=request.id,
        name=request.name,
        currency=request.currency,
        code=generate_join_code(),
        created_at=context.now,
    )
    await insert_entity(context.session, company)
    branch = Branch(**request.branch.model_dump(), company_id=company.id, created_at=context.now)
    await insert_entity(context.session, branch)
    context.session.add(OrderCounter(company_id=company.id))
    create_branch_chat(context.session, branch)
    create_lock(context.session, branch.id)
    return await create_membership(context, company.id, request.owner_name, Role.OWNER, [])


async def update_company(context: Context, request: CompanyUpdate) -> Company:
    company = context.caller.company
    await acquire_lock(context.session, company.id)
    await context.session.refresh(company)
    if request.currency and request.currency != company.currency:
        await change_currency(context, request.currency)
    if request.section_access:
        update_section_access(company, request.section_access)
    company.apply_changes(request.get_changes("currency", "section_access"))
    publish_change(context, Resource.PROFILE, ALL_MEMBERS)
    return company


def update_section_access(company: Company, changes: dict[Role, list[Section]]) -> None:
    section_access = dict(company.section_access)
    for role, sections in changes.items():
        if role != Role.OWNER:
            section_access[role] = [name for name in GRANTABLE_SECTIONS if name in sections]
    company.section_access = section_access


def replace_company_code(context: Context) -> Company:
    company = context.caller.company
    company.code = generate_join_code()
    publish_change(context, Resource.PROFILE, ALL_EMPLOYEES)
    return company
