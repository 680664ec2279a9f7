from datetime import date, timedelta
from typing import Any

from django.utils import timezone

from surveys import limits
from surveys.errors import InvalidField

# A date is local to its site, so it is accepted when it is valid in any time zone.
MIN_UTC_OFFSET = timedelta(hours=-12)
MAX_UTC_OFFSET = timedelta(hours=14)


def validate_dive(values: dict[str, Any]) -> None:
    now = timezone.now()
    max_date = (now + MAX_UTC_OFFSET).date()
    min_date = _subtract_years((now + MIN_UTC_OFFSET).date(), limits.MAX_AGE_YEARS)
    if values["date"] > max_date:
        raise InvalidField("date", "date_in_future", f"date must not be after {max_date}.")
    if values["date"] < min_date:
        raise InvalidField("date", "date_too_old", f"date must not be before {min_date}.")
    if values["min_depth_m"] > values["max_depth_m"]:
        raise InvalidField("minDepthM", "depth_order", "minDepthM must not exceed maxDepthM.")


def _subtract_years(start_date: date, year_count: int) -> date:
    is_leap_day = (start_date.month, start_date.day) == (2, 29)
    return date(
        start_date.year - year_count, start_date.month, 28 if is_leap_day else start_date.day
    )
