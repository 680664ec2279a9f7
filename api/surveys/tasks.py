from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.core.files.storage import default_storage
from django.utils import timezone

from surveys import events, photo_files
from surveys.models import Photo
from surveys.selectors.totals import get_global_totals
from surveys.serializers.totals import GlobalTotalsSerializer

# An upload saves its files before it commits the row that refers to them.
MIN_ORPHAN_AGE = timedelta(hours=24)


@shared_task
def broadcast_totals_change() -> None:
    # Released before the read, so that a later commit schedules another broadcast.
    events.release_broadcast(events.TOTALS_GROUP)
    totals = GlobalTotalsSerializer(get_global_totals()).data
    events.send_event(events.TOTALS_GROUP, {"type": "totalsChanged", "globalTotals": totals})


@shared_task
def broadcast_surveys_change(owner_group: str) -> None:
    events.release_broadcast(owner_group)
    events.send_event(owner_group, {"type": "surveysChanged"})


@shared_task(autoretry_for=(OSError,), retry_backoff=True)
def delete_photos(remote_ids: list[str]) -> None:
    for remote_id in remote_ids:
        photo_files.delete_photo_files(UUID(remote_id))


@shared_task
def purge_orphaned_files() -> None:
    """Delete the files that an interrupted upload or a lost delete_photos task left behind."""
    cutoff = timezone.now() - MIN_ORPHAN_AGE
    for remote_ids_by_path in photo_files.list_photo_directories():
        photos = Photo.objects.filter(remote_id__in=remote_ids_by_path.values())
        referenced_ids = set(photos.values_list("remote_id", flat=True))
        for path, remote_id in remote_ids_by_path.items():
            if remote_id not in referenced_ids and default_storage.get_modified_time(path) < cutoff:
                default_storage.delete(path)
