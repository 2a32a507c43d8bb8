from kinloop.models.users import Visibility
from kinloop.schemas.common import Schema


class Privacy(Schema):
    profile_vis: Visibility
    timeline_vis: Visibility
    stories_vis: Visibility


class PrivacyUpdate(Schema):
    profile_vis: Visibility | None = None
    timeline_vis: Visibility | None = None
    stories_vis: Visibility | None = None
