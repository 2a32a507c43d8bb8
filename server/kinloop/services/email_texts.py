"""The text of every email. None quotes user input, because an address may be someone else's."""

from datetime import datetime

from kinloop.adapters.email import Email
from kinloop.limits import CODE_LIFETIME_MINUTES


def create_code_email(recipient: str, code: str) -> Email:
    return Email(
        recipient,
        f"{code} is your Kinloop code",
        f"Your Kinloop code is {code}.\n\n"
        f"It works once, for {CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.\n"
        "If you didn't ask for it, you can ignore this email.",
    )


def create_deletion_email(recipient: str, erasure_time: datetime) -> Email:
    return Email(
        recipient,
        "Your Kinloop account will be deleted",
        "We received your request to delete your Kinloop account.\n\n"
        "Your profile, posts and stories are now hidden.\n"
        f"They will be erased on {erasure_time.day} {erasure_time:%B %Y} (UTC).\n"
        "To keep your account, sign in to Kinloop before then.",
    )


def create_erasure_email(recipient: str) -> Email:
    return Email(
        recipient,
        "Your Kinloop account has been deleted",
        "We have erased your profile, posts, stories, comments and media.\n"
        'Messages that you sent now appear under "Deleted user".\n\n'
        "We no longer keep this address, so this is our last email.",
    )
