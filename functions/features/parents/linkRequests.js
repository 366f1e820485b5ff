import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { HOUR_MS } from '../../domain/durations.js';
import { joinIds } from '../../domain/ids.js';
import { linkDecisionSchema, linkRequestIdSchema, linkRequestSchema, MAX_WARD_COUNT } from '../../domain/parents.js';
import { addAuditEntry } from '../../runtime/auditLog.js';
import { assertRole, createPermissionError } from '../../runtime/authorization.js';
import { getDocument, getRequiredDocument } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { consumeRateLimits } from '../../runtime/rateLimit.js';
import { buildLinkChannelsQuery, buildParentLink } from './parentLinks.js';

const HOURLY_REQUEST_LIMIT = 5;

/** Never looks the student up, so neither the response nor its timing shows whether a number is registered. */
export async function requestParentLink(context, input) {
  const { db, caller, now } = context;
  const { phone = null, code = null } = parseInput(linkRequestSchema, input);
  assertRole(caller, 'parent');
  await consumeRateLimits(context, [
    { key: `parent-link-${caller.id}`, limit: HOURLY_REQUEST_LIMIT, windowMs: HOUR_MS },
  ]);

  const requests = db.collection('parentLinkRequests');
  await db.runTransaction(async (transaction) => {
    const duplicates = await transaction.get(
      requests
        .where('parentId', '==', caller.id)
        .where('status', '==', 'requested')
        .where('phone', '==', phone)
        .where('code', '==', code),
    );
    if (duplicates.empty) {
      transaction.create(requests.doc(), {
        parentId: caller.id,
        parentName: caller.name,
        phone,
        code,
        status: 'requested',
        createdAt: now,
      });
    }
  });
}

/** Deletes the caller's pending or rejected request. An approved request stays, because only an admin ends a link. */
export async function withdrawLinkRequest({ db, caller }, input) {
  const { requestId } = parseInput(linkRequestIdSchema, input);
  assertRole(caller, 'parent');

  await db.runTransaction(async (transaction) => {
    const request = await getDocument(db, 'parentLinkRequests', requestId, transaction);
    if (request && request.parentId !== caller.id) {
      throw createPermissionError(`Request ${requestId} does not belong to user ${caller.id}`);
    }
    if (request && request.status !== 'approved') {
      transaction.delete(db.doc(`parentLinkRequests/${requestId}`));
    }
  });
}

async function assertCanLink(db, transaction, { request, parent, student }) {
  const linkCode = request.code && (await getDocument(db, 'linkCodes', request.code, transaction));
  const isMatch = request.code ? linkCode?.studentId === student.id : request.phone === student.phone;
  const areRolesValid = parent.role === 'parent' && student.role === 'student';

  if (!isMatch || !areRolesValid || parent.deletionRequestedAt || student.deletionRequestedAt) {
    throw new HttpsError(
      'failed-precondition',
      `Request ${request.id} does not link a visible parent to student ${student.id}`,
      { reason: 'link-mismatch' },
    );
  }
  if (new Set([...(parent.wardIds ?? []), student.id]).size > MAX_WARD_COUNT) {
    throw new HttpsError('out-of-range', `Parent ${parent.id} has ${MAX_WARD_COUNT} wards`, {
      reason: 'too-many-wards',
      limit: MAX_WARD_COUNT,
    });
  }
}

async function approveRequest(context, transaction, request, studentId) {
  const { db, now } = context;
  const parent = await getRequiredDocument(db, 'users', request.parentId, transaction);
  const student = await getRequiredDocument(db, 'users', studentId, transaction);
  await assertCanLink(db, transaction, { request, parent, student });
  const link = buildParentLink({ parent, student, now });
  const channels = await transaction.get(buildLinkChannelsQuery(db, link));

  transaction.set(db.doc(`parentLinks/${joinIds(parent.id, studentId)}`), link);
  transaction.update(db.doc(`users/${parent.id}`), { wardIds: FieldValue.arrayUnion(studentId) });
  transaction.update(db.doc(`parentLinkRequests/${request.id}`), {
    status: 'approved',
    studentId,
    phone: null,
    code: null,
  });
  channels.forEach(({ ref }) => transaction.update(ref, { isActive: true }));
  addAuditEntry(transaction, context, {
    category: 'access',
    action: 'parentLinkApproved',
    target: student,
    details: { parentId: parent.id },
  });
}

export async function decideParentLink(context, input) {
  const { db, caller } = context;
  const { requestId, studentId } = parseInput(linkDecisionSchema, input);
  assertRole(caller, 'admin');

  await db.runTransaction(async (transaction) => {
    const request = await getRequiredDocument(db, 'parentLinkRequests', requestId, transaction);
    if (request.status !== 'requested') {
      if ((request.studentId ?? null) === studentId) {
        return;
      }
      throw new HttpsError('failed-precondition', `Request ${requestId} has status ${request.status}`, {
        reason: 'link-already-decided',
      });
    }

    if (studentId) {
      await approveRequest(context, transaction, request, studentId);
    } else {
      transaction.update(db.doc(`parentLinkRequests/${requestId}`), { status: 'rejected' });
    }
  });
}
