from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from surveys.photo_files import save_photo_files
from surveys.tasks import purge_orphaned_files
from surveys.tests.factories import create_survey_with_photo, list_stored_files

pytestmark = pytest.mark.django_db


def count_files_after_purge(*, hours_later):
    with time_machine.travel(timedelta(hours=hours_later)):
        purge_orphaned_files()
    return len(list_stored_files())


def test_purge_deletes_an_orphan_older_than_24_hours():
    save_photo_files(uuid4(), jpeg=b"full", thumbnail=b"thumbnail")

    assert count_files_after_purge(hours_later=25) == 0


def test_purge_keeps_a_recent_orphan():
    save_photo_files(uuid4(), jpeg=b"full", thumbnail=b"thumbnail")

    assert count_files_after_purge(hours_later=23) == 2


def test_purge_keeps_the_files_of_a_photo(user):
    create_survey_with_photo(user)

    assert count_files_after_purge(hours_later=25) == 2


def test_purge_keeps_a_file_with_an_unknown_name():
    default_storage.save("photos/ab/notes.txt", ContentFile(b"text"))

    assert count_files_after_purge(hours_later=25) == 1


def test_purge_succeeds_before_the_first_upload():
    assert count_files_after_purge(hours_later=0) == 0
