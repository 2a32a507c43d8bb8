import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { MAP_MAX_TILE_ZOOM } from '@/constants/mapTiles';
import { useMapCamera } from '@/hooks/location/useMapCamera';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { copyToClipboard } from '@/store/clipboard';
import {
  buildMapsUrl,
  formatCoordinates,
  parseCoordinates,
  serializeCoordinates,
} from '@/utils/coordinates';
import type { Coordinates } from '@/utils/mapProjection';
import { navigateBack } from '@/utils/navigation';

import { InteractiveMap } from './InteractiveMap';
import { LocationSummary } from './LocationSummary';

export function LocationScreen() {
  const { t } = useTranslation();
  const { lat, lng } = useLocalSearchParams<{ lat?: string; lng?: string }>();
  const pin = parseCoordinates(lat, lng);

  return (
    <Screen>
      <Header title={t('location.title')} />
      {pin ? (
        <SharedLocation pin={pin} />
      ) : (
        <EmptyState
          artwork="map"
          title={t('location.invalidTitle')}
          message={t('location.invalidMessage')}
          action={{ label: t('common.goBack'), variant: 'tinted', onPress: navigateBack }}
        />
      )}
    </Screen>
  );
}

function SharedLocation({ pin }: { pin: Coordinates }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const pinCamera = { ...pin, zoom: MAP_MAX_TILE_ZOOM };
  const map = useMapCamera(pinCamera);

  return (
    <>
      <InteractiveMap
        control={map}
        pin={pin}
        recentreButton={{
          icon: 'locate-outline',
          accessibilityLabel: t('location.showPin'),
          onPress: () => map.moveCamera(pinCamera),
        }}
      />
      <View className="gap-4 px-4 pb-2 pt-4">
        <LocationSummary
          icon="location"
          title={t('location.sharedPin')}
          detail={formatCoordinates(pin)}
          action={
            <IconButton
              icon="copy-outline"
              iconSize={21}
              accessibilityLabel={t('location.copyCoordinates')}
              onPress={() => void copyToClipboard(serializeCoordinates(pin))}
            />
          }
        />
        <Button
          label={t('location.openInMaps')}
          icon="map-outline"
          onPress={() => openUrl(buildMapsUrl(pin))}
        />
      </View>
    </>
  );
}
