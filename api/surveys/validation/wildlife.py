from typing import Any

from catalog.selectors import find_unknown_taxon_ids
from surveys.choices import WildlifeStatus
from surveys.errors import InvalidField


def validate_wildlife_records(records: list[dict[str, Any]]) -> None:
    unknown_taxon_ids = find_unknown_taxon_ids({record["taxon_id"] for record in records} - {None})
    previous_ids = set()
    for index, record in enumerate(records):
        path = f"wildlifeRecords.{index}"
        if record["id"] in previous_ids:
            raise InvalidField(f"{path}.id", "duplicate", "An earlier record has the same id.")
        if record["taxon_id"] in unknown_taxon_ids:
            detail = f"No taxon has the id {record['taxon_id']}."
            raise InvalidField(f"{path}.taxonId", "unknown_taxon", detail)
        if record["outcome"] is not None and record["status"] != WildlifeStatus.ENTANGLED:
            detail = "outcome must be null unless status is entangled."
            raise InvalidField(f"{path}.outcome", "not_allowed", detail)
        previous_ids.add(record["id"])
