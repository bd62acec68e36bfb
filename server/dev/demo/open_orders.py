"""The orders that are in the workshops today. Their order_key is the client's name."""

from dev.demo.company import AIRPORT_ROAD
from dev.demo.members import IVAN, LENA, MAX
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
from rimsmith.orders.models import DamageKind, Stage
from rimsmith.orders.schemas import DamageRecord
from rimsmith.payments.models import PaymentMethod

OPEN_ORDER_PLANS = (
    OrderPlan(
        "Jonas Weber",
        {COATING: 4},
        Stage.READY,
        hours_ago=42,
        diameter=19,
        due_in_days=0,
        finish="Hyper silver",
        deposit=560_00,
        method=PaymentMethod.TRANSFER,
    ),
    OrderPlan(
        "Marta Novak",
        {COATING: 4},
        Stage.READY,
        hours_ago=36,
        technician=IVAN,
        due_in_days=0,
        finish="Matte bronze",
        damage_records=(
            DamageRecord(wheel_index=1, kinds=[DamageKind.CURB_RASH], note="Along the outer lip."),
            DamageRecord(wheel_index=2, kinds=[DamageKind.CORROSION]),
        ),
        deposit=380_00,
    ),
    OrderPlan(
        "Felix Braun",
        {COATING: 4, FITTING: 4},
        Stage.PAINTING,
        hours_ago=40,
        diameter=21,
        due_in_days=-2,
        finish="Gloss black",
        note="Second coat needed on the rear pair.",
        deposit=300_00,
    ),
    OrderPlan(
        "Yuki Tanaka",
        {COATING: 4},
        Stage.PAINTING,
        hours_ago=33,
        diameter=16,
        technician=IVAN,
        due_in_days=0,
        finish="Gold",
        deposit=560_00,
    ),
    OrderPlan(
        "Sofia Marino",
        {COATING: 4, CURB_REPAIR: 2},
        Stage.PAINTING,
        hours_ago=30,
        manager=MAX,
        due_in_days=2,
        finish="Gunmetal",
        damage_records=(
            DamageRecord(wheel_index=1, kinds=[DamageKind.CURB_RASH]),
            DamageRecord(wheel_index=3, kinds=[DamageKind.CURB_RASH]),
        ),
    ),
    OrderPlan(
        "Eva Rossi",
        {DIAMOND_CUT: 4},
        Stage.QUALITY_CHECK,
        hours_ago=27,
        diameter=17,
        due_in_days=0,
        finish="Gloss black",
    ),
    OrderPlan(
        "Priya Shah",
        {WELD: 2},
        Stage.IN_REPAIR,
        hours_ago=24,
        technician=IVAN,
        due_in_days=-1,
        note="Pressure test both wheels after welding.",
        damage_records=(
            DamageRecord(
                wheel_index=0, kinds=[DamageKind.CRACK], note="20 mm, on the inner barrel."
            ),
            DamageRecord(wheel_index=1, kinds=[DamageKind.CRACK]),
        ),
        deposit=190_00,
        method=PaymentMethod.CASH,
    ),
    OrderPlan(
        "Daniel Kim",
        {COATING: 4, STRAIGHTENING: 1},
        Stage.PAINTING,
        hours_ago=20,
        diameter=19,
        due_in_days=1,
        finish="Satin graphite",
        note="Front left is bent on the inner lip.",
        damage_records=(
            DamageRecord(
                wheel_index=0,
                kinds=[DamageKind.CURB_RASH, DamageKind.BEND],
                note="Flat spot on the inner lip, about 3 mm.",
            ),
            DamageRecord(wheel_index=3, kinds=[DamageKind.CORROSION]),
        ),
        discount=20_00,
        points_used=10,
        deposit=200_00,
        method=PaymentMethod.CASH,
    ),
    OrderPlan(
        "Liam O'Connor",
        {STRAIGHTENING: 2, BALANCING: 2},
        Stage.IN_REPAIR,
        hours_ago=15,
        due_in_days=0,
        deposit=205_00,
    ),
    OrderPlan(
        "Amara Okafor",
        {DIAMOND_CUT: 4},
        Stage.IN_REPAIR,
        hours_ago=13,
        manager=MAX,
        technician=IVAN,
        due_in_days=3,
    ),
    OrderPlan(
        "Henrik Olsen",
        {CURB_REPAIR: 2},
        Stage.IN_REPAIR,
        hours_ago=10,
        diameter=20,
        due_in_days=1,
        deposit=130_00,
    ),
    OrderPlan("Chloé Dubois", {STRAIGHTENING: 1, BALANCING: 1}, Stage.IN_REPAIR, hours_ago=7),
    OrderPlan(
        "George Whitfield",
        {COATING: 4},
        Stage.RECEIVED,
        hours_ago=4,
        diameter=22,
        technician=IVAN,
        due_in_days=5,
        finish="Satin black",
        note="Locking nut key is at the front desk.",
        damage_records=(
            DamageRecord(wheel_index=1, kinds=[DamageKind.CURB_RASH]),
            DamageRecord(
                wheel_index=2,
                kinds=[DamageKind.CRACK, DamageKind.UNSAFE],
                note="The crack runs through a spoke. This wheel needs replacing.",
            ),
        ),
    ),
    OrderPlan("Elif Demir", {CURB_REPAIR: 3}, Stage.RECEIVED, hours_ago=2, due_in_days=4),
    OrderPlan("Mateo García", {DIAMOND_CUT: 2}, Stage.RECEIVED, hours_ago=0.5, technician=None),
    OrderPlan(
        "Hannah Clarke",
        {CURB_REPAIR: 4},
        Stage.READY,
        hours_ago=25,
        branch_name=AIRPORT_ROAD,
        manager=LENA,
        technician=IVAN,
        deposit=260_00,
        method=PaymentMethod.CASH,
    ),
    OrderPlan(
        "Noah de Vries",
        {COATING: 4},
        Stage.PAINTING,
        hours_ago=17,
        branch_name=AIRPORT_ROAD,
        manager=LENA,
        technician=IVAN,
        due_in_days=1,
        finish="Gloss white",
        deposit=120_00,
        method=PaymentMethod.CASH,
    ),
    OrderPlan(
        "Maya Cohen",
        {WELD: 1},
        Stage.RECEIVED,
        hours_ago=3,
        branch_name=AIRPORT_ROAD,
        manager=LENA,
        technician=None,
        due_in_days=3,
    ),
)


async def seed_open_orders(state: DemoState) -> None:
    for plan in OPEN_ORDER_PLANS:
        schedule_order(state, plan.client_name, plan)
