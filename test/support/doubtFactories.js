import { buildDoubt, buildDoubtReply } from '../../functions/domain/doubts.js';
import { createDocument, makeUnique } from './factories.js';

export function createDoubt(db, { batch, student, createdAt = new Date(), ...fields }) {
  const content = { subject: 'Physics', text: makeUnique('Why is the torque zero?'), images: [] };
  return createDocument(db, 'doubts', {
    ...buildDoubt({ student, batchId: batch.id, ...content, now: createdAt }),
    ...fields,
  });
}

export function createDoubtReply(db, { doubt, author, text = 'The lever arm is zero.', createdAt = new Date() }) {
  return createDocument(db, `doubts/${doubt.id}/replies`, {
    ...buildDoubtReply({ author, text, images: [] }),
    createdAt,
  });
}
