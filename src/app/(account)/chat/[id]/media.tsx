export { SharedMediaScreen as default } from '@/components/sharedMedia/SharedMediaScreen';
