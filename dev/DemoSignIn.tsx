import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { useAppEnvironment, useSession } from '@/hooks/useAppEnvironment';
import { logIn } from '@/services/auth';
import { showToast } from '@/store/toast';
import { getErrorText } from '@/utils/errors';

import accounts from './accounts.json';

// The Welcome screen's two-line banner that explains a sign-out.
const NOTICE_HEIGHT = 48;

/** A button above the signed-out screens that signs in to a demo account. */
export function DemoSignIn() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { publicHttp } = useAppEnvironment();
  const { scope, signOutReason, signIn } = useSession((session) => session);
  const insets = useSafeAreaInsets();

  async function handleSelect(email: string, password: string): Promise<void> {
    try {
      await signIn(await logIn(publicHttp, { email, password }));
    } catch (error) {
      showToast(getErrorText(error));
    }
  }

  if (scope) return null;
  const hasNotice = signOutReason !== null && signOutReason !== 'signOut';
  const top = insets.top + (hasNotice ? NOTICE_HEIGHT : 0) + 4;
  return (
    <View style={{ position: 'absolute', top, right: 12 }}>
      <Button
        label="Demo accounts"
        icon="flash"
        variant="tinted"
        size="pill"
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Sign in as"
        accessibilityLabel="Demo accounts"
        actions={accounts.map(({ displayName, email, password }) => ({
          label: displayName,
          icon: 'person-outline',
          onPress: () => void handleSelect(email, password),
        }))}
      />
    </View>
  );
}
