"""Photo files in the default storage: photos/<first two hex digits>/<remote id>.<size>.jpg."""

import re
from collections.abc import Iterator
from uuid import UUID

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from surveys.choices import PhotoSize

ROOT_DIRECTORY = "photos"
FILE_NAME_PATTERN = re.compile(r"(?P<remote_id>(?:[0-9a-f]-?){32})\.\w+\.jpg")


def get_photo_path(remote_id: UUID, size: PhotoSize) -> str:
    return f"{ROOT_DIRECTORY}/{remote_id.hex[:2]}/{remote_id}.{size}.jpg"


def save_photo_files(remote_id: UUID, *, jpeg: bytes, thumbnail: bytes) -> None:
    default_storage.save(get_photo_path(remote_id, PhotoSize.FULL), ContentFile(jpeg))
    default_storage.save(get_photo_path(remote_id, PhotoSize.THUMBNAIL), ContentFile(thumbnail))


def delete_photo_files(remote_id: UUID) -> None:
    for size in PhotoSize:
        default_storage.delete(get_photo_path(remote_id, size))


def list_photo_directories() -> Iterator[dict[str, UUID]]:
    """Yield, for one directory at a time, the remote id of each photo file by its path."""
    try:
        directory_names, _file_names = default_storage.listdir(ROOT_DIRECTORY)
    except FileNotFoundError:
        return
    for directory_name in directory_names:
        directory = f"{ROOT_DIRECTORY}/{directory_name}"
        _directory_names, file_names = default_storage.listdir(directory)
        yield {
            f"{directory}/{file_name}": UUID(match["remote_id"])
            for file_name in file_names
            if (match := FILE_NAME_PATTERN.fullmatch(file_name))
        }
