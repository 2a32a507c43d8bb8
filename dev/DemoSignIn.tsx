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

/** A button above the signed-out screens that signs in to a demo account. */
export function DemoSignIn() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { publicHttp } = useAppEnvironment();
  const { scope, signIn } = useSession((session) => session);
  const insets = useSafeAreaInsets();

  async function handleSelect(email: string, password: string): Promise<void> {
    try {
      await signIn(await logIn(publicHttp, { email, password }));
    } catch (error) {
      showToast(getErrorText(error));
    }
  }

  if (scope) return null;
  return (
    <View style={{ position: 'absolute', top: insets.top + 4, right: 12 }}>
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
