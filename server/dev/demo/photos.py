"""Before and after photos of the open orders."""

from functools import cache, partial
from itertools import cycle

from dev.demo.open_orders import OPEN_ORDER_PLANS
from dev.demo.state import DemoState
from dev.demo.wheel_drawing import Finish, WheelDesign, draw_wheel
from rimsmith.media.image_encoding import EncodedImage, encode_image
from rimsmith.orders.models import Stage
from rimsmith.photos.models import PhotoKind
from rimsmith.photos.schemas import PhotoFields
from rimsmith.photos.service import create_photo

PHOTO_WIDTH = 1260
DESIGNS = (WheelDesign(5, 14, 8, 36), WheelDesign(7, 0, 11, 27))
WORN_FINISHES = (
    Finish("#453f35", "#7f7765", "#a59d89", scuff_angles=(-48, -25, 75, 150, 228)),
    Finish("#403e3a", "#78756d", "#a09d94", scuff_angles=(20, 45, 190, 280)),
)
DEFAULT_FINISH_NAME = "Hyper silver"
FINISHES = {
    DEFAULT_FINISH_NAME: Finish("#667080", "#c3cad5", "#ffffff"),
    "Gloss black": Finish("#05060a", "#1c2029", "#8b97aa"),
    "Gloss white": Finish("#98a2b0", "#e9edf2", "#ffffff"),
    "Gold": Finish("#75520f", "#d4a532", "#ffeeb0"),
    "Gunmetal": Finish("#242a33", "#56606e", "#b0bbca"),
    "Matte bronze": Finish("#573717", "#ab7638", "#e6b978"),
    "Satin black": Finish("#0a0c10", "#242932", "#667080"),
    "Satin graphite": Finish("#303846", "#6d7a8f", "#c2cddd"),
}
REFINISHED_STAGES = (Stage.PAINTING, Stage.QUALITY_CHECK, Stage.READY)
PLANS_BY_CLIENT = {plan.client_name: plan for plan in OPEN_ORDER_PLANS}
DESIGNS_BY_CLIENT = dict(zip(PLANS_BY_CLIENT, cycle(DESIGNS)))


async def seed_photos(state: DemoState) -> None:
    schedule_step = state.timeline.schedule_step
    for plan in OPEN_ORDER_PLANS:
        if plan.technician is None:
            continue
        add_order_photos = partial(add_photos, state, plan.client_name, plan.technician.name)
        schedule_step(plan.hours_ago * 0.98, partial(add_order_photos, PhotoKind.BEFORE))
        if plan.stage in REFINISHED_STAGES:
            schedule_step(plan.hours_ago * 0.1, partial(add_order_photos, PhotoKind.AFTER))


async def add_photos(state: DemoState, client_name: str, member_name: str, kind: PhotoKind) -> None:
    if kind == PhotoKind.BEFORE:
        images = [render_photo(DESIGNS_BY_CLIENT[client_name], finish) for finish in WORN_FINISHES]
    else:
        images = [render_after_photo(client_name)]
    for image in images:
        context = state.build_context(member_name)
        await create_photo(context, state.orders[client_name], PhotoFields(kind=kind), image)


def render_after_photo(client_name: str) -> EncodedImage:
    finish_name = PLANS_BY_CLIENT[client_name].finish or DEFAULT_FINISH_NAME
    return render_photo(DESIGNS_BY_CLIENT[client_name], FINISHES[finish_name])


@cache
def render_photo(design: WheelDesign, finish: Finish) -> EncodedImage:
    wheel = draw_wheel(design, finish).reduce(2)
    # The first pixel column holds only the background gradient, which fills the landscape frame.
    photo = wheel.crop((0, 0, 1, wheel.height)).resize((PHOTO_WIDTH, wheel.height))
    photo.paste(wheel, ((PHOTO_WIDTH - wheel.width) // 2, 0))
    return encode_image(photo)
