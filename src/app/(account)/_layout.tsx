export { AccountLayout as default } from '@/components/app/AccountLayout';

// A deep link opens above the tabs, so that Back leads to them.
export const unstable_settings = { anchor: '(tabs)' };
