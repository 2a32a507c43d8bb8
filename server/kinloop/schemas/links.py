import re
from typing import Annotated

from pydantic import AfterValidator, HttpUrl, ValidationError

from kinloop import limits
from kinloop.schemas.common import Schema
from kinloop.schemas.fields import limit_text
from kinloop.schemas.media import Media

# A colon that a digit follows starts a port, as in example.org:8080.
SCHEME_PATTERN = re.compile(r"[a-z][a-z0-9+.-]*:(?!\d)", re.IGNORECASE)


def normalize_link_url(text: str) -> str:
    """Return `text` as an absolute HTTP(S) URL. A missing scheme defaults to https."""
    try:
        url = HttpUrl(text if SCHEME_PATTERN.match(text) else f"https://{text}")
    except ValidationError as error:
        raise ValueError("must be an http or https URL") from error
    if url.username or url.password:
        raise ValueError("must not contain a user name or password")
    if "." not in (url.host or ""):
        raise ValueError("must have a host name such as example.org")
    return str(url)


LinkUrl = Annotated[str, limit_text(limits.MAX_LINK_LENGTH), AfterValidator(normalize_link_url)]


class LinkPreviewRequest(Schema):
    url: LinkUrl


class LinkPreview(Schema):
    """A link. It has only its `url` if the page could not be read."""

    url: str
    title: str | None = None
    description: str | None = None
    image: Media | None = None
