"""An account's own memberships."""

from collections.abc import Sequence

from sqlalchemy import select

from rimsmith.access.context import AccountContext
from rimsmith.access.roles import Role
from rimsmith.core.database import insert_entity
from rimsmith.core.locks import create_lock
from rimsmith.users.models import User


async def find_membership(context: AccountContext, company_id: str) -> User | None:
    statement = select(User).where(
        User.account_id == context.identity.account.id, User.company_id == company_id
    )
    return (await context.session.scalars(statement)).one_or_none()


async def list_memberships(context: AccountContext) -> Sequence[User]:
    """List memberships by company id, which is the order for locking several companies."""
    statement = select(User).where(User.account_id == context.identity.account.id)
    return (await context.session.scalars(statement.order_by(User.company_id))).all()


async def create_membership(
    context: AccountContext, company_id: str, name: str, role: Role, branch_ids: list[str]
) -> User:
    user = User(
        company_id=company_id,
        account_id=context.identity.account.id,
        name=name,
        role=role,
        created_at=context.now,
        last_used_at=context.now,
    )
    user.assign_branches(branch_ids)
    await insert_entity(context.session, user)
    create_lock(context.session, user.id)
    return user
