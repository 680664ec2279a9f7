from django.db import transaction

from users.models import User
from users.selectors import lock_user


@transaction.atomic
def update_profile(
    *, user: User, display_name: str | None = None, units: str | None = None
) -> User:
    user = lock_user(user.id)
    if display_name is not None:
        user.display_name = display_name
    if units is not None:
        user.units = units
    user.save(update_fields=["display_name", "units"])
    return user
