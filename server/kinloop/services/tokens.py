from dataclasses import dataclass
from datetime import timedelta
from functools import cache

import jwt
from pydantic import SecretStr

from kinloop.clock import get_current_time
from kinloop.config import Settings

TOKEN_ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenType:
    """A kind of signed token. Its audience keeps it from being accepted as another kind."""

    audience: str
    lifetime: timedelta

    def encode_token(self, subject: str, settings: Settings) -> str:
        claims = {"sub": subject, "aud": self.audience, "exp": get_current_time() + self.lifetime}
        return jwt.encode(claims, _load_key(settings.jwt_secret), TOKEN_ALGORITHM)

    def decode_subject(self, token: str, settings: Settings) -> str | None:
        """Return None if `token` is malformed, expired or of another kind."""
        try:
            claims = jwt.decode(
                token, _load_key(settings.jwt_secret), [TOKEN_ALGORITHM], audience=self.audience
            )
        except jwt.InvalidTokenError:
            return None
        return str(claims["sub"])


# The subject is a session id.
ACCESS_TOKEN = TokenType("kinloop:access", timedelta(days=60))
# The subject is an email address that a code has confirmed.
SIGNUP_TOKEN = TokenType("kinloop:signup", timedelta(hours=1))


@cache
def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), TOKEN_ALGORITHM)
