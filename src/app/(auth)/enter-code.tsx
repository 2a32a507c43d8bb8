export { EnterCodeScreen as default } from '@/components/auth/EnterCodeScreen';
