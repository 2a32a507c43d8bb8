import { screen, userEvent } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { createUser } from '@test/factories';
import { renderApp } from '@test/renderApp';

test("Open in Maps opens the platform's map app at the pin", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp({ user: await createUser(), path: '/location?lat=-33.8568&lng=151.2153' });
  await screen.findByText('33.85680° S, 151.21530° E');

  await userEvent.press(screen.getByRole('button', { name: 'Open in Maps' }));

  expect(openUrl).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?ll=-33.85680,151.21530&q=-33.85680,151.21530',
      android: 'geo:-33.85680,151.21530?q=-33.85680,151.21530',
    }),
  );
});

test('a link with a latitude out of range shows no map', async () => {
  await renderApp({ user: await createUser(), path: '/location?lat=91&lng=0' });

  expect(await screen.findByText('Location not found')).toBeOnTheScreen();
});
