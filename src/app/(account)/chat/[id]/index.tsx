export { ConversationScreen as default } from '@/components/conversation/ConversationScreen';
