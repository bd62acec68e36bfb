"""Creates the demo company through the production services."""

from random import Random

from sqlalchemy import select

from dev.demo.appointments import seed_appointments
from dev.demo.cash import seed_cash
from dev.demo.chats import seed_chats
from dev.demo.clients import seed_clients
from dev.demo.company import seed_company, seed_staff
from dev.demo.money import seed_money
from dev.demo.notifications import seed_notifications
from dev.demo.open_orders import seed_open_orders
from dev.demo.past_orders import seed_past_orders
from dev.demo.photos import seed_photos
from dev.demo.price_list import seed_price_list
from dev.demo.salaries import seed_salaries
from dev.demo.state import DemoState
from dev.demo.storage import seed_storage
from dev.demo.timeline import Timeline
from rimsmith.companies.models import Company
from rimsmith.core.database import has_rows
from rimsmith.core.runtime import Runtime

RANDOM_SEED = 1
# Each order runs about 80 queries, which a temporary database repeats at every start.
SHORT_HISTORY_ORDER_COUNT = 12
FULL_HISTORY_ORDER_COUNT = 90

# A seeder creates its initial records directly and passes later ones to timeline.schedule_step.
SEEDERS = (
    seed_company,
    seed_staff,
    seed_price_list,
    seed_clients,
    seed_past_orders,
    seed_open_orders,
    seed_photos,
    seed_money,
    seed_salaries,
    seed_cash,
    seed_storage,
    seed_appointments,
    seed_chats,
    seed_notifications,
)


async def seed_demo_company(
    runtime: Runtime, random_order_count: int = SHORT_HISTORY_ORDER_COUNT
) -> None:
    """Seed the database in one transaction, unless it has a company."""
    async with runtime.begin_transaction() as session:
        if await has_rows(session, select(Company.id)):
            return
        timeline = Timeline(runtime.clock.get_time())
        state = DemoState(runtime, session, timeline, Random(RANDOM_SEED), random_order_count)
        for run_seeder in SEEDERS:
            await run_seeder(state)
        await state.timeline.run_steps()
