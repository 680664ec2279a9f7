from operator import attrgetter

from exports.csv_table import Column
from exports.records import SurveyRecord

SurveyColumn = Column[[SurveyRecord]]


def _build_field_column(field_name: str, description: str) -> SurveyColumn:
    return Column(field_name, description, attrgetter(f"survey.{field_name}"))


def _get_weight_kg(record: SurveyRecord) -> float | None:
    return 0 if record.survey.debris_free else record.survey.total_weight_kg


def _is_weight_estimated(record: SurveyRecord) -> bool:
    return record.survey.total_weight_kg is not None and record.survey.weight_estimated


SURVEY_COLUMNS: list[SurveyColumn] = [
    Column("survey_id", "The survey's UUID.", lambda record: str(record.survey.id)),
    Column(
        "site_id",
        "A UUID shared by one diver's repeat surveys of a site.",
        lambda record: str(record.survey.site_id),
    ),
    _build_field_column("site_name", "The site's name, as the diver typed it."),
    _build_field_column("country", "ISO 3166-1 alpha-2 code. NA is Namibia, not a missing value."),
    _build_field_column("environment", "reef, sand, rock, seagrass, wreck or other."),
    _build_field_column("latitude", "Decimal degrees, WGS 84. A polygon's is its centroid's."),
    _build_field_column("longitude", "Decimal degrees, WGS 84."),
    _build_field_column("geometry_type", "How the area was found: polygon, transect or manual."),
    _build_field_column("transect_length_m", "Metres; empty unless the survey is a transect."),
    _build_field_column("transect_width_m", "Metres; empty unless the survey is a transect."),
    _build_field_column("area_m2", "The area surveyed, in whole square metres."),
    Column("date", "Local date, YYYY-MM-DD.", lambda record: record.survey.date.isoformat()),
    Column(
        "start_time",
        "Local time, HH:MM.",
        lambda record: record.survey.start_time.isoformat("minutes"),
    ),
    _build_field_column("duration_min", "The dive's time underwater, in minutes."),
    _build_field_column("participants", "The number of divers."),
    Column(
        "effort_diver_min",
        "duration_min multiplied by participants.",
        lambda record: record.survey.duration_min * record.survey.participants,
    ),
    _build_field_column("min_depth_m", "The shallowest depth surveyed, in metres."),
    _build_field_column("max_depth_m", "The greatest depth surveyed, in metres."),
    _build_field_column("debris_free", "true when the divers searched and found no debris."),
    Column("item_count", "Items removed; 0 when debris-free.", lambda record: record.item_count),
    Column(
        "items_per_100_m2",
        "100 multiplied by item_count, divided by area_m2, to six decimals.",
        lambda record: round(100 * record.item_count / record.survey.area_m2, 6),
    ),
    Column("weight_kg", "Kilograms; 0 when debris-free, empty when not given.", _get_weight_kg),
    Column("weight_estimated", "true when weight_kg is an estimate.", _is_weight_estimated),
    Column(
        "wildlife_record_count",
        "The survey's rows in occurrence.csv.",
        lambda record: len(record.wildlife_records),
    ),
]

NOTE_COLUMN = _build_field_column("note", "The diver's note. Only in a diver's own export.")
