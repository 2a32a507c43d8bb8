export { ArchivedChatsScreen as default } from '@/components/chats/ArchivedChatsScreen';
