import tempfile
from typing import IO

from django.db import transaction

from exports.archive import write_dataset_zip
from surveys.services.deletion import delete_owner
from users.models import User
from users.services.email_codes import delete_email_challenge
from users.services.sessions import create_user_tombstone


@transaction.atomic
def delete_account(*, user: User) -> None:
    delete_email_challenge(email=user.email)
    delete_owner(owner_id=user.id)
    create_user_tombstone(user=user)


def create_export_file(*, user: User) -> IO[bytes]:
    """Return the ZIP of the user's surveys as a temporary file, which closing deletes."""
    export_file = tempfile.TemporaryFile()  # noqa: SIM115 - the caller closes it.
    write_dataset_zip(export_file, owner_id=user.id)
    return export_file
