from sqlalchemy import select

from rimsmith.accounts.models import Account
from rimsmith.branches.models import Branch
from rimsmith.companies.models import Company
from rimsmith.core.database import has_rows
from rimsmith.core.locks import Lock
from rimsmith.orders.models import Order
from rimsmith.users.models import User


async def list_models_without_lock_row(runtime):
    async with runtime.begin_transaction() as session:
        return [
            model
            for model in (Account, Branch, Company, Order, User)
            if await has_rows(
                session, select(model.id).where(model.id.not_in(select(Lock.entity_id)))
            )
        ]


def test_lockable_entities_are_created_with_their_lock_row(run_async, create_order):
    create_order()

    assert run_async(list_models_without_lock_row) == []
