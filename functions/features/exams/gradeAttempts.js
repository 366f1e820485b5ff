import { isDeepStrictEqual } from 'node:util';
import { selectAnswers } from '../../domain/attempts.js';
import { rankScores } from '../../domain/ranking.js';
import { scoreAttempt } from '../../domain/scoring.js';
import { writeInBatches } from '../../runtime/documents.js';
import { SCORE_FIELD_NAMES, selectScoreFields } from './attemptFields.js';

const UNRANKED_FIELDS = { rank: null, percentile: null, participantCount: null };
const GRADED_FIELD_NAMES = [...SCORE_FIELD_NAMES, ...Object.keys(UNRANKED_FIELDS), 'sections', 'needsRanking'];

/** Submits each attempt that has no submission from its draft. A concurrent submission makes the write fail. */
export async function submitAbandonedAttempts(db, answerKey) {
  const { docs: snapshots } = await db
    .collection('attempts')
    .where('testId', '==', answerKey.id)
    .where('submittedAt', '==', null)
    .get();
  if (snapshots.length === 0) {
    return;
  }
  const draftSnapshots = await db.getAll(...snapshots.map(({ id }) => db.doc(`attemptDrafts/${id}`)));
  const draftAnswersById = new Map(draftSnapshots.map((snapshot) => [snapshot.id, snapshot.get('answers')]));

  await writeInBatches(db, snapshots, (writeBatch, snapshot) => {
    const answers = selectAnswers(answerKey.questions, draftAnswersById.get(snapshot.id));
    const fields = {
      ...selectScoreFields(scoreAttempt(answerKey.questions, answers)),
      answers,
      submittedAt: snapshot.get('deadline'),
      isFromDraft: true,
      isRanked: true,
    };
    writeBatch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime });
  });
}

function getChangedFields(storedFields, gradedFields) {
  const changedNames = GRADED_FIELD_NAMES.filter((name) => !isDeepStrictEqual(storedFields[name], gradedFields[name]));
  return Object.fromEntries(changedNames.map((name) => [name, gradedFields[name]]));
}

/**
 * Scores every submitted attempt with the current key, ranks those that count, and writes the fields that changed.
 * Returns the ranked attempts, each with its `outcomes`.
 */
export async function gradeAttempts(db, answerKey, { areSolutionsReleased }) {
  const { docs: snapshots } = await db
    .collection('attempts')
    .where('testId', '==', answerKey.id)
    .select('studentId', 'submittedAt', 'answers', 'isRanked', ...GRADED_FIELD_NAMES)
    .get();

  const entries = snapshots
    .filter((snapshot) => snapshot.get('submittedAt'))
    .map((snapshot) => {
      const stored = snapshot.data();
      const result = scoreAttempt(answerKey.questions, stored.answers);
      const sections = areSolutionsReleased ? result.sections : null;
      return { snapshot, stored, graded: { ...stored, ...result, ...UNRANKED_FIELDS, sections, needsRanking: false } };
    });

  const rankedAttempts = entries.map(({ graded }) => graded).filter(({ isRanked }) => isRanked);
  rankScores(rankedAttempts.map(({ score }) => score)).forEach((ranking, attemptIndex) => {
    Object.assign(rankedAttempts[attemptIndex], ranking, { participantCount: rankedAttempts.length });
  });

  const updates = entries
    .map(({ snapshot, stored, graded }) => ({ snapshot, fields: getChangedFields(stored, graded) }))
    .filter(({ fields }) => Object.keys(fields).length > 0);
  await writeInBatches(db, updates, (writeBatch, { snapshot, fields }) =>
    writeBatch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime }),
  );
  return rankedAttempts;
}
