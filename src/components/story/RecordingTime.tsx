import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { MAX_STORY_VIDEO_SECONDS } from '@/constants/limits.generated';
import { formatDuration } from '@/utils/duration';

/** Counts from its mount. */
export function RecordingTime() {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setSeconds((previous) => previous + 1), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <View role="timer" className="rounded-full bg-danger-fill px-3 py-1">
      <Text variant="label" weight="semibold" tone="onFill">
        {`${formatDuration(seconds)} / ${formatDuration(MAX_STORY_VIDEO_SECONDS)}`}
      </Text>
    </View>
  );
}
