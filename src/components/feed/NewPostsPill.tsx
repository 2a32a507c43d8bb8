import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function NewPostsPill({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  useAnnouncement(t('feed.newPosts'));
  return (
    <Animated.View entering={FadeInUp} style={styles.container}>
      <Button label={t('feed.newPosts')} icon="arrow-up" size="pill" onPress={onPress} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 8, alignSelf: 'center' },
});
