from django.db import models
from django_countries.data import COUNTRIES

COUNTRY_CODES = sorted(COUNTRIES)


class Environment(models.TextChoices):
    REEF = "reef"
    SAND = "sand"
    ROCK = "rock"
    SEAGRASS = "seagrass"
    WRECK = "wreck"
    OTHER = "other"


class GeometryType(models.TextChoices):
    POLYGON = "polygon"
    TRANSECT = "transect"
    MANUAL = "manual"


class WildlifeStatus(models.TextChoices):
    ENTANGLED = "entangled"
    DEAD = "dead"


class WildlifeOutcome(models.TextChoices):
    UNHARMED = "unharmed"
    INJURED = "injured"


class PhotoSize(models.TextChoices):
    FULL = "full"
    THUMBNAIL = "thumbnail"
