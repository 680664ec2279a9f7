"""Wildlife records in Darwin Core terms."""

import json
from typing import Any

from exports.csv_table import Column
from surveys.choices import WildlifeStatus
from surveys.models import Survey


def _format_dynamic_properties(_survey: Survey, row: dict[str, Any]) -> str:
    return json.dumps(
        {
            "status": row["status"],
            "outcome": row["outcome"],
            "entanglingItemTypeId": row["entangling_item_type_id"],
        }
    )


OCCURRENCE_COLUMNS: list[Column[[Survey, dict[str, Any]]]] = [
    Column(
        "occurrenceID",
        "The survey's and the record's UUID, joined by a colon.",
        lambda survey, row: f"{survey.id}:{row['id']}",
    ),
    Column("eventID", "Refers to survey_id in surveys.csv.", lambda survey, _row: survey.id),
    Column("basisOfRecord", "Always HumanObservation.", lambda _survey, _row: "HumanObservation"),
    Column("occurrenceStatus", "Always present.", lambda _survey, _row: "present"),
    Column("eventDate", "The survey's local date.", lambda survey, _row: survey.date),
    Column("countryCode", "The survey's country.", lambda survey, _row: survey.country),
    Column("locality", "The survey's site_name.", lambda survey, _row: survey.site_name),
    Column("decimalLatitude", "The survey's latitude.", lambda survey, _row: survey.latitude),
    Column("decimalLongitude", "The survey's longitude.", lambda survey, _row: survey.longitude),
    Column("geodeticDatum", "Always EPSG:4326 (WGS 84).", lambda _survey, _row: "EPSG:4326"),
    Column("minimumDepthInMeters", "Of the survey.", lambda survey, _row: survey.min_depth_m),
    Column("maximumDepthInMeters", "Of the survey.", lambda survey, _row: survey.max_depth_m),
    Column(
        "taxonID",
        "The NCBI Taxonomy id, as NCBI:txid8469; empty when the diver typed the species.",
        lambda _survey, row: f"NCBI:txid{row['taxon_id']}" if row["taxon_id"] else None,
    ),
    Column(
        "scientificName",
        "From NCBI Taxonomy; empty when the diver typed the species.",
        lambda _survey, row: row["scientific_name"],
    ),
    Column("taxonRank", "The rank of scientificName.", lambda _survey, row: row["rank"]),
    Column(
        "verbatimIdentification",
        "The name that the diver chose or typed.",
        lambda _survey, row: row["species_name"],
    ),
    Column("individualCount", "The number of animals.", lambda _survey, row: row["count"]),
    Column(
        "vitality",
        "dead, or alive for an animal recorded as entangled.",
        lambda _survey, row: "dead" if row["status"] == WildlifeStatus.DEAD else "alive",
    ),
    Column(
        "dynamicProperties",
        "JSON: status (entangled or dead), outcome (unharmed, injured or null) and "
        "entanglingItemTypeId (an item_type_id, or null).",
        _format_dynamic_properties,
    ),
]
