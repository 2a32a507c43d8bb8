import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { LocalImage } from '@/components/media/LocalImage';
import { VideoPoster } from '@/components/media/VideoPoster';
import { Icon } from '@/components/ui/Icon';
import type { AttachmentDraft } from '@/hooks/attachments/useAttachmentDrafts';

// Each poster holds one of the phone's few video decoders, and the preview's player needs another.
const MAX_POSTER_COUNT = 3;

interface DraftStripProps {
  drafts: AttachmentDraft[];
  selectedIndex: number;
  onSelectIndex: (index: number) => void;
}

export function DraftStrip({ drafts, selectedIndex, onSelectIndex }: DraftStripProps) {
  const { t } = useTranslation();
  const mediaWithPoster = drafts
    .map(({ media }) => media)
    .filter(({ kind }) => kind === 'video')
    .slice(0, MAX_POSTER_COUNT);

  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="grow justify-center gap-1 px-3 pt-3"
    >
      {drafts.map(({ media }, index) => (
        <Pressable
          key={index}
          role="tab"
          aria-label={t('media.preview.item', {
            name: t(media.kind === 'video' ? 'media.video' : 'media.photo'),
            position: index + 1,
          })}
          aria-selected={index === selectedIndex}
          onPress={() => onSelectIndex(index)}
          className={clsx(
            'rounded-xl border-2 p-0.5 active:opacity-70',
            index === selectedIndex ? 'border-accent' : 'border-transparent',
          )}
        >
          <View className="size-12 items-center justify-center overflow-hidden rounded-lg bg-input">
            {mediaWithPoster.includes(media) && <VideoPoster uri={media.uri} />}
            {media.kind === 'video' ? (
              <View className="size-6 items-center justify-center rounded-full bg-overlay">
                <Icon name="play" size={12} tone="onMedia" />
              </View>
            ) : (
              <LocalImage uri={media.uri} />
            )}
          </View>
        </Pressable>
      ))}
    </ScrollView>
  );
}
