from datetime import timedelta
from functools import partial
from typing import NamedTuple

from dev.demo.company import AIRPORT_ROAD, RIVERSIDE
from dev.demo.members import OWNER
from dev.demo.state import DemoState
from rimsmith.payments.models import PaymentMethod
from rimsmith.payments.schemas import PaymentCreate
from rimsmith.payments.service import create_payment
from rimsmith.storage.models import StorageItem
from rimsmith.storage.schemas import StorageItemCreate
from rimsmith.storage.service import create_storage_item, release_storage_item

# Below the opening hours of an average day, so that a step never precedes its check-in date.
STEP_HOURS_PER_DAY = 3


class StoragePlan(NamedTuple):
    client_name: str
    wheel_count: int
    description: str
    location: str
    days_ago: int
    branch_name: str = RIVERSIDE


STORED_PLANS = (
    StoragePlan("Jonas Weber", 4, "Summer tires on rims", "A-03", 40),
    StoragePlan("Sara Lind", 4, "Summer tires", "A-11", 79),
    StoragePlan("Daniel Kim", 4, "Track wheels", "B-02", 98),
    StoragePlan("Marta Novak", 4, "Summer tires", "B-05", 48),
    StoragePlan("Nina Berg", 2, "Spare rims", "B-07", 21),
    StoragePlan("Paul Adler", 4, "Summer tires on rims", "C-01", 57),
    StoragePlan("Felix Braun", 4, "Summer tires on rims", "C-04", 66),
    StoragePlan("Harbour Executive Cars", 8, "Summer tires", "R1-02", 72, AIRPORT_ROAD),
    StoragePlan("Yuki Tanaka", 4, "Rims", "R1-03", 33, AIRPORT_ROAD),
)
RELEASED_PLANS_BY_HOURS_AGO = {
    400: StoragePlan("Daniel Kim", 4, "Winter tires on rims", "A-07", 240),
    120: StoragePlan("Henrik Olsen", 4, "Winter tires", "A-04", 200),
    30: StoragePlan("Maya Cohen", 4, "Winter tires", "R1-01", 150, AIRPORT_ROAD),
}


async def seed_storage(state: DemoState) -> None:
    schedule_step = state.timeline.schedule_step
    for plan in STORED_PLANS:
        schedule_step(plan.days_ago * STEP_HOURS_PER_DAY, partial(check_in_set, state, plan))
    for hours_ago, plan in RELEASED_PLANS_BY_HOURS_AGO.items():
        schedule_step(hours_ago, partial(add_released_set, state, plan))


async def check_in_set(state: DemoState, plan: StoragePlan) -> StorageItem:
    request = StorageItemCreate(
        branch_id=state.branch_ids[plan.branch_name],
        client_id=state.client_ids[plan.client_name],
        description=plan.description,
        count=plan.wheel_count,
        location=plan.location,
        checked_in=state.timeline.today - timedelta(days=plan.days_ago),
    )
    return await create_storage_item(state.build_context(OWNER.name), request)


async def add_released_set(state: DemoState, plan: StoragePlan) -> None:
    item = await check_in_set(state, plan)
    await release_storage_item(state.build_context(OWNER.name), item.id)
    payment = PaymentCreate(
        branch_id=item.branch_id,
        client_id=item.client_id,
        amount=item.charged_fee,
        method=PaymentMethod.CARD,
    )
    await create_payment(state.build_context(OWNER.name), payment)
