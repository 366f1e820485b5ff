import { isDeepStrictEqual } from 'node:util';
import { selectAnswers } from '../../domain/attempts.js';
import { rankScores } from '../../domain/ranking.js';
import { scoreAttempt } from '../../domain/scoring.js';
import { writeInBatches } from '../../runtime/documents.js';
import { SCORE_FIELD_NAMES, selectScoreFields } from './attemptFields.js';

const UNRANKED_FIELDS = { rank: null, percentile: null, participantCount: null };
const RANK_FIELD_NAMES = [...Object.keys(UNRANKED_FIELDS), 'needsRanking'];
const GRADED_FIELD_NAMES = [...RANK_FIELD_NAMES, ...SCORE_FIELD_NAMES, 'sections'];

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

function rescoreAttempt(attempt, questions, areSolutionsReleased) {
  const result = scoreAttempt(questions, attempt.answers);
  return { ...attempt, ...result, sections: areSolutionsReleased ? result.sections : null };
}

/** Returns `attempts` with their rank fields, which are null for an attempt without `isRanked`. */
export function assignRanks(attempts) {
  const rankedAttempts = attempts.filter(({ isRanked }) => isRanked);
  const rankings = rankScores(rankedAttempts.map(({ score }) => score));
  const fieldsByAttempt = new Map(
    rankedAttempts.map((attempt, index) => [attempt, { ...rankings[index], participantCount: rankedAttempts.length }]),
  );
  return attempts.map((attempt) => ({
    ...attempt,
    ...(fieldsByAttempt.get(attempt) ?? UNRANKED_FIELDS),
    needsRanking: false,
  }));
}

/**
 * Ranks the submitted attempts, writes the fields that changed, and returns those attempts.
 * Answers are most of an attempt's size, so they are downloaded and scored again only after a key correction,
 * and for the section totals once the solutions are released. The attempts then have `answers` and `outcomes`.
 */
export async function gradeAttempts(db, answerKey, { areSolutionsReleased }) {
  const isKeyCorrected = answerKey.version > 1;
  const needsRescoring = isKeyCorrected || areSolutionsReleased;
  const fieldNames = needsRescoring ? ['answers', ...GRADED_FIELD_NAMES] : ['score', ...RANK_FIELD_NAMES];
  const { docs } = await db
    .collection('attempts')
    .where('testId', '==', answerKey.id)
    .select('studentId', 'submittedAt', 'isRanked', ...fieldNames)
    .get();

  const snapshots = docs.filter((snapshot) => snapshot.get('submittedAt'));
  const storedAttempts = snapshots.map((snapshot) => snapshot.data());
  const attempts = assignRanks(
    needsRescoring
      ? storedAttempts.map((attempt) => rescoreAttempt(attempt, answerKey.questions, areSolutionsReleased))
      : storedAttempts,
  );

  const updates = snapshots
    .map((snapshot, index) => ({ snapshot, fields: getChangedFields(storedAttempts[index], attempts[index]) }))
    .filter(({ fields }) => Object.keys(fields).length > 0);
  await writeInBatches(db, updates, (writeBatch, { snapshot, fields }) =>
    writeBatch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime }),
  );
  return attempts;
}
