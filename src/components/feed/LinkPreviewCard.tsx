import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useDataSaving } from '@/hooks/media/useDataSaving';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import type { LinkPreview } from '@/services/posts';
import { getDisplayHost } from '@/utils/links';

interface LinkPreviewCardProps {
  preview: LinkPreview;
  isLoading?: boolean;
  /** Rendered beside the link's press target. */
  trailing?: ReactNode;
}

export function LinkPreviewCard({ preview, isLoading = false, trailing }: LinkPreviewCardProps) {
  const openUrl = useOpenUrl();
  const { canLoadLinkImages } = useDataSaving();
  const { url, title, description, image } = preview;

  return (
    <View className="flex-row overflow-hidden rounded-xl border border-divider">
      <Pressable
        role="link"
        onPress={() => openUrl(url)}
        className="min-h-16 flex-1 flex-row active:bg-pressed"
      >
        {image && canLoadLinkImages ? (
          <View className="min-h-[92px] w-[92px] bg-skeleton">
            <MediaImage media={image} resolution="thumbnail" />
          </View>
        ) : (
          <View className="w-14 items-center justify-center bg-input">
            {isLoading ? <Spinner /> : <Icon name="link-outline" tone="secondary" />}
          </View>
        )}
        <View className="flex-1 justify-center gap-0.5 px-3 py-2">
          {/* The end of a host name identifies the site, so the start is what may be cut. */}
          <Text variant="caption" tone="secondary" numberOfLines={1} ellipsizeMode="head">
            {getDisplayHost(url)}
          </Text>
          <Text
            variant="label"
            weight={title ? 'semibold' : 'regular'}
            tone={title ? 'primary' : 'accent'}
            numberOfLines={2}
          >
            {title ?? url}
          </Text>
          {description ? (
            <Text variant="caption" tone="secondary" numberOfLines={1}>
              {description}
            </Text>
          ) : null}
        </View>
      </Pressable>
      {trailing}
    </View>
  );
}
