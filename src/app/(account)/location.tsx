export { LocationScreen as default } from '@/components/location/LocationScreen';
