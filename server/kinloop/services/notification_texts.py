"""The wording of notifications. iOS displays it without starting the app."""

from uuid import UUID

from kinloop.models.messages import MessageKind
from kinloop.repositories.push_targets import EventTarget, MessageTarget, PushTarget
from kinloop.schemas.fields import shorten_text
from kinloop.schemas.messages import MessageResponse
from kinloop.schemas.notifications import NotificationType, PushNotification

# In code points. An iOS push holds both texts twice, at up to 6 bytes each, within 4,096 bytes.
MAX_TITLE_LENGTH = 60
MAX_TEXT_LENGTH = 200

DELETED_MESSAGE_TEXT = "This message was deleted"
ATTACHMENT_LABELS = {
    MessageKind.IMAGE: "📷 Photo",
    MessageKind.VIDEO: "🎬 Video",
    MessageKind.FILE: "📎 File",
    MessageKind.VOICE: "🎤 Voice note",
    MessageKind.LOCATION: "📍 Location",
    MessageKind.STICKER: "Sticker",
}
EVENT_TEMPLATES = {
    NotificationType.FRIEND_REQUEST: "Sent you a friend request",
    NotificationType.COMMENT: "Commented on your post: {text}",
    NotificationType.LIKE: "Liked your post",
    NotificationType.STORY_REACTION: "Reacted {text} to your story",
    NotificationType.STORY: "Added a story",
}


def create_message_notification(
    message: MessageResponse, target: MessageTarget
) -> PushNotification:
    text = " · ".join(filter(None, [ATTACHMENT_LABELS.get(message.kind), message.body]))
    if target.group_name is None:
        return _create_notification(message.id, target, target.actor_name, text)
    sender_name = shorten_text(target.actor_name, MAX_TITLE_LENGTH)
    return _create_notification(message.id, target, target.group_name, f"{sender_name}: {text}")


def create_event_notification(target: EventTarget) -> PushNotification:
    text = EVENT_TEMPLATES[NotificationType(target.type)].format(text=target.text)
    return _create_notification(target.notification_id, target, target.actor_name, text)


def _create_notification(
    notification_id: UUID, target: PushTarget, title: str, text: str
) -> PushNotification:
    return PushNotification(
        id=notification_id,
        recipient_id=target.recipient_id,
        type=NotificationType(target.type),
        actor_id=target.actor_id,
        target_id=target.target_id,
        title=shorten_text(title, MAX_TITLE_LENGTH),
        text=shorten_text(text, MAX_TEXT_LENGTH),
    )
