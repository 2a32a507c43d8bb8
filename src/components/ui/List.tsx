import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import type { Ref } from 'react';

export type ListProps<Item> = LegendListProps<Item> & {
  ref?: Ref<LegendListRef>;
};

/** A virtualized list. Pass `extraData` when rows depend on more than their item. */
export function List<Item>(props: ListProps<Item>) {
  return (
    <LegendList
      style={{ flex: 1 }}
      estimatedItemSize={68}
      recycleItems={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
