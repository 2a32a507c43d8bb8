export { CrashScreen as ErrorBoundary } from '@/components/app/CrashScreen';
export { RootLayout as default } from '@/components/app/RootLayout';
