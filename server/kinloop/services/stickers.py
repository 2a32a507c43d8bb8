from collections import defaultdict
from collections.abc import Sequence
from pathlib import Path
from uuid import UUID

from kinloop.adapters.sticker_storage import MIME_TYPES, get_sticker_path
from kinloop.exceptions import ConflictError, NotFoundError
from kinloop.repositories import stickers
from kinloop.repositories.stickers import OwnedPack
from kinloop.schemas.common import IdEvent
from kinloop.schemas.messages import MessageSticker
from kinloop.schemas.pagination import Page, PageQuery
from kinloop.schemas.stickers import StickerPackResponse
from kinloop.services.media import StoredFile
from kinloop.services.unit_of_work import Service, UnitOfWork


def publish_pack_update(work: UnitOfWork, pack_id: UUID, user_id: UUID) -> None:
    work.publish_event("sticker-pack:updated", IdEvent(id=pack_id), [user_id])


class StickerService(Service):
    async def list_packs(self, viewer_id: UUID, query: PageQuery) -> Page[StickerPackResponse]:
        page = await stickers.list_packs(self.session, viewer_id, query)
        return Page(items=await self._create_responses(page.records), next_cursor=page.next_cursor)

    async def get_pack(self, pack_id: UUID, viewer_id: UUID) -> StickerPackResponse:
        return (await self._create_responses([await self._get_pack(pack_id, viewer_id)]))[0]

    async def add_pack(self, pack_id: UUID, *, actor_id: UUID) -> StickerPackResponse:
        pack, _ = await self._get_pack(pack_id, actor_id)
        if pack.premium:
            raise ConflictError("purchase_required", "A premium pack needs a verified purchase")
        await stickers.insert_added_pack(self.session, actor_id, pack_id)
        publish_pack_update(self.work, pack_id, actor_id)
        return await self.get_pack(pack_id, actor_id)

    async def remove_pack(self, pack_id: UUID, *, actor_id: UUID) -> StickerPackResponse:
        """Remove an added pack. A purchase is unaffected."""
        await stickers.delete_added_pack(self.session, actor_id, pack_id)
        publish_pack_update(self.work, pack_id, actor_id)
        return await self.get_pack(pack_id, actor_id)

    async def get_image(self, sticker_id: UUID) -> StoredFile:
        sticker = await stickers.find_sticker(self.session, sticker_id)
        path = get_sticker_path(self.settings.media_directory, sticker_id)
        if sticker is None or not path.is_file():
            raise NotFoundError("Sticker")
        return StoredFile(path, MIME_TYPES[Path(sticker.file_name).suffix.lower()])

    async def _get_pack(self, pack_id: UUID, viewer_id: UUID) -> OwnedPack:
        owned_pack = await stickers.find_pack(self.session, pack_id, viewer_id)
        if owned_pack is None:
            raise NotFoundError("Sticker pack")
        return owned_pack

    async def _create_responses(self, packs: Sequence[OwnedPack]) -> list[StickerPackResponse]:
        stickers_by_pack: dict[UUID, list[MessageSticker]] = defaultdict(list)
        for sticker in await stickers.list_stickers(self.session, [pack.id for pack, _ in packs]):
            stickers_by_pack[sticker.pack_id].append(MessageSticker.model_validate(sticker))
        return [
            StickerPackResponse(
                id=pack.id,
                title=pack.title,
                description=pack.description,
                premium=pack.premium,
                product_id=pack.product_id,
                price_label=pack.price_label,
                cover_url=next((item.image_url for item in stickers_by_pack[pack.id]), None),
                is_featured=pack.is_featured,
                ownership=ownership,
                stickers=stickers_by_pack[pack.id],
            )
            for pack, ownership in packs
        ]
