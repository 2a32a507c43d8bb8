export { StoryViewerScreen as default } from '@/components/story/StoryViewerScreen';
