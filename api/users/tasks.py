from celery import shared_task

from users.emails import create_sign_in_message
from users.services.email_codes import CODE_LIFETIME, purge_expired_email_codes
from users.services.passkey_challenges import purge_expired_challenges
from users.services.sessions import purge_expired_sessions, purge_expired_user_tombstones


# OSError covers SMTPException, refused connections and timeouts.
@shared_task(
    autoretry_for=(OSError,),
    retry_backoff=True,
    max_retries=9,
    expires=CODE_LIFETIME.total_seconds(),
)
def send_sign_in_email(*, email: str, code: str, language: str) -> None:
    create_sign_in_message(email=email, code=code, language=language).send()


@shared_task
def purge_expired_credentials() -> None:
    purge_expired_email_codes()
    purge_expired_challenges()
    purge_expired_sessions()
    purge_expired_user_tombstones()
