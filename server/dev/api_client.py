"""A client of the public API, for the demo data loader, tests and benchmarks."""

import asyncio
import socket
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Any

import httpx
from fastapi import FastAPI
from pydantic import HttpUrl

from kinloop.adapters import Adapters
from kinloop.app import create_app
from kinloop.config import Settings
from kinloop.http_server import create_http_server


@dataclass(frozen=True)
class LocalServer:
    url: str
    app: FastAPI
    client: httpx.AsyncClient


@asynccontextmanager
async def run_local_server(settings: Settings, adapters: Adapters) -> AsyncIterator[LocalServer]:
    """Serve the app on a free loopback port, in the running event loop."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        settings = settings.model_copy(update={"public_url": HttpUrl(url)})
        app = create_app(settings, adapters)
        server = create_http_server(app, settings)
        server.config.timeout_keep_alive = 3600
        server_task = asyncio.create_task(server.serve([listener]))
        try:
            async with httpx.AsyncClient(base_url=url, timeout=60, trust_env=False) as client:
                await client.get("/health")  # Queued by the listener until start-up ends.
                yield LocalServer(url, app, client)
        finally:
            server.should_exit = True
            await server_task


@dataclass(frozen=True)
class ApiUser:
    """One signed-in device."""

    server: LocalServer
    id: str
    handle: str
    email: str
    password: str
    token: str

    async def request(self, method: str, url: str, **options: Any) -> httpx.Response:
        headers = {"Authorization": f"Bearer {self.token}", **options.pop("headers", {})}
        return await self.server.client.request(method, url, headers=headers, **options)

    async def get(self, url: str, **options: Any) -> httpx.Response:
        return await self.request("GET", url, **options)

    async def post(self, url: str, **options: Any) -> httpx.Response:
        return await self.request("POST", url, **options)

    async def put(self, url: str, **options: Any) -> httpx.Response:
        return await self.request("PUT", url, **options)

    async def patch(self, url: str, **options: Any) -> httpx.Response:
        return await self.request("PATCH", url, **options)

    async def delete(self, url: str, **options: Any) -> httpx.Response:
        return await self.request("DELETE", url, **options)

    async def list_items(self, url: str, **parameters: Any) -> list[dict[str, Any]]:
        """Return the items of a list's first page."""
        response = await self.get(url, params=parameters or None)
        items: list[dict[str, Any]] = read_json(response)["items"]
        return items


def read_json(response: httpx.Response) -> Any:
    """Return the body of a successful response, or raise with the error body."""
    if response.is_error:
        request = response.request
        raise RuntimeError(
            f"{request.method} {request.url.path} returned {response.status_code}: {response.text}"
        )
    return response.json() if response.content else None


async def sign_up_user(
    server: LocalServer, *, handle: str, display_name: str, email: str, password: str
) -> ApiUser:
    request = {"handle": handle, "displayName": display_name, "email": email, "password": password}
    body = read_json(await server.client.post("/auth/signup", json=request))
    return ApiUser(server, body["user"]["id"], handle, email, password, body["accessToken"])


async def send_friend_request(requester: ApiUser, addressee: ApiUser) -> str:
    """Return the id of the pending friendship."""
    response = await requester.post("/friendships", json={"addresseeId": addressee.id})
    return str(read_json(response)["id"])


async def create_friendship(requester: ApiUser, addressee: ApiUser) -> str:
    friendship_id = await send_friend_request(requester, addressee)
    read_json(await addressee.post(f"/friendships/{friendship_id}/accept"))
    return friendship_id
