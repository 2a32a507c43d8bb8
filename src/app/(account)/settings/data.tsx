export { DataSavingScreen as default } from '@/components/settings/DataSavingScreen';
