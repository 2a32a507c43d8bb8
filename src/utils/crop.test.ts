import fc from 'fast-check';

import { calculateCropArea, clampTransform } from './crop';

const IMAGE = { width: 2000, height: 1000 };
const FRAME = { width: 300, height: 300 };

test('an untouched crop is the centre of the image', () => {
  const area = calculateCropArea({ zoom: 1, x: 0, y: 0 }, IMAGE, FRAME);

  expect(area).toEqual({ originX: 500, originY: 0, width: 1000, height: 1000 });
});

test('dragging right and down selects the top left corner', () => {
  const transform = clampTransform({ zoom: 2, x: 9999, y: 9999 }, IMAGE, FRAME);

  const area = calculateCropArea(transform, IMAGE, FRAME);

  expect(area).toEqual({ originX: 0, originY: 0, width: 500, height: 500 });
});

test('the crop area never leaves the image', () => {
  const side = fc.integer({ min: 1, max: 8000 });
  const offset = fc.integer({ min: -5000, max: 5000 });
  const gesture = fc.record({
    zoom: fc.float({ min: 0, max: 9, noNaN: true }),
    x: offset,
    y: offset,
  });

  fc.assert(
    fc.property(fc.record({ width: side, height: side }), gesture, (image, transform) => {
      const area = calculateCropArea(clampTransform(transform, image, FRAME), image, FRAME);

      expect(Math.min(area.originX, area.originY)).toBeGreaterThanOrEqual(0);
      expect(area.originX + area.width).toBeLessThanOrEqual(image.width);
      expect(area.originY + area.height).toBeLessThanOrEqual(image.height);
    }),
    { seed: 1 },
  );
});
