import { useState } from 'react';

/** Lets a sheet and its hooks mount at the first opening, and stay for the closing animation. */
export function useHasBeenOpened(isOpen: boolean): boolean {
  const [hasBeenOpened, setHasBeenOpened] = useState(isOpen);
  if (isOpen && !hasBeenOpened) setHasBeenOpened(true);
  return hasBeenOpened;
}
