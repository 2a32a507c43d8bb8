"""Verifies the App Store's signed transactions and Server Notifications V2, without a request."""

import base64
from datetime import datetime
from pathlib import Path
from typing import Annotated, TypeVar

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from pydantic import Field, TypeAdapter

from kinloop.adapters.receipts import (
    InvalidReceiptError,
    ReceiptVerifier,
    StoreRefund,
    StoreTransaction,
    convert_epoch_milliseconds,
)
from kinloop.models.stickers import PurchaseState
from kinloop.schemas.common import Schema

LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
CERTIFICATE_CHAIN = TypeAdapter(tuple[str, str, str])
REFUND_TYPES = {"REFUND", "REVOKE", "REFUND_REVERSED"}


class SignedPayload(Schema):
    signed_date: int


class AppIdentity(Schema):
    bundle_id: str
    environment: str


class TransactionPayload(SignedPayload, AppIdentity):
    product_id: str
    original_transaction_id: str
    revocation_date: int | None = None


class NotificationData(AppIdentity):
    signed_transaction_info: str = ""


class NotificationPayload(SignedPayload):
    notification_type: str
    notification_uuid: Annotated[str, Field(alias="notificationUUID")]
    data: NotificationData | None = None


Payload = TypeVar("Payload", bound=SignedPayload)


class AppStoreVerifier(ReceiptVerifier):
    def __init__(self, *, bundle_id: str, environment: str, root_certificate_file: Path) -> None:
        self._bundle_id = bundle_id
        self._environment = environment
        self._root = x509.load_der_x509_certificate(root_certificate_file.read_bytes())

    async def verify_receipt(self, product_id: str, receipt: str) -> StoreTransaction:
        transaction = self._decode_transaction(receipt)
        if transaction.product_id != product_id:
            raise InvalidReceiptError(
                f"productId must be {product_id}, got {transaction.product_id}"
            )
        is_revoked = transaction.revocation_date is not None
        return StoreTransaction(
            receipt_id=transaction.original_transaction_id,
            state=PurchaseState.REFUNDED if is_revoked else PurchaseState.VERIFIED,
            reported_at=convert_epoch_milliseconds(transaction.signed_date),
        )

    def read_refund_notification(self, signed_payload: str) -> StoreRefund | None:
        notification = self._decode_payload(signed_payload, NotificationPayload)
        if notification.notification_type not in REFUND_TYPES or notification.data is None:
            return None
        self._check_app_identity(notification.data)
        transaction = self._decode_transaction(notification.data.signed_transaction_info)
        return StoreRefund(
            event_id=notification.notification_uuid,
            receipt_id=transaction.original_transaction_id,
            occurred_at=convert_epoch_milliseconds(notification.signed_date),
            is_reversal=notification.notification_type == "REFUND_REVERSED",
        )

    def _decode_transaction(self, token: str) -> TransactionPayload:
        transaction = self._decode_payload(token, TransactionPayload)
        self._check_app_identity(transaction)
        return transaction

    def _check_app_identity(self, identity: AppIdentity) -> None:
        if identity.bundle_id != self._bundle_id:
            raise InvalidReceiptError(
                f"bundleId must be {self._bundle_id}, got {identity.bundle_id}"
            )
        if identity.environment != self._environment:
            raise InvalidReceiptError(
                f"environment must be {self._environment}, got {identity.environment}"
            )

    def _decode_payload(self, token: str, payload_class: type[Payload]) -> Payload:
        try:
            leaf, intermediate = self._verify_chain(jwt.get_unverified_header(token).get("x5c"))
            public_key = leaf.public_key()
            if not isinstance(public_key, EllipticCurvePublicKey):
                raise InvalidReceiptError("The leaf certificate must have an elliptic curve key")
            key = jwt.Key.load(public_key, "ES256")
            payload = payload_class.model_validate(jwt.decode(token, key, ["ES256"]))
        except (
            jwt.PyJWTError,
            x509.ExtensionNotFound,
            x509.InvalidVersion,
            InvalidSignature,
            UnsupportedAlgorithm,
            TypeError,
            ValueError,
        ) as error:
            raise InvalidReceiptError("The value is not a JWS that the App Store signed") from error
        for certificate in (leaf, intermediate, self._root):
            _check_validity_period(certificate, convert_epoch_milliseconds(payload.signed_date))
        return payload

    def _verify_chain(self, x5c: object) -> tuple[x509.Certificate, x509.Certificate]:
        """Return the leaf and intermediate. The configured root replaces the one in `x5c`."""
        leaf, intermediate = (
            x509.load_der_x509_certificate(base64.b64decode(value))
            for value in CERTIFICATE_CHAIN.validate_python(x5c)[:2]
        )
        intermediate.verify_directly_issued_by(self._root)
        leaf.verify_directly_issued_by(intermediate)
        # Each lookup raises ExtensionNotFound for a certificate with another purpose.
        leaf.extensions.get_extension_for_oid(LEAF_OID)
        intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
        if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
            raise InvalidReceiptError("The intermediate certificate must be a CA")
        return leaf, intermediate


def _check_validity_period(certificate: x509.Certificate, signed_at: datetime) -> None:
    if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
        raise InvalidReceiptError(f"A certificate is not valid at signedDate {signed_at}")
