"""The animals, plants and debris of the sample photos, each drawn around its own origin."""

from random import Random

from devserver.sample_data.canvas import Canvas, Point, build_curve, build_ellipse, mirror_points

TURTLE_LIMBS = [
    build_curve((18, -30), (44, -58), (82, -40), (96, 2), (72, -16), (50, -18), (28, -8)),
    build_curve((16, 36), (34, 38), (42, 54), (36, 72), (24, 64), (14, 56), (10, 46)),
    build_curve((-11, -38), (-20, -62), (-10, -80), (0, -80), (10, -80), (20, -62), (11, -38)),
]
TURTLE_SHELL_LINES: list[list[Point]] = [
    [(0, -30), (9, -30), (15, -16), (9, -2), (14, 12), (7, 27), (0, 27)],
    [(0, -2), (9, -2)],
    [(9, -30), (16, -41)],
    [(15, -16), (34, -18)],
    [(14, 12), (31, 16)],
    [(7, 27), (16, 43)],
]


def draw_turtle(canvas: Canvas) -> None:
    for limb in TURTLE_LIMBS:
        canvas.fill_polygon(limb, "#b5e0b0")
        canvas.fill_polygon(mirror_points(limb), "#b5e0b0")
    shell = build_curve((0, -44), (46, -44), (48, 24), (0, 58), (-48, 24), (-46, -44), (0, -44))
    canvas.fill_polygon(shell, "#2f6f52")
    for line in TURTLE_SHELL_LINES:
        canvas.stroke_line(line, "#b5e0b0", 1.6)
        canvas.stroke_line(mirror_points(line), "#b5e0b0", 1.6)
    for x in (-8, 8):
        canvas.fill_ellipse((x, -67), (1.8, 2.6), "#12352b")


def draw_fish(canvas: Canvas, color: str) -> None:
    canvas.fill_polygon([(-20, 0), (-42, -15), (-36, 0), (-42, 15)], color)
    body = build_curve((-27, 0), (-8, -26), (20, -22), (32, 0), (20, 20), (-8, 24), (-27, 0))
    canvas.fill_polygon(body, color)
    canvas.fill_ellipse((6, -1), (3, 16), "#ffffffb0")
    canvas.fill_ellipse((20, -4), (2.4, 2.4), "#0b2f52")


def draw_coral(canvas: Canvas, random: Random, color: str, depth: int = 4) -> None:
    canvas.stroke_line([(0, 0), (0, -50)], color, 17)
    canvas.fill_ellipse((0, -50), (8.5, 8.5), color)
    if depth > 0:
        for degrees in (-29, 27):
            scale = random.uniform(0.68, 0.84)
            branch = canvas.transform(0, -50, scale, degrees + random.uniform(-9, 9))
            draw_coral(branch, random, color, depth - 1)


def draw_seagrass(canvas: Canvas, random: Random) -> None:
    blade = build_curve((-5, 0), (-28, -60), (18, -100), (0, -170), (34, -100), (-10, -60), (6, 0))
    for x in range(-30, 31, 12):
        blade_canvas = canvas.transform(x, 0, random.uniform(0.6, 1.1), x / 3)
        blade_canvas.fill_polygon(blade, random.choice(["#1f9d7a", "#35b88a", "#17806c"]))


def draw_bottle(canvas: Canvas, color: str) -> None:
    side = [*build_curve((8, -88), (8, -44), (25, -56), (25, -24)), (25, 64), (19, 70)]
    canvas.fill_polygon(side + mirror_points(side)[::-1], color)
    canvas.stroke_line([(-25, 18), (25, 18)], "#f3ecd6", 42)
    canvas.stroke_line([(-10, -89), (10, -89)], "#f2b134", 10)
    canvas.stroke_line([(-16, -26), (-16, 58)], "#ffffff60", 5)


def draw_can(canvas: Canvas) -> None:
    canvas.stroke_line([(0, -44), (0, 44)], "#cfd9e2", 42)
    canvas.stroke_line([(0, -38), (0, 38)], "#d9483b", 48)
    canvas.fill_ellipse((0, 0), (13, 20), "#fbe9dc")


def draw_tyre(canvas: Canvas) -> None:
    for degrees in range(0, 360, 12):
        canvas.transform(0, 0, 1, degrees).stroke_line([(90, 0), (105, 0)], "#16242f", 14)
    canvas.fill_polygon(_build_annulus(52, 100), "#1d2f3d")
    canvas.fill_polygon(_build_annulus(68, 73), "#3a5468")


def draw_net(canvas: Canvas) -> None:
    top_edge = build_curve((-170, -200), (-60, -120), (70, -130), (190, -230))
    bottom_edge = build_curve((-250, 170), (-90, 220), (40, 150), (170, 190))
    strands = [
        build_curve(top, (top[0] + 70, -40), (bottom[0] + 60, 70), bottom)
        for top, bottom in zip(top_edge, bottom_edge, strict=True)
    ]
    for strand in [*strands, *zip(*strands, strict=True)]:
        canvas.stroke_line(strand, "#bdf2dc", 1.8)
    canvas.stroke_line(top_edge, "#f3ecd6", 5)
    for float_center in top_edge[::4]:
        canvas.fill_ellipse(float_center, (17, 14), "#f47b35")


def _build_annulus(inner_radius: float, outer_radius: float) -> list[Point]:
    inner_ring = build_ellipse((0, 0), (inner_radius, inner_radius))
    return build_ellipse((0, 0), (outer_radius, outer_radius)) + inner_ring[::-1]
