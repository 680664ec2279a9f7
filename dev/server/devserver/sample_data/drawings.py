"""Underwater drawings that serve as the sample surveys' photos."""

import math
from functools import cache
from io import BytesIO
from random import Random

from PIL import Image, ImageDraw, ImageOps

from devserver.sample_data import figures
from devserver.sample_data.canvas import Canvas, build_ellipse

WIDTH_PX = 1024
HEIGHT_PX = 768
# Pillow does not antialias shapes, so they are drawn larger and then reduced.
SUPERSAMPLING_FACTOR = 2
CORAL_COLORS = ["#ff8a73", "#f7b955", "#d987d4", "#ff6f91"]


@cache
def render_drawing(name: str) -> bytes:
    surface_color, depth_color, draw_subject = SCENES[name]
    random = Random(name)
    gradient = ImageOps.colorize(Image.linear_gradient("L"), surface_color, depth_color)
    size = (WIDTH_PX * SUPERSAMPLING_FACTOR, HEIGHT_PX * SUPERSAMPLING_FACTOR)
    image = gradient.resize(size, Image.Resampling.NEAREST)
    canvas = Canvas(ImageDraw.Draw(image, "RGBA"), basis=SUPERSAMPLING_FACTOR)
    _draw_background(canvas, random)
    draw_subject(canvas, random)
    _draw_foreground(canvas, random)
    output = BytesIO()
    image.reduce(SUPERSAMPLING_FACTOR).save(output, "JPEG", quality=88)
    return output.getvalue()


def _draw_seabed(canvas: Canvas, random: Random, y: float, amplitude: float, color: str) -> None:
    phase = random.uniform(0, math.tau)
    outline = [
        (x, y + amplitude * (math.sin(x / 170 + phase) + math.sin(x / 61 - phase) / 3))
        for x in range(0, WIDTH_PX + 1, 8)
    ]
    canvas.fill_polygon([*outline, (WIDTH_PX, HEIGHT_PX), (0, HEIGHT_PX)], color)


def _draw_background(canvas: Canvas, random: Random) -> None:
    for x in (380, 580, 760, 930):
        width = random.uniform(40, 100)
        ray = [(x, 0), (x + width, 0), (1.4 * x - 420 + 2 * width, 700), (1.4 * x - 420, 700)]
        canvas.fill_polygon(ray, "#ffffff12")
    _draw_seabed(canvas, random, 490, 42, "#0b3f6e38")
    _draw_seabed(canvas, random, 555, 26, "#0b3f6e58")
    _draw_seabed(canvas, random, 615, 10, "#a5c4bb")
    for _ in range(14):
        radius = random.uniform(3, 13)
        bubble = build_ellipse((random.gauss(860, 36), random.uniform(30, 400)), (radius, radius))
        canvas.fill_polygon(bubble, "#ffffff38")


def _draw_foreground(canvas: Canvas, random: Random) -> None:
    _draw_seabed(canvas, random, 700, 9, "#d5d9bd")
    for _ in range(40):
        center = (random.uniform(0, WIDTH_PX), random.uniform(718, HEIGHT_PX))
        canvas.fill_ellipse(center, (random.uniform(3, 8), 2.5), "#8fa59a70")
    for x in (30, 990):
        figures.draw_seagrass(canvas.transform(x, 775, 1.9), random)
    for x, color in zip((150, 880), random.sample(CORAL_COLORS, 2), strict=True):
        figures.draw_coral(canvas.transform(x, 745, 1.25), random, color)
        canvas.fill_ellipse((x, 760), (62, 26), "#4f7486")


def _draw_school(canvas: Canvas, random: Random, color: str) -> None:
    for x, y in [(0, 0), (-85, -48), (-100, 42), (-185, -5), (-200, -88), (-275, 48)]:
        fish_canvas = canvas.transform(x, y, random.uniform(0.7, 1), random.uniform(-8, 8))
        figures.draw_fish(fish_canvas, color)


def _draw_turtle_scene(canvas: Canvas, random: Random) -> None:
    _draw_school(canvas.transform(230, 130, 0.55, -10), random, "#bfe9ff")
    figures.draw_turtle(canvas.transform(510, 340, 2.9, 42))


def _draw_reef_scene(canvas: Canvas, random: Random) -> None:
    for x, color in zip((310, 450, 590, 730), CORAL_COLORS, strict=True):
        figures.draw_coral(canvas.transform(x, 720, random.uniform(1.4, 2.1)), random, color)
    _draw_school(canvas.transform(700, 220, 1.4, -8), random, "#ffd23f")


def _draw_bottle_scene(canvas: Canvas, random: Random) -> None:
    _draw_school(canvas.transform(600, 190, 0.85, 6), random, "#ff9f5a")
    figures.draw_bottle(canvas.transform(410, 585, 2.3, -22), "#1d7a4f")
    figures.draw_bottle(canvas.transform(600, 640, 1.7, 38), "#9a5a22")
    figures.draw_can(canvas.transform(745, 675, 1.3, 72))


def _draw_tyre_scene(canvas: Canvas, random: Random) -> None:
    _draw_school(canvas.transform(560, 190, 0.9, -12), random, "#ffd23f")
    figures.draw_tyre(canvas.transform(500, 560, 1.9))
    figures.draw_fish(canvas.transform(505, 550, 1.5, -6), "#ff7f45")
    figures.draw_can(canvas.transform(745, 680, 1.1, -64))


def _draw_net_scene(canvas: Canvas, random: Random) -> None:
    _draw_school(canvas.transform(250, 200, 0.65, 8), random, "#bfe9ff")
    figures.draw_coral(canvas.transform(520, 720, 2.3), random, "#ff8a73")
    figures.draw_net(canvas.transform(520, 440, 1.2))


SCENES = {
    "turtle": ("#3cc3f2", "#0a4a8a", _draw_turtle_scene),
    "reef": ("#3fd6dc", "#0a5c9e", _draw_reef_scene),
    "bottles": ("#63d5d0", "#12678f", _draw_bottle_scene),
    "tyre": ("#58c4ee", "#1670a8", _draw_tyre_scene),
    "net": ("#1690e0", "#0a2a52", _draw_net_scene),
}
