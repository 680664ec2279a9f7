import secrets
from datetime import timedelta

from django.db import transaction
from django.db.models import Q
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from users.errors import ExpiredCode, TooManyAddressAttempts, TooManyCodeAttempts, WrongCode
from users.models import EmailChallenge, User

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILURES_PER_CODE = 5
MAX_FAILURES_PER_ADDRESS = 20
FAILURE_WINDOW = timedelta(hours=24)


def create_email_code(*, email: str) -> str:
    """Return a new code for `email`, which replaces its previous one."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    EmailChallenge.objects.update_or_create(
        email=email,
        defaults={
            "code_hash": _hash_code(email, code),
            "expires_at": timezone.now() + CODE_LIFETIME,
            "code_failure_count": 0,
        },
    )
    return code


def authenticate_email_code(*, email: str, code: str) -> User:
    """Consume `code` and return the address's user, created on its first sign-in."""
    if not _attempt_code(email, code):
        raise WrongCode
    user, _ = User.objects.get_or_create(email=email)
    return user


def delete_email_challenge(*, email: str) -> None:
    EmailChallenge.objects.filter(email=email).delete()


def purge_expired_email_codes() -> None:
    """Keep an expired row for as long as its failures count towards the address's limit."""
    now = timezone.now()
    EmailChallenge.objects.filter(
        Q(expires_at__lt=now, failure_times=[]) | Q(expires_at__lt=now - FAILURE_WINDOW)
    ).delete()


@transaction.atomic
def _attempt_code(email: str, code: str) -> bool:
    """Return False for a wrong `code`: raising here would roll back the failure counters."""
    challenge = EmailChallenge.objects.select_for_update().filter(email=email).first()
    now = timezone.now()
    if challenge is None or not challenge.code_hash or challenge.expires_at <= now:
        raise ExpiredCode
    failure_times = [time for time in challenge.failure_times if time > now - FAILURE_WINDOW]
    if len(failure_times) >= MAX_FAILURES_PER_ADDRESS:
        raise TooManyAddressAttempts(wait=(failure_times[0] + FAILURE_WINDOW - now).total_seconds())
    if challenge.code_failure_count >= MAX_FAILURES_PER_CODE:
        raise TooManyCodeAttempts

    is_correct = constant_time_compare(challenge.code_hash, _hash_code(email, code))
    if is_correct:
        challenge.code_hash = ""
    else:
        challenge.code_failure_count += 1
        challenge.failure_times = [*failure_times, now]
    challenge.save()
    return is_correct


def _hash_code(email: str, code: str) -> str:
    # Keyed with SECRET_KEY: an unkeyed hash of six digits can be reversed by enumeration.
    return salted_hmac("users.email_code", f"{email}:{code}", algorithm="sha256").hexdigest()
