import { act, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { router } from 'expo-router';

import { createUser } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/screenActions';

test.each([
  ['Flip camera', { facing: 'front' }],
  ['Turn flash on', { flash: 'on' }],
])('"%s" gives the camera %j', async (buttonName, expectedProps) => {
  await renderApp({ user: await createUser(), path: '/story/new' });

  await pressButton(buttonName);

  expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject(expectedProps);
});

test('the camera stops while another screen covers it', async () => {
  await renderApp({ user: await createUser(), path: '/story/new' });
  await screen.findByRole('button', { name: 'Take photo', disabled: false });

  act(() => router.navigate('/friends'));

  expect(screen.UNSAFE_queryByType(CameraView)).toBeNull();
});
