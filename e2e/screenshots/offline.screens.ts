import { captureScreen, goOffline, test } from '../fixtures';
import { getButton } from '../harness/authActions';

const SCREENS = [
  { name: 'feed', path: '/feed', loadedText: 'Three days, two blisters' },
  { name: 'stories', path: '/stories', loadedText: 'Maya Lindqvist' },
  { name: 'friends', path: '/friends', loadedText: '@dara' },
  { name: 'profile', path: '/profile', loadedText: 'Found this meadow' },
];

for (const { name, path, loadedText } of SCREENS) {
  test(`${name} after the network is lost`, async ({ openDemoApp }) => {
    const page = await openDemoApp('alex', { path });
    await page.getByText(loadedText).last().waitFor();
    await page.waitForLoadState('networkidle');
    await goOffline(page);
    await page.getByText('Waiting for network').last().waitFor();
    await captureScreen(page, `${name}-offline-cached`);
  });

  test(`${name} opened for the first time without a network`, async ({ createUser, openApp }) => {
    const page = await openApp(await createUser(), {
      path: '/settings',
      // The Chats tab and its badges request these lists before their own screens open.
      beforeLoad: (newPage) => newPage.route(/\/(friendships|stories)\?/, (route) => route.abort()),
    });
    await page.getByText('@example.com').last().waitFor();
    await goOffline(page);
    await page.goto(path);
    await getButton(page, 'Retry').waitFor();
    await captureScreen(page, `${name}-offline-first-load`);
  });
}
