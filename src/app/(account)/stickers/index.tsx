export { StickerStoreScreen as default } from '@/components/stickers/StickerStoreScreen';
