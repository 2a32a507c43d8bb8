import { MAX_BYTES_PER_CHARACTER } from '@/constants/limits.generated';
import { i18n } from '@/locales';

import { countGraphemes } from './text';

/** The server's rule: at most `limit` user-perceived characters, and a proportional byte count. */
export function exceedsLengthLimit(text: string, limit: number): boolean {
  if (text.length <= limit) return false;
  const byteCount = new TextEncoder().encode(text).length;
  return byteCount > limit * MAX_BYTES_PER_CHARACTER || countGraphemes(text) > limit;
}

/** A react-hook-form rule: returns the error text if the trimmed `text` exceeds `limit`. */
export function validateLength(text: string, limit: number): string | undefined {
  return exceedsLengthLimit(text.trim(), limit) ? i18n.t('common.tooLong', { limit }) : undefined;
}
