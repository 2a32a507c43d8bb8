import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CharacterCounter } from '@/components/ui/CharacterCounter';
import { Text } from '@/components/ui/Text';
import { MAX_MESSAGE_LENGTH } from '@/constants/limits.generated';

/** The character count near the limit, and beyond it the reason that Send is disabled. */
export function LengthNotice({ text, isTooLong }: { text: string; isTooLong: boolean }) {
  const { t } = useTranslation();
  return (
    <View className="top-1 flex-row items-end justify-end gap-3 px-4">
      {isTooLong && (
        <Text role="alert" variant="footnote" tone="danger" className="flex-1">
          {t('common.tooLong', { limit: MAX_MESSAGE_LENGTH })}
        </Text>
      )}
      <CharacterCounter text={text.trim()} limit={MAX_MESSAGE_LENGTH} />
    </View>
  );
}
