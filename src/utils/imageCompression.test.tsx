import { compressImage } from './imageCompression';

// The mocked decoder reports every image as 4032 × 3024.
const URI = 'file:///picked/photo';

test.each([
  [2048, { width: 2048, height: 1536 }],
  [1280, { width: 1280, height: 960 }],
])('the longest side is reduced to %d pixels', async (maxSidePixels, expectedSize) => {
  expect(await compressImage(URI, 'image/jpeg', maxSidePixels)).toMatchObject(expectedSize);
});

test('an image within the limit is not enlarged', async () => {
  expect(await compressImage(URI, 'image/jpeg', 5000)).toMatchObject({ width: 4032, height: 3024 });
});

test.each([
  ['image/heic', 'image/jpeg'],
  ['image/png', 'image/png'],
  ['image/webp', 'image/png'],
])('%s is encoded as %s', async (sourceMime, expectedMime) => {
  expect((await compressImage(URI, sourceMime, 2048)).mime).toBe(expectedMime);
});
