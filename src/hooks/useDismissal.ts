import { useEffect, useState } from 'react';

import { useAccountScope } from './useAccountScope';

/** Remembers under `storageKey` that the account dismissed a prompt on this device. */
export function useDismissal(storageKey: string) {
  const { storage } = useAccountScope();
  // True until the stored value has loaded, so that a dismissed prompt does not flash.
  const [isDismissed, setIsDismissed] = useState(true);

  useEffect(() => {
    void storage.readValue(storageKey).then((value) => setIsDismissed(value === true));
  }, [storage, storageKey]);

  return {
    isDismissed,
    dismissPrompt() {
      setIsDismissed(true);
      void storage.writeValue(storageKey, true);
    },
  };
}
