import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { MediaDownloadButton } from '@/components/media/MediaDownloadButton';
import { MediaImage } from '@/components/media/MediaImage';
import { MediaViewer } from '@/components/media/MediaViewer';
import { useDoubleTap } from '@/hooks/feed/useDoubleTap';
import { useDataSaving } from '@/hooks/media/useDataSaving';
import type { Media } from '@/services/media';
import type { Post } from '@/services/posts';
import { formatAge } from '@/utils/age';

import { HeartBurst } from './HeartBurst';
import { PhotoGrid } from './PhotoGrid';

interface PostPhotoProps {
  photo: Media;
  accessibilityLabel: string;
  onOpen: () => void;
  onDoubleTap: () => void;
}

function PostPhoto({ photo, accessibilityLabel, onOpen, onDoubleTap }: PostPhotoProps) {
  const { canLoadThumbnails } = useDataSaving();
  const handlePress = useDoubleTap(onOpen, onDoubleTap);
  return (
    <>
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        onPress={handlePress}
        className="flex-1 active:opacity-90"
      >
        <MediaImage media={photo} />
      </Pressable>
      {!canLoadThumbnails && <MediaDownloadButton media={photo} />}
    </>
  );
}

export function PostPhotos({ post, onDoubleTap }: { post: Post; onDoubleTap: () => void }) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const [doubleTapCount, setDoubleTapCount] = useState(0);
  const { photos, author, createdAt } = post;

  function handleDoubleTap() {
    setDoubleTapCount((count) => count + 1);
    onDoubleTap();
  }

  return (
    <View>
      <PhotoGrid
        photos={photos}
        renderPhoto={(photo, index) => (
          <PostPhoto
            photo={photo}
            accessibilityLabel={t('feed.photoLabel', { position: index + 1, count: photos.length })}
            onOpen={() => setOpenIndex(index)}
            onDoubleTap={handleDoubleTap}
          />
        )}
      />
      {doubleTapCount > 0 && <HeartBurst key={doubleTapCount} />}
      {openIndex !== null && (
        <MediaViewer
          items={photos.map((media) => ({
            media,
            title: author.displayName,
            subtitle: formatAge(createdAt),
          }))}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}
