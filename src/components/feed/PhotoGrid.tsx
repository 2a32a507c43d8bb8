import type { ReactNode } from 'react';
import { View } from 'react-native';

import { clampNumber } from '@/utils/numbers';

const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 2;
const DEFAULT_ASPECT_RATIO = 4 / 3;

interface PhotoSize {
  width?: number | null;
  height?: number | null;
}

interface GridLayout {
  aspectRatio: number;
  columns: { flex: number; indexes: number[] }[];
}

function getLayout(photos: readonly PhotoSize[]): GridLayout {
  switch (photos.length) {
    case 1: {
      const { width, height } = photos[0] ?? {};
      const ratio = width && height ? width / height : DEFAULT_ASPECT_RATIO;
      return {
        aspectRatio: clampNumber(ratio, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO),
        columns: [{ flex: 1, indexes: [0] }],
      };
    }
    case 2:
      return {
        aspectRatio: 1.6,
        columns: [
          { flex: 1, indexes: [0] },
          { flex: 1, indexes: [1] },
        ],
      };
    case 3:
      return {
        aspectRatio: 1.6,
        columns: [
          { flex: 2, indexes: [0] },
          { flex: 1, indexes: [1, 2] },
        ],
      };
    default:
      return {
        aspectRatio: 1.2,
        columns: [
          { flex: 1, indexes: [0, 2] },
          { flex: 1, indexes: [1, 3] },
        ],
      };
  }
}

interface PhotoGridProps<Photo> {
  /** One to four photos. */
  photos: readonly Photo[];
  /** The result must fill its parent. */
  renderPhoto: (photo: Photo, index: number) => ReactNode;
}

export function PhotoGrid<Photo extends PhotoSize>({ photos, renderPhoto }: PhotoGridProps<Photo>) {
  const { aspectRatio, columns } = getLayout(photos);
  const cells = photos.map(renderPhoto);
  return (
    <View className="w-full flex-row gap-0.5" style={{ aspectRatio }}>
      {columns.map(({ flex, indexes }) => (
        <View key={indexes[0]} className="gap-0.5" style={{ flex }}>
          {indexes.map((index) => (
            <View key={index} className="flex-1 overflow-hidden bg-skeleton">
              {cells[index]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
