export { RequestCodeScreen as default } from '@/components/auth/RequestCodeScreen';
