import AsyncStorage from '@react-native-async-storage/async-storage';

import { PrefixedStorage } from './storage';

test('a value is read although the combined read fails', async () => {
  const storage = new PrefixedStorage('test.');
  await storage.writeValue('draft', 'Hello');
  jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(new Error('Row too big'));

  expect(await storage.readValue('draft')).toBe('Hello');
});
