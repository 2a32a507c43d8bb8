import { calculateAttachmentSize } from './attachmentLayout';
import { createSafeFileName } from './fileNames';
import { formatBytes } from './fileSize';
import { findExceededLimit } from './mediaLimits';

const MEGABYTE = 1024 * 1024;

test.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [820 * 1024, '820 KB'],
  [1.44 * MEGABYTE, '1.4 MB'],
  [100 * MEGABYTE, '100 MB'],
])('formatBytes(%d) is %s', (bytes, expected) => {
  expect(formatBytes(bytes)).toBe(expected);
});

test.each([
  [{ kind: 'file', bytes: 100 * MEGABYTE }, null],
  [{ kind: 'file', bytes: 100 * MEGABYTE + 1 }, 'Files and videos can be up to 100 MB'],
  [{ kind: 'video', bytes: 1, durationSec: 180.2 }, null],
  [{ kind: 'video', bytes: 1, durationSec: 181 }, 'Videos can be up to 3 minutes long'],
  [{ kind: 'image', bytes: 1, width: 12_000, height: 9000 }, 'Photos can be up to 100 megapixels'],
])('findExceededLimit(%j) is %s', (media, expected) => {
  expect(findExceededLimit(media)).toBe(expected);
});

test('a lower duration limit is named in seconds', () => {
  const limitText = findExceededLimit({ kind: 'video', bytes: 1, durationSec: 31 }, 30);

  expect(limitText).toContain('30 seconds');
});

test('a 1080 × 8000 screenshot gets the width of any other photo and a bounded height', () => {
  const photoSize = calculateAttachmentSize({ width: 4032, height: 3024 }, 390);

  const screenshotSize = calculateAttachmentSize({ width: 1080, height: 8000 }, 390);

  expect(screenshotSize).toEqual({ width: photoSize.width, height: 317 });
});

test('a file name in another script is unchanged', () => {
  expect(createSafeFileName('отчёт 報告.xyz')).toBe('отчёт 報告.xyz');
});

test('a file name over 255 bytes is shortened and keeps its extension', () => {
  const fileName = createSafeFileName(`${'報'.repeat(200)}.pdf`);

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  expect(fileName).toMatch(/^報+\.pdf$/);
});

test('characters that a file URI cannot hold are replaced', () => {
  expect(createSafeFileName('Report [final] v1|2.pdf')).toBe('Report _final_ v1_2.pdf');
});
