"""Three months of closed orders, two debts and a prepayment."""

from functools import partial
from random import Random

from dev.demo.clients import CLIENTS
from dev.demo.company import AIRPORT_ROAD, RIVERSIDE
from dev.demo.members import ANNA, IVAN, LENA, MAX, TOM
from dev.demo.order_steps import OrderPlan, schedule_order
from dev.demo.price_list import (
    BALANCING,
    COATING,
    CURB_REPAIR,
    DIAMOND_CUT,
    FITTING,
    STRAIGHTENING,
    WELD,
)
from dev.demo.state import DemoState
from dev.demo.timeline import HISTORY_HOURS
from rimsmith.orders.models import Stage
from rimsmith.payments.models import PaymentMethod
from rimsmith.payments.schemas import PaymentCreate
from rimsmith.payments.service import create_payment

REGULAR_CLIENT_COUNT = 9
FINISHES = ("Gloss black", "Satin graphite", "Hyper silver", "Matte bronze", "Gunmetal")
SERVICE_QUANTITIES = (
    {COATING: 4},
    {COATING: 4, STRAIGHTENING: 1},
    {COATING: 4, FITTING: 4, BALANCING: 4},
    {DIAMOND_CUT: 4},
    {DIAMOND_CUT: 2, CURB_REPAIR: 2},
    {STRAIGHTENING: 2, WELD: 1, BALANCING: 2},
    {CURB_REPAIR: 4},
)
ASSIGNMENTS = (
    (RIVERSIDE, ANNA, TOM),
    (RIVERSIDE, MAX, TOM),
    (RIVERSIDE, ANNA, IVAN),
    (AIRPORT_ROAD, LENA, IVAN),
)
FIXED_PLANS = (
    OrderPlan(
        "Victor Popescu",
        {COATING: 4},
        Stage.ISSUED,
        hours_ago=160,
        duration_hours=27,
        finish="Gloss black",
        debt=260_00,
        method=PaymentMethod.CASH,
    ),
    OrderPlan(
        "Harbour Executive Cars",
        {DIAMOND_CUT: 4},
        Stage.ISSUED,
        hours_ago=70,
        duration_hours=20,
        debt=140_00,
        method=PaymentMethod.TRANSFER,
        note="Pays the rest with the monthly invoice.",
    ),
    OrderPlan(
        "Ravi Menon",
        {WELD: 1},
        Stage.CANCELLED,
        hours_ago=95,
        duration_hours=2,
        note="The crack runs into a spoke. Not safe to weld.",
    ),
)


def generate_plan(random: Random, order_index: int, order_count: int) -> OrderPlan:
    client_name, _, _ = CLIENTS[order_index % REGULAR_CLIENT_COUNT]
    branch_name, manager, technician = ASSIGNMENTS[order_index % len(ASSIGNMENTS)]
    quantities = random.choice(SERVICE_QUANTITIES)
    duration_hours = random.uniform(12, 30)
    # Squaring concentrates orders in recent days, which most screens show.
    age_fraction = (1 - order_index / order_count) ** 2
    is_returning_client = order_index >= REGULAR_CLIENT_COUNT
    return OrderPlan(
        client_name,
        quantities,
        Stage.ISSUED,
        hours_ago=duration_hours + (HISTORY_HOURS - duration_hours) * age_fraction,
        duration_hours=duration_hours,
        diameter=random.randint(17, 20),
        branch_name=branch_name,
        manager=manager,
        technician=technician,
        finish=random.choice(FINISHES) if COATING in quantities else None,
        discount=random.choice((0, 0, 0, 10_00, 20_00)),
        points_used=random.choice((0, 0, 10)) if is_returning_client else 0,
        deposit=random.choice((0, 0, 100_00)),
        method=random.choice(list(PaymentMethod)),
    )


async def create_prepayment(state: DemoState) -> None:
    request = PaymentCreate(
        branch_id=state.branch_ids[RIVERSIDE],
        client_id=state.client_ids["Nina Berg"],
        amount=150_00,
        method=PaymentMethod.CASH,
    )
    await create_payment(state.build_context(ANNA.name), request)


async def seed_past_orders(state: DemoState) -> None:
    order_count = state.random_order_count
    random_plans = [generate_plan(state.random, index, order_count) for index in range(order_count)]
    for order_index, plan in enumerate((*random_plans, *FIXED_PLANS)):
        schedule_order(state, f"past-{order_index}", plan)
    state.timeline.schedule_step(12, partial(create_prepayment, state))
