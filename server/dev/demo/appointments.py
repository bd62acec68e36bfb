"""Appointments from three days ago to six days ahead, and the client login's upcoming visit."""

from datetime import date, time, timedelta
from functools import partial
from typing import NamedTuple

from dev.demo.clients import CLIENTS
from dev.demo.company import AIRPORT_ROAD, RIVERSIDE
from dev.demo.members import ANNA, MARTA
from dev.demo.price_list import COATING, CURB_REPAIR, DIAMOND_CUT, FITTING, SERVICES, WELD
from dev.demo.state import DemoState
from dev.demo.timeline import HOURS_PER_DAY, convert_to_utc, is_open_day
from rimsmith.appointments.schemas import AppointmentCreate, AppointmentUpdate, SettableStatus
from rimsmith.appointments.service import (
    convert_appointment,
    create_appointment,
    insert_appointment,
    update_appointment,
)
from rimsmith.clients.service import lock_client

DAY_OFFSETS = range(-3, 7)
BOOKED_HOURS_AGO = 8 * HOURS_PER_DAY
CONVERTED_CLIENT_NAME = "Daniel Kim"
OCCUPANCY_RATE = 0.6
NO_SHOW_RATE = 0.1
# Two hours apart, which fits the longest service. All end before CLIENT_VISIT_TIME.
START_TIMES = {
    (RIVERSIDE, 1): (time(9), time(11), time(14)),
    (RIVERSIDE, 2): (time(10, 30), time(12, 30), time(14, 30)),
    (RIVERSIDE, 3): (time(9, 30), time(12), time(14, 30)),
    (AIRPORT_ROAD, 1): (time(9, 30), time(13)),
    (AIRPORT_ROAD, 2): (time(11), time(14, 30)),
}
CLIENT_VISIT_TIME = time(16, 30)


class AppointmentPlan(NamedTuple):
    client_name: str
    service_name: str
    start_time: time
    workstation: int
    duration_min: int | None = None
    note: str | None = None
    branch_name: str = RIVERSIDE
    past_status: SettableStatus = "arrived"


TODAY_PLANS = (
    AppointmentPlan("Leo Martin", CURB_REPAIR, time(9), 1),
    AppointmentPlan(CONVERTED_CLIENT_NAME, COATING, time(9), 3),
    AppointmentPlan("Sara Lind", DIAMOND_CUT, time(10, 30), 2),
    AppointmentPlan("Omar Haddad", WELD, time(11), 1, note="Rear right loses air overnight."),
    AppointmentPlan("Nina Berg", COATING, time(12, 30), 3, duration_min=90),
    AppointmentPlan("Paul Adler", FITTING, time(13, 30), 1, duration_min=60),
    AppointmentPlan("Aoife Byrne", CURB_REPAIR, time(15, 30), 2, note="Will wait on site."),
    AppointmentPlan("Ravi Menon", DIAMOND_CUT, time(16, 30), 1),
)


def generate_plans(state: DemoState, day: date) -> list[AppointmentPlan]:
    random = state.random
    reserved_names = (MARTA.name, CONVERTED_CLIENT_NAME)
    client_names = [name for name, _, _ in CLIENTS if name not in reserved_names]
    random.shuffle(client_names)
    plans = [
        AppointmentPlan(
            client_names.pop(),
            random.choice([name for name, _, _ in SERVICES]),
            start_time,
            workstation,
            branch_name=branch_name,
            past_status="noShow" if random.random() < NO_SHOW_RATE else "arrived",
        )
        for (branch_name, workstation), start_times in START_TIMES.items()
        for start_time in start_times
        if random.random() < OCCUPANCY_RATE
    ]
    if day != state.timeline.today:
        return plans
    return [*TODAY_PLANS, *(plan for plan in plans if plan.branch_name != RIVERSIDE)]


def build_request(state: DemoState, plan: AppointmentPlan, day: date) -> AppointmentCreate:
    return AppointmentCreate(
        branch_id=state.branch_ids[plan.branch_name],
        client_id=state.client_ids[plan.client_name],
        service_ids=[state.service_ids[plan.service_name]],
        start=convert_to_utc(day, plan.start_time),
        workstation=plan.workstation,
        duration_min=plan.duration_min,
        note=plan.note,
    )


async def book_as_manager(state: DemoState, client_name: str, request: AppointmentCreate) -> None:
    """Book without notifications, which would fill the managers' inboxes."""
    context = state.build_context(ANNA.name)
    client = await lock_client(context, state.client_ids[client_name])
    await insert_appointment(context, client, request)


async def book_as_client(state: DemoState, request: AppointmentCreate) -> None:
    await create_appointment(state.build_context(MARTA.name), request)


async def record_outcome(state: DemoState, plan: AppointmentPlan, appointment_id: str) -> None:
    context = state.build_context(ANNA.name)
    if plan.client_name == CONVERTED_CLIENT_NAME:
        await convert_appointment(context, appointment_id, state.orders[plan.client_name])
        return
    await update_appointment(context, appointment_id, AppointmentUpdate(status=plan.past_status))


async def seed_appointments(state: DemoState) -> None:
    timeline = state.timeline
    days = [timeline.today + timedelta(days=day_offset) for day_offset in DAY_OFFSETS]
    open_days = [day for day in days if is_open_day(day)]
    for day in open_days:
        for plan in generate_plans(state, day):
            request = build_request(state, plan, day)
            booking_step = partial(book_as_manager, state, plan.client_name, request)
            timeline.schedule_step(BOOKED_HOURS_AGO, booking_step)
            if request.start < timeline.end_time:
                outcome_step = partial(record_outcome, state, plan, request.id)
                timeline.steps.append((request.start, outcome_step))

    visit_day = next(day for day in open_days if (day - timeline.today).days >= 4)
    visit = build_request(
        state, AppointmentPlan(MARTA.name, FITTING, CLIENT_VISIT_TIME, 1), visit_day
    )
    timeline.schedule_step(1.5, partial(book_as_client, state, visit))
