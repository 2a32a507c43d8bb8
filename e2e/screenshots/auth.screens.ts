import { buildCredentials, captureScreen, goOffline, test } from '../fixtures';
import {
  createWrongCode,
  getButton,
  getField,
  submitEmail,
  submitSignIn,
  submitSignUp,
} from '../harness/authActions';

test('welcome and sign-up', async ({ openApp }) => {
  const page = await openApp();
  await getButton(page, 'Create account').waitFor();
  await captureScreen(page, 'auth-welcome', { allSizes: true });

  await getButton(page, 'Create account').click();
  await getField(page, 'Handle').waitFor();
  await captureScreen(page, 'auth-sign-up', { allSizes: true });

  await submitSignUp(page, { displayName: '', handle: 'sam!', email: 'sam@', password: 'short' });
  await page.getByText('Enter your name').waitFor();
  await captureScreen(page, 'auth-sign-up-invalid');

  await submitSignUp(page, { ...buildCredentials({ displayName: 'Alex' }), handle: 'alex' });
  await page.getByText('Handle taken').waitFor();
  await captureScreen(page, 'auth-sign-up-handle-taken');
});

test('sign-in', async ({ openApp }) => {
  const page = await openApp(undefined, { path: '/sign-in' });
  await submitSignIn(page, 'sam@example.com', 'not the password');
  await page.getByText('Wrong email or password').waitFor();
  await captureScreen(page, 'auth-sign-in-refused', { allSizes: true });

  await page.route('**/auth/login', () => {}, { times: 1 });
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'auth-sign-in-loading');
  await getButton(page, 'Retry').waitFor({ timeout: 60_000 });
  await captureScreen(page, 'auth-sign-in-timeout');

  await goOffline(page);
  await getButton(page, 'Retry').click();
  await page.getByText('Waiting for network').waitFor();
  await captureScreen(page, 'auth-sign-in-offline');
});

test('sign-in with a code', async ({ openApp, readEmailCode }) => {
  const email = 'sam.rivera@example.com';
  const page = await openApp(undefined, { path: '/request-code' });
  await getField(page, 'Email').waitFor();
  await captureScreen(page, 'auth-request-code');

  await submitEmail(page, email);
  const code = await readEmailCode(email);
  await getField(page, 'One-time code').fill('481');
  await captureScreen(page, 'auth-enter-code', { allSizes: true });

  await getField(page, 'One-time code').fill(createWrongCode(code));
  await page.getByText("That code isn't right").waitFor();
  await captureScreen(page, 'auth-enter-code-wrong');

  await getField(page, 'One-time code').fill(code);
  await getField(page, 'Handle').waitFor();
  await captureScreen(page, 'auth-choose-handle');
});

test('forgot password', async ({ openApp }) => {
  const page = await openApp(undefined, { path: '/forgot-password' });
  await getField(page, 'Email').waitFor();
  await captureScreen(page, 'auth-forgot-password');

  await submitEmail(page, 'maximiliana.featherstonehaugh-cholmondeley@students.example.com');
  await getField(page, 'New password').waitFor();
  await captureScreen(page, 'auth-reset-password', { allSizes: true });
});

test('an unconfirmed address', async ({ createUser, openApp, readEmailCode }) => {
  const user = await createUser({ handle: 'sam_rivera' });
  const firstPage = await openApp(user, { path: '/confirm-email' });
  await getField(firstPage, 'Email').waitFor();
  await captureScreen(firstPage, 'auth-confirm-email');

  const secondPage = await openApp(undefined, { path: '/request-code' });
  await submitEmail(secondPage, user.email);
  await getField(secondPage, 'One-time code').fill(await readEmailCode(user.email));
  await getField(secondPage, 'New password').waitFor();
  await captureScreen(secondPage, 'auth-new-password');

  await firstPage.getByText("You've been signed out").waitFor();
  await captureScreen(firstPage, 'auth-signed-out');
});

test('an unknown link', async ({ openApp }) => {
  const page = await openApp(undefined, { path: '/no/such/screen' });
  await getButton(page, 'Go to Kinloop').waitFor();
  await captureScreen(page, 'app-not-found');
});

test('a render error', async ({ openDemoApp }) => {
  const json = { items: [{ isCurrent: true, createdAt: 'not a date' }], nextCursor: null };
  const page = await openDemoApp('alex', {
    path: '/settings/devices',
    beforeLoad: (newPage) =>
      newPage.route('**/account/devices?*', (route) => route.fulfill({ json })),
  });
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'app-crash');
});

test('a suspended account', async ({ createUser, database, openApp }) => {
  const user = await createUser({ handle: 'jo_marsh' });
  await database.query("UPDATE users SET status = 'suspended' WHERE id = $1", [user.id]);
  const page = await openApp(undefined, { path: '/sign-in' });
  await submitSignIn(page, user.email, user.password);
  await page.getByText('This account is suspended').waitFor();
  await captureScreen(page, 'auth-sign-in-suspended');
});
