import { screen, userEvent } from '@testing-library/react-native';

import { createUser } from '@test/factories';
import { renderApp, UNREACHABLE_API_URL } from '@test/renderApp';

async function submitSignIn(email, password) {
  await userEvent.paste(await screen.findByLabelText('Email'), email);
  await userEvent.paste(screen.getByLabelText('Password'), password);
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('Welcome leads to a sign-up form that names each invalid field', async () => {
  await renderApp();
  await userEvent.press(await screen.findByRole('button', { name: 'Create account' }));
  await userEvent.paste(await screen.findByLabelText('Handle'), 'maya!');

  await userEvent.press(screen.getByRole('button', { name: 'Create account' }));

  expect(await screen.findByText('Use only a–z, 0–9 and _')).toBeOnTheScreen();
  expect(screen.getByText('Enter your name')).toBeOnTheScreen();
  expect(screen.getByText('Enter your email')).toBeOnTheScreen();
});

test('a sign-in stores the session and opens Chats', async () => {
  const user = await createUser();
  const { adapters } = await renderApp({ path: '/sign-in' });

  await submitSignIn(user.email, user.password);

  expect(await screen.findByRole('tab', { name: 'Chats' })).toBeOnTheScreen();
  expect(await adapters.sessionStorage.readSession()).toMatchObject({ userId: user.id });
});

test('an unreachable server offers Retry and stores no session', async () => {
  const { adapters } = await renderApp({ path: '/sign-in', apiUrl: UNREACHABLE_API_URL });

  await submitSignIn('maya@example.com', 'test-password-1');

  expect(await screen.findByText('Waiting for network')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(await adapters.sessionStorage.readSession()).toBeNull();
});

test('the confirm-email prompt can be dismissed', async () => {
  await renderApp({ user: await createUser() });

  await userEvent.press(await screen.findByRole('button', { name: 'Not now' }));

  expect(screen.queryByText('Confirm your email')).toBeNull();
});
