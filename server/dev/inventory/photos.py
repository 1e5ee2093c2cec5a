"""Renders sample photos from the vehicle art, and serves them as a dealer's photo host would.

Rendering SVG is slow, so each body is rendered once without its paint, which Pillow then fills in.
"""

import asyncio
import io
import re
from pathlib import Path
from threading import Condition
from typing import NamedTuple

import httpx
import resvg_py
from cachetools import cached
from PIL import Image, ImageOps

from dev.inventory.backdrops import BACKDROPS, PHOTO_SIZE
from lotlantern.vehicle import BodyStyle

ART_DIRECTORY = Path(__file__).resolve().parents[3] / "assets" / "art"
PHOTO_HOST = "photos.example"
ART_VIEW_BOX = "0 0 800 320"
ART_WIDTH = 1400
CLOSE_UP_WIDTH = 1800
PAINTS = {
    "red": "#b91c26",
    "blue": "#2457b3",
    "white": "#eef1f5",
    "silver": "#aab2bd",
    "black": "#20242c",
    "green": "#2c6152",
}
# Each pair of body and paint costs four photos, and the photos take most of the seed's time.
PAINTS_BY_BODY_STYLE: dict[BodyStyle, tuple[str, ...]] = {
    "suv": ("red", "blue", "white", "black", "green"),
    "sedan": ("red", "blue", "white", "silver"),
    "pickup": ("red", "blue", "white", "black"),
    "hatchback": ("blue", "silver", "green"),
    "minivan": ("blue", "silver", "black"),
    "coupe": ("red", "white", "black"),
}


class View(NamedTuple):
    backdrop: str
    car_width: int
    # The position of the art's top left corner in the photo.
    offset: tuple[int, int]
    is_mirrored: bool = False


VIEWS = {
    "side": View("studio", 1060, (70, 165)),
    "lot": View("lot", 1000, (100, 215), is_mirrored=True),
    "front": View("showroom", CLOSE_UP_WIDTH, (-690, -25)),
    "rear": View("dusk", CLOSE_UP_WIDTH, (90, -25)),
}


def list_photo_urls(body_style: BodyStyle, paint: str) -> list[str]:
    return [f"https://{PHOTO_HOST}/{body_style}/{paint}/{view}" for view in VIEWS]


def render_svg(content: str, view_box: str, width: int) -> Image.Image:
    svg = f'<svg xmlns="http://www.w3.org/2000/svg" viewBox="{view_box}">{content}</svg>'
    png = resvg_py.svg_to_bytes(svg_string=svg, width=width, skip_system_fonts=True)
    return Image.open(io.BytesIO(png)).convert("RGBA")


@cached({}, condition=Condition())
def render_backdrop(name: str) -> Image.Image:
    width, height = PHOTO_SIZE
    return render_svg(BACKDROPS[name], f"0 0 {width} {height}", width).convert("RGB")


@cached({}, condition=Condition())
def render_layers(body_style: str) -> tuple[Image.Image, Image.Image]:
    """Return the mask of the paint, and the art without the paint."""
    art = (ART_DIRECTORY / f"{body_style}.svg").read_text(encoding="utf-8")
    paint_path = re.findall(r'<path id="\w+-paint"[^>]*/>', art)[0]
    unpainted_art = art.replace(paint_path, re.sub(r'fill="[^"]*"', 'fill="none"', paint_path))
    details = render_svg(unpainted_art, ART_VIEW_BOX, ART_WIDTH)
    paint_mask = render_svg(paint_path, ART_VIEW_BOX, ART_WIDTH // 2).getchannel("A")
    return paint_mask.resize(details.size), details


@cached({}, condition=Condition())
def fit_layers(body_style: str, view: View) -> list[Image.Image]:
    layers = [ImageOps.contain(layer, (view.car_width,) * 2) for layer in render_layers(body_style)]
    return [ImageOps.mirror(layer) for layer in layers] if view.is_mirrored else layers


def render_photo(body_style: str, paint: str, view_name: str) -> bytes:
    view = VIEWS[view_name]
    paint_mask, details = fit_layers(body_style, view)
    photo = render_backdrop(view.backdrop).copy()
    photo.paste(PAINTS[paint], view.offset, paint_mask)
    photo.paste(details, view.offset, details)
    output = io.BytesIO()
    photo.save(output, "JPEG", quality=96)
    return output.getvalue()


async def serve_photo(request: httpx.Request) -> httpx.Response:
    _, body_style, paint, view_name = request.url.path.split("/")
    content = await asyncio.to_thread(render_photo, body_style, paint, view_name)
    return httpx.Response(200, content=content)
