export { GroupInfoScreen as default } from '@/components/group/GroupInfoScreen';
