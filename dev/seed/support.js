import { addLocalDays, getInstant, getLocalDate } from '../../functions/domain/calendar.js';
import { DEFAULT_INSTITUTE_SETTINGS } from '../../functions/domain/institute.js';
import { writeInBatches } from '../../functions/runtime/documents.js';

const { timeZone } = DEFAULT_INSTITUTE_SETTINGS;

/** Returns the institute's `'YYYY-MM-DD'` date `dayOffset` days after `now`. */
export function getRelativeDate(now, dayOffset) {
  return addLocalDays(getLocalDate(now, timeZone), dayOffset);
}

/** Returns the Date of `localTime` (`'HH:mm'`) at the institute, `dayOffset` days after `now`. */
export function getRelativeInstant(now, dayOffset, localTime) {
  return getInstant(getRelativeDate(now, dayOffset), localTime, timeZone);
}

/** Writes each `{ id, ...fields }` of `documents` to `collectionPath`. */
export function writeDocuments(db, collectionPath, documents) {
  return writeInBatches(db, documents, (writeBatch, { id, ...fields }) =>
    writeBatch.set(db.doc(`${collectionPath}/${id}`), fields),
  );
}
