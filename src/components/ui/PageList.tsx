import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { List, type ListProps } from './List';

/** Scrolls under the home indicator and ends above it. Its `Screen` pads only the top edge. */
export function PageList<Item>(props: ListProps<Item>) {
  const insets = useSafeAreaInsets();
  return <List {...props} contentContainerStyle={{ paddingBottom: insets.bottom }} />;
}
