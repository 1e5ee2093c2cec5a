import { calculateCropGeometry } from '../cropGeometry';

const PREVIEW = { width: 400, height: 800 };
const SCAN_AREA = { x: 36, y: 216, width: 328, height: 118 };

it('scales the area into a picture that is already cropped to the preview', () => {
  expect(calculateCropGeometry({ width: 800, height: 1600 }, PREVIEW, SCAN_AREA, false)).toEqual({
    rotation: 0,
    crop: { originX: 40, originY: 400, width: 720, height: 300 },
  });
});

it('skips the sides of a picture that is wider than the preview', () => {
  expect(calculateCropGeometry({ width: 1200, height: 1600 }, PREVIEW, SCAN_AREA, false)).toEqual({
    rotation: 0,
    crop: { originX: 240, originY: 400, width: 720, height: 300 },
  });
});

it.each([
  [false, 90],
  [true, 270],
])('turns a sideways picture back (isFlipped %s)', (isFlipped, rotation) => {
  const picture = { width: 1600, height: 1200 };

  expect(calculateCropGeometry(picture, PREVIEW, SCAN_AREA, isFlipped)).toEqual({
    rotation,
    crop: { originX: 240, originY: 400, width: 720, height: 300 },
  });
});

it('keeps the crop inside the picture', () => {
  const scanArea = { x: 0, y: 0, width: 400, height: 800 };

  const { crop } = calculateCropGeometry({ width: 800, height: 1600 }, PREVIEW, scanArea, false);

  expect(crop).toEqual({ originX: 0, originY: 0, width: 799, height: 1599 });
});
