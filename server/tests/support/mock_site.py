import asyncio
from contextlib import suppress
from dataclasses import dataclass, field
from datetime import timedelta

from aiohttp import web
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from kinloop.clock import get_current_time


@dataclass
class MockSite:
    handlers: dict = field(default_factory=dict)
    requests: list = field(default_factory=list)
    port: int = 0

    @property
    def url(self):
        return f"http://site.test:{self.port}"

    async def handle_request(self, request):
        self.requests.append(request)
        return await self.handlers[request.path](request)

    def add_response(self, path, body="", content_type="text/html", status=200, **headers):
        async def respond(_request):
            content = body.encode() if isinstance(body, str) else body
            all_headers = {"Content-Type": content_type, **headers}
            return web.Response(body=content, status=status, headers=all_headers)

        self.handlers[path] = respond

    def add_endless_response(self, path, chunk, *, interval_seconds=0):
        async def respond(request):
            response = web.StreamResponse(headers={"Content-Type": "text/html"})
            await response.prepare(request)
            with suppress(ConnectionError):
                while True:
                    await response.write(chunk)
                    await asyncio.sleep(interval_seconds)
            return response

        self.handlers[path] = respond


def write_self_signed_certificate(path, host):
    """Write the private key and the certificate for `host` to one PEM file."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string(f"CN={host}")
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), x509.random_serial_number())
        .not_valid_before(get_current_time() - timedelta(days=1))
        .not_valid_after(get_current_time() + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([x509.DNSName(host)]), critical=False)
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    key_bytes = key.private_bytes(
        pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    path.write_bytes(key_bytes + certificate.public_bytes(pem))
