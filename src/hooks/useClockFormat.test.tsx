import { screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { createChat } from '@test/chat/conversations';
import { sendMessage } from '@test/factories';
import { renderApp } from '@test/renderApp';

test.each([
  [true, /^\d\d:\d\d$/],
  [false, /^\d\d?:\d\d\s[AP]M$/],
])("with uses24hourClock=%s a chat's time matches %s", async (uses24hourClock, expectedPattern) => {
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock }]);
  const { user, peer, conversationId } = await createChat();
  await sendMessage(peer, conversationId, { body: 'Hello' });

  await renderApp({ user });

  expect(await screen.findByText(expectedPattern)).toBeOnTheScreen();
});
