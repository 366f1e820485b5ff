import { FieldValue } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { joinIds } from '../../domain/ids.js';
import { idSchema } from '../../domain/schemas.js';
import { addAuditEntry } from '../../runtime/auditLog.js';
import { getRequiredDocument } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { getRequiredService } from '../../runtime/settings.js';
import { getSessionReference, runTeacherTransaction, sessionStudentSchema } from './sessions.js';

const chatSwitchSchema = v.object({ sessionId: idSchema, isChatEnabled: v.boolean() });
const messageSchema = v.object({ sessionId: idSchema, messageId: idSchema });
const pinSchema = v.object({ sessionId: idSchema, messageId: v.nullable(idSchema) });

export async function setClassChatEnabled(context, input) {
  const { sessionId, isChatEnabled } = parseInput(chatSwitchSchema, input);

  await runTeacherTransaction(context, sessionId, (transaction) => {
    transaction.update(getSessionReference(context.db, sessionId), { isChatEnabled });
  });
}

/** A null `messageId` unpins. */
export async function pinClassMessage(context, input) {
  const { db } = context;
  const { sessionId, messageId } = parseInput(pinSchema, input);

  await runTeacherTransaction(context, sessionId, async (transaction) => {
    const message =
      messageId && (await getRequiredDocument(db, `liveSessions/${sessionId}/messages`, messageId, transaction));
    transaction.update(getSessionReference(db, sessionId), {
      pinnedMessage: message && { id: message.id, text: message.text },
    });
  });
}

export async function removeClassMessage(context, input) {
  const { sessionId, messageId } = parseInput(messageSchema, input);
  const sessionReference = getSessionReference(context.db, sessionId);

  await runTeacherTransaction(context, sessionId, (transaction, session) => {
    transaction.delete(sessionReference.collection('messages').doc(messageId));
    if (session.pinnedMessage?.id === messageId) {
      transaction.update(sessionReference, { pinnedMessage: null });
    }
  });
}

/** Bars a student from this class and ends their media connections. */
export async function removeClassStudent(context, input) {
  const { db } = context;
  const { sessionId, studentId } = parseInput(sessionStudentSchema, input);
  const sessionReference = getSessionReference(db, sessionId);

  const { roomId } = await runTeacherTransaction(context, sessionId, async (transaction, session) => {
    const enrolment = await getRequiredDocument(db, 'enrolments', joinIds(session.batchId, studentId), transaction);
    const participant = await transaction.get(sessionReference.collection('participants').doc(studentId));
    if (session.removedStudentIds.includes(studentId)) {
      return session;
    }

    transaction.update(sessionReference, {
      removedStudentIds: FieldValue.arrayUnion(studentId),
      speaker: session.speaker?.studentId === studentId ? null : session.speaker,
    });
    transaction.delete(sessionReference.collection('handRaises').doc(studentId));
    if (participant.exists) {
      transaction.update(participant.ref, { isConnected: false });
    }
    addAuditEntry(transaction, context, {
      category: 'access',
      action: 'removedFromClass',
      target: { id: studentId, name: enrolment.studentName },
      details: { classTitle: session.title },
    });
    return session;
  });
  await getRequiredService(context, 'mediaServer').disconnectUser({ roomId, userId: studentId });
}

export async function readmitClassStudent(context, input) {
  const { sessionId, studentId } = parseInput(sessionStudentSchema, input);
  const sessionReference = getSessionReference(context.db, sessionId);

  await runTeacherTransaction(context, sessionId, (transaction) => {
    transaction.update(sessionReference, { removedStudentIds: FieldValue.arrayRemove(studentId) });
  });
}
