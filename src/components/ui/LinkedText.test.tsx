import '@/locales';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { LinkedText } from './LinkedText';
import { ToastHost } from './ToastHost';

test('opens a link without the punctuation around it', () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  render(<LinkedText text="(https://example.org/A_(b))." />);

  fireEvent.press(screen.getByRole('link'));

  expect(openUrl).toHaveBeenCalledWith('https://example.org/A_(b)');
});

test('shows a toast when no app opens the link', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler for the mailto scheme'));
  render(
    <>
      <LinkedText text="maya@example.org" />
      <ToastHost />
    </>,
  );

  fireEvent.press(screen.getByRole('link'));

  expect(await screen.findByText("Couldn't open this link")).toBeOnTheScreen();
});

test('lays out an Arabic sentence from right to left', () => {
  render(<LinkedText text="مرحبا Maya" />);

  expect(screen.getByText('مرحبا Maya')).toHaveStyle({
    writingDirection: 'rtl',
    textAlign: 'right',
  });
});
