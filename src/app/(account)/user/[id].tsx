export { UserScreen as default } from '@/components/profile/UserScreen';
