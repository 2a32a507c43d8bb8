import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PageList } from '@/components/ui/PageList';
import { NextPageFooter } from '@/components/ui/NextPageFooter';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import type { SharedMessage } from '@/hooks/groups/useSharedMedia';
import type { PagedQuery } from '@/hooks/usePagedQuery';

import { SharedPhotoTile } from './SharedPhotoTile';
import { SharedPhotoViewer } from './SharedPhotoViewer';

const COLUMN_COUNT = 3;
const SKELETON_TILE_COUNT = 12;

export function SharedPhotoGrid({ query }: { query: PagedQuery<SharedMessage> }) {
  const [openMessageId, setOpenMessageId] = useState<string>();
  const { width } = useWindowDimensions();

  return (
    <>
      <PageList
        data={query.items}
        numColumns={COLUMN_COUNT}
        estimatedItemSize={width / COLUMN_COUNT}
        keyExtractor={(message) => message.id}
        renderItem={({ item }) => (
          <View className="p-px">
            <SharedPhotoTile message={item} onOpen={setOpenMessageId} />
          </View>
        )}
        onEndReached={query.loadNextPage}
        ListFooterComponent={<NextPageFooter query={query} />}
      />
      <SharedPhotoViewer
        messages={query.items}
        messageId={openMessageId}
        onClose={() => setOpenMessageId(undefined)}
      />
    </>
  );
}

export function SharedPhotoGridSkeleton() {
  return (
    <SkeletonGroup className="flex-row flex-wrap">
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <View key={index} className="aspect-square w-1/3 p-px">
          <Skeleton height="100%" radius={0} />
        </View>
      ))}
    </SkeletonGroup>
  );
}
