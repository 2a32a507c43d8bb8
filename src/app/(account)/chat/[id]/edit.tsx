export { EditGroupScreen as default } from '@/components/group/EditGroupScreen';
