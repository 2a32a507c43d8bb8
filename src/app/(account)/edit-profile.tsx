export { EditProfileScreen as default } from '@/components/profile/ProfileFormScreen';
