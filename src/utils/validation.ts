import { i18n } from '@/locales';

import { countGraphemes } from './text';

/** A react-hook-form rule: returns the error text if the trimmed `text` exceeds `limit`. */
export function validateLength(text: string, limit: number): string | undefined {
  return countGraphemes(text.trim()) > limit ? i18n.t('common.tooLong', { limit }) : undefined;
}
