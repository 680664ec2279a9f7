from uuid import UUID

from django.db.models import QuerySet
from rest_framework_simplejwt.tokens import AccessToken

from users.errors import InvalidToken
from users.models import Passkey, User
from users.tokens import SESSION_ID_CLAIM, decode_token


def get_user_by_access_token(access_token: str) -> User:
    """Raise InvalidToken unless `access_token` is valid and its session still exists."""
    token = decode_token(AccessToken, access_token)
    try:
        return User.objects.get(sessions__id=token[SESSION_ID_CLAIM])
    except User.DoesNotExist as error:
        raise InvalidToken from error


def lock_user(user_id: UUID) -> User:
    """Lock and reload the user's row. Raise InvalidToken if the account has been deleted."""
    try:
        return User.objects.select_for_update().get(id=user_id)
    except User.DoesNotExist as error:
        raise InvalidToken from error


def list_passkeys(user: User) -> QuerySet[Passkey]:
    return user.passkeys.order_by("-created_at")
