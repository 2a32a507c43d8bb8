"""Verifies purchase tokens with the Google Play Developer API."""

import re
from collections.abc import Sequence
from datetime import timedelta
from pathlib import Path
from typing import Any, Literal, TypeVar

import httpx
import jwt
from pydantic import BaseModel, ConfigDict, Field, SecretStr, ValidationError

from kinloop.adapters.receipts import (
    InvalidReceiptError,
    ReceiptVerifier,
    StoreRefund,
    StoreTransaction,
    StoreUnreachableError,
    convert_epoch_milliseconds,
)
from kinloop.clock import get_current_time
from kinloop.models.stickers import PurchaseState
from kinloop.schemas.common import Schema

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
OAUTH_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(minutes=10)
ACCESS_TOKEN_MARGIN = timedelta(minutes=1)
# A verification makes up to three requests, and the app waits 15 s for it.
REQUEST_TIMEOUT_SECONDS = 4
# A token becomes one segment of a URL path.
TOKEN_PATTERN = re.compile(r"[A-Za-z0-9][A-Za-z0-9._-]{0,1999}")
UNKNOWN_TOKEN_STATUS_CODES = {400, 404, 410}
PURCHASE_STATES = {0: PurchaseState.VERIFIED, 1: PurchaseState.REFUNDED, 2: PurchaseState.PENDING}

Body = TypeVar("Body", bound=BaseModel)


class ServiceAccount(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    client_email: str
    private_key: SecretStr
    token_uri: str


class AccessToken(BaseModel):
    access_token: str
    expires_in: int


class ProductPurchase(Schema):
    purchase_state: Literal[0, 1, 2]
    acknowledgement_state: int = 0
    product_id: str | None = None


class VoidedPurchase(Schema):
    purchase_token: str
    voided_time_millis: int


class TokenPagination(Schema):
    next_page_token: str | None = None


class VoidedPurchasePage(Schema):
    voided_purchases: list[VoidedPurchase] = Field(default_factory=list)
    token_pagination: TokenPagination = Field(default_factory=TokenPagination)


class GooglePlayVerifier(ReceiptVerifier):
    def __init__(self, *, package_name: str, api_url: str, service_account_file: Path) -> None:
        self._purchases_url = (
            f"{api_url.rstrip('/')}/androidpublisher/v3/applications/{package_name}/purchases"
        )
        self._account = ServiceAccount.model_validate_json(service_account_file.read_bytes())
        self._signing_key = jwt.Key.load(self._account.private_key.get_secret_value(), "RS256")
        self._ssl_context = httpx.create_ssl_context()
        self._access_token = ""
        self._access_token_expires_at = get_current_time()

    async def verify_receipt(self, product_id: str, receipt: str) -> StoreTransaction:
        if not TOKEN_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError("receipt must be a Google Play purchase token")
        response = await self._call_api("GET", f"/products/{product_id}/tokens/{receipt}")
        if response.status_code in UNKNOWN_TOKEN_STATUS_CODES:
            raise InvalidReceiptError(f"Google Play has no such purchase of {product_id}")
        purchase = _parse_response(response, ProductPurchase)
        if purchase.product_id not in (None, product_id):
            raise InvalidReceiptError(f"productId must be {product_id}, got {purchase.product_id}")
        state = PURCHASE_STATES[purchase.purchase_state]
        return StoreTransaction(
            receipt_id=receipt,
            state=state,
            reported_at=get_current_time(),
            needs_acknowledgement=(
                state == PurchaseState.VERIFIED and purchase.acknowledgement_state == 0
            ),
        )

    async def acknowledge_purchase(self, product_id: str, receipt_id: str) -> None:
        path = f"/products/{product_id}/tokens/{receipt_id}:acknowledge"
        _check_status(await self._call_api("POST", path, json={}))

    async def fetch_refunds(self) -> Sequence[StoreRefund]:
        refunds: list[StoreRefund] = []
        parameters: dict[str, str] = {}
        while True:
            response = await self._call_api("GET", "/voidedpurchases", params=parameters)
            page = _parse_response(response, VoidedPurchasePage)
            refunds.extend(
                StoreRefund(
                    event_id=purchase.purchase_token,
                    receipt_id=purchase.purchase_token,
                    occurred_at=convert_epoch_milliseconds(purchase.voided_time_millis),
                )
                for purchase in page.voided_purchases
            )
            if not page.token_pagination.next_page_token:
                return refunds
            parameters = {"token": page.token_pagination.next_page_token}

    async def _call_api(self, method: str, path: str, **options: Any) -> httpx.Response:
        if get_current_time() >= self._access_token_expires_at:
            await self._renew_access_token()
        headers = {"Authorization": f"Bearer {self._access_token}"}
        url = self._purchases_url + path
        response = await self._send_request(method, url, headers=headers, **options)
        if response.status_code == 401:
            self._access_token_expires_at = get_current_time()
        return response

    async def _renew_access_token(self) -> None:
        now = get_current_time()
        claims = {
            "iss": self._account.client_email,
            "scope": OAUTH_SCOPE,
            "aud": self._account.token_uri,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        assertion = jwt.encode(claims, self._signing_key, "RS256")
        form = {"grant_type": OAUTH_GRANT_TYPE, "assertion": assertion}
        response = await self._send_request("POST", self._account.token_uri, data=form)
        token = _parse_response(response, AccessToken)
        self._access_token = token.access_token
        lifetime = timedelta(seconds=token.expires_in)
        self._access_token_expires_at = now + lifetime - ACCESS_TOKEN_MARGIN

    async def _send_request(self, method: str, url: str, **options: Any) -> httpx.Response:
        try:
            async with httpx.AsyncClient(
                timeout=REQUEST_TIMEOUT_SECONDS, verify=self._ssl_context, trust_env=False
            ) as client:
                return await client.request(method, url, **options)
        except httpx.HTTPError as error:
            raise StoreUnreachableError(f"The request raised {type(error).__name__}") from error


def _check_status(response: httpx.Response) -> None:
    if not response.is_success:
        raise StoreUnreachableError(f"Google Play answered with status {response.status_code}")


def _parse_response(response: httpx.Response, body_class: type[Body]) -> Body:
    _check_status(response)
    try:
        return body_class.model_validate_json(response.content)
    except ValidationError as error:
        raise StoreUnreachableError(f"The response is not a {body_class.__name__}") from error
