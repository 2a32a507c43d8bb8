import { fireEvent, screen } from '@testing-library/react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';

import { createChat } from '@test/chat/conversations';
import { renderApp } from '@test/renderApp';

async function renderComposer() {
  const { user, conversationId } = await createChat();
  await renderApp({ user, path: `/chat/${conversationId}` });
  return screen.findByLabelText('Message');
}

test('a Korean syllable composes at the last allowed character', async () => {
  const input = await renderComposer();

  for (const syllable of ['ㅎ', '하', '한']) {
    fireEvent.changeText(input, '가'.repeat(3999) + syllable);
  }

  expect(input).not.toHaveProp('maxLength');
  expect(input).toHaveDisplayValue(/가한$/);
  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

test('4,000 family emoji can be sent', async () => {
  fireEvent.changeText(await renderComposer(), '👨‍👩‍👧‍👦'.repeat(4000));

  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

test('a text over the limit is kept, and cannot be sent', async () => {
  fireEvent.changeText(await renderComposer(), 'a'.repeat(4001));

  expect(screen.getByText('4001/4000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test("the composer sits above a space of the keyboard's height", async () => {
  jest.mocked(useReanimatedKeyboardAnimation().height.get).mockReturnValue(-300);

  await renderComposer();

  expect(screen.getByTestId('keyboard-area')).toHaveStyle({ height: 300 });
});
