import { useTranslation } from 'react-i18next';

import { countGraphemes } from '@/utils/text';

import { Text } from './Text';

const VISIBLE_FROM_RATIO = 0.8;

interface CharacterCounterProps {
  text: string;
  limit: number;
}

/** Appears when `text` nears `limit`, and turns red beyond it. */
export function CharacterCounter({ text, limit }: CharacterCounterProps) {
  const { t } = useTranslation();
  const length = countGraphemes(text);
  if (length < limit * VISIBLE_FROM_RATIO) return null;
  return (
    <Text variant="footnote" tone={length > limit ? 'danger' : 'secondary'}>
      {t('common.characterCount', { length, limit })}
    </Text>
  );
}
