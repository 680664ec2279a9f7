import csv
import json
from io import BytesIO, TextIOWrapper
from zipfile import ZipFile

from exports.archive import write_dataset_zip


def export_archive(owner_id=None):
    output_file = BytesIO()
    write_dataset_zip(output_file, owner_id=owner_id)
    return ZipFile(output_file)


def read_rows(archive, file_name):
    with TextIOWrapper(archive.open(file_name), encoding="utf-8-sig", newline="") as file:
        return list(csv.DictReader(file))


def read_features(archive):
    return json.loads(archive.read("surveys.geojson").decode())["features"]
