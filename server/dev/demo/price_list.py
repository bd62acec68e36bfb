from dev.demo.members import OWNER
from dev.demo.state import DemoState
from rimsmith.price_list.models import PricingUnit
from rimsmith.price_list.schemas import PriceBand, ServiceCreate
from rimsmith.price_list.service import create_service

COATING = "Powder coating"
STRAIGHTENING = "Straightening"
DIAMOND_CUT = "Diamond cut"
WELD = "Crack weld"
CURB_REPAIR = "Curb damage repair"
FITTING = "Tire fitting"
BALANCING = "Balancing"

SERVICES = (
    (COATING, 120_00, 120),
    (STRAIGHTENING, 90_00, 60),
    (DIAMOND_CUT, 110_00, 90),
    (WELD, 95_00, 60),
    (CURB_REPAIR, 65_00, 60),
    (FITTING, 20_00, 30),
    (BALANCING, 12_50, 30),
)
PRICE_BANDS = {
    COATING: [PriceBand(min_diameter=16, price=140_00), PriceBand(min_diameter=23, price=180_00)],
    DIAMOND_CUT: [PriceBand(min_diameter=21, price=135_00)],
    STRAIGHTENING: [PriceBand(min_diameter=21, price=120_00)],
}


async def seed_price_list(state: DemoState) -> None:
    wheel_services = [
        ServiceCreate(
            name=name, price=price, price_bands=PRICE_BANDS.get(name, []), duration_min=duration_min
        )
        for name, price, duration_min in SERVICES
    ]
    delivery = ServiceCreate(
        name="Wheel delivery", price=30_00, pricing_unit=PricingUnit.ORDER, duration_min=30
    )
    for request in (*wheel_services, delivery):
        await create_service(state.build_context(OWNER.name), request)
        state.service_ids[request.name] = request.id
