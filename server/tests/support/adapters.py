from dataclasses import replace

from dev.link_previews import SampleLinkPreviewFetcher
from kinloop.adapters import create_adapters


def create_test_adapters(settings):
    """The real adapters, except that a link in a request causes no outgoing connection."""
    return replace(create_adapters(settings), link_preview_fetcher=SampleLinkPreviewFetcher())
