import cmath
import math
from collections.abc import Sequence
from dataclasses import dataclass

from PIL.ImageDraw import ImageDraw

Point = tuple[float, float]

CURVE_SEGMENT_COUNT = 16
ELLIPSE_SEGMENT_COUNT = 48


@dataclass(frozen=True)
class Canvas:
    """Draws in local coordinates. As a complex number, `basis` both rotates and scales."""

    draw: ImageDraw
    origin: complex = 0
    basis: complex = 1

    def transform(self, x: float, y: float, scale: float = 1, degrees: float = 0) -> "Canvas":
        origin = self.origin + self.basis * complex(x, y)
        return Canvas(self.draw, origin, self.basis * cmath.rect(scale, math.radians(degrees)))

    def fill_polygon(self, points: Sequence[Point], color: str) -> None:
        self.draw.polygon(self.project_points(points), color)

    def fill_ellipse(self, center: Point, radii: Point, color: str) -> None:
        self.fill_polygon(build_ellipse(center, radii), color)

    def stroke_line(self, points: Sequence[Point], color: str, width: float) -> None:
        self.draw.line(self.project_points(points), color, round(width * abs(self.basis)), "curve")

    def project_points(self, points: Sequence[Point]) -> list[Point]:
        pixels = (self.origin + self.basis * complex(*point) for point in points)
        return [(pixel.real, pixel.imag) for pixel in pixels]


def build_ellipse(center: Point, radii: Point) -> list[Point]:
    angles = (
        math.tau * index / ELLIPSE_SEGMENT_COUNT for index in range(ELLIPSE_SEGMENT_COUNT + 1)
    )
    return [
        (center[0] + radii[0] * math.cos(angle), center[1] + radii[1] * math.sin(angle))
        for angle in angles
    ]


def build_curve(*control_points: Point) -> list[Point]:
    """Sample a chain of cubic Bézier curves: a start point, then three points for each curve."""
    points = []
    for index in range(0, len(control_points) - 1, 3):
        p0, p1, p2, p3 = (complex(*point) for point in control_points[index : index + 4])
        for step in range(CURVE_SEGMENT_COUNT + 1):
            t = step / CURVE_SEGMENT_COUNT
            point = (1 - t) ** 3 * p0 + 3 * (1 - t) * t * ((1 - t) * p1 + t * p2) + t**3 * p3
            points.append((point.real, point.imag))
    return points


def mirror_points(points: Sequence[Point]) -> list[Point]:
    return [(-x, y) for x, y in points]
