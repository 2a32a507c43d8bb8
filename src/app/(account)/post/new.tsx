export { ComposePostScreen as default } from '@/components/feed/ComposePostScreen';
