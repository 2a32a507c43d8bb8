"""Every connection here goes to a mock site on loopback, through a fake resolver."""

import asyncio
import ssl
from contextlib import AsyncExitStack
from dataclasses import replace
from ipaddress import ip_address

import pytest
from aiohttp.test_utils import RawTestServer

from kinloop.adapters.link_previews import MAX_IMAGE_BYTES, HttpLinkPreviewFetcher
from kinloop.adapters.public_http import MAX_REDIRECT_COUNT, PublicHttpClient, is_public_endpoint
from tests.support.mock_site import MockSite, write_self_signed_certificate

LOOPBACK_ADDRESS = ip_address("127.0.0.1")
TITLE_HTML = "<title>Fig tart</title>"


@pytest.fixture
async def start_site():
    async with AsyncExitStack() as stack:

        async def start(ssl_context=None):
            site = MockSite()
            server = RawTestServer(site.handle_request)
            await server.start_server(ssl=ssl_context)
            stack.push_async_callback(server.close)
            site.port = server.port
            return site

        yield start


@pytest.fixture
async def site(start_site):
    return await start_site()


@pytest.fixture
async def private_site(start_site):
    """A site that the `fetcher` fixture's policy refuses."""
    site = await start_site()
    site.add_response("/", TITLE_HTML)
    return site


@pytest.fixture
def resolved_hosts():
    return []


@pytest.fixture
def fetcher(site, resolved_hosts):
    async def resolve_host(host):
        resolved_hosts.append(host)
        if host != "site.test":
            raise OSError(f"unknown host {host}")
        return [LOOPBACK_ADDRESS]

    client = PublicHttpClient(
        resolve_host=resolve_host,
        is_endpoint_allowed=lambda *endpoint: endpoint == (LOOPBACK_ADDRESS, site.port),
    )
    return HttpLinkPreviewFetcher(client, timeout_seconds=60)


async def test_open_graph_tags_give_title_description_and_image(site, fetcher):
    site.add_response(
        "/recipes/tart",
        '<title>Site</title><meta property="og:title" content=" Figs &amp;\n honey ">'
        '<meta name="description" content="Easy"><meta property="og:image" content="tart.jpg">',
    )
    site.add_response("/recipes/tart.jpg", b"image bytes", "image/jpeg")

    preview = await fetcher.fetch_preview(f"{site.url}/recipes/tart")

    assert (preview.title, preview.description, preview.image) == (
        "Figs & honey",
        "Easy",
        b"image bytes",
    )


async def test_request_goes_to_checked_address_under_original_host(site, fetcher, resolved_hosts):
    site.add_response("/", TITLE_HTML)

    await fetcher.fetch_preview(site.url)

    assert resolved_hosts == ["site.test"]
    assert site.requests[0].headers["Host"] == f"site.test:{site.port}"


@pytest.mark.parametrize(
    ("certified_host", "is_expected_valid"), [("site.test", True), ("other.test", False)]
)
async def test_certificate_is_checked_against_host_name(
    start_site, fetcher, tmp_path, certified_host, is_expected_valid
):
    certificate_path = tmp_path / "site.pem"
    write_self_signed_certificate(certificate_path, certified_host)
    server_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    server_context.load_cert_chain(certificate_path)
    site = await start_site(server_context)
    site.add_response("/", TITLE_HTML)
    client = replace(
        fetcher.client,
        is_endpoint_allowed=lambda *endpoint: endpoint == (LOOPBACK_ADDRESS, site.port),
        load_ssl_context=lambda: ssl.create_default_context(cafile=certificate_path),
    )

    preview = await replace(fetcher, client=client).fetch_preview(f"https://site.test:{site.port}")

    assert (preview is not None) == is_expected_valid


@pytest.mark.parametrize(
    ("content_type", "prefix", "encoding", "title"),
    [
        ("text/html; charset=windows-1251", "", "cp1251", "Пирог с инжиром"),
        ("text/html", '<meta charset="windows-1251">', "cp1251", "Пирог с инжиром"),
        (
            "text/html",
            '<meta http-equiv="Content-Type" content="text/html; charset=Shift_JIS">',
            "shift_jis",
            "いちじくのタルト",
        ),
        ("text/html; charset=iso-8859-1", "", "cp1252", "L’été à 5 €"),
        ("text/html", "", "utf-16", "Tarte à la figue"),
        ("text/html; charset=unknown", "", "utf-8", "Tarte à la figue"),
    ],
)
async def test_title_is_readable_in_other_charset(
    site, fetcher, content_type, prefix, encoding, title
):
    site.add_response("/", f"{prefix}<title>{title}</title>".encode(encoding), content_type)

    assert (await fetcher.fetch_preview(site.url)).title == title


async def test_long_title_is_truncated_and_loses_nul(site, fetcher):
    site.add_response("/", f"<title>a\x00{'b' * 500}</title>")

    assert (await fetcher.fetch_preview(site.url)).title == "a" + "b" * 198 + "…"


async def test_malformed_markup_after_title_is_ignored(site, fetcher):
    site.add_response("/", TITLE_HTML + "<![broken[" + "<a " * 100_000)

    assert (await fetcher.fetch_preview(site.url)).title == "Fig tart"


async def test_relative_redirect_is_followed(site, fetcher):
    site.add_response("/old", status=301, Location="/new")
    site.add_response("/new", TITLE_HTML)

    assert (await fetcher.fetch_preview(f"{site.url}/old")).title == "Fig tart"


async def test_redirect_loop_stops_at_limit(site, fetcher):
    site.add_response("/", status=302, Location="/")

    assert await fetcher.fetch_preview(site.url) is None
    assert len(site.requests) == MAX_REDIRECT_COUNT + 1


async def test_redirect_to_refused_endpoint_is_not_followed(site, private_site, fetcher):
    site.add_response("/", status=302, Location=private_site.url)

    assert await fetcher.fetch_preview(site.url) is None
    assert private_site.requests == []


async def test_redirect_to_other_scheme_is_not_followed(site, fetcher):
    site.add_response("/", status=302, Location=f"ftp://site.test:{site.port}/")

    assert await fetcher.fetch_preview(site.url) is None
    assert len(site.requests) == 1


async def test_image_on_refused_endpoint_is_not_requested(site, private_site, fetcher):
    site.add_response("/", f'{TITLE_HTML}<meta property="og:image" content="{private_site.url}">')

    assert (await fetcher.fetch_preview(site.url)).image is None
    assert private_site.requests == []


async def test_release_policy_refuses_host_that_resolves_to_loopback(site, fetcher):
    site.add_response("/", TITLE_HTML)
    client = replace(fetcher.client, is_endpoint_allowed=PublicHttpClient().is_endpoint_allowed)

    assert await replace(fetcher, client=client).fetch_preview(site.url) is None
    assert site.requests == []


async def test_unknown_host_gives_no_preview(site, fetcher):
    assert await fetcher.fetch_preview(f"http://unknown.test:{site.port}") is None


@pytest.mark.parametrize(
    "response",
    [
        {"body": TITLE_HTML, "status": 404},
        {"body": TITLE_HTML, "content_type": "application/pdf"},
        {"body": "<p>No title</p>"},
    ],
)
async def test_response_that_is_no_titled_page_gives_no_preview(site, fetcher, response):
    site.add_response("/", **response)

    assert await fetcher.fetch_preview(site.url) is None


async def test_page_that_never_answers_gives_no_preview(site, fetcher):
    site.handlers["/"] = lambda _request: asyncio.Event().wait()

    assert await replace(fetcher, timeout_seconds=0.2).fetch_preview(site.url) is None


async def test_slow_body_gives_no_preview(site, fetcher):
    site.add_endless_response("/", b" ", interval_seconds=0.02)

    assert await replace(fetcher, timeout_seconds=0.2).fetch_preview(site.url) is None


async def test_endless_body_is_read_up_to_size_limit(site, fetcher):
    site.add_endless_response("/", TITLE_HTML.encode() + b" " * 65536)

    assert (await fetcher.fetch_preview(site.url)).title == "Fig tart"


async def test_oversized_image_is_dropped(site, fetcher):
    site.add_response("/", f'{TITLE_HTML}<meta property="og:image" content="/large.jpg">')
    site.add_response("/large.jpg", bytes(MAX_IMAGE_BYTES + 1), "image/jpeg")

    assert (await fetcher.fetch_preview(site.url)).image is None


@pytest.mark.parametrize(
    ("address", "port", "is_expected_public"),
    [
        ("11.0.0.1", 443, True),
        ("2a00::1", 80, True),
        ("11.0.0.1", 5432, False),
        ("127.0.0.1", 80, False),
        ("0.0.0.0", 80, False),
        ("10.0.0.1", 80, False),
        ("172.16.0.1", 80, False),
        ("192.168.0.1", 80, False),
        ("169.254.0.1", 80, False),
        ("100.64.0.1", 80, False),
        ("224.0.0.1", 80, False),
        ("::1", 80, False),
        ("fc00::1", 80, False),
        ("fe80::1", 80, False),
        ("::ffff:10.0.0.1", 80, False),
        ("64:ff9b::10.0.0.1", 80, False),
        ("2002:a00:1::", 80, False),
    ],
)
def test_is_public_endpoint_classifies_without_connecting(address, port, is_expected_public):
    assert is_public_endpoint(ip_address(address), port) == is_expected_public
