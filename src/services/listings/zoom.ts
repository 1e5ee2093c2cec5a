import type { Size } from '../../utils/size';

const MAX_SCALE = 4;
export const DOUBLE_TAP_SCALE = 2.5;

/** Relative to the centre of the viewport. */
interface Point {
  x: number;
  y: number;
}

/** A photo's scale, and the position of its centre. */
type ZoomTransform = { scale: number; x: number; y: number };

export const UNZOOMED: ZoomTransform = { scale: 1, x: 0, y: 0 };

function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** The size of a photo of `aspectRatio` that is contained in `viewport`. */
export function fitPhoto(aspectRatio: number, viewport: Size): Size {
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Changes the scale, within its limits, and keeps the part of the photo at `focus` in place. */
export function scaleAround(transform: ZoomTransform, scale: number, focus: Point): ZoomTransform {
  'worklet';
  const nextScale = clampValue(scale, 1, MAX_SCALE);
  const ratio = nextScale / transform.scale;
  return {
    scale: nextScale,
    x: focus.x + (transform.x - focus.x) * ratio,
    y: focus.y + (transform.y - focus.y) * ratio,
  };
}

/** Stops the photo's edges at the viewport's, and centres it on an axis where it is smaller. */
export function clampOffset(transform: ZoomTransform, photo: Size, viewport: Size): ZoomTransform {
  'worklet';
  const maxX = Math.max(photo.width * transform.scale - viewport.width, 0) / 2;
  const maxY = Math.max(photo.height * transform.scale - viewport.height, 0) / 2;
  return {
    scale: transform.scale,
    x: clampValue(transform.x, -maxX, maxX),
    y: clampValue(transform.y, -maxY, maxY),
  };
}
