import csv
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from typing import IO, Generic, ParamSpec

RowSource = ParamSpec("RowSource")

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


@dataclass(frozen=True)
class Column(Generic[RowSource]):
    name: str
    description: str
    get_value: Callable[RowSource, object]


class CsvTable(Generic[RowSource]):
    def __init__(self, file: IO[str], columns: Sequence[Column[RowSource]]) -> None:
        self.columns = columns
        self.writer = csv.writer(file)
        self.write_values(column.name for column in columns)

    def write_row(self, *args: RowSource.args, **kwargs: RowSource.kwargs) -> dict[str, object]:
        """Write each column's value for the arguments, and return the unescaped values by name."""
        row = {column.name: column.get_value(*args, **kwargs) for column in self.columns}
        self.write_values(row.values())
        return row

    def write_values(self, values: Iterable[object]) -> None:
        self.writer.writerow(map(_format_cell, values))


def _format_cell(value: object) -> object:
    # The apostrophe stops a spreadsheet from evaluating text. Numbers are never strings here.
    if isinstance(value, str) and value.startswith(FORMULA_PREFIXES):
        return f"'{value}"
    if isinstance(value, bool):
        return "true" if value else "false"
    return value
