import { useEffect, useState } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useAccountScope } from '@/hooks/useAccountScope';

const DISMISSED_KEY = 'isConfirmEmailPromptDismissed';

/** `unconfirmedEmail` is null unless the prompt is due. */
export function useConfirmEmailPrompt() {
  const { storage } = useAccountScope();
  const { account } = useAccount();
  // Hidden until the stored value has loaded, so that a dismissed prompt does not flash.
  const [isDismissed, setIsDismissed] = useState(true);

  useEffect(() => {
    void storage.readValue(DISMISSED_KEY).then((value) => setIsDismissed(value === true));
  }, [storage]);

  return {
    unconfirmedEmail: account && !account.isEmailConfirmed && !isDismissed ? account.email : null,
    dismissPrompt() {
      setIsDismissed(true);
      void storage.writeValue(DISMISSED_KEY, true);
    },
  };
}
