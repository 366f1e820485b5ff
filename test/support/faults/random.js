import { createRandomGenerator } from '../../../dev/random.js';

export function createRandom(seed) {
  const drawNumber = createRandomGenerator(seed);
  const drawIndex = (length) => Math.floor(drawNumber() * length);

  return {
    drawIndex,
    drawBoolean: (probability) => drawNumber() < probability,
    drawItem: (items) => items[drawIndex(items.length)],
  };
}
