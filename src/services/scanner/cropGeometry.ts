import type { LayoutRectangle } from 'react-native';
import type { Size } from '../../utils/size';

export interface CropGeometry {
  /** The clockwise rotation, in degrees, to apply before the crop. */
  rotation: number;
  crop: Size & { originX: number; originY: number };
}

/** In points around the framing box, so that a character on its edge stays whole. */
const CROP_MARGIN = 16;

function isLandscape({ width, height }: Size): boolean {
  return width > height;
}

/** Returns the start and length, in whole pixels, of a preview range on one axis of the picture. */
function projectRange(
  start: number,
  length: number,
  previewLength: number,
  pictureLength: number,
  pixelsPerPoint: number,
): [number, number] {
  const projectPoint = (point: number) => {
    const pixel = pictureLength / 2 + (point - previewLength / 2) * pixelsPerPoint;
    // One pixel stays spare, because iOS can round a rotated picture's size down.
    return Math.round(Math.min(Math.max(pixel, 0), pictureLength - 1));
  };
  const origin = projectPoint(start - CROP_MARGIN);
  return [origin, projectPoint(start + length + CROP_MARGIN) - origin];
}

/**
 * Locates `scanArea` in a picture. The preview fills its view from the centre, so one formula
 * serves iOS, which crops the picture to the preview, and Android, which does not.
 *
 * Both platforms turn the picture with the phone while the preview stays in portrait. The
 * picture's shape leaves two possible rotations; `isFlipped` selects the second.
 */
export function calculateCropGeometry(
  picture: Size,
  preview: Size,
  scanArea: LayoutRectangle,
  isFlipped: boolean,
): CropGeometry {
  const isSideways = isLandscape(picture) !== isLandscape(preview);
  const upright = isSideways ? { width: picture.height, height: picture.width } : picture;
  const scale = Math.min(upright.width / preview.width, upright.height / preview.height);
  const { x, y } = scanArea;
  const [originX, width] = projectRange(x, scanArea.width, preview.width, upright.width, scale);
  const [originY, height] = projectRange(y, scanArea.height, preview.height, upright.height, scale);
  return {
    rotation: (isSideways ? 90 : 0) + (isFlipped ? 180 : 0),
    crop: { originX, originY, width, height },
  };
}
