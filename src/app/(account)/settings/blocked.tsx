export { BlockedUsersScreen as default } from '@/components/profile/BlockedUsersScreen';
