export { StoriesScreen as default } from '@/components/story/StoriesScreen';
