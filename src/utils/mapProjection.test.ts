import { calculateOffset, listVisibleTiles, panCamera } from './mapProjection';

const LONDON = { lat: 51.5074, lng: -0.1278, zoom: 6 };

test('the centre of London is on tile 6/31/21', () => {
  const tiles = listVisibleTiles(LONDON, { width: 2, height: 2 }, 6);

  expect(tiles.map(({ path }) => path)).toEqual(['6/31/21']);
});

test('tile columns wrap at the antimeridian', () => {
  const tiles = listVisibleTiles({ lat: -17, lng: 180, zoom: 6 }, { width: 100, height: 2 }, 6);

  expect(tiles.map(({ path }) => path)).toEqual(['6/63/35', '6/0/35']);
});

test('no tile is listed beyond a pole', () => {
  const tiles = listVisibleTiles({ lat: 90, lng: 45, zoom: 2 }, { width: 2, height: 200 }, 2);

  expect(tiles.map(({ path }) => path)).toEqual(['2/2/0']);
});

test('calculateOffset inverts panCamera', () => {
  const offset = calculateOffset(LONDON, panCamera(LONDON, { x: 120, y: -80 }));

  expect(offset).toEqual({ x: expect.closeTo(120), y: expect.closeTo(-80) });
});

test('panning past 180° gives a valid longitude', () => {
  const camera = panCamera({ lat: 0, lng: 170, zoom: 0 }, { x: 64, y: 0 });

  expect(camera.lng).toBeCloseTo(-100);
});
