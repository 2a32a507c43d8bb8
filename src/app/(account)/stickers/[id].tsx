export { StickerPackScreen as default } from '@/components/stickers/StickerPackScreen';
