import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createUser } from '@test/factories';
import { renderApp } from '@test/renderApp';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

async function submitBio(bio: string) {
  const user = await createUser();
  await renderApp({ user, path: '/edit-profile' });
  await userEvent.paste(await screen.findByLabelText('Bio'), bio);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  return user;
}

test('a bio of 160 family emoji is saved', async () => {
  const user = await submitBio(FAMILY_EMOJI.repeat(160));

  await waitFor(async () =>
    expect((await user.api.get('/account')).data.bio).toBe(FAMILY_EMOJI.repeat(160)),
  );
});

test('a bio of 161 family emoji is refused and kept in the field', async () => {
  await submitBio(FAMILY_EMOJI.repeat(161));

  expect(await screen.findByText(/160 characters/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Bio')).toHaveDisplayValue(FAMILY_EMOJI.repeat(161));
});
