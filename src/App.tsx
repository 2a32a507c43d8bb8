import { ExpoRoot } from 'expo-router';

import { AppProviders, type AppProvidersProps } from '@/components/app/AppProviders';

const routeContext = require.context('./app');

/** `children` render above every screen. */
export function App({ children, ...providerProps }: AppProvidersProps) {
  return (
    <AppProviders {...providerProps}>
      <ExpoRoot context={routeContext} />
      {children}
    </AppProviders>
  );
}
