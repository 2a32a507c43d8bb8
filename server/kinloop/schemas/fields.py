"""Field types that normalize and check what people type."""

import re
from typing import Annotated
from uuid import UUID, uuid4

import regex
from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from kinloop import limits

GRAPHEME_PATTERN = regex.compile(r"\X")
EMOJI_PATTERN = regex.compile(r"\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20e3")
# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_PATTERN = re.compile("[\x00\ud800-\udfff]")
HANDLE_PATTERN = re.compile(f"[a-z0-9_]{{{limits.MIN_HANDLE_LENGTH},{limits.MAX_HANDLE_LENGTH}}}")
# The characters that JavaScript's trim() removes, so that the app and the server agree.
WHITESPACE = (
    "\t\n\v\f\r \xa0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)


def check_text(text: str, *, min_length: int, max_length: int) -> str:
    """Return `text` if PostgreSQL can store it and its grapheme count is within the bounds."""
    if UNSTORABLE_PATTERN.search(text):
        raise ValueError("must not contain NUL or an unpaired surrogate")
    max_bytes = max_length * limits.MAX_BYTES_PER_CHARACTER
    if len(text.encode()) > max_bytes:
        raise ValueError(f"must have at most {max_length} characters and {max_bytes} bytes")
    if min_length <= 1 and min_length <= len(text) <= max_length:
        return text  # A text never has more graphemes than code points.
    length = len(GRAPHEME_PATTERN.findall(text))
    if not min_length <= length <= max_length:
        raise ValueError(f"must have {min_length} to {max_length} characters, got {length}")
    return text


def limit_text(max_length: int, *, allow_empty: bool = False) -> AfterValidator:
    """Return a validator that trims a text and then checks its length."""
    min_length = 0 if allow_empty else 1
    return AfterValidator(
        lambda text: check_text(
            text.strip(WHITESPACE), min_length=min_length, max_length=max_length
        )
    )


def shorten_text(text: str, max_length: int) -> str:
    """Return at most `max_length` code points, without splitting a grapheme."""
    if len(text) <= max_length:
        return text
    return "".join(GRAPHEME_PATTERN.findall(text[:max_length])[:-1]) + "…"


def normalize_handle(handle: str) -> str:
    return handle.strip(WHITESPACE).removeprefix("@").lower()


def validate_handle(handle: str) -> str:
    handle = normalize_handle(handle)
    if not HANDLE_PATTERN.fullmatch(handle):
        raise ValueError(
            f"must have {limits.MIN_HANDLE_LENGTH} to {limits.MAX_HANDLE_LENGTH} characters "
            "from a-z, 0-9 and _"
        )
    return handle


def validate_password(password: str) -> str:
    return check_text(
        password, min_length=limits.MIN_PASSWORD_LENGTH, max_length=limits.MAX_PASSWORD_LENGTH
    )


def validate_entered_password(password: str) -> str:
    return check_text(password, min_length=1, max_length=limits.MAX_PASSWORD_LENGTH)


def validate_emoji(text: str) -> str:
    if not (GRAPHEME_PATTERN.fullmatch(text) and EMOJI_PATTERN.search(text)):
        raise ValueError("must be one emoji")
    return text


Email = Annotated[EmailStr, AfterValidator(str.lower)]
Handle = Annotated[str, AfterValidator(validate_handle)]
NewPassword = Annotated[str, AfterValidator(validate_password)]
EnteredPassword = Annotated[str, AfterValidator(validate_entered_password)]
DisplayName = Annotated[str, limit_text(limits.MAX_DISPLAY_NAME_LENGTH)]
Emoji = Annotated[str, StringConstraints(max_length=16), AfterValidator(validate_emoji)]

ClientId = Annotated[
    UUID,
    Field(default_factory=uuid4, description="A repeated request with this id creates nothing."),
]
