"""HTTP requests to URLs that users supply, which must not reach the server's own network."""

import asyncio
import socket
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from functools import cache
from ipaddress import IPv4Address, IPv6Address, IPv6Network, ip_address
from ssl import SSLContext

import httpx

IpAddress = IPv4Address | IPv6Address
HostResolver = Callable[[str], Awaitable[Sequence[IpAddress]]]
EndpointPolicy = Callable[[IpAddress, int], bool]

MAX_REDIRECT_COUNT = 5
DEFAULT_PORTS = {"http": 80, "https": 443}
WEB_PORTS = frozenset({80, 443, 8080, 8443})
# IPv4-mapped and NAT64 addresses lie outside this range.
GLOBAL_UNICAST_NETWORK = IPv6Network("2000::/3")
REQUEST_HEADERS = {
    "User-Agent": "Kinloop/1.0 (link preview bot)",
    # A compressed body could expand far beyond the size limit.
    "Accept-Encoding": "identity",
}


class DownloadError(Exception):
    """The URL is refused, or its server gave no successful response."""


@dataclass(frozen=True)
class Download:
    url: httpx.URL
    media_type: str
    charset: str | None
    content: bytes
    is_truncated: bool


async def resolve_host(host: str) -> list[IpAddress]:
    records = await asyncio.get_running_loop().getaddrinfo(host, None, type=socket.SOCK_STREAM)
    return [ip_address(socket_address[0]) for *_, socket_address in records]


def is_public_endpoint(address: IpAddress, port: int) -> bool:
    if isinstance(address, IPv6Address) and (
        address not in GLOBAL_UNICAST_NETWORK or address.sixtofour or address.teredo
    ):
        return False
    return address.is_global and not address.is_multicast and port in WEB_PORTS


@cache
def load_ssl_context() -> SSLContext:
    return httpx.create_ssl_context()


@dataclass(frozen=True)
class PublicHttpClient:
    resolve_host: HostResolver = resolve_host
    is_endpoint_allowed: EndpointPolicy = is_public_endpoint
    load_ssl_context: Callable[[], SSLContext] = load_ssl_context

    async def download_url(self, url: str, *, max_bytes: int) -> Download:
        """Follow redirects and read at most `max_bytes`. The caller sets the timeout."""
        try:
            return await self._follow_redirects(httpx.URL(url), max_bytes)
        except (httpx.HTTPError, httpx.InvalidURL, OSError, ValueError) as error:
            raise DownloadError(f"the request failed with {type(error).__name__}") from error

    async def _follow_redirects(self, url: httpx.URL, max_bytes: int) -> Download:
        for _ in range(MAX_REDIRECT_COUNT + 1):
            request = await self._create_request(url)
            # A bare transport uses no proxy or cookies, and shares no connection between hosts.
            async with httpx.AsyncHTTPTransport(verify=self.load_ssl_context()) as transport:
                response = await transport.handle_async_request(request)
                if not response.has_redirect_location:
                    return await _read_response(response, url, max_bytes)
                url = url.join(response.headers["Location"])
        raise DownloadError(f"the URL redirects more than {MAX_REDIRECT_COUNT} times")

    async def _create_request(self, url: httpx.URL) -> httpx.Request:
        """Address the request to the checked IP address, so no second lookup can replace it."""
        if url.scheme not in DEFAULT_PORTS:
            raise DownloadError("the scheme must be http or https")
        host = url.raw_host.decode()
        port = url.port or DEFAULT_PORTS[url.scheme]
        addresses = await self.resolve_host(host)
        if not addresses or not all(self.is_endpoint_allowed(item, port) for item in addresses):
            raise DownloadError("the host must resolve to public addresses only")
        return httpx.Request(
            "GET",
            url.copy_with(host=str(addresses[0]), port=port),
            headers={**REQUEST_HEADERS, "Host": url.netloc.decode()},
            extensions={"sni_hostname": host},
        )


async def _read_response(response: httpx.Response, url: httpx.URL, max_bytes: int) -> Download:
    if not response.is_success:
        raise DownloadError(f"the response has status {response.status_code}")
    content = bytearray()
    async for chunk in response.aiter_raw():
        content += chunk
        if len(content) > max_bytes:
            break
    return Download(
        url=url,
        media_type=response.headers.get("Content-Type", "").partition(";")[0].strip().lower(),
        charset=response.charset_encoding,
        content=bytes(content[:max_bytes]),
        is_truncated=len(content) > max_bytes,
    )
