// File systems allow 255 bytes, and a code point takes up to 4.
const MAX_FILE_NAME_CODE_POINTS = 63;

// expo-file-system does not escape these, and Android's URI parser then throws.
const URI_ILLEGAL_PATTERN = /[[\]^|\u0000-\u001F\u007F]/g;

/** Returns the extension without its dot, or an empty string. */
export function getFileExtension(fileName: string): string {
  return /.\.([a-z\d]{1,8})$/i.exec(fileName)?.[1] ?? '';
}

/** Returns a name that any file system accepts, with the same extension. */
export function createSafeFileName(originalName: string): string {
  const fileName = originalName.replace(URI_ILLEGAL_PATTERN, '_');
  if (/^\.*$/.test(fileName)) return 'file';
  if (new TextEncoder().encode(fileName).length <= 255) return fileName;
  const extension = getFileExtension(fileName);
  const suffix = extension && `.${extension}`;
  return [...fileName].slice(0, MAX_FILE_NAME_CODE_POINTS - suffix.length).join('') + suffix;
}
