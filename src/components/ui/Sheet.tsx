import { useEffect, useState } from 'react';

import { SHEET_ANIMATION_MS, SheetModal, type SheetProps } from './SheetModal';

/**
 * A bottom sheet that fits its content, scrolls when that is too tall and stays above the keyboard.
 * It needs no provider, and its children keep the caller's React context.
 */
export function Sheet(props: SheetProps) {
  const { isOpen } = props;
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  // The library reports no close event for a sheet that closes before its first layout.
  useEffect(() => {
    if (isOpen || !isMounted) return;
    const timeoutId = setTimeout(() => setIsMounted(false), SHEET_ANIMATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isOpen, isMounted]);

  return isMounted ? <SheetModal {...props} /> : null;
}
