import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { MessageMeta } from '@/components/conversation/message/MessageMeta';
import { MessagePlaceholder } from '@/components/conversation/message/MessagePlaceholder';
import type { MessageContentProps } from '@/components/conversation/message/types';
import { Text } from '@/components/ui/Text';
import { MAP_MAX_TILE_ZOOM } from '@/constants/mapTiles';
import { useMapTiles } from '@/hooks/location/useMapTiles';
import { formatCoordinates } from '@/utils/coordinates';

import { MapPin } from './MapPin';
import { MapTiles } from './MapTiles';

const MAP_SIZE = { width: 240, height: 150 };

export function LocationMessage(props: MessageContentProps) {
  const { t } = useTranslation();
  const { tileDirectory } = useMapTiles();
  const { message, isOwn, onLongPress } = props;
  const { lat, lng } = message;

  if (lat === null || lng === null) return <MessagePlaceholder {...props} />;
  const coordinates = formatCoordinates({ lat, lng });
  return (
    <View className="max-w-full" style={{ width: MAP_SIZE.width }}>
      <Pressable
        role="link"
        aria-label={t('location.messageLabel', { coordinates })}
        onPress={() => router.navigate({ pathname: '/location', params: { lat, lng } })}
        onLongPress={onLongPress}
        className="items-center overflow-hidden bg-skeleton active:opacity-80"
        style={{ height: MAP_SIZE.height }}
      >
        {tileDirectory && (
          <MapTiles
            tileDirectory={tileDirectory}
            camera={{ lat, lng, zoom: MAP_MAX_TILE_ZOOM }}
            size={MAP_SIZE}
          />
        )}
        <MapPin />
      </Pressable>
      <View className="flex-row flex-wrap items-end justify-end gap-x-2 px-[9px] pb-1 pt-1.5">
        <Text
          variant="caption"
          weight="medium"
          tone={isOwn ? 'onFill' : 'primary'}
          className="shrink grow"
        >
          {coordinates}
        </Text>
        <MessageMeta {...props} />
      </View>
    </View>
  );
}
