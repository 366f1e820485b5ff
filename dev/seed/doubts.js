import { buildAssigneeFields, buildDoubt, buildDoubtReply, getReplyChanges } from '../../functions/domain/doubts.js';
import { MINUTE_MS } from '../../functions/domain/durations.js';
import { buildMediaPath } from '../../functions/domain/mediaPaths.js';
import { flagOverdueDoubts } from '../../functions/features/doubts/status.js';
import { DEMO_DOUBTS } from './demoDoubts.js';
import { BATCHES, getPerson } from './demoInstitute.js';
import { putSeedFile, readSeedAsset } from './mediaFiles.js';
import { writeDocuments } from './support.js';

/** Uploads the message's image and returns `{ text, images, createdAt }`. */
async function prepareMessage(context, doubtId, author, { minutesAgo, text, image }) {
  const createdAt = new Date(context.now - minutesAgo * MINUTE_MS);
  if (!image) {
    return { text, images: [], createdAt };
  }
  const path = buildMediaPath({ authorId: author.id, scope: 'doubt', parentId: doubtId, fileName: image });
  const bytes = await readSeedAsset(image);
  await putSeedFile(context, { path, contentType: 'image/png', bytes });
  return { text, images: [path], createdAt };
}

async function seedDoubt(context, { id, studentId, subject, question, replies = [], takenById, isClosed }) {
  const student = getPerson(studentId);
  const batchId = BATCHES.find(({ students }) => students.includes(student)).id;
  const { createdAt, ...content } = await prepareMessage(context, id, student, question);
  const replyDocuments = await Promise.all(
    replies.map(async (reply, replyIndex) => {
      const author = getPerson(reply.teacherId ?? studentId);
      const message = await prepareMessage(context, id, author, reply);
      return { id: `reply-${replyIndex + 1}`, ...message, ...buildDoubtReply({ author, ...message }) };
    }),
  );

  const openDoubt = {
    ...buildDoubt({ student, batchId, subject, ...content, now: createdAt }),
    ...buildAssigneeFields(takenById ? getPerson(takenById) : null),
  };
  const doubt = { id, ...openDoubt, ...getReplyChanges(openDoubt, replyDocuments) };
  await writeDocuments(context.db, 'doubts', [
    isClosed ? { ...doubt, status: 'closed', closedAt: doubt.updatedAt } : doubt,
  ]);
  await writeDocuments(context.db, `doubts/${id}/replies`, replyDocuments);
}

export async function seedDoubts(context) {
  await Promise.all(DEMO_DOUBTS.map((doubt) => seedDoubt(context, doubt)));
  await flagOverdueDoubts(context);
}
