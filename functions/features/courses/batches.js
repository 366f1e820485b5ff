import { HttpsError } from 'firebase-functions/v2/https';
import { batchIdSchema, batchSchema } from '../../domain/courses.js';
import { addAuditEntry } from '../../runtime/auditLog.js';
import { assertRole } from '../../runtime/authorization.js';
import { getDocument, getRequiredDocument } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { getInstituteSettings } from '../institute/instituteSettings.js';

const BATCH_DEPENDENT_COLLECTIONS = [
  'enrolments',
  'invoices',
  'tests',
  'materials',
  'assignments',
  'liveSessions',
  'recordings',
];

async function getTeacherNames(db, teacherIds, transaction) {
  const teacherNames = {};
  for (const teacherId of teacherIds) {
    const teacher = await getDocument(db, 'users', teacherId, transaction);
    if (teacher?.role !== 'teacher' || teacher.deletionRequestedAt) {
      throw new HttpsError('failed-precondition', `teacherIds contains ${teacherId}, which is not a visible teacher`, {
        reason: 'not-a-teacher',
      });
    }
    teacherNames[teacherId] = teacher.name;
  }
  return teacherNames;
}

function auditBatchChanges(transaction, context, storedBatch, batch) {
  const target = { id: storedBatch.id, name: batch.name };
  if (storedBatch.feeAmount !== batch.feeAmount) {
    const details = { amount: batch.feeAmount, currency: storedBatch.currency };
    addAuditEntry(transaction, context, { category: 'money', action: 'batchFeeChanged', target, details });
  }
  if (storedBatch.teacherIds.toSorted().join() !== batch.teacherIds.toSorted().join()) {
    addAuditEntry(transaction, context, { category: 'access', action: 'batchTeachersChanged', target });
  }
}

/** Creates or updates a batch. A changed `feeAmount` applies to later enrolments only. */
export async function saveBatch(context, input) {
  const { db, caller, now } = context;
  const { batchId, ...fields } = parseInput(batchSchema, input);
  assertRole(caller, 'admin');

  await db.runTransaction(async (transaction) => {
    const course = await getRequiredDocument(db, 'courses', fields.courseId, transaction);
    const storedBatch = await getDocument(db, 'batches', batchId, transaction);
    const { currency } = await getInstituteSettings(db, transaction);
    const teacherIds = [...new Set(fields.teacherIds)];
    const teacherNames = await getTeacherNames(db, teacherIds, transaction);

    const batch = { ...fields, teacherIds, teacherNames, courseTitle: course.title, courseActive: course.active };
    if (storedBatch) {
      transaction.update(db.doc(`batches/${batchId}`), batch);
      auditBatchChanges(transaction, context, storedBatch, batch);
    } else {
      transaction.create(db.doc(`batches/${batchId}`), { ...batch, currency, studentCount: 0, createdAt: now });
    }
  });
}

export async function assertBatchUnused(db, batchId, transaction) {
  for (const collectionName of BATCH_DEPENDENT_COLLECTIONS) {
    const dependents = await transaction.get(db.collection(collectionName).where('batchId', '==', batchId).limit(1));
    if (!dependents.empty) {
      throw new HttpsError('failed-precondition', `Batch ${batchId} is referenced by ${collectionName}`, {
        reason: collectionName === 'enrolments' ? 'batch-has-enrolments' : 'batch-has-content',
      });
    }
  }
}

export async function deleteBatch({ db, caller }, input) {
  const { batchId } = parseInput(batchIdSchema, input);
  assertRole(caller, 'admin');

  await db.runTransaction(async (transaction) => {
    await assertBatchUnused(db, batchId, transaction);
    transaction.delete(db.doc(`batches/${batchId}`));
  });
}
