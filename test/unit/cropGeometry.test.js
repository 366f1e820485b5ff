import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { FULL_CROP, MIN_CROP_RATIO, moveCropEdge, rotateCrop } from '../../src/features/media/geometry.js';

const dragArbitrary = fc.tuple(fc.constantFrom(...Object.keys(FULL_CROP)), fc.double({ min: -2, max: 2, noNaN: true }));

test('keeps the crop inside the image and above its minimum size after any drags', () => {
  fc.assert(
    fc.property(fc.array(dragArbitrary), (drags) => {
      const { left, top, right, bottom } = drags.reduce((crop, drag) => moveCropEdge(crop, ...drag), FULL_CROP);

      assert.ok(Math.min(left, top) >= 0 && Math.max(right, bottom) <= 1);
      assert.ok(Math.min(right - left, bottom - top) > MIN_CROP_RATIO - 1e-9);
    }),
    { seed: 3 },
  );
});

test('moves a top left crop to the top right on a clockwise turn', () => {
  const crop = rotateCrop({ left: 0, top: 0, right: 0.5, bottom: 0.25 });

  assert.deepEqual(crop, { left: 0.75, top: 0, right: 1, bottom: 0.5 });
});
