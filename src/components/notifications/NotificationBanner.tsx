import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SHADOWS } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { PushNotification } from '@/services/notifications';
import { getNotificationRoute } from '@/utils/notificationRoutes';

import { NotificationAvatar } from './NotificationAvatar';

const BANNER_DURATION_MS = 5000;
const TOP_OFFSET = 4;

interface NotificationBannerProps {
  notification: PushNotification;
  onHide: () => void;
}

export function NotificationBanner({ notification, onHide }: NotificationBannerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { title, text } = notification;
  const label = t('common.labelWithValue', { label: title, value: text });
  useAnnouncement(label);

  useEffect(() => {
    const timeoutId = setTimeout(onHide, BANNER_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [notification, onHide]);

  function handlePress() {
    onHide();
    router.navigate(getNotificationRoute(notification));
  }

  return (
    <View className="absolute inset-x-2" style={{ top: insets.top + TOP_OFFSET }}>
      <Animated.View entering={FadeInUp.duration(180)}>
        <View
          testID="notification-banner"
          className="flex-row items-center rounded-3xl border border-divider bg-bubble-incoming pe-1"
          style={{ boxShadow: SHADOWS.floating }}
        >
          <Pressable
            role="button"
            aria-label={label}
            onPress={handlePress}
            className="flex-1 flex-row items-center gap-3 py-3 ps-3 active:opacity-60"
          >
            <NotificationAvatar notification={notification} />
            <View className="flex-1">
              <Text variant="subhead" weight="semibold" numberOfLines={1}>
                {title}
              </Text>
              <Text variant="label" weight="regular" tone="secondary" numberOfLines={2}>
                {text}
              </Text>
            </View>
          </Pressable>
          <IconButton
            icon="close"
            iconSize={20}
            tone="secondary"
            accessibilityLabel={t('notifications.dismissBanner')}
            onPress={onHide}
          />
        </View>
      </Animated.View>
    </View>
  );
}
