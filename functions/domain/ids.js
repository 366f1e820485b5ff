/** Returns the deterministic id of a document that relates two entities, such as `batchId_studentId`. */
export function joinIds(firstId, secondId) {
  return `${firstId}_${secondId}`;
}
