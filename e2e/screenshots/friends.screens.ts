import { captureScreen, failRequests, stallRequests, test } from '../fixtures';

test('friends', async ({ openDemoApp }) => {
  const page = await openDemoApp('alex', { path: '/friends' });
  await page.getByRole('button', { name: 'Unfriend Dara Okafor' }).waitFor();
  await captureScreen(page, 'friends-list', { allSizes: true });

  await page.getByPlaceholder('Search your friends').fill('zzz');
  await page.getByText('Nobody found').waitFor();
  await captureScreen(page, 'friends-list-no-match');

  await page.getByRole('tab', { name: 'Requests' }).click();
  await page.getByRole('button', { name: 'Accept, Noor Haddad' }).waitFor();
  await captureScreen(page, 'friends-requests', { allSizes: true });

  await page.getByRole('tab', { name: 'Find' }).click();
  await captureScreen(page, 'friends-find');

  await page.getByPlaceholder('Search by handle').fill('zzz');
  await page.getByText('Nobody found').waitFor();
  await captureScreen(page, 'friends-find-empty');

  await page.getByPlaceholder('Search by handle').fill('ma');
  await page.getByRole('button', { name: 'Friends, Maya Lindqvist' }).waitFor();
  await captureScreen(page, 'friends-find-results');

  await page.getByRole('button', { name: 'Friends, Maya Lindqvist' }).click();
  await page.getByRole('button', { name: 'Stay friends' }).waitFor();
  await captureScreen(page, 'friends-unfriend');
});

test('friends of a new user', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), { path: '/friends' });
  await page.getByText('No friends yet').waitFor();
  await captureScreen(page, 'friends-empty', { allSizes: true });

  await page.getByRole('tab', { name: 'Requests' }).click();
  await captureScreen(page, 'friends-requests-empty');
});

test('friends while loading', async ({ openDemoApp }) => {
  const page = await openDemoApp('alex', {
    path: '/friends',
    beforeLoad: (newPage) => stallRequests(newPage, '**/friendships?*'),
  });
  await page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
  await captureScreen(page, 'friends-loading');
});

test('friends after a server fault', async ({ openDemoApp }) => {
  const page = await openDemoApp('alex', {
    path: '/friends',
    beforeLoad: (newPage) => failRequests(newPage, '**/friendships?*'),
  });
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'friends-error');
});
