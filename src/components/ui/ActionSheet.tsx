import type { ReactNode } from 'react';

import { useSheetAction } from '@/hooks/useSheetAction';

import { Sheet } from './Sheet';
import type { SheetProps } from './SheetModal';
import { SheetRow, type SheetRowProps } from './SheetRow';

export type SheetAction = SheetRowProps;

interface ActionSheetProps extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'title' | 'accessibilityLabel'
> {
  /** A false entry is skipped, so a row can be written `canEdit && { ... }`. */
  actions: readonly (SheetAction | false)[];
  /** Content above the rows. */
  header?: ReactNode;
}

/** A menu with destructive rows last. A row's `onPress` runs after the sheet has closed. */
export function ActionSheet({ actions, header, ...sheetProps }: ActionSheetProps) {
  const { closeThenRun, handleDismiss } = useSheetAction(sheetProps.onClose);
  const visibleActions = actions.filter((action) => action !== false);
  const orderedActions = [
    ...visibleActions.filter((action) => !action.isDestructive),
    ...visibleActions.filter((action) => action.isDestructive),
  ];

  return (
    <Sheet {...sheetProps} onDismiss={handleDismiss}>
      {header}
      {orderedActions.map((action) => (
        <SheetRow key={action.label} {...action} onPress={() => closeThenRun(action.onPress)} />
      ))}
    </Sheet>
  );
}
