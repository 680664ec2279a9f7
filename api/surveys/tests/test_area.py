import math

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from core.tests.helpers import get_errors
from surveys.geometry import build_ring, calculate_ring_area_m2, is_self_intersecting
from surveys.tests.helpers import get_case_name, put_survey, read_case_file

AREA_CASES = read_case_file("area.json")
METRES_PER_DEGREE = 111_195.08

seeded = settings(derandomize=True, deadline=None)
latitudes = st.floats(-80, 80)
longitudes = st.floats(-180, 180) | st.sampled_from([-180, 179.9999, 180])
radii_m = st.floats(2, 500)
vertex_counts = st.integers(4, 200)


def build_regular_polygon(latitude, longitude, radius_m, vertex_count):
    latitude_radius = radius_m / METRES_PER_DEGREE
    longitude_radius = latitude_radius / math.cos(math.radians(latitude))
    angles = [math.tau * index / vertex_count for index in range(vertex_count)]
    return [
        {
            "lat": latitude + latitude_radius * math.sin(angle),
            "lng": math.remainder(longitude + longitude_radius * math.cos(angle), 360),
        }
        for angle in angles
    ]


polygons = st.builds(build_regular_polygon, latitudes, longitudes, radii_m, vertex_counts)


def get_area_or_error_code(response):
    return response.json()["areaM2"] if response.status_code == 200 else get_errors(response)[0][1]


@pytest.mark.parametrize("case", AREA_CASES["polygons"], ids=get_case_name)
def test_polygon_case(user_client, case):
    response = put_survey(user_client, geometryType="polygon", polygon=case["points"])

    assert get_area_or_error_code(response) == (case["error"] or case["areaM2"])


@pytest.mark.parametrize("case", AREA_CASES["transects"], ids=get_case_name)
def test_transect_case(user_client, case):
    response = put_survey(
        user_client, transectLengthM=case["lengthM"], transectWidthM=case["widthM"]
    )

    assert get_area_or_error_code(response) == (case["error"] or case["areaM2"])


@seeded
@given(latitudes, longitudes, radii_m, vertex_counts)
def test_regular_polygon_area_matches_plane_geometry(latitude, longitude, radius_m, vertex_count):
    ring = build_ring(build_regular_polygon(latitude, longitude, radius_m, vertex_count))

    expected_area_m2 = vertex_count * radius_m**2 * math.sin(math.tau / vertex_count) / 2
    assert calculate_ring_area_m2(ring) == pytest.approx(expected_area_m2, rel=1e-5)


@seeded
@given(polygons)
def test_area_is_independent_of_winding(points):
    reversed_area_m2 = calculate_ring_area_m2(build_ring(points[::-1]))

    assert reversed_area_m2 == pytest.approx(calculate_ring_area_m2(build_ring(points)))


@seeded
@given(polygons, st.integers(1, 3))
def test_area_is_independent_of_the_first_point(points, start_index):
    rotated_area_m2 = calculate_ring_area_m2(
        build_ring(points[start_index:] + points[:start_index])
    )

    assert rotated_area_m2 == pytest.approx(calculate_ring_area_m2(build_ring(points)))


@seeded
@given(polygons)
def test_convex_polygon_is_not_self_intersecting(points):
    assert not is_self_intersecting(build_ring(points))


@seeded
@given(polygons)
def test_swapping_adjacent_points_makes_a_convex_polygon_self_intersecting(points):
    assert is_self_intersecting(build_ring([points[1], points[0], *points[2:]]))
