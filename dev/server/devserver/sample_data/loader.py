"""Invented accounts and surveys at real dive sites, written through the API's own services."""

import json
from datetime import timedelta
from pathlib import Path
from typing import Any
from uuid import uuid4, uuid5

from django.db import transaction
from django.utils import timezone

from catalog.item_types import OTHER_ITEM_TYPE_ID
from devserver.sample_data.drawings import render_drawing
from surveys.serializers.survey import SurveySerializer
from surveys.services.photos import upload_photo
from surveys.services.upsert import upsert_survey
from users.models import User

DATA_DIRECTORY = Path(__file__).parent
SITES_BY_NAME = json.loads((DATA_DIRECTORY / "sites.json").read_bytes())
ACCOUNTS = json.loads((DATA_DIRECTORY / "accounts.json").read_bytes())

DEFAULT_FIELDS: dict[str, object] = {
    "revision": 1,
    "polygon": [],
    "transectLengthM": None,
    "transectWidthM": None,
    "areaM2": 0,
    "note": "",
    "totalWeightKg": None,
    "weightEstimated": False,
}


@transaction.atomic
def load_sample_data() -> None:
    for account in ACCOUNTS:
        owner = User.objects.create(email=account["email"], display_name=account["displayName"])
        for sample in account["surveys"]:
            _create_survey(owner, sample)


def _create_survey(owner: User, sample: dict[str, Any]) -> None:
    drawings_by_photo_id = {uuid4(): name for name in sample.get("drawings", [])}
    request = _build_request(owner, sample) | {"photoIds": list(map(str, drawings_by_photo_id))}
    values = SurveySerializer.parse_data(request)
    survey = upsert_survey(owner_id=owner.id, survey_id=uuid4(), **values)
    for photo_id, drawing_name in drawings_by_photo_id.items():
        jpeg = render_drawing(drawing_name)
        upload_photo(owner_id=owner.id, survey_id=survey.id, photo_id=photo_id, jpeg=jpeg)


def _build_request(owner: User, sample: dict[str, Any]) -> dict[str, Any]:
    logged_at = timezone.now() - timedelta(days=sample["daysAgo"])
    debris_counts = [
        {"itemTypeId": item_type_id, "count": count, "otherLabel": None}
        for item_type_id, count in sample.get("countsByItemType", {}).items()
    ] + [
        {"itemTypeId": OTHER_ITEM_TYPE_ID, "count": count, "otherLabel": label}
        for label, count in sample.get("countsByOtherLabel", {}).items()
    ]
    return {
        **DEFAULT_FIELDS,
        **SITES_BY_NAME[sample["siteName"]],
        **sample,
        "siteId": str(uuid5(owner.id, sample["siteName"])),
        "date": logged_at.date().isoformat(),
        "createdAt": logged_at.isoformat(),
        "updatedAt": logged_at.isoformat(),
        "debrisFree": not debris_counts,
        "debrisCounts": debris_counts,
        "wildlifeRecords": [
            {**record, "id": str(uuid4())} for record in sample.get("wildlifeRecords", [])
        ],
    }
