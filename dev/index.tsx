import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { createDevAdapters } from './adapters';
import { DemoSignIn } from './DemoSignIn';
import { getApiUrl } from './getApiUrl';
import './preview.css';
import { installPreviewFontScale } from './previewFontScale';
import { TestPaymentSheet } from './TestPaymentSheet';

const EXAMPLE_LINKS = {
  termsUrl: 'https://kinloop.example/terms',
  privacyUrl: 'https://kinloop.example/privacy',
  supportUrl: 'https://kinloop.example/support',
};

installPreviewFontScale();

const adapters = createDevAdapters();
// The end-to-end tests and screenshots show only what ships.
const isAutomated = globalThis.KINLOOP_API_URL !== undefined;

registerRootComponent(() => (
  <App adapters={adapters} apiUrl={getApiUrl()} links={EXAMPLE_LINKS}>
    {!isAutomated && <DemoSignIn />}
    <TestPaymentSheet />
  </App>
));
