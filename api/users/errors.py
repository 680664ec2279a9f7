from rest_framework.exceptions import AuthenticationFailed, Throttled, ValidationError


class InvalidToken(AuthenticationFailed):
    default_code = "invalid_token"
    default_detail = "The token is malformed, expired or revoked."


class AccountDeleted(AuthenticationFailed):
    default_code = "account_deleted"
    default_detail = "The account of this refresh token has been deleted."


class WrongCode(ValidationError):
    default_code = "wrong_code"
    default_detail = {"code": ["The code does not match the latest one sent to this address."]}


class ExpiredCode(ValidationError):
    default_code = "expired_code"
    default_detail = {"code": ["This address has no unused, unexpired code. Request a new one."]}


class TooManyCodeAttempts(Throttled):
    default_code = "too_many_code_attempts"
    default_detail = "This code has reached its limit of failed attempts. Request a new one."


class TooManyAddressAttempts(Throttled):
    default_code = "too_many_address_attempts"
    default_detail = "This address has reached its limit of failed attempts in 24 hours."


class InvalidPasskey(ValidationError):
    default_code = "invalid_passkey"
    default_detail = {"credential": ["The credential failed WebAuthn verification."]}


class UnknownPasskey(ValidationError):
    default_code = "unknown_passkey"
    default_detail = {"credential": ["No account has a passkey with this credential id."]}


class DuplicatePasskey(ValidationError):
    default_code = "duplicate_passkey"
    default_detail = {"credential": ["This credential id is already registered."]}


class ExpiredChallenge(ValidationError):
    default_code = "expired_challenge"
    default_detail = {"credential": ["The challenge is unknown, used or expired."]}
