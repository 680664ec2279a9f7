import json

import pytest

from catalog.tests.factories import TaxonFactory
from exports.tests.helpers import export_archive, read_rows
from surveys.tests.factories import (
    DEBRIS_FREE_FIELDS,
    build_debris_count,
    build_wildlife_record,
    create_survey,
)


def test_survey_row_has_position_effort_and_density(user):
    create_survey(user, weightEstimated=True)

    [row] = read_rows(export_archive(), "surveys.csv")

    expected_cells = {
        "site_id": "5f0c8a52-6f0e-4a57-9d56-0f6f3f1c2b7a",
        "latitude": "12.0834",
        "longitude": "-68.2837",
        "start_time": "09:30",
        "area_m2": "200",
        "effort_diver_min": "90",
        "items_per_100_m2": "1.5",
        "weight_estimated": "true",
    }
    assert row.items() >= expected_cells.items()


def test_debris_free_survey_is_a_row_of_zeros(user):
    create_survey(user, **DEBRIS_FREE_FIELDS)

    [row] = read_rows(export_archive(), "surveys.csv")

    assert [float(row[name]) for name in ("item_count", "items_per_100_m2", "weight_kg")] == [0] * 3


def test_missing_weight_is_an_empty_cell(user):
    create_survey(user, totalWeightKg=None)

    assert read_rows(export_archive(), "surveys.csv")[0]["weight_kg"] == ""


def test_debris_row_has_its_joint_list_code(user):
    survey = create_survey(user)

    assert read_rows(export_archive(), "debris.csv") == [
        {
            "survey_id": str(survey.id),
            "item_type_id": "fishing_line",
            "item_label": "Fishing line",
            "material": "fishing_gear",
            "joint_list_code": "J59",
            "other_label": "",
            "count": "3",
        }
    ]


def test_occurrence_row_uses_darwin_core_terms(user):
    record = build_wildlife_record(taxonId=TaxonFactory().id, count=2)
    survey = create_survey(user, wildlifeRecords=[record])

    [row] = read_rows(export_archive(), "occurrence.csv")

    expected_cells = {
        "occurrenceID": f"{survey.id}:{record['id']}",
        "eventID": str(survey.id),
        "decimalLongitude": "-68.2837",
        "taxonID": "NCBI:txid8469",
        "scientificName": "Chelonia mydas",
        "individualCount": "2",
        "vitality": "alive",
    }
    assert row.items() >= expected_cells.items()


def test_occurrence_row_keeps_the_entanglement_in_dynamic_properties(user):
    create_survey(user, wildlifeRecords=[build_wildlife_record(status="dead", outcome=None)])

    [row] = read_rows(export_archive(), "occurrence.csv")

    assert json.loads(row["dynamicProperties"]) == {
        "status": "dead",
        "outcome": None,
        "entanglingItemTypeId": "fishing_line",
    }


def test_typed_species_has_no_scientific_name(user):
    create_survey(user, wildlifeRecords=[build_wildlife_record(speciesName="Small red crab")])

    [row] = read_rows(export_archive(), "occurrence.csv")

    assert (row["scientificName"], row["verbatimIdentification"]) == ("", "Small red crab")


@pytest.mark.parametrize("text", ["=1+1", "+1", "-30 m wall", "@reef"])
def test_text_with_a_formula_prefix_is_escaped(user, text):
    create_survey(
        user,
        siteName=text,
        note=text,
        debrisCounts=[build_debris_count("other_item", 1, text)],
        wildlifeRecords=[build_wildlife_record(speciesName=text)],
    )

    archive = export_archive(user.id)

    assert {
        read_rows(archive, "surveys.csv")[0]["site_name"],
        read_rows(archive, "surveys.csv")[0]["note"],
        read_rows(archive, "debris.csv")[0]["other_label"],
        read_rows(archive, "occurrence.csv")[0]["locality"],
        read_rows(archive, "occurrence.csv")[0]["verbatimIdentification"],
    } == {f"'{text}"}


def test_quotes_commas_newlines_and_unicode_are_preserved(user):
    note = 'Ċirkewwa, "เกาะเต่า"\n🐢'
    create_survey(user, note=note)

    assert read_rows(export_archive(user.id), "surveys.csv")[0]["note"] == note
