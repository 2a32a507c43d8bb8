import dogsImage from '@assets/welcome/dogs.jpg';
import meadowImage from '@assets/welcome/meadow.jpg';
import mountainImage from '@assets/welcome/mountain.jpg';
import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent, type ViewStyle } from 'react-native';

import { Artwork } from '@/components/ui/Artwork';
import { Text } from '@/components/ui/Text';
import { SHADOWS } from '@/constants/theme';

// Positions are points on a canvas of this size, which is scaled to fit the free space.
const CANVAS_WIDTH = 390;
const CANVAS_HEIGHT = 400;
const MAX_SCALE = 1.15;

const PHOTOS = [
  { source: mountainImage, left: 26, top: 54, width: 152, height: 212, rotate: '-9deg' },
  { source: meadowImage, left: 212, top: 28, width: 152, height: 212, rotate: '8deg' },
  { source: dogsImage, left: 112, top: 108, width: 166, height: 232, rotate: '0deg' },
];

interface SampleBubbleProps {
  text: string;
  isOwn: boolean;
  position: ViewStyle;
}

function SampleBubble({ text, isOwn, position }: SampleBubbleProps) {
  return (
    <View
      className={clsx(
        'absolute rounded-bubble px-3 py-[7px]',
        isOwn ? 'bg-accent-fill' : 'bg-bubble-incoming',
      )}
      style={{ ...position, boxShadow: SHADOWS.floating }}
    >
      <Text tone={isOwn ? 'onFill' : 'primary'} allowFontScaling={false}>
        {text}
      </Text>
    </View>
  );
}

/** A decorative illustration that takes the space that the rest of the screen leaves. */
export function WelcomeCollage() {
  const { t } = useTranslation();
  const [scale, setScale] = useState(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setScale(Math.min(layout.width / CANVAS_WIDTH, layout.height / CANVAS_HEIGHT, MAX_SCALE));
  }

  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      className="min-h-44 flex-1 items-center justify-center overflow-hidden"
    >
      <View
        className="absolute"
        style={{ width: CANVAS_WIDTH, height: CANVAS_HEIGHT, transform: [{ scale }] }}
      >
        {PHOTOS.map(({ source, rotate, ...frame }) => (
          <View
            key={rotate}
            className="absolute rounded-3xl bg-bubble-incoming p-1"
            style={{ ...frame, transform: [{ rotate }], boxShadow: SHADOWS.floating }}
          >
            <Image source={source} style={{ flex: 1, borderRadius: 20 }} accessibilityLabel="" />
          </View>
        ))}
        <View className="absolute left-[284px] top-[214px]">
          <Artwork name="smilingHearts" size={72} />
        </View>
        <SampleBubble
          text={t('auth.sampleQuestion')}
          isOwn={false}
          position={{ left: 20, top: 300 }}
        />
        <SampleBubble text={t('auth.sampleAnswer')} isOwn position={{ right: 22, top: 342 }} />
      </View>
    </View>
  );
}
