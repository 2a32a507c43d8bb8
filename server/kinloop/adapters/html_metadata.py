from contextlib import suppress
from html.parser import HTMLParser

import webencodings
from bs4.dammit import EncodingDetector

from kinloop.schemas.fields import UNSTORABLE_PATTERN

CHARSET_SEARCH_BYTES = 8192


class MetadataParser(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.values: dict[str, str] = {}
        self._is_in_title = False

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        attributes = dict(attrs)
        name = attributes.get("property") or attributes.get("name")
        content = attributes.get("content")
        if tag == "meta" and name and content:
            self.values.setdefault(name.lower(), content)
        self._is_in_title = tag == "title"

    def handle_data(self, data: str) -> None:
        if self._is_in_title:
            self.values.setdefault("title", data)

    def handle_endtag(self, tag: str) -> None:
        self._is_in_title = False


def decode_html(content: bytes, header_charset: str | None) -> str:
    """Decode as a browser does: by byte order mark, then HTTP header, then meta tag."""
    charset = header_charset or EncodingDetector.find_declared_encoding(
        content[:CHARSET_SEARCH_BYTES], is_html=True, search_entire_document=True
    )
    encoding = webencodings.lookup(charset or "") or webencodings.UTF8
    text: str = webencodings.decode(content, encoding)[0]
    return text


def parse_metadata(content: bytes, header_charset: str | None) -> dict[str, str]:
    """Return the first value of each meta tag by name, and the document's title as `title`."""
    parser = MetadataParser()
    # The parser raises on some malformed markup; the values before it stay valid. close() is
    # omitted because it takes quadratic time on unclosed tags.
    with suppress(AssertionError, ValueError):
        parser.feed(decode_html(content, header_charset))
    return {
        name: " ".join(UNSTORABLE_PATTERN.sub("", text).split())
        for name, text in parser.values.items()
    }
