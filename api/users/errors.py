from rest_framework.exceptions import AuthenticationFailed


class InvalidToken(AuthenticationFailed):
    default_code = "invalid_token"
    default_detail = "The token is malformed, expired or revoked."
