import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppEnvironment, useSession } from '@/hooks/useAppEnvironment';
import * as authService from '@/services/auth';
import { hasErrorCode, isUnanswered } from '@/services/http';
import { showToast } from '@/store/toast';
import { getDeviceName } from '@/utils/deviceName';

const PROFILE_SETUP_ROUTE = '/profile-setup';
const NEW_PASSWORD_ROUTE = '/settings/password?reason=revoked';

interface PasswordCredentials {
  email: string;
  password: string;
}

interface CodeCredentials {
  email: string;
  code: string;
}

export interface Identity {
  displayName: string;
  handle: string;
}

/** The ways to sign in. Each rejects with an ApiError and stores nothing when it fails. */
export function useAuthActions() {
  const { t } = useTranslation();
  const { publicHttp } = useAppEnvironment();
  const signIn = useSession((session) => session.signIn);
  const hasUnansweredSignUpRef = useRef(false);
  const deviceName = getDeviceName();

  async function startSession(response: authService.AuthResponse): Promise<void> {
    await signIn(response, response.isPasswordRevoked ? NEW_PASSWORD_ROUTE : undefined);
    if (response.isRestored) showToast(t('auth.restoredNotice'));
  }

  async function createAccount(values: PasswordCredentials & Identity) {
    try {
      return await authService.signUp(publicHttp, { ...values, deviceName });
    } catch (error) {
      hasUnansweredSignUpRef.current ||= isUnanswered(error);
      if (!hasUnansweredSignUpRef.current || !hasErrorCode(error, 'handle_taken')) throw error;
      // An earlier attempt may have created the account although its response was lost.
      const credentials = { email: values.email, password: values.password, deviceName };
      return authService.logIn(publicHttp, credentials).catch(() => Promise.reject(error));
    }
  }

  return {
    async signUpWithPassword(values: PasswordCredentials & Identity): Promise<void> {
      await signIn(await createAccount(values), PROFILE_SETUP_ROUTE);
    },

    async signUpWithToken(signupToken: string, identity: Identity): Promise<void> {
      const request = { ...identity, signupToken, deviceName };
      await signIn(await authService.signUp(publicHttp, request), PROFILE_SETUP_ROUTE);
    },

    async signInWithPassword(credentials: PasswordCredentials): Promise<void> {
      await startSession(await authService.logIn(publicHttp, { ...credentials, deviceName }));
    },

    /** Returns a signup token, without signing in, if the address has no account. */
    async signInWithCode(credentials: CodeCredentials): Promise<string | null> {
      const response = await authService.verifyCode(publicHttp, { ...credentials, deviceName });
      if ('signupToken' in response) return response.signupToken;
      await startSession(response);
      return null;
    },

    async resetPassword(values: CodeCredentials & PasswordCredentials): Promise<void> {
      await startSession(await authService.resetPassword(publicHttp, { ...values, deviceName }));
    },

    requestCode: (email: string) => authService.requestCode(publicHttp, email),
  };
}
