import { sumValues } from '../../functions/domain/arrays.js';

const TONES = ['accent', 'info', 'highlight', 'success', 'warning'];

/** Returns a tinted theme tone that depends only on `text`. */
export function getStableTone(text) {
  return TONES[sumValues([...text].map((character) => character.codePointAt(0))) % TONES.length];
}
