import { captureScreen, failRequests, stallRequests, test } from '../fixtures';
import { getButton } from '../harness/authActions';

const ID = '00000000-0000-4000-8000-000000000000';

const SCREENS = [
  { name: 'post', path: `/post/${ID}`, request: `**/posts/${ID}` },
  { name: 'profile', path: `/user/${ID}`, request: `**/users/${ID}` },
  { name: 'profile-edit', path: '/edit-profile', request: '**/account' },
  { name: 'settings-blocked', path: '/settings/blocked', request: /\/blocks(\?|$)/ },
  { name: 'settings-privacy', path: '/settings/privacy', request: '**/account/privacy' },
  { name: 'sticker-pack', path: `/stickers/${ID}`, request: /\/sticker-packs/ },
  { name: 'story-viewer', path: `/story/${ID}`, request: /\/stories(\?|$)/ },
];

for (const { name, path, request } of SCREENS) {
  test(`${name} while loading and after a server fault`, async ({ createUser, openApp }) => {
    const page = await openApp(await createUser(), {
      path,
      beforeLoad: (newPage) => stallRequests(newPage, request),
    });
    await page.getByRole('progressbar').last().waitFor();
    await captureScreen(page, `${name}-loading`);

    await failRequests(page, request);
    await page.reload();
    await getButton(page, 'Retry').last().waitFor();
    await captureScreen(page, `${name}-error`);
  });
}
