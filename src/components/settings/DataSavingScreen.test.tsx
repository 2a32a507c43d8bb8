import { createUser } from '@test/factories';
import { FakeFiles } from '@test/fakeFiles';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

test('choosing Never replaces the default of Wi-Fi only', async () => {
  await renderApp({ user: await createUser(), path: '/settings/data' });
  await screen.findByRole('radio', { name: 'Wi-Fi only', checked: true });

  fireEvent.press(screen.getByRole('radio', { name: 'Never' }));

  expect(await screen.findByRole('radio', { name: 'Never', checked: true })).toBeOnTheScreen();
});

test('Clear deletes the cached files', async () => {
  const user = await createUser();
  const files = new FakeFiles();
  files.contents.set(`file:///cache/media-${user.id}/a.content`, Buffer.alloc(2048));
  await renderApp({ user, path: '/settings/data', adapters: { files } });

  fireEvent.press(await screen.findByRole('button', { name: 'Clear cache, 2 KB' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Clear' }));

  expect(await screen.findByRole('button', { name: 'Clear cache, 0 KB' })).toBeOnTheScreen();
  expect(files.listUris()).toEqual([]);
});
