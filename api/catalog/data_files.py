import csv
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_data_rows(file_name: str) -> list[dict[str, str]]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as data_file:
        return list(csv.DictReader(data_file))
