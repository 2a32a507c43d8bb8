export { InviteLinkScreen as default } from '@/components/group/InviteLinkScreen';
