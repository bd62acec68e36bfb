"""Converts the description of an order into timeline steps."""

from dataclasses import dataclass
from datetime import time
from functools import partial

from dev.demo.company import RIVERSIDE
from dev.demo.members import ANNA, TOM, DemoMember
from dev.demo.state import DemoState
from rimsmith.orders.models import Stage
from rimsmith.orders.rules import STAGE_SEQUENCE
from rimsmith.orders.schemas import DamageRecord, OrderCreate, OrderLineInput, StageChange
from rimsmith.orders.service import create_order
from rimsmith.orders.stages import change_stage
from rimsmith.payments.models import PaymentMethod
from rimsmith.payments.schemas import PaymentCreate
from rimsmith.payments.service import create_payment

DUE_TIME = time(17)
PAYMENT_OFFSET_HOURS = 0.05


@dataclass
class OrderPlan:
    client_name: str
    quantities: dict[str, int]
    stage: Stage
    hours_ago: float
    duration_hours: float | None = None
    diameter: int = 18
    branch_name: str = RIVERSIDE
    manager: DemoMember = ANNA
    technician: DemoMember | None = TOM
    due_in_days: int | None = None
    finish: str | None = None
    note: str | None = None
    damage_records: tuple[DamageRecord, ...] = ()
    discount: int = 0
    points_used: int = 0
    deposit: int = 0
    debt: int = 0
    method: PaymentMethod = PaymentMethod.CARD


def schedule_order(state: DemoState, order_key: str, plan: OrderPlan) -> None:
    """Schedule plan. Steps that run after its creation find it at state.orders[order_key]."""
    schedule_step = state.timeline.schedule_step
    steps = OrderSteps(state, order_key, plan)
    duration_hours = plan.duration_hours or plan.hours_ago * 0.85

    schedule_step(plan.hours_ago, steps.create_order)
    if plan.deposit:
        schedule_step(
            plan.hours_ago - PAYMENT_OFFSET_HOURS, partial(steps.pay_amount, plan.deposit)
        )
    stages = list_target_stages(plan.stage)
    for stage_number, stage in enumerate(stages, start=1):
        elapsed_hours = duration_hours * stage_number / len(stages)
        schedule_step(plan.hours_ago - elapsed_hours, partial(steps.change_stage, stage))
    if plan.stage == Stage.ISSUED:
        schedule_step(plan.hours_ago - duration_hours + PAYMENT_OFFSET_HOURS, steps.pay_balance)


def list_target_stages(last_stage: Stage) -> tuple[Stage, ...]:
    if last_stage == Stage.CANCELLED:
        return (Stage.CANCELLED,)
    return STAGE_SEQUENCE[1 : STAGE_SEQUENCE.index(last_stage) + 1]


@dataclass
class OrderSteps:
    state: DemoState
    order_key: str
    plan: OrderPlan

    async def create_order(self) -> None:
        state, plan = self.state, self.plan
        request = OrderCreate(
            branch_id=state.branch_ids[plan.branch_name],
            client_id=state.client_ids[plan.client_name],
            vehicle_id=state.vehicle_ids[plan.client_name],
            wheel_count=max(plan.quantities.values()),
            diameter=plan.diameter,
            damage_records=list(plan.damage_records),
            lines=[
                OrderLineInput(service_id=state.service_ids[name], qty=quantity)
                for name, quantity in plan.quantities.items()
            ],
            discount=plan.discount,
            points_used=plan.points_used,
            finish=plan.finish,
            note=plan.note,
        )
        if plan.technician:
            request.technician_id = state.callers[plan.technician.name].user.id
        if plan.due_in_days is not None:
            request.due_at = state.timeline.get_calendar_time(plan.due_in_days, DUE_TIME)
        context = state.build_context(plan.manager.name)
        state.orders[self.order_key] = await create_order(context, request)

    async def change_stage(self, stage: Stage) -> None:
        order = self.state.orders[self.order_key]
        member = self.plan.technician
        if member is None or stage in (Stage.ISSUED, Stage.CANCELLED):
            member = self.plan.manager
        request = StageChange.model_validate(
            {"from": order.stage, "to": stage, "allow_debt": self.plan.debt > 0}
        )
        await change_stage(self.state.build_context(member.name), order.id, request)

    async def pay_balance(self) -> None:
        await self.pay_amount(self.state.orders[self.order_key].balance - self.plan.debt)

    async def pay_amount(self, amount: int) -> None:
        order = self.state.orders[self.order_key]
        request = PaymentCreate(
            branch_id=order.branch_id,
            client_id=order.client_id,
            order_id=order.id,
            amount=amount,
            method=self.plan.method,
        )
        await create_payment(self.state.build_context(self.plan.manager.name), request)
