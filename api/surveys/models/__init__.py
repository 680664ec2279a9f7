from surveys.models.children import DebrisCount, Photo, WildlifeRecord
from surveys.models.survey import Survey, Tombstone
from surveys.models.totals import GlobalTotals, UserTotals

__all__ = [
    "DebrisCount",
    "GlobalTotals",
    "Photo",
    "Survey",
    "Tombstone",
    "UserTotals",
    "WildlifeRecord",
]
