from contextlib import ExitStack, closing
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import IO
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile

from django.template.loader import render_to_string

from exports.columns.debris import DEBRIS_COLUMNS
from exports.columns.occurrences import OCCURRENCE_COLUMNS
from exports.columns.surveys import NOTE_COLUMN, SURVEY_COLUMNS, SurveyColumn
from exports.csv_table import CsvTable
from exports.geojson import FeatureCollectionWriter
from exports.records import iterate_survey_records


def write_dataset_zip(output_file: IO[bytes], *, owner_id: UUID | None) -> None:
    """Write one owner's surveys or, when owner_id is None, everyone's without their notes."""
    # A ZIP takes one entry at a time, so the single pass over the surveys writes to disk first.
    with TemporaryDirectory() as directory_name, ZipFile(output_file, "w", ZIP_DEFLATED) as archive:
        directory = Path(directory_name)
        _write_data_files(directory, owner_id)
        (directory / "README.md").write_text(_render_readme(owner_id), encoding="utf-8")
        for path in sorted(directory.iterdir()):
            archive.write(path, path.name)


def _get_survey_columns(owner_id: UUID | None) -> list[SurveyColumn]:
    return SURVEY_COLUMNS if owner_id is None else [*SURVEY_COLUMNS, NOTE_COLUMN]


def _write_data_files(directory: Path, owner_id: UUID | None) -> None:
    with ExitStack() as stack:

        def open_file(name: str, encoding: str = "utf-8-sig") -> IO[str]:
            return stack.enter_context((directory / name).open("w", encoding=encoding, newline=""))

        survey_table = CsvTable(open_file("surveys.csv"), _get_survey_columns(owner_id))
        debris_table = CsvTable(open_file("debris.csv"), DEBRIS_COLUMNS)
        occurrence_table = CsvTable(open_file("occurrence.csv"), OCCURRENCE_COLUMNS)
        features = FeatureCollectionWriter(open_file("surveys.geojson", "utf-8"))
        stack.enter_context(closing(features))
        for record in iterate_survey_records(owner_id):
            properties = survey_table.write_row(record)
            features.write_feature(record.survey, properties)
            for debris_count in record.debris_counts:
                debris_table.write_row(record.survey, debris_count)
            for wildlife_record in record.wildlife_records:
                occurrence_table.write_row(record.survey, wildlife_record)


def _render_readme(owner_id: UUID | None) -> str:
    columns_by_file_name = {
        "surveys.csv": _get_survey_columns(owner_id),
        "debris.csv": DEBRIS_COLUMNS,
        "occurrence.csv": OCCURRENCE_COLUMNS,
    }
    context = {"is_personal": owner_id is not None, "columns_by_file_name": columns_by_file_name}
    return render_to_string("exports/README.txt", context)
