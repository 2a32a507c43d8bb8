"""Sends pushes through a self-hosted gorush relay, which must run with `sync: true`."""

import asyncio
import re
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Protocol

import httpx
import structlog
from pydantic import BaseModel, ValidationError

from kinloop.config import Settings
from kinloop.models.notifications import PushPlatform
from kinloop.schemas.notifications import PushNotification, PushPayload

MAX_PUSHES_PER_REQUEST = 100
MAX_CONCURRENT_REQUESTS = 8
REQUEST_TIMEOUT_SECONDS = 15
# The delay before each attempt.
ATTEMPT_DELAYS_SECONDS = (0, 1, 4)
IOS_PLATFORM_CODE = 1
ANDROID_PLATFORM_CODE = 2
# The APNs reasons and FCM messages for a token that can never be delivered to.
INVALID_TOKEN_PATTERN = re.compile(
    "BadDeviceToken|ExpiredToken|Unregistered|NotRegistered|registration-token-not-registered"
    "|Requested entity was not found|not a valid FCM registration token",
    re.IGNORECASE,
)
# Only these are retried: a retry delays the next batch, so one device must not cause it.
TRANSIENT_ERROR_PATTERN = re.compile(
    "unavailable|internal|shutdown|timeout|deadline|connection", re.IGNORECASE
)
RELAY_FAILURE = "relay_failure"

logger = structlog.get_logger(__name__)


@dataclass(frozen=True)
class Push:
    platform: PushPlatform
    token: str
    payload: PushPayload
    # For a cancellation: what iOS displays instead, when it cannot start the app.
    replacement_text: str | None = None


class PushSender(Protocol):
    async def send_pushes(self, pushes: Sequence[Push]) -> set[str]:
        """Deliver with bounded retries, and return the tokens that are permanently invalid."""


class RelayLogEntry(BaseModel):
    type: str
    notif_id: str = ""
    error: str = ""


class RelayResponse(BaseModel):
    logs: list[RelayLogEntry] | None = None


class GorushPushSender:
    def __init__(
        self,
        relay_url: str,
        bundle_id: str,
        attempt_delays_seconds: Sequence[float] = ATTEMPT_DELAYS_SECONDS,
    ) -> None:
        self._push_url = relay_url.rstrip("/") + "/api/push"
        self._bundle_id = bundle_id
        self._attempt_delays_seconds = attempt_delays_seconds
        self._request_slots = asyncio.Semaphore(MAX_CONCURRENT_REQUESTS)
        self._ssl_context = httpx.create_ssl_context()

    async def send_pushes(self, pushes: Sequence[Push]) -> set[str]:
        invalid_tokens: set[str] = set()
        async with httpx.AsyncClient(
            timeout=REQUEST_TIMEOUT_SECONDS, verify=self._ssl_context, trust_env=False
        ) as client:
            for delay_seconds in self._attempt_delays_seconds:
                await asyncio.sleep(delay_seconds)
                failures = await self._post_all(client, pushes)
                pushes = []
                for push, error in failures:
                    if INVALID_TOKEN_PATTERN.search(error):
                        invalid_tokens.add(push.token)
                    elif error == RELAY_FAILURE or TRANSIENT_ERROR_PATTERN.search(error):
                        pushes.append(push)
                    else:
                        logger.warning("push_refused", error=_mask_token(push, error))
                if not pushes:
                    return invalid_tokens
        logger.warning("pushes_dropped", push_count=len(pushes), error=_mask_token(*failures[-1]))
        return invalid_tokens

    async def _post_all(
        self, client: httpx.AsyncClient, pushes: Sequence[Push]
    ) -> list[tuple[Push, str]]:
        requests = [
            self._post_chunk(client, pushes[start : start + MAX_PUSHES_PER_REQUEST])
            for start in range(0, len(pushes), MAX_PUSHES_PER_REQUEST)
        ]
        return [failure for failures in await asyncio.gather(*requests) for failure in failures]

    async def _post_chunk(
        self, client: httpx.AsyncClient, pushes: Sequence[Push]
    ) -> list[tuple[Push, str]]:
        """Return each push that failed, with its error."""
        # The relay masks tokens in its response, so notif_id identifies a push.
        pushes_by_id = {str(index): push for index, push in enumerate(pushes)}
        try:
            async with self._request_slots:
                notifications = [
                    {"notif_id": push_id, "tokens": [push.token], **self._build_fields(push)}
                    for push_id, push in pushes_by_id.items()
                ]
                response = await client.post(self._push_url, json={"notifications": notifications})
            logs = RelayResponse.model_validate_json(response.raise_for_status().content).logs
        except (httpx.HTTPError, ValidationError) as error:
            logger.warning("push_relay_failed", error=type(error).__name__)
            return [(push, RELAY_FAILURE) for push in pushes]
        return [
            (pushes_by_id[entry.notif_id], entry.error)
            for entry in logs or []
            if entry.type == "failed-push" and entry.notif_id in pushes_by_id
        ]

    def _build_fields(self, push: Push) -> dict[str, Any]:
        # expo-notifications reads the data key `body`: a JSON string on Android, an object on iOS.
        if push.platform == PushPlatform.ANDROID:
            # Data only, so that the app displays it. FCM would read a `topic` as a broadcast.
            priority = "high" if isinstance(push.payload, PushNotification) else "normal"
            return {
                "platform": ANDROID_PLATFORM_CODE,
                "android": {"priority": priority},
                "data": {"body": push.payload.model_dump_json()},
            }
        return {
            "platform": IOS_PLATFORM_CODE,
            "topic": self._bundle_id,
            "data": {"body": push.payload.model_dump(mode="json")},
            **_build_apns_fields(push),
        }


def _mask_token(push: Push, error: str) -> str:
    """A connection error quotes the APNs URL, which ends in the token."""
    return error.replace(push.token, "***")


def _build_apns_fields(push: Push) -> dict[str, Any]:
    payload = push.payload
    if isinstance(payload, PushNotification):
        return {
            "push_type": "alert",
            "title": payload.title,
            "message": payload.text,
            "sound": "default",
            "collapse_id": str(payload.id),
            "thread-id": str(payload.target_id),
        }
    if push.replacement_text:
        return {
            "push_type": "alert",
            "message": push.replacement_text,
            "interruption_level": "passive",
            "collapse_id": str(payload.cancelled_id),
            "content_available": True,
        }
    return {"push_type": "background", "priority": "normal", "content_available": True}


def create_push_sender(settings: Settings) -> PushSender | None:
    if settings.push_relay_url is None:
        logger.info("push_notifications_off", missing_setting="PUSH_RELAY_URL")
        return None
    return GorushPushSender(str(settings.push_relay_url), settings.store_application_id)
