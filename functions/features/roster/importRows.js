import { FieldValue } from 'firebase-admin/firestore';
import { buildUserDocument } from '../../domain/accounts.js';
import { joinIds } from '../../domain/ids.js';
import { rosterChunkSchema } from '../../domain/roster.js';
import { assertRole } from '../../runtime/authorization.js';
import { getDocument, getRequiredDocument } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { enrolImportedStudents } from '../fees/importedEnrolment.js';
import { buildParentLink } from '../parents/parentLinks.js';
import { createDirectory, listRelatedProfiles } from './directory.js';
import { listRowPeople, planRow } from './planning.js';

/** Returns the people of `rows`, and the near matches that the admin chose for them. */
function listMentionedPeople(rows) {
  return rows
    .flatMap(listRowPeople)
    .flatMap((person) => (person.decision?.phone ? [person, { role: person.role, ...person.decision }] : [person]));
}

/** A link that an admin has revoked stays revoked when the file is imported again. */
async function isParentLinkNeeded(db, { student, parent }, transaction) {
  if (!parent) {
    return false;
  }
  if (student.isNew || parent.isNew) {
    return true;
  }
  const storedLink = await getDocument(db, 'parentLinks', joinIds(parent.id, student.id), transaction);
  return storedLink?.status !== 'approved' && !storedLink?.revokedAt;
}

function writeProfiles({ db, now }, transaction, plans) {
  // A parent can be in several rows. The last copy has every roster key.
  const changedProfiles = plans.flatMap(({ student, parent }) => [student, parent]).filter((user) => user?.isChanged);
  for (const profile of new Map(changedProfiles.map((user) => [user.id, user])).values()) {
    const { id, rosterKeys, isNew } = profile;
    if (isNew) {
      transaction.create(db.doc(`users/${id}`), { ...buildUserDocument({ ...profile, now }), rosterKeys });
    } else {
      transaction.update(db.doc(`users/${id}`), { rosterKeys });
    }
  }
}

/** Matches `rows` again and writes their profiles, links and enrolments atomically. Returns one plan per row. */
function importPeople(context, { batch, rows }) {
  const { db, now, otpSettings } = context;

  return db.runTransaction(async (transaction) => {
    const options = {
      directory: createDirectory(await listRelatedProfiles(db, listMentionedPeople(rows), transaction)),
      batch,
      allowedCountries: otpSettings.allowedCountries,
      generateUserId: () => db.collection('users').doc().id,
    };
    const plans = rows.map((row) => ({ row, ...planRow(row, options) }));
    const linkRequirements = await Promise.all(plans.map((plan) => isParentLinkNeeded(db, plan, transaction)));
    const studentRows = plans
      .filter(({ student }) => student)
      .map(({ student, row }) => ({ student, paidAmount: row.paidAmount }));

    await enrolImportedStudents(context, transaction, batch, studentRows);
    writeProfiles(context, transaction, plans);
    for (const { parent, student } of plans.filter((_, planIndex) => linkRequirements[planIndex])) {
      transaction.set(
        db.doc(`parentLinks/${joinIds(parent.id, student.id)}`),
        buildParentLink({ parent, student, now }),
      );
      transaction.update(db.doc(`users/${parent.id}`), { wardIds: FieldValue.arrayUnion(student.id) });
    }
    return plans;
  });
}

/**
 * Imports one chunk of previewed rows. A repeated call changes nothing.
 * Returns `{ skippedRows }`: the rows that stopped being importable after the preview.
 */
export async function importRosterRows(context, input) {
  const { db, caller } = context;
  const { batchId, rows } = parseInput(rosterChunkSchema, input);
  assertRole(caller, 'admin');
  const batch = await getRequiredDocument(db, 'batches', batchId);

  const plans = await importPeople(context, { batch, rows });
  const skippedRows = plans
    .filter(({ student }) => !student)
    .map(({ row, error }) => ({ rowNumber: row.rowNumber, name: row.name, reason: 'match-changed', ...error }));
  return { skippedRows };
}
