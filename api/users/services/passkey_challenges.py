import secrets
from datetime import timedelta

from django.utils import timezone
from webauthn.helpers import parse_client_data_json
from webauthn.helpers.exceptions import WebAuthnException

from users.errors import ExpiredChallenge, InvalidPasskey
from users.models import PasskeyChallenge, User

CHALLENGE_LIFETIME = timedelta(minutes=5)


def create_challenge(*, user: User | None) -> bytes:
    value = secrets.token_bytes(32)
    expires_at = timezone.now() + CHALLENGE_LIFETIME
    PasskeyChallenge.objects.create(value=value, user=user, expires_at=expires_at)
    return value


def consume_challenge(*, user: User | None, client_data_json: bytes) -> bytes:
    """Delete and return the challenge in `client_data_json`, if it was created for `user`.

    Call this outside a transaction, so that a failed verification also consumes the challenge.
    """
    try:
        value = parse_client_data_json(client_data_json).challenge
    except (WebAuthnException, ValueError, RecursionError) as error:
        raise InvalidPasskey from error
    deleted_count, _ = PasskeyChallenge.objects.filter(
        value=value, user=user, expires_at__gt=timezone.now()
    ).delete()
    if deleted_count == 0:
        raise ExpiredChallenge
    return value


def purge_expired_challenges() -> None:
    PasskeyChallenge.objects.filter(expires_at__lt=timezone.now()).delete()
