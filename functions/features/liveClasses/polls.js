import * as v from 'valibot';
import { countVotes, POLL_OPTIONS } from '../../domain/liveClasses.js';
import { idSchema } from '../../domain/schemas.js';
import { listDocuments } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { getSessionReference, runTeacherTransaction } from './sessions.js';

const pollSchema = v.object({ sessionId: idSchema, pollId: idSchema });
const revealSchema = v.object({ ...pollSchema.entries, correctOption: v.picklist(POLL_OPTIONS) });

/** Opens an A–D poll in place of the current one. The teacher asks the question aloud. */
export async function startPoll(context, input) {
  const { sessionId, pollId } = parseInput(pollSchema, input);

  await runTeacherTransaction(context, sessionId, (transaction, { poll }) => {
    if (poll?.id !== pollId) {
      transaction.update(getSessionReference(context.db, sessionId), {
        poll: { id: pollId, correctOption: null, voteCounts: null },
      });
    }
  });
}

/** Stops the voting, and publishes the answer and the totals. */
export async function revealPoll(context, input) {
  const { sessionId, pollId, correctOption } = parseInput(revealSchema, input);
  const sessionReference = getSessionReference(context.db, sessionId);

  await runTeacherTransaction(context, sessionId, async (transaction, { poll }) => {
    if (poll?.id !== pollId) {
      return;
    }
    const votes = await listDocuments(sessionReference.collection('votes').where('pollId', '==', pollId), transaction);
    transaction.update(sessionReference, { poll: { id: pollId, correctOption, voteCounts: countVotes(votes) } });
  });
}

export async function closePoll(context, input) {
  const { sessionId, pollId } = parseInput(pollSchema, input);

  await runTeacherTransaction(context, sessionId, (transaction, { poll }) => {
    if (poll?.id === pollId) {
      transaction.update(getSessionReference(context.db, sessionId), { poll: null });
    }
  });
}
