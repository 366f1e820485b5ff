// A crop is `{ left, top, right, bottom }`, each a ratio of the image's width or height.

export const FULL_CROP = { left: 0, top: 0, right: 1, bottom: 1 };
export const MIN_CROP_RATIO = 0.1;

function clampValue(value, minValue, maxValue) {
  return Math.min(Math.max(value, minValue), maxValue);
}

/** Returns the bounding size after `rotation`, a multiple of 90 degrees. */
export function rotateSize({ width, height }, rotation) {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns the largest size with the aspect ratio of `size` that fits in `frame`. */
export function fitSize(size, frame) {
  const scale = Math.min(frame.width / size.width, frame.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

/** Moves `edge` of `crop` by `change`, keeping the crop inside the image and at least `MIN_CROP_RATIO` in size. */
export function moveCropEdge(crop, edge, change) {
  const ranges = {
    left: [0, crop.right - MIN_CROP_RATIO],
    top: [0, crop.bottom - MIN_CROP_RATIO],
    right: [crop.left + MIN_CROP_RATIO, 1],
    bottom: [crop.top + MIN_CROP_RATIO, 1],
  };
  return { ...crop, [edge]: Math.max(0, clampValue(crop[edge] + change, ...ranges[edge])) };
}

/** Returns the crop that selects the same pixels after the image turns 90 degrees clockwise. */
export function rotateCrop({ left, top, right, bottom }) {
  return { left: 1 - bottom, top: left, right: 1 - top, bottom: right };
}
