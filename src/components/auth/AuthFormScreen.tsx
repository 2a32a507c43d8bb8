import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Artwork } from '@/components/ui/Artwork';
import { FormScreen } from '@/components/ui/FormScreen';
import { Header } from '@/components/ui/Header';
import { Text } from '@/components/ui/Text';
import type { ArtworkName } from '@/constants/artwork';

interface AuthFormScreenProps {
  artwork?: ArtworkName;
  title: string;
  message?: string;
  onBack?: () => void;
  children: ReactNode;
}

export function AuthFormScreen({ artwork, title, message, onBack, children }: AuthFormScreenProps) {
  return (
    <FormScreen header={<Header onBack={onBack} />}>
      {artwork && (
        <View className="size-16 items-center justify-center rounded-3xl bg-accent-tint">
          <Artwork name={artwork} size={40} />
        </View>
      )}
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
