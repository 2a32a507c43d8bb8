export { NewChatScreen as default } from '@/components/chats/NewChatScreen';
