export { AddMembersScreen as default } from '@/components/group/AddMembersScreen';
