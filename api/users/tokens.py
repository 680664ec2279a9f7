from dataclasses import dataclass
from datetime import UTC, datetime
from typing import TypeVar

from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from users.errors import InvalidToken
from users.models import Session

TokenT = TypeVar("TokenT", bound=Token)

SESSION_ID_CLAIM = "sid"
GENERATION_CLAIM = "gen"


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


def create_token_pair(session: Session) -> TokenPair:
    return TokenPair(_sign_access_token(session), _sign_refresh_token(session))


def decode_token(token_class: type[TokenT], encoded_token: str) -> TokenT:
    """Verify the signature, type and expiry of `encoded_token`, or raise InvalidToken."""
    try:
        # simplejwt annotates the encoded string as a Token.
        return token_class(encoded_token)  # type: ignore[arg-type]
    except (TokenError, UnicodeEncodeError) as error:
        raise InvalidToken from error


def get_access_token_expiry(access_token: str) -> datetime:
    return datetime.fromtimestamp(decode_token(AccessToken, access_token)["exp"], UTC)


def _sign_access_token(session: Session) -> str:
    token = AccessToken()
    token["sub"] = str(session.user_id)
    token[SESSION_ID_CLAIM] = str(session.id)
    return str(token)


def _sign_refresh_token(session: Session) -> str:
    """Derive every claim from `session`, so that signing again reproduces the same token."""
    token = RefreshToken()
    token.set_iat(at_time=session.rotated_at)
    token.set_exp(from_time=session.rotated_at)
    token["jti"] = f"{session.id}:{session.generation}"
    token["sub"] = str(session.user_id)
    token[SESSION_ID_CLAIM] = str(session.id)
    token[GENERATION_CLAIM] = session.generation
    return str(token)
