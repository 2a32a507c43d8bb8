import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FormScreen } from '@/components/ui/FormScreen';
import { Header } from '@/components/ui/Header';
import { Text } from '@/components/ui/Text';

interface AuthFormScreenProps {
  title: string;
  message?: string;
  onBack?: () => void;
  children: ReactNode;
}

export function AuthFormScreen({ title, message, onBack, children }: AuthFormScreenProps) {
  return (
    <FormScreen header={<Header onBack={onBack} />}>
      <View className="gap-2">
        <Text role="heading" variant="largeTitle">
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" className="pb-2">
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </FormScreen>
  );
}
