import pytest
from shapely.geometry import shape

from exports.tests.helpers import export_archive, read_features
from surveys.tests.factories import create_survey


def export_rectangle(owner, first_longitude, second_longitude):
    polygon = [
        {"lat": -16.801, "lng": first_longitude},
        {"lat": -16.801, "lng": second_longitude},
        {"lat": -16.8, "lng": second_longitude},
        {"lat": -16.8, "lng": first_longitude},
    ]
    create_survey(owner, geometryType="polygon", polygon=polygon)
    [feature] = read_features(export_archive())
    return shape(feature["geometry"])


def test_transect_is_a_point_with_longitude_first(user):
    create_survey(user)

    [feature] = read_features(export_archive())

    assert feature["geometry"] == {"type": "Point", "coordinates": [-68.2837, 12.0834]}


@pytest.mark.parametrize("longitudes", [(178.4, 178.401), (178.401, 178.4)])
def test_polygon_of_either_winding_is_counterclockwise(user, longitudes):
    assert export_rectangle(user, *longitudes).exterior.is_ccw


@pytest.mark.parametrize("longitudes", [(179.999, -179.998), (-179.998, 179.999)])
def test_polygon_is_cut_at_the_antimeridian(user, longitudes):
    geometry = export_rectangle(user, *longitudes)

    assert sorted(part.bounds for part in geometry.geoms) == [
        pytest.approx((-180, -16.801, -179.998, -16.8), abs=1e-9),
        pytest.approx((179.999, -16.801, 180, -16.8), abs=1e-9),
    ]
    assert all(part.exterior.is_ccw for part in geometry.geoms)


def test_polygon_that_only_touches_the_antimeridian_has_one_part(user):
    [part] = export_rectangle(user, 180, -179.999).geoms

    assert part.bounds == pytest.approx((-180, -16.801, -179.999, -16.8), abs=1e-9)


def test_properties_are_not_escaped_for_spreadsheets(user):
    create_survey(user, siteName="-30 m wall")

    assert read_features(export_archive())[0]["properties"]["site_name"] == "-30 m wall"
