import { screen, waitFor } from '@testing-library/react-native';

/** The message list stays transparent, and ignores presses, until its first scroll has ended. */
export async function waitForMessageList(): Promise<void> {
  await waitFor(() => expect(screen.getAllByTestId('message')[0]).toBeVisible());
}
