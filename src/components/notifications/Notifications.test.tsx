import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createDirectConversation, createPost, createUser } from '@test/factories';
import { buildNotification, FakeNotificationDisplay } from '@test/fakeNotifications';
import { renderApp } from '@test/renderApp';

test('a toggle is stored on the server', async () => {
  const user = await createUser();
  await renderApp({ user, path: '/settings/notifications' });

  await userEvent.press(await screen.findByRole('switch', { name: 'Stories', checked: true }));

  await waitFor(async () => {
    const { data } = await user.api.get('/account/notification-preferences');
    expect(data).toEqual({ dm: true, comments: true, reactions: true, stories: false });
  });
});

test('a denied permission links to the system settings', async () => {
  const adapters = { notificationDisplay: new FakeNotificationDisplay('denied') };
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderApp({ user: await createUser(), path: '/settings/notifications', adapters });

  await userEvent.press(await screen.findByRole('link'));

  expect(openSettings).toHaveBeenCalled();
});

test('the permission is requested from the prompt above the chats, not at launch', async () => {
  const [user, peer] = await Promise.all([createUser(), createUser()]);
  await createDirectConversation(user, peer);
  const notificationDisplay = new FakeNotificationDisplay('undetermined');
  await renderApp({ user, adapters: { notificationDisplay } });
  const prompt = await screen.findByText('Turn on notifications');
  expect(notificationDisplay.permission).toBe('undetermined');

  await userEvent.press(prompt);

  expect(notificationDisplay.permission).toBe('granted');
});

test('the press that started the app opens its post', async () => {
  const user = await createUser();
  const targetId = await createPost(user, 'Summit day');
  const notificationDisplay = new FakeNotificationDisplay();
  notificationDisplay.initialPress = buildNotification({
    type: 'like',
    recipientId: user.id,
    targetId,
  });

  await renderApp({ user, adapters: { notificationDisplay } });

  expect(await screen.findByText('Summit day')).toBeOnTheScreen();
});
