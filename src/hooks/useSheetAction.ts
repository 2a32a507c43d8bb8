import { useRef } from 'react';

interface SheetAction {
  /** Closes the sheet and queues `action`. Further calls are ignored until it has run. */
  closeThenRun: (action: () => void) => void;
  /** The value for the sheet's `onDismiss` prop. */
  handleDismiss: () => void;
}

/** Defers an action until its sheet is gone, so the action can open a sheet or a system picker. */
export function useSheetAction(onClose: () => void): SheetAction {
  const pendingActionRef = useRef<(() => void) | null>(null);

  return {
    closeThenRun(action) {
      pendingActionRef.current ??= action;
      onClose();
    },
    handleDismiss() {
      const action = pendingActionRef.current;
      pendingActionRef.current = null;
      action?.();
    },
  };
}
