import { createHash } from 'node:crypto';

/** Returns a function that yields the same sequence of numbers in [0, 1) for the same `seed`. */
export function createRandomGenerator(seed) {
  let drawCount = 0;
  return () => {
    drawCount += 1;
    return createHash('md5').update(`${seed}:${drawCount}`).digest().readUInt32BE() / 2 ** 32;
  };
}
