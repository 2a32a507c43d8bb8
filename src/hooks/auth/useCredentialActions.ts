import { useAccountScope } from '@/hooks/useAccountScope';
import { changePassword, confirmEmail } from '@/services/account';
import { ACCOUNT_QUERY_KEY } from '@/store/session';
import type { Schemas } from '@/types/api';

/** Changes to the email address and password of the signed-in account. */
export function useCredentialActions() {
  const { http, queryClient } = useAccountScope();
  return {
    async confirmEmail(request: Schemas['EmailConfirmation']): Promise<void> {
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, await confirmEmail(http, request));
    },
    async changePassword(request: Schemas['PasswordChange']): Promise<void> {
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, await changePassword(http, request));
    },
  };
}
