from kombu.exceptions import OperationalError

from core.errors import ServiceUnavailable
from core.rate_limits import enforce_rate_limit
from core.transactions import release_connection
from users.services.email_codes import create_email_code
from users.tasks import send_sign_in_email


def send_email_code(*, email: str, language: str, client_ip: str) -> None:
    enforce_rate_limit(scope="email_start_ip", identity=client_ip)
    enforce_rate_limit(scope="email_start_address", identity=email)
    code = create_email_code(email=email)
    release_connection()
    try:
        send_sign_in_email.delay(email=email, code=code, language=language)
    except OperationalError as error:
        raise ServiceUnavailable from error
