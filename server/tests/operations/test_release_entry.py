import asyncio
import os
import socket
import sys

import httpx
import pytest

from dev.config import SERVER_DIRECTORY
from kinloop.config import Settings, load_settings

REQUIRED_NAMES = [
    "DATABASE_URL",
    "JWT_SECRET",
    "PUBLIC_URL",
    "SMTP_URL",
    "MAIL_FROM",
    "MEDIA_DIRECTORY",
]


@pytest.fixture(autouse=True)
def release_environment(settings, monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    for name in REQUIRED_NAMES:
        monkeypatch.setenv(name, str(getattr(settings, name.lower())))
    monkeypatch.setenv("JWT_SECRET", settings.jwt_secret.get_secret_value())


@pytest.fixture
async def release_client():
    """Run `python -m kinloop`, and yield a client once the process answers."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    process = await asyncio.create_subprocess_exec(
        sys.executable, "-m", "kinloop", cwd=SERVER_DIRECTORY, env={**os.environ, "PORT": str(port)}
    )
    try:
        async with httpx.AsyncClient(
            base_url=f"http://127.0.0.1:{port}", timeout=60, trust_env=False
        ) as client:
            while process.returncode is None:
                try:
                    await client.get("/health")
                    break
                except httpx.ConnectError:
                    await asyncio.sleep(0.1)
            yield client
    finally:
        process.terminate()
        await process.wait()


async def test_release_entry_serves_with_only_required_settings(release_client):
    response = await release_client.get("/health")

    assert response.status_code == 200
    assert response.headers["Strict-Transport-Security"].startswith("max-age=")


def test_defaults_are_safe():
    settings = load_settings(Settings)

    assert (settings.host, settings.bcrypt_rounds) == ("127.0.0.1", 12)
    assert (settings.rate_limits_enabled, settings.scheduler_enabled) == (True, True)


@pytest.mark.parametrize("name", REQUIRED_NAMES)
def test_missing_setting_is_named(name, monkeypatch):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        load_settings(Settings)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("JWT_SECRET", "x" * 31),
        ("PUBLIC_URL", "http://kinloop.example"),
        ("DATABASE_URL", "mysql://localhost/kinloop"),
        ("SMTP_URL", "http://localhost"),
        ("BCRYPT_ROUNDS", "3"),
        ("PORT", "eighty"),
    ],
)
def test_invalid_setting_is_named(name, value, monkeypatch):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name):
        load_settings(Settings)


def test_settings_error_omits_secret(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "short-secret")

    with pytest.raises(SystemExit) as error:
        load_settings(Settings)

    assert "short-secret" not in str(error.value)
