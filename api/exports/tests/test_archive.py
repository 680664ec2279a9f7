import tracemalloc
from copy import copy
from unittest.mock import Mock
from uuid import uuid4
from zipfile import ZipFile

import pytest
from django.core.management import CommandError, call_command

from exports.tests.helpers import export_archive, read_features, read_rows
from surveys.models import Survey
from surveys.tests.factories import (
    DEBRIS_FREE_FIELDS,
    build_debris_count,
    build_wildlife_record,
    create_id,
    create_survey,
    create_survey_with_photo,
)


def run_export_command(directory):
    call_command("export_dataset", directory / "dataset.zip")
    return ZipFile(directory / "dataset.zip")


def create_copies(survey, change_numbers):
    copies = [copy(survey) for _ in change_numbers]
    for survey_copy, change_number in zip(copies, change_numbers, strict=True):
        survey_copy.id, survey_copy.change_number = uuid4(), change_number
    Survey.objects.bulk_create(copies)


def measure_peak_export_bytes(directory):
    tracemalloc.start()
    try:
        run_export_command(directory)
        return tracemalloc.get_traced_memory()[1]
    finally:
        tracemalloc.stop()


def test_archive_holds_five_files_and_no_photo(user):
    create_survey_with_photo(user)

    assert export_archive().namelist() == [
        "README.md",
        "debris.csv",
        "occurrence.csv",
        "surveys.csv",
        "surveys.geojson",
    ]


def test_empty_dataset_gives_readable_files(db):
    archive = export_archive()

    assert (read_rows(archive, "surveys.csv"), read_features(archive)) == ([], [])


def test_sums_agree_across_the_files(user, other_user, tmp_path):
    create_survey(
        user, debrisCounts=[build_debris_count("straw", 37), build_debris_count("tyre", 2)]
    )
    create_survey(user, **DEBRIS_FREE_FIELDS)
    create_survey(other_user, totalWeightKg=4.25)

    archive = run_export_command(tmp_path)

    assert sum(int(row["item_count"]) for row in read_rows(archive, "surveys.csv")) == 42
    assert sum(int(row["count"]) for row in read_rows(archive, "debris.csv")) == 42
    assert sum(feature["properties"]["item_count"] for feature in read_features(archive)) == 42
    assert sum(float(row["weight_kg"]) for row in read_rows(archive, "surveys.csv")) == 5.75


def test_survey_with_a_missing_photo_is_excluded(user):
    create_survey(user, photoIds=[create_id()])

    assert read_rows(export_archive(), "surveys.csv") == []


def test_personal_export_excludes_other_owners(user, other_user):
    survey = create_survey(user)
    create_survey(other_user)

    rows = read_rows(export_archive(user.id), "surveys.csv")

    assert [row["survey_id"] for row in rows] == [str(survey.id)]


def test_operator_export_holds_no_identity_or_note(user, tmp_path):
    create_survey(user, note="Dived with my sister", wildlifeRecords=[build_wildlife_record()])

    archive = run_export_command(tmp_path)

    content = b"".join(archive.read(name) for name in archive.namelist()).decode()
    private_values = [str(user.id), user.email, user.display_name, "Dived with my sister"]
    assert [value for value in private_values if value in content] == []


@pytest.mark.parametrize("file_name", ["surveys.csv", "debris.csv", "occurrence.csv"])
def test_readme_defines_every_column(user, file_name):
    create_survey(user, wildlifeRecords=[build_wildlife_record()])

    archive = export_archive(user.id)

    readme = archive.read("README.md").decode()
    assert [name for name in read_rows(archive, file_name)[0] if f"| {name} |" not in readme] == []


def test_peak_memory_is_flat_at_five_times_the_surveys(user, tmp_path, monkeypatch):
    monkeypatch.setattr("exports.records.CHUNK_SIZE", 50)
    survey = create_survey(user)
    run_export_command(tmp_path)
    create_copies(survey, range(2, 201))
    peak_bytes_at_200 = measure_peak_export_bytes(tmp_path)

    create_copies(survey, range(201, 1001))

    assert measure_peak_export_bytes(tmp_path) < 1.2 * peak_bytes_at_200


def test_export_is_one_query(user, django_assert_num_queries):
    for _ in range(3):
        create_survey(user, wildlifeRecords=[build_wildlife_record()])

    with django_assert_num_queries(1):
        export_archive()


def test_command_names_an_unwritable_path(db, tmp_path):
    with pytest.raises(CommandError, match=r"Cannot write .*dataset\.zip: No such file"):
        run_export_command(tmp_path / "missing")


def test_failed_command_keeps_the_previous_export(tmp_path, monkeypatch):
    (tmp_path / "dataset.zip").write_bytes(b"previous")
    monkeypatch.setattr(
        "exports.management.commands.export_dataset.write_dataset_zip", Mock(side_effect=OSError)
    )

    with pytest.raises(CommandError):
        run_export_command(tmp_path)

    assert [path.read_bytes() for path in tmp_path.iterdir()] == [b"previous"]
