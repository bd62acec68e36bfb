from dev.demo.members import OWNER
from dev.demo.state import DemoState
from rimsmith.price_list.schemas import ServiceCreate
from rimsmith.price_list.service import create_service

COATING = "Powder coating"
STRAIGHTENING = "Straightening"
DIAMOND_CUT = "Diamond cut"
WELD = "Crack weld"
CURB_REPAIR = "Curb damage repair"
FITTING = "Tire fitting"
BALANCING = "Balancing"

SERVICES = (
    (COATING, 140_00, 120),
    (STRAIGHTENING, 90_00, 60),
    (DIAMOND_CUT, 110_00, 90),
    (WELD, 95_00, 60),
    (CURB_REPAIR, 65_00, 60),
    (FITTING, 20_00, 30),
    (BALANCING, 12_50, 30),
)


async def seed_price_list(state: DemoState) -> None:
    for name, price, duration_min in SERVICES:
        request = ServiceCreate(name=name, price=price, duration_min=duration_min)
        await create_service(state.build_context(OWNER.name), request)
        state.service_ids[name] = request.id
