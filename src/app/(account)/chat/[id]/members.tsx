export { MembersScreen as default } from '@/components/group/MembersScreen';
