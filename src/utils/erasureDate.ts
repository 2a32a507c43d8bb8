import { addDays, format } from 'date-fns';

import { ACCOUNT_ERASURE_DAYS } from '@/constants/limits.generated';

/** Returns the date on which an account is erased if its deletion is requested now. */
export function formatErasureDate(): string {
  return format(addDays(new Date(), ACCOUNT_ERASURE_DAYS), 'd MMMM yyyy');
}
