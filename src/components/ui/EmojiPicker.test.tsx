import '@/locales';

import { render, screen } from '@testing-library/react-native';
import { Dimensions, FlatList } from 'react-native';

import { EmojiPicker } from './EmojiPicker';

async function openPicker(fontScale) {
  const window = { width: 390, height: 844, scale: 3, fontScale };
  Dimensions.set({ window, screen: window });
  render(<EmojiPicker isOpen onClose={jest.fn()} onSelect={jest.fn()} />);
  return screen.findByText('😀');
}

test('limits the size of an emoji at 200% text size', async () => {
  const emoji = await openPicker(2);

  expect(emoji).toHaveStyle({ fontSize: (28 * 1.3) / 2 });
});

test('keeps six columns at 200% text size', async () => {
  await openPicker(2);

  const grid = screen.UNSAFE_getAllByType(FlatList).find(({ props }) => props.numColumns);

  expect(grid.props.numColumns).toBe(6);
});
