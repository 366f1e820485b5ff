/** Returns a deep copy of Firestore document data with each Timestamp replaced by a Date. */
export function convertTimestamps(value) {
  if (value === null || typeof value !== 'object') {
    return value;
  }
  if (typeof value.toDate === 'function') {
    return value.toDate();
  }
  if (Array.isArray(value)) {
    return value.map(convertTimestamps);
  }
  return Object.fromEntries(Object.entries(value).map(([key, entry]) => [key, convertTimestamps(entry)]));
}
