import { i18n } from '@/locales';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Formats a size as "820 KB", "1.4 MB" or "14 MB". */
export function formatBytes(bytes: number): string {
  if (bytes < 1000 * KILOBYTE) {
    return i18n.t('media.kilobytes', { size: Math.ceil(bytes / KILOBYTE) });
  }
  const megabytes = bytes / MEGABYTE;
  return i18n.t('media.megabytes', { size: Number(megabytes.toFixed(megabytes < 10 ? 1 : 0)) });
}
