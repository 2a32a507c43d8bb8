import '@/locales';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { AppEnvironmentContext } from '@/hooks/useAppEnvironment';

import { LinkedText } from './LinkedText';
import { ToastHost } from './ToastHost';

function renderWithEnvironment(element) {
  const environment = { apiUrl: 'https://chat.example.org' };
  render(<AppEnvironmentContext value={environment}>{element}</AppEnvironmentContext>);
}

test("opens the server's invite link in the app", () => {
  const navigateToRoute = jest.spyOn(router, 'navigate').mockImplementation();
  renderWithEnvironment(<LinkedText text="Join us: https://chat.example.org/join/aB-3_x" />);

  fireEvent.press(screen.getByRole('link'));

  expect(navigateToRoute).toHaveBeenCalledWith('/join/aB-3_x');
});

test("opens another site's /join link in the browser", () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderWithEnvironment(<LinkedText text="https://meet.example.com/join/123" />);

  fireEvent.press(screen.getByRole('link'));

  expect(openUrl).toHaveBeenCalledWith('https://meet.example.com/join/123');
});

test('opens a link without the punctuation around it', () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderWithEnvironment(<LinkedText text="(https://example.org/A_(b))." />);

  fireEvent.press(screen.getByRole('link'));

  expect(openUrl).toHaveBeenCalledWith('https://example.org/A_(b)');
});

test('shows a toast when no app opens the link', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler for the mailto scheme'));
  renderWithEnvironment(
    <>
      <LinkedText text="maya@example.org" />
      <ToastHost />
    </>,
  );

  fireEvent.press(screen.getByRole('link'));

  expect(await screen.findByText("Couldn't open this link")).toBeOnTheScreen();
});

test('lays out an Arabic sentence from right to left', () => {
  renderWithEnvironment(<LinkedText text="مرحبا Maya" />);

  expect(screen.getByText('مرحبا Maya')).toHaveStyle({
    writingDirection: 'rtl',
    textAlign: 'right',
  });
});
