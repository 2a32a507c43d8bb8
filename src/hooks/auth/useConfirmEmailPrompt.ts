import { useAccount } from '@/hooks/useAccount';
import { useDismissal } from '@/hooks/useDismissal';

/** `unconfirmedEmail` is null unless the prompt is due. */
export function useConfirmEmailPrompt() {
  const { account } = useAccount();
  const { isDismissed, dismissPrompt } = useDismissal('isConfirmEmailPromptDismissed');

  return {
    unconfirmedEmail: account && !account.isEmailConfirmed && !isDismissed ? account.email : null,
    dismissPrompt,
  };
}
