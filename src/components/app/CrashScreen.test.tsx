import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';

const mockRenderCollage = jest.fn();

jest.mock('@/components/auth/WelcomeCollage', () => ({
  WelcomeCollage: () => mockRenderCollage(),
}));

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  mockRenderCollage.mockImplementation(() => {
    throw new RangeError('render failed');
  });
});

test('a render error is shown and reported', async () => {
  const { adapters } = await renderApp();

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(adapters.crashReporter.recordCrash).toHaveBeenCalledWith(expect.any(RangeError));
});

test('Retry renders the app again', async () => {
  await renderApp();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockRenderCollage.mockReturnValue(null);

  await userEvent.press(retryButton);

  expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});
