export { JoinGroupScreen as default } from '@/components/group/JoinGroupScreen';
