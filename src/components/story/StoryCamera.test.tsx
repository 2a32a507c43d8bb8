import { screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';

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
