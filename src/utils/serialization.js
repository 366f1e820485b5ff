/** Like JSON.stringify, but a Date survives `deserializeValue`. */
export function serializeValue(value) {
  return JSON.stringify(value, function replaceDate(key, entry) {
    return this[key] instanceof Date ? { $date: this[key].getTime() } : entry;
  });
}

export function deserializeValue(text) {
  return JSON.parse(text, (_key, entry) => (typeof entry?.$date === 'number' ? new Date(entry.$date) : entry));
}
