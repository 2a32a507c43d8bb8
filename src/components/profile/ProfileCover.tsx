import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { BrandGradient } from '@/components/ui/BrandGradient';

export const COVER_ASPECT_RATIO = 2;

interface ProfileCoverProps {
  mediaId: string | null;
  /** Drawn over the photo. */
  children?: ReactNode;
}

export function ProfileCover({ mediaId, children }: ProfileCoverProps) {
  return (
    <View className="w-full bg-skeleton" style={{ aspectRatio: COVER_ASPECT_RATIO }}>
      {mediaId ? <MediaImage media={{ id: mediaId }} /> : <BrandGradient style={{ flex: 1 }} />}
      {children}
    </View>
  );
}
