from uuid import UUID

import structlog
from limits import parse

from kinloop.adapters.rate_limiter import RateLimit
from kinloop.adapters.receipts import (
    InvalidReceiptError,
    ReceiptVerifier,
    StoreRefund,
    StoreTransaction,
    StoreUnreachableError,
)
from kinloop.clock import get_current_time
from kinloop.exceptions import ConflictError, NotFoundError, ServiceUnavailableError
from kinloop.models.stickers import Purchase, PurchaseState, StickerPack, StoreName
from kinloop.repositories import purchases, stickers
from kinloop.schemas.stickers import PurchaseResponse, VerificationRequest
from kinloop.services.stickers import publish_pack_update
from kinloop.services.unit_of_work import Service

VERIFICATION_LIMIT = RateLimit("receipt verifications", parse("200/hour"))

logger = structlog.get_logger(__name__)


class PurchaseService(Service):
    async def verify_purchase(
        self, request: VerificationRequest, *, actor_id: UUID
    ) -> PurchaseResponse:
        await self.adapters.rate_limiter.enforce_limit(VERIFICATION_LIMIT, actor_id)
        pack = await stickers.find_pack_by_product_id(self.session, request.product_id)
        if pack is None:
            raise NotFoundError("Product")
        purchase = await self._settle_receipt(request.store, request.receipt, pack, actor_id)
        return PurchaseResponse.model_validate(purchase)

    async def retry_unsettled_purchases(self) -> None:
        for store in self.adapters.receipt_verifiers:
            for purchase, pack in await purchases.list_unsettled_purchases(self.session, store):
                try:
                    await self._settle_receipt(
                        store, purchase.store_receipt_id, pack, purchase.user_id
                    )
                except InvalidReceiptError:
                    await purchases.delete_pending_purchase(self.session, purchase.id)
                    publish_pack_update(self.work, pack.id, purchase.user_id)

    async def apply_app_store_notification(self, signed_payload: str) -> None:
        verifier = self._get_verifier(StoreName.APP_STORE)
        if refund := verifier.read_refund_notification(signed_payload):
            await self._apply_refund(StoreName.APP_STORE, refund)

    async def poll_refunds(self) -> None:
        for store, verifier in self.adapters.receipt_verifiers.items():
            try:
                refunds = await verifier.fetch_refunds()
            except StoreUnreachableError as error:
                logger.warning("refund_poll_failed", store=store, reason=str(error))
                continue
            for refund in refunds:
                await self._apply_refund(store, refund)
                await self.work.commit()

    def _get_verifier(self, store: StoreName) -> ReceiptVerifier:
        if store not in self.adapters.receipt_verifiers:
            raise ServiceUnavailableError(
                "store_unavailable", f"The server has no credentials for store {store}"
            )
        return self.adapters.receipt_verifiers[store]

    async def _settle_receipt(
        self, store: StoreName, receipt: str, pack: StickerPack, user_id: UUID
    ) -> Purchase:
        """Ask the store about `receipt`, store its verdict, and then acknowledge the purchase."""
        verifier = self._get_verifier(store)
        product_id = str(pack.product_id)
        await self.work.commit()  # No connection is held while the store answers.
        try:
            transaction = await verifier.verify_receipt(product_id, receipt)
        except StoreUnreachableError as error:
            logger.warning("verification_postponed", store=store, reason=str(error))
            transaction = StoreTransaction(receipt, PurchaseState.PENDING, get_current_time())
        purchase = await self._store_transaction(store, transaction, pack.id, user_id)
        await self.work.commit()

        if transaction.needs_acknowledgement and purchase.needs_acknowledgement:
            try:
                await verifier.acknowledge_purchase(product_id, transaction.receipt_id)
            except StoreUnreachableError as error:
                logger.warning("acknowledgement_postponed", store=store, reason=str(error))
            else:
                await purchases.mark_acknowledged(self.session, purchase.id)
        return purchase

    async def _store_transaction(
        self, store: StoreName, transaction: StoreTransaction, pack_id: UUID, user_id: UUID
    ) -> Purchase:
        receipt_id = transaction.receipt_id
        purchase = await purchases.lock_purchase(self.session, store, receipt_id)
        if purchase is None:
            purchase = Purchase(
                user_id=user_id,
                pack_id=pack_id,
                store=store,
                store_receipt_id=receipt_id,
                state=PurchaseState.PENDING,
            )
            await purchases.save_purchase(self.session, purchase)
            publish_pack_update(self.work, pack_id, user_id)
        if purchase.user_id != user_id:
            raise ConflictError("receipt_in_use", "The transaction belongs to another account")
        if transaction.state == PurchaseState.PENDING:
            return purchase  # The absence of a verdict changes no earlier verdict.

        if purchase.state == PurchaseState.PENDING:
            purchase.pack_id = pack_id  # The store has now confirmed the product.
        purchase.needs_acknowledgement = transaction.needs_acknowledgement
        if transaction.state == PurchaseState.REFUNDED:
            refund = StoreRefund(receipt_id, receipt_id, transaction.reported_at)
            await purchases.insert_refund_event(self.session, store, refund)
        await self._update_state(purchase)
        return purchase

    async def _apply_refund(self, store: StoreName, refund: StoreRefund) -> None:
        purchase = await purchases.lock_purchase(self.session, store, refund.receipt_id)
        await purchases.insert_refund_event(self.session, store, refund)
        if purchase:
            await self._update_state(purchase)

    async def _update_state(self, purchase: Purchase) -> None:
        """Set the state of a purchase that its store knows, from the latest refund event."""
        event = await purchases.find_latest_refund_event(
            self.session, purchase.store, purchase.store_receipt_id
        )
        is_refunded = event is not None and not event.is_reversal
        state = PurchaseState.REFUNDED if is_refunded else PurchaseState.VERIFIED
        if is_refunded:
            purchase.needs_acknowledgement = False
        if purchase.state != state:
            purchase.state = state
            publish_pack_update(self.work, purchase.pack_id, purchase.user_id)
