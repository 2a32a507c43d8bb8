import re
from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, StringConstraints, model_validator

from kinloop.limits import CODE_LENGTH
from kinloop.schemas.common import Schema
from kinloop.schemas.fields import (
    DisplayName,
    Email,
    EnteredPassword,
    Handle,
    NewPassword,
    limit_text,
)
from kinloop.schemas.users import Account


def normalize_code(text: str) -> str:
    """Return the ASCII digits of a code that was pasted with separators or typed in any script."""
    digits = re.sub(r"[\s-]", "", text)
    if len(digits) != CODE_LENGTH or not digits.isdecimal():
        raise ValueError(f"must have {CODE_LENGTH} digits")
    return f"{int(digits):0{CODE_LENGTH}}"


Code = Annotated[str, StringConstraints(max_length=32), AfterValidator(normalize_code)]
DeviceName = Annotated[str, limit_text(100)]


class SignupRequest(Schema):
    """Takes `email` and `password`, or a `signupToken` in their place."""

    email: Email | None = None
    password: NewPassword | None = None
    signup_token: Annotated[str, limit_text(4096)] | None = None
    handle: Handle
    display_name: DisplayName
    device_name: DeviceName | None = None


class LoginRequest(Schema):
    email: Email
    password: EnteredPassword
    device_name: DeviceName | None = None


class CodeRequest(Schema):
    email: Email


class EmailConfirmation(Schema):
    email: Email
    code: Code


class CodeVerification(EmailConfirmation):
    device_name: DeviceName | None = None


class PasswordReset(CodeVerification):
    password: NewPassword


class PasswordChange(Schema):
    """`currentPassword` is required if the account has a password."""

    current_password: EnteredPassword | None = None
    new_password: NewPassword


class Reauthentication(Schema):
    password: EnteredPassword | None = None
    code: Code | None = None

    @model_validator(mode="after")
    def validate_one_credential(self) -> Self:
        if (self.password is None) == (self.code is None):
            raise ValueError("must have either password or code")
        return self


class AuthResponse(Schema):
    access_token: str
    user: Account
    # This sign-in cancelled a pending deletion.
    is_restored: bool = False
    # This sign-in confirmed the address, and revoked the password that was set before that.
    is_password_revoked: bool = False


class SignupTokenResponse(Schema):
    signup_token: str


class Device(Schema):
    id: UUID
    name: str | None
    created_at: datetime
    last_active_at: datetime
    is_current: bool
