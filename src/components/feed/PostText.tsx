import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { LinkedText } from '@/components/ui/LinkedText';
import { Text } from '@/components/ui/Text';
import { countGraphemes } from '@/utils/text';

const COLLAPSED_LINE_COUNT = 5;
// Both exceed what the collapsed lines hold on a phone, so "Show more" always reveals text.
const MAX_FULL_TEXT_LENGTH = 320;
const MAX_FULL_TEXT_LINE_COUNT = 7;

function isLongText(text: string): boolean {
  return (
    countGraphemes(text) > MAX_FULL_TEXT_LENGTH ||
    text.split('\n').length > MAX_FULL_TEXT_LINE_COUNT
  );
}

export function PostText({ text, isCollapsible }: { text: string; isCollapsible: boolean }) {
  const { t } = useTranslation();
  const [isCollapsed, setIsCollapsed] = useState(() => isCollapsible && isLongText(text));
  return (
    <View className="px-4">
      <LinkedText
        text={text}
        variant="subhead"
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
      />
      {isCollapsed && (
        <Pressable
          role="button"
          onPress={() => setIsCollapsed(false)}
          className="-mb-2 min-h-11 justify-center self-start active:opacity-60"
        >
          <Text variant="subhead" weight="semibold" tone="accent">
            {t('feed.showMore')}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
