import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { HeaderAction } from '@/components/ui/HeaderAction';
import { PermissionNote } from '@/components/ui/PermissionNote';
import { Screen } from '@/components/ui/Screen';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { ToastHost } from '@/components/ui/ToastHost';
import { useSendMessage } from '@/hooks/conversation/useSendMessage';
import { useLocationPicker } from '@/hooks/location/useLocationPicker';
import { useThemeScheme } from '@/hooks/useTheme';
import { formatCoordinates } from '@/utils/coordinates';
import type { Coordinates } from '@/utils/mapProjection';

import { InteractiveMap } from './InteractiveMap';
import { LocationSummary } from './LocationSummary';
import { MapPin } from './MapPin';

interface LocationPickerProps {
  conversationId: string;
  onClose: () => void;
}

export function LocationPicker({ conversationId, onClose }: LocationPickerProps) {
  const { t } = useTranslation();
  const scheme = useThemeScheme();
  const isFocused = useIsFocused();
  const picker = useLocationPicker();
  const { map, pin } = picker;
  const sendMessage = useSendMessage(conversationId);
  const [isSending, setIsSending] = useState(false);

  async function handleSend(coordinates: Coordinates): Promise<void> {
    setIsSending(true);
    if (await sendMessage({ kind: 'location', ...coordinates })) onClose();
    else setIsSending(false);
  }

  function getSummaryTitle(): string {
    if (!pin) return t(picker.isLocating ? 'location.locating' : 'location.noPin');
    return t(picker.isAtCurrentPosition ? 'location.currentPosition' : 'location.droppedPin');
  }

  return (
    <Modal
      visible={isFocused}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      aria-label={t('location.pickerTitle')}
      onRequestClose={onClose}
    >
      <ThemeScope scheme={scheme}>
        <Screen>
          <Header
            title={t('location.pickerTitle')}
            left={<HeaderAction label={t('common.cancel')} onPress={onClose} />}
          />
          {picker.hasLookupFailed && <Banner text={t('location.lookupFailed')} />}
          <InteractiveMap
            control={map}
            onPress={(coordinates) => map.moveCamera({ ...map.camera, ...coordinates })}
            recentreButton={{
              icon: picker.isAtCurrentPosition ? 'navigate' : 'navigate-outline',
              accessibilityLabel: t('location.showCurrentPosition'),
              isLoading: picker.isLocating,
              isDisabled: picker.isPermissionDenied,
              onPress: picker.showCurrentPosition,
            }}
          >
            <MapPin />
          </InteractiveMap>
          <View className="max-h-[55%] gap-4 px-4 pb-2 pt-4">
            <ScrollView alwaysBounceVertical={false}>
              <View className="gap-4">
                {picker.isPermissionDenied && (
                  <PermissionNote icon="navigate-outline" text={t('location.permissionDenied')} />
                )}
                <LocationSummary
                  icon={picker.isAtCurrentPosition ? 'navigate' : 'location'}
                  title={getSummaryTitle()}
                  detail={pin ? formatCoordinates(pin) : t('location.noPinHint')}
                />
              </View>
            </ScrollView>
            <Button
              label={t('location.send')}
              isDisabled={!pin}
              isLoading={isSending}
              onPress={() => pin && handleSend(pin)}
            />
          </View>
        </Screen>
        <ToastHost />
      </ThemeScope>
    </Modal>
  );
}
