from dev.config import REPOSITORY_DIRECTORY
from kinloop.adapters.link_previews import PagePreview

SAMPLE_PAGE_URL = "https://example.org/fig-tart"
SAMPLE_PAGE = PagePreview(
    title="A fig tart anyone can bake",
    description="Five ingredients, one bowl and forty minutes.",
    image=(REPOSITORY_DIRECTORY / "dev" / "media" / "fig-bowl.jpg").read_bytes(),
)


class SampleLinkPreviewFetcher:
    """Knows one page and opens no connection."""

    async def fetch_preview(self, url: str) -> PagePreview | None:
        return SAMPLE_PAGE if url == SAMPLE_PAGE_URL else None
