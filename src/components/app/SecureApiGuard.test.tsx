import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { SecureApiGuard } from './SecureApiGuard';

function renderGuard(apiUrl) {
  render(
    <SecureApiGuard apiUrl={apiUrl}>
      <Text>App</Text>
    </SecureApiGuard>,
  );
}

test.each(['', 'http://api.kinloop.example', 'api.kinloop.example', 'https://'])(
  'the address %j keeps the app from starting',
  async (apiUrl) => {
    renderGuard(apiUrl);

    expect(await screen.findByText("Kinloop can't connect safely")).toBeOnTheScreen();
    expect(screen.queryByText('App')).toBeNull();
  },
);

test('an HTTPS address starts the app', () => {
  renderGuard('https://api.kinloop.example');

  expect(screen.getByText('App')).toBeOnTheScreen();
});
