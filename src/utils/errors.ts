import { i18n } from '@/locales';
import { errors } from '@/locales/en/errors';
import { ApiError } from '@/services/http';

function isKnownErrorCode(code: string): code is keyof typeof errors {
  return Object.hasOwn(errors, code);
}

/** Returns the user's wording for an error code. The server's own message is never shown. */
export function getErrorCodeText(code: string): string {
  return i18n.t(`errors.${isKnownErrorCode(code) ? code : 'unknown'}`);
}

export function getErrorText(error: unknown): string {
  return getErrorCodeText(error instanceof ApiError ? error.code : 'unknown');
}
