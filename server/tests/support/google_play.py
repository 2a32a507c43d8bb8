"""A local mock of the Google Play Developer API and its OAuth token endpoint."""

import json
from contextlib import asynccontextmanager

import jwt
from aiohttp import web
from aiohttp.test_utils import TestServer
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from tests.support.stickers import PRODUCT_ID

PURCHASED, CANCELLED, PENDING = 0, 1, 2
PURCHASES_PATH = "/androidpublisher/v3/applications/app.kinloop.mobile/purchases"
ACCESS_TOKEN = "mock-access-token"
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


class PlayMock:
    def __init__(self):
        self.url = ""
        self.purchases = {}
        self.voided_tokens = []
        self.failure_status = None
        self.is_acknowledgement_failing = False
        self.token_request_count = 0

    def set_purchase(self, token, state, product_id=PRODUCT_ID):
        self.purchases[token] = {
            "purchaseState": state,
            "acknowledgementState": 0,
            "productId": product_id,
        }

    def is_acknowledged(self, token):
        return self.purchases[token]["acknowledgementState"] == 1

    def write_service_account(self, path):
        key = PRIVATE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
        account = {
            "client_email": "kinloop@example.com",
            "private_key": key.decode(),
            "token_uri": f"{self.url}/token",
        }
        path.write_text(json.dumps(account))
        return path

    async def issue_token(self, request):
        self.token_request_count += 1
        form = await request.post()
        assert form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
        claims = jwt.decode(
            form["assertion"],
            jwt.Key.load(PRIVATE_KEY.public_key(), "RS256"),
            ["RS256"],
            audience=f"{self.url}/token",
        )
        assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        return web.json_response({"access_token": ACCESS_TOKEN, "expires_in": 3600})

    async def get_purchase(self, request):
        purchase = self.purchases.get(request.match_info["token"])
        return web.json_response(purchase) if purchase else web.Response(status=400)

    async def acknowledge_purchase(self, request):
        if self.is_acknowledgement_failing:
            return web.Response(status=503)
        self.purchases[request.match_info["token"]]["acknowledgementState"] = 1
        return web.Response(status=204)

    async def list_voided_purchases(self, request):
        """Answer with one purchase per page."""
        index = int(request.query.get("token", 0))
        page = {
            "voidedPurchases": [
                {"purchaseToken": token, "voidedTimeMillis": "1800000000000"}
                for token in self.voided_tokens[index : index + 1]
            ]
        }
        if index + 1 < len(self.voided_tokens):
            page["tokenPagination"] = {"nextPageToken": str(index + 1)}
        return web.json_response(page)

    @web.middleware
    async def check_request(self, request, handler):
        if self.failure_status:
            return web.Response(status=self.failure_status)
        is_authorized = request.headers.get("Authorization") == f"Bearer {ACCESS_TOKEN}"
        if request.path != "/token" and not is_authorized:
            return web.Response(status=401)
        return await handler(request)


@asynccontextmanager
async def run_play_mock():
    mock = PlayMock()
    token_path = PURCHASES_PATH + "/products/{product_id}/tokens/{token:[^:/]+}"
    app = web.Application(middlewares=[mock.check_request])
    app.router.add_post("/token", mock.issue_token)
    app.router.add_get(token_path, mock.get_purchase)
    app.router.add_post(f"{token_path}:acknowledge", mock.acknowledge_purchase)
    app.router.add_get(f"{PURCHASES_PATH}/voidedpurchases", mock.list_voided_purchases)
    async with TestServer(app, host="127.0.0.1") as server:
        mock.url = f"http://127.0.0.1:{server.port}"
        mock.stop = server.close
        yield mock
