from typing import Annotated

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

DeviceName = Annotated[str, limit_text(100)]


class SignupRequest(Schema):
    email: Email
    password: NewPassword
    handle: Handle
    display_name: DisplayName
    device_name: DeviceName | None = None


class LoginRequest(Schema):
    email: Email
    password: EnteredPassword
    device_name: DeviceName | None = None


class AuthResponse(Schema):
    access_token: str
    user: Account
