import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useThemeColors } from '@/hooks/useTheme';

interface StoryProgressProps {
  storyCount: number;
  currentIndex: number;
  progress: SharedValue<number>;
}

export function StoryProgress({ storyCount, currentIndex, progress }: StoryProgressProps) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));

  return (
    <View
      accessible
      role="img"
      aria-label={t('stories.position', { position: currentIndex + 1, total: storyCount })}
      className="flex-row gap-1 px-3 pt-2.5"
    >
      {Array.from({ length: storyCount }, (_, index) => (
        <View key={index} className="h-[3px] flex-1 overflow-hidden rounded-full bg-media-track">
          {index < currentIndex && <View className="flex-1 bg-on-media" />}
          {index === currentIndex && (
            <Animated.View
              style={[
                { flex: 1, backgroundColor: colors.onMedia, transformOrigin: 'left' },
                animatedStyle,
              ]}
            />
          )}
        </View>
      ))}
    </View>
  );
}
