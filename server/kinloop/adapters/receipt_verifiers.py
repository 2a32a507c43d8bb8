import structlog

from kinloop.adapters.app_store import AppStoreVerifier
from kinloop.adapters.google_play import GooglePlayVerifier
from kinloop.adapters.receipts import ReceiptVerifier
from kinloop.config import Settings
from kinloop.models.stickers import StoreName

logger = structlog.get_logger(__name__)


def create_receipt_verifiers(settings: Settings) -> dict[StoreName, ReceiptVerifier]:
    """Create a verifier for each store that has credentials, and log the stores that are off."""
    verifiers: dict[StoreName, ReceiptVerifier] = {}
    if settings.app_store_root_certificate_file:
        verifiers[StoreName.APP_STORE] = AppStoreVerifier(
            bundle_id=settings.store_application_id,
            environment=settings.app_store_environment,
            root_certificate_file=settings.app_store_root_certificate_file,
        )
    else:
        logger.info("app_store_purchases_off", missing_setting="APP_STORE_ROOT_CERTIFICATE_FILE")
    if settings.google_play_service_account_file:
        verifiers[StoreName.GOOGLE_PLAY] = GooglePlayVerifier(
            package_name=settings.store_application_id,
            api_url=str(settings.google_play_api_url),
            service_account_file=settings.google_play_service_account_file,
        )
    else:
        logger.info("google_play_purchases_off", missing_setting="GOOGLE_PLAY_SERVICE_ACCOUNT_FILE")
    return verifiers
