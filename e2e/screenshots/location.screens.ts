import { captureScreen, createDirectConversation, test } from '../fixtures';
import { dragMap, openLocationPicker } from '../harness/composerActions';

test('location picker and sent location', async ({ createUser, openApp }) => {
  const [user, peer] = await Promise.all([createUser(), createUser({ displayName: 'Rui Costa' })]);
  const page = await openApp(user, {
    path: `/chat/${await createDirectConversation(user, peer)}`,
    permissions: ['geolocation'],
    geolocation: { latitude: 45.4642, longitude: 9.19 },
  });
  await openLocationPicker(page);
  await page.getByText('Your current position').waitFor();
  await captureScreen(page, 'location-picker', { allSizes: true });

  await page.getByRole('button', { name: 'Send this location' }).click();
  await page.getByTestId('message-sent').waitFor();
  await captureScreen(page, 'location-message-sent', { allSizes: true });
});

test('location picker without permission', async ({ getDemoUser, openApp }) => {
  const [alex, priya] = await Promise.all([getDemoUser('alex'), getDemoUser('priya')]);
  const path = `/chat/${await createDirectConversation(alex, priya)}`;
  const page = await openApp(alex, { path, permissions: [] });
  await openLocationPicker(page);
  await page.getByText('Location access is off').waitFor();
  await captureScreen(page, 'location-picker-denied', { allSizes: true });

  await dragMap(page, { x: -40, y: 90 });
  await captureScreen(page, 'location-picker-dropped-pin');
});

test('received location', async ({ getDemoUser, openApp }) => {
  const [alex, priya] = await Promise.all([getDemoUser('alex'), getDemoUser('priya')]);
  const page = await openApp(alex, {
    path: `/chat/${await createDirectConversation(alex, priya)}`,
  });
  await page.getByRole('link', { name: /^Map pin/ }).waitFor();
  await captureScreen(page, 'location-message-received');

  await page.getByRole('link', { name: /^Map pin/ }).click();
  await page.getByRole('button', { name: 'Open in Maps' }).waitFor();
  await captureScreen(page, 'location-map', { allSizes: true });

  await page.goto('/location');
  await page.getByText('Location not found').waitFor();
  await captureScreen(page, 'location-invalid');
});

test('location picker without map tiles', async ({ createUser, openApp }) => {
  const [user, peer] = await Promise.all([createUser(), createUser()]);
  const page = await openApp(user, {
    path: `/chat/${await createDirectConversation(user, peer)}`,
    permissions: ['geolocation'],
    geolocation: { latitude: 45.4642, longitude: 9.19 },
    beforeLoad: (newPage) =>
      newPage.addInitScript(() => localStorage.setItem('kinloop.mapTiles', 'unavailable')),
  });
  await page.getByRole('button', { name: 'Attach' }).click();
  await page.getByRole('button', { name: 'Location' }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'location-picker-error', { allSizes: true });
});
