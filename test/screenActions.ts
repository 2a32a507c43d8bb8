import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Calls the newest listener. It needs a spy on `BackHandler.addEventListener`. */
export async function pressAndroidBack() {
  const [, handleBack] = jest.mocked(BackHandler.addEventListener).mock.lastCall!;
  await act(async () => void handleBack());
}
