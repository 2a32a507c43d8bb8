import { useTranslation } from 'react-i18next';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { LinkedText } from '@/components/ui/LinkedText';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';
import { useFileActions } from '@/hooks/media/useFileActions';
import { useMediaFile } from '@/hooks/media/useMediaFile';
import type { MediaReference } from '@/services/media';

export interface ViewerItem {
  media: MediaReference;
  /** Who shared it. */
  title?: string;
  /** When it was shared. */
  subtitle?: string;
  caption?: string | null;
}

interface BarProps {
  item: ViewerItem;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function ViewerHeader({ item, onLayout, onClose }: BarProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { shareFile } = useFileActions();
  const { uri } = useMediaFile(item.media, { downloadMode: 'manual' });
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };

  return (
    <View onLayout={onLayout} className="bg-overlay" style={{ paddingTop: insets.top }}>
      <View className="min-h-[52px] flex-row items-center gap-2 px-1">
        <IconButton
          icon="close"
          tone="onMedia"
          iconSize={26}
          accessibilityLabel={t('common.close')}
          onPress={onClose}
        />
        <View className="flex-1 items-center">
          {item.title ? (
            <Text weight="semibold" tone="onMedia" {...textProps}>
              {item.title}
            </Text>
          ) : null}
          {item.subtitle ? (
            <Text variant="caption" tone="onMediaMuted" {...textProps}>
              {item.subtitle}
            </Text>
          ) : null}
        </View>
        <IconButton
          icon="share-outline"
          tone="onMedia"
          accessibilityLabel={t('common.share')}
          isDisabled={!uri}
          onPress={() => uri && shareFile(item.media, uri)}
        />
      </View>
    </View>
  );
}

interface ViewerFooterProps extends BarProps {
  index: number;
  itemCount: number;
  onSelectIndex: (index: number) => void;
}

export function ViewerFooter({
  item,
  index,
  itemCount,
  onLayout,
  onSelectIndex,
}: ViewerFooterProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View onLayout={onLayout} className="bg-overlay" style={{ paddingBottom: insets.bottom }}>
      {item.caption ? (
        <ScrollView className="max-h-32" contentContainerClassName="px-4 py-3">
          <LinkedText text={item.caption} tone="onMedia" />
        </ScrollView>
      ) : null}
      {itemCount > 1 && (
        <View className="flex-row items-center justify-center gap-4">
          <IconButton
            icon="chevron-back"
            tone="onMedia"
            iconSize={20}
            accessibilityLabel={t('media.previous')}
            isDisabled={index === 0}
            onPress={() => onSelectIndex(index - 1)}
          />
          <Text variant="label" tone="onMedia" aria-live="polite">
            {t('media.position', { position: index + 1, itemCount })}
          </Text>
          <IconButton
            icon="chevron-forward"
            tone="onMedia"
            iconSize={20}
            accessibilityLabel={t('common.next')}
            isDisabled={index === itemCount - 1}
            onPress={() => onSelectIndex(index + 1)}
          />
        </View>
      )}
    </View>
  );
}
