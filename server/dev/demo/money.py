"""Daily takings for the last week, a flagged pair of payments, a void and a debt payment."""

from functools import partial

from dev.demo.company import RIVERSIDE
from dev.demo.members import ANNA, MAX, DemoMember
from dev.demo.order_steps import OrderPlan, schedule_order
from dev.demo.price_list import BALANCING, CURB_REPAIR, FITTING, STRAIGHTENING, WELD
from dev.demo.state import DemoState
from dev.demo.timeline import HOURS_PER_DAY
from rimsmith.orders.models import Stage
from rimsmith.payments.corrections import void_payment
from rimsmith.payments.models import Payment, PaymentMethod
from rimsmith.payments.schemas import PaymentCreate
from rimsmith.payments.service import create_payment

# One for each of the last six working days, newest first.
SAME_DAY_ORDERS = (
    ("Leo Martin", {FITTING: 4, BALANCING: 4}, PaymentMethod.CARD),
    ("Sara Lind", {CURB_REPAIR: 2}, PaymentMethod.TRANSFER),
    ("Omar Haddad", {STRAIGHTENING: 2}, PaymentMethod.CARD),
    ("Paul Adler", {WELD: 1, BALANCING: 1}, PaymentMethod.CARD),
    ("Aoife Byrne", {CURB_REPAIR: 4}, PaymentMethod.TRANSFER),
    ("Clara Fischer", {STRAIGHTENING: 3, BALANCING: 4}, PaymentMethod.CARD),
)


async def record_payment(
    state: DemoState, member: DemoMember, client_name: str, amount: int
) -> Payment:
    """Pay the client's open order as a device that saw it unpaid; without one, their balance."""
    order = state.orders.get(client_name)
    request = PaymentCreate(
        branch_id=state.branch_ids[RIVERSIDE],
        client_id=state.client_ids[client_name],
        order_id=order.id if order else None,
        amount=amount,
        method=PaymentMethod.CARD,
        expected_paid=0,
    )
    return await create_payment(state.build_context(member.name), request)


async def record_voided_payment(state: DemoState) -> None:
    payment = await record_payment(state, MAX, "Victor Popescu", 10_00)
    await void_payment(state.build_context(ANNA.name), payment.id, "Typed 10 instead of 100.")


async def seed_money(state: DemoState) -> None:
    for day_index, (client_name, quantities, method) in enumerate(SAME_DAY_ORDERS):
        hours_ago = day_index * HOURS_PER_DAY + 2.5
        plan = OrderPlan(
            client_name, quantities, Stage.ISSUED, hours_ago, duration_hours=2, method=method
        )
        schedule_order(state, f"same-day-{day_index}", plan)

    schedule_step = state.timeline.schedule_step
    schedule_step(11, partial(record_voided_payment, state))
    schedule_step(10.9, partial(record_payment, state, MAX, "Victor Popescu", 100_00))
    schedule_step(5, partial(record_payment, state, MAX, "Amara Okafor", 150_00))
    schedule_step(4.8, partial(record_payment, state, ANNA, "Amara Okafor", 150_00))
