"""A generated certificate chain that signs payloads as the App Store does."""

import base64
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

from tests.support.stickers import PRODUCT_ID

APP_IDENTITY = {"bundleId": "app.kinloop.mobile", "environment": "Production"}
LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
UNRELATED_OID = "1.2.3.4"


def get_epoch_milliseconds(**offset):
    return int((datetime.now(UTC) + timedelta(**offset)).timestamp() * 1000)


class Authority:
    def __init__(self, name, issuer=None, *, oid=UNRELATED_OID, is_ca=True):
        self.key = ec.generate_private_key(ec.SECP256R1())
        self.name = x509.Name.from_rfc4514_string(f"CN={name}")
        issuer = issuer or self
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
        self.certificate = (
            x509.CertificateBuilder()
            .subject_name(self.name)
            .issuer_name(issuer.name)
            .public_key(self.key.public_key())
            .serial_number(x509.random_serial_number())
            .not_valid_before(datetime.now(UTC) - timedelta(days=30))
            .not_valid_after(datetime.now(UTC) + timedelta(days=30))
            .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
            .add_extension(marker, critical=False)
            .sign(issuer.key, hashes.SHA256())
            .public_bytes(Encoding.DER)
        )


class AppStoreSigner:
    def __init__(self, root, *, leaf_oid=LEAF_OID, intermediate_oid=INTERMEDIATE_OID, is_ca=True):
        intermediate = Authority("Intermediate", root, oid=intermediate_oid, is_ca=is_ca)
        leaf = Authority("Leaf", intermediate, oid=leaf_oid, is_ca=False)
        self.key = jwt.Key.load(leaf.key, "ES256")
        self.chain = [
            base64.b64encode(authority.certificate).decode()
            for authority in (leaf, intermediate, root)
        ]

    def sign_payload(self, payload):
        payload = {"signedDate": get_epoch_milliseconds(), **payload}
        return jwt.encode(payload, self.key, "ES256", headers={"x5c": self.chain})

    def sign_transaction(self, transaction_id="1000", **fields):
        transaction = {"productId": PRODUCT_ID, "originalTransactionId": transaction_id}
        return self.sign_payload({**APP_IDENTITY, **transaction, **fields})

    def sign_notification(self, notification_type, transaction=None, **fields):
        data = {**APP_IDENTITY, "signedTransactionInfo": transaction or self.sign_transaction()}
        notification = {"notificationType": notification_type, "notificationUUID": str(uuid4())}
        return self.sign_payload({**notification, "data": data, **fields})
