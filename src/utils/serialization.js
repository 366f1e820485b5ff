/** Like JSON.stringify, but a Date survives `deserialize`. */
export function serialize(value) {
  return JSON.stringify(value, function replaceDate(key, entry) {
    return this[key] instanceof Date ? { $date: this[key].getTime() } : entry;
  });
}

export function deserialize(text) {
  return JSON.parse(text, (_key, entry) => (typeof entry?.$date === 'number' ? new Date(entry.$date) : entry));
}
