export { NewStoryScreen as default } from '@/components/story/NewStoryScreen';
