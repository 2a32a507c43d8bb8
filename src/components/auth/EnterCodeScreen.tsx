import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useAuthActions, type Identity } from '@/hooks/auth/useAuthActions';
import { navigateBack } from '@/utils/navigation';

import { CodeStep } from './CodeStep';
import { HandleStep } from './HandleStep';

export function EnterCodeScreen() {
  const {
    email,
    displayName = '',
    handle = '',
  } = useLocalSearchParams<{ email: string } & Partial<Identity>>();
  const { signInWithCode } = useAuthActions();
  // Not a route parameter, because a link could then supply the token of another address.
  const [signupToken, setSignupToken] = useState<string | null>(null);

  if (signupToken)
    return <HandleStep signupToken={signupToken} defaultValues={{ displayName, handle }} />;
  return (
    <CodeStep
      email={email}
      onEditEmail={navigateBack}
      submitCode={async (code) => setSignupToken(await signInWithCode({ email, code }))}
    />
  );
}
