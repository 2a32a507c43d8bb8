import {
  CODE_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_HANDLE_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_HANDLE_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@/constants/limits.generated';
import { i18n } from '@/locales';

import { countGraphemes } from './text';
import { exceedsLengthLimit } from './validation';

// Catches typing mistakes only. The server decides what is an address.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@.]+$/;
const HANDLE_PATTERN = /^[a-z0-9_]+$/;

/** The text of an error, or undefined for a valid value, as react-hook-form expects. */
type ValidationResult = string | undefined;

function validateLengthRange(text: string, minLength: number, maxLength: number): ValidationResult {
  if (countGraphemes(text) < minLength) return i18n.t('auth.tooShort', { count: minLength });
  return exceedsLengthLimit(text, maxLength)
    ? i18n.t('auth.tooLong', { count: maxLength })
    : undefined;
}

export function validateEmail(email: string): ValidationResult {
  if (!email.trim()) return i18n.t('auth.emailRequired');
  return EMAIL_PATTERN.test(email.trim()) ? undefined : i18n.t('auth.emailInvalid');
}

export function validateEnteredPassword(password: string): ValidationResult {
  if (!password) return i18n.t('auth.passwordRequired');
  return validateLengthRange(password, 1, MAX_PASSWORD_LENGTH);
}

export function validateNewPassword(password: string): ValidationResult {
  return validateLengthRange(password, MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH);
}

export function validateDisplayName(displayName: string): ValidationResult {
  if (!displayName.trim()) return i18n.t('auth.displayNameRequired');
  return validateLengthRange(displayName.trim(), 1, MAX_DISPLAY_NAME_LENGTH);
}

export function normalizeHandle(text: string): string {
  return text.trim().replace(/^@/, '').toLowerCase();
}

export function validateHandle(text: string): ValidationResult {
  const handle = normalizeHandle(text);
  if (!handle) return i18n.t('auth.handleRequired');
  if (!HANDLE_PATTERN.test(handle)) return i18n.t('auth.handleInvalid');
  return validateLengthRange(handle, MIN_HANDLE_LENGTH, MAX_HANDLE_LENGTH);
}

export function validateCode(code: string): ValidationResult {
  return code.length === CODE_LENGTH
    ? undefined
    : i18n.t('auth.codeRequired', { count: CODE_LENGTH });
}
