from typing import Annotated
from uuid import UUID

from kinloop import limits
from kinloop.models.users import Visibility
from kinloop.schemas.common import Schema
from kinloop.schemas.fields import DisplayName, limit_text


class Privacy(Schema):
    profile_vis: Visibility
    timeline_vis: Visibility
    stories_vis: Visibility


class PrivacyUpdate(Schema):
    profile_vis: Visibility | None = None
    timeline_vis: Visibility | None = None
    stories_vis: Visibility | None = None


class ProfileUpdate(Schema):
    """An omitted field stays as it is. A null media id removes that image."""

    display_name: DisplayName | None = None
    bio: Annotated[str, limit_text(limits.MAX_BIO_LENGTH, allow_empty=True)] | None = None
    avatar_media_id: UUID | None = None
    background_media_id: UUID | None = None
