// Longer than the largest accepted string, which is a 5 MB roster in base64.
const OVERSIZED_TEXT = 'x'.repeat(7_000_000);
const OVERSIZED_ARRAY_LENGTH = 5000;

function listReplacements(value) {
  if (Array.isArray(value)) {
    return { 'a string': 'text', 'an oversized array': Array(OVERSIZED_ARRAY_LENGTH).fill(value[0] ?? 'text') };
  }
  if (value === null) {
    return { 'an object': {}, 'an oversized string': OVERSIZED_TEXT };
  }
  if (typeof value === 'string') {
    return { 'a number': 7, 'an object': { length: 4 }, 'an array': [value], 'an oversized string': OVERSIZED_TEXT };
  }
  if (typeof value === 'number') {
    return { 'a string': String(value), null: null, 'an oversized number': 1e300 };
  }
  return { 'a string': 'true', 'a number': 1 };
}

function listChildEntries(value) {
  if (Array.isArray(value)) {
    return [...value.entries()].slice(0, 1);
  }
  return value !== null && typeof value === 'object' ? Object.entries(value) : [];
}

/** Returns `[description, copy]` pairs. In each copy of the JSON `value`, one part has a wrong type or is oversized. */
export function listInvalidInputs(value, path = 'input') {
  const ownVariants = Object.entries(listReplacements(value)).map(([kind, copy]) => [`${path} as ${kind}`, copy]);
  const childVariants = listChildEntries(value).flatMap(([key, child]) =>
    listInvalidInputs(child, `${path}.${key}`).map(([description, childCopy]) => [
      description,
      Array.isArray(value) ? value.with(key, childCopy) : { ...value, [key]: childCopy },
    ]),
  );
  return [...ownVariants, ...childVariants];
}
