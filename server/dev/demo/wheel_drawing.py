"""Draws an alloy wheel. One design has the same geometry in every finish."""

import math
from dataclasses import dataclass
from functools import cache
from random import Random

from PIL import Image, ImageChops, ImageDraw, ImageFilter, ImageOps

SIZE = 1440
CENTER = SIZE // 2
TIRE_RADIUS = 660
RIM_RADIUS = 545
BARREL_RADIUS = 508
HUB_RADIUS = 128

Point = tuple[float, float]


@dataclass(frozen=True)
class WheelDesign:
    """spoke_count pairs of spokes, which spread from the hub to the rim."""

    spoke_count: int
    hub_spread_degrees: float
    rim_spread_degrees: float
    spoke_width: int


@dataclass(frozen=True)
class Finish:
    shadow: str
    base: str
    highlight: str
    scuff_angles: tuple[int, ...] = ()


def draw_wheel(design: WheelDesign, finish: Finish) -> Image.Image:
    image = draw_background().copy()
    face_mask = draw_face_mask(design)
    image.paste("#05070a", mask=ImageChops.offset(face_mask, 12, 20))
    image.paste(finish.shadow, mask=ImageChops.offset(face_mask, 5, 9))

    face = ImageOps.colorize(draw_lighting(), finish.shadow, finish.highlight, finish.base)
    lit_edges = ImageChops.subtract(face_mask, ImageChops.offset(face_mask, 4, 5))
    face.paste(finish.highlight, mask=lit_edges)
    if finish.scuff_angles:
        draw_damage(face, finish.scuff_angles)
    image.paste(face, mask=face_mask)
    draw_hub(image, finish)
    return image


def calculate_point(radius: float, degrees: float) -> Point:
    """Angles run clockwise from the top."""
    angle = math.radians(degrees)
    return CENTER + radius * math.sin(angle), CENTER - radius * math.cos(angle)


def calculate_bounds(radius: float) -> tuple[float, float, float, float]:
    return CENTER - radius, CENTER - radius, CENTER + radius, CENTER + radius


@cache
def draw_background() -> Image.Image:
    gradient = Image.linear_gradient("L").resize((SIZE, SIZE))
    image = ImageOps.colorize(gradient, "#e9edf3", "#c3ccd9")
    shadow_mask = Image.new("L", image.size)
    ImageDraw.Draw(shadow_mask).circle((CENTER + 14, CENTER + 30), TIRE_RADIUS, fill=150)
    image.paste("#1b2230", mask=shadow_mask.filter(ImageFilter.GaussianBlur(24)))

    draw = ImageDraw.Draw(image)
    draw.ellipse(calculate_bounds(TIRE_RADIUS), fill="#1e242e", outline="#161b23", width=34)
    for degrees in range(0, 360, 4):
        groove = [
            calculate_point(TIRE_RADIUS - 28, degrees),
            calculate_point(TIRE_RADIUS - 2, degrees + 1),
        ]
        draw.line(groove, fill="#0a0d12", width=6)
    draw.ellipse(calculate_bounds(RIM_RADIUS + 48), outline="#2b333f", width=5)
    draw.ellipse(calculate_bounds(RIM_RADIUS + 12), fill="#0b0f16")
    draw_brake(draw)
    return image


def draw_brake(draw: ImageDraw.ImageDraw) -> None:
    draw.ellipse(calculate_bounds(360), fill="#39414d")
    for radius in range(210, 360, 14):
        draw.ellipse(calculate_bounds(radius), outline="#434c59", width=3)
    for degrees in range(0, 360, 20):
        for index, radius in enumerate((245, 285, 325)):
            draw.circle(calculate_point(radius, degrees + index * 4), 7, fill="#11151c")
    draw.ellipse(calculate_bounds(195), fill="#20262f")
    draw.arc(calculate_bounds(405), -35, 30, fill="#a82a26", width=115)


@cache
def draw_lighting() -> Image.Image:
    """Return the conical sheen of a metal face, as brightness values."""
    lighting = Image.new("L", (SIZE, SIZE))
    draw = ImageDraw.Draw(lighting)
    for degrees in range(0, 360, 2):
        brightness = round(145 + 55 * math.cos(math.radians(2 * (degrees + 40))))
        edge = [calculate_point(CENTER, degrees), calculate_point(CENTER, degrees + 3)]
        draw.polygon([(CENTER, CENTER), *edge], fill=brightness)
    return lighting


@cache
def draw_face_mask(design: WheelDesign) -> Image.Image:
    mask = Image.new("L", (SIZE, SIZE))
    draw = ImageDraw.Draw(mask)
    draw.ellipse(calculate_bounds(RIM_RADIUS), outline=255, width=RIM_RADIUS - BARREL_RADIUS)
    draw.ellipse(calculate_bounds(HUB_RADIUS), fill=255)
    for index in range(design.spoke_count):
        degrees = 360 * index / design.spoke_count
        for side in (-1, 1):
            start = calculate_point(HUB_RADIUS - 30, degrees + side * design.hub_spread_degrees)
            end = calculate_point(BARREL_RADIUS + 15, degrees + side * design.rim_spread_degrees)
            draw.line([start, end], fill=255, width=design.spoke_width)
    # A blur followed by a steep ramp rounds the joints and antialiases the edges.
    blurred_mask = mask.filter(ImageFilter.GaussianBlur(7))
    return blurred_mask.point([min(255, max(0, (value - 118) * 12)) for value in range(256)])


def draw_damage(face: Image.Image, scuff_angles: tuple[int, ...]) -> None:
    random = Random(1)
    draw = ImageDraw.Draw(face, "RGBA")
    for _ in range(1500):
        stain_center = calculate_point(random.uniform(0, RIM_RADIUS), random.uniform(0, 360))
        draw.circle(stain_center, random.uniform(2, 16), fill=(52, 38, 24, random.randint(15, 70)))
    for scuff_degrees in scuff_angles:
        for _ in range(130):
            radius = RIM_RADIUS - abs(random.gauss(0, 50))
            degrees = random.gauss(scuff_degrees, 9)
            end = calculate_point(radius + random.uniform(-9, 9), degrees + random.uniform(1, 5))
            color = random.choice(("#f1f0eb", "#d5d3cb", "#2e2921"))
            draw.line(
                [calculate_point(radius, degrees), end], fill=color, width=random.randint(2, 3)
            )


def draw_hub(image: Image.Image, finish: Finish) -> None:
    draw = ImageDraw.Draw(image)
    for degrees in range(36, 360, 72):
        bolt_center = calculate_point(90, degrees)
        draw.circle(bolt_center, 21, fill="#0b0f16", outline=finish.shadow, width=3)
        draw.regular_polygon((bolt_center, 12), 6, fill="#98a1ad")
    draw.ellipse(calculate_bounds(50), fill="#10151d", outline=finish.highlight, width=5)
    draw.ellipse(calculate_bounds(20), outline=finish.base, width=6)
