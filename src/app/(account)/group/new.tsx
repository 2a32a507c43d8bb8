export { NewGroupScreen as default } from '@/components/group/NewGroupScreen';
