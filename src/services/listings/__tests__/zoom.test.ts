import { clampOffset, fitPhoto, scaleAround, UNZOOMED } from '../zoom';

const VIEWPORT = { width: 400, height: 800 };

it.each([
  [2, { width: 400, height: 200 }],
  [0.25, { width: 200, height: 800 }],
])('fits a photo of aspect ratio %d inside the viewport', (aspectRatio, expected) => {
  expect(fitPhoto(aspectRatio, VIEWPORT)).toEqual(expected);
});

it('keeps the part of the photo under the fingers in place', () => {
  expect(scaleAround(UNZOOMED, 3, { x: 100, y: -20 })).toEqual({ scale: 3, x: -200, y: 40 });
});

it.each([
  [0.5, 1],
  [9, 4],
])('limits a scale of %d to %d', (scale, expected) => {
  expect(scaleAround(UNZOOMED, scale, { x: 0, y: 0 }).scale).toBe(expected);
});

it("stops a drag at the photo's edge, and centres the axis on which it is smaller", () => {
  const transform = { scale: 2, x: 900, y: 50 };

  expect(clampOffset(transform, { width: 400, height: 200 }, VIEWPORT)).toEqual({
    scale: 2,
    x: 200,
    y: 0,
  });
});
