"""The error for each reason that a message is refused."""

from kinloop.exceptions import (
    ApiError,
    ConflictError,
    ForbiddenError,
    NotFoundError,
    RateLimitedError,
    UnauthorizedError,
)
from kinloop.repositories.message_batch_statement import Rejection
from kinloop.schemas.conversations import SendRestriction


def create_send_error(reason: Rejection | SendRestriction | str) -> ApiError:
    match reason:
        case Rejection.UNAUTHORIZED:
            return UnauthorizedError()
        case Rejection.RATE_LIMITED:
            return RateLimitedError("messages")
        case Rejection.NOT_FOUND:
            return NotFoundError("Conversation")
        case Rejection.DUPLICATE_ID:
            return ConflictError("id_conflict", "Another user's message has this id", field="id")
        case SendRestriction.NOT_MEMBER:
            return ForbiddenError("not_member", "You are no longer a member of this group")
        case SendRestriction.ADMINS_ONLY:
            return ForbiddenError("admins_only", "Only admins can send messages to this group")
        case SendRestriction.BLOCKED_BY_YOU | SendRestriction.USER_UNAVAILABLE:
            return ForbiddenError("cannot_message_user", "You can't message this user")
        case Rejection.REPLY_UNAVAILABLE:
            message = "replyToId must be a readable message of the same conversation"
            return ApiError("reply_unavailable", message, field="replyToId")
        case Rejection.MEDIA_UNAVAILABLE:
            message = "mediaId must be the sender's own ready media, of the message's kind"
            return ApiError("media_unavailable", message, field="mediaId")
        case Rejection.STICKER_NOT_OWNED:
            message = "stickerId must belong to a free pack, or to one that the sender owns"
            return ForbiddenError("sticker_not_owned", message, field="stickerId")
        case Rejection.STORY_UNAVAILABLE:
            message = "storyId must be a visible story of the direct conversation's other user"
            return ApiError("story_unavailable", message, field="storyId")
    raise ValueError(f"reason must be a final Rejection or a SendRestriction, got {reason}")
