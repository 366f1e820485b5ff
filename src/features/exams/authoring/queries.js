// A draft is saved on the phone first, as `{ draft, isUploaded }`, and then to users/{id}/testDrafts.
import { deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { useCallback, useMemo } from 'react';
import { MINUTE_MS, SECOND_MS } from '../../../../functions/domain/durations.js';
import { listTestFilePaths } from '../../../../functions/domain/testAuthoring.js';
import { useBackend } from '../../../contexts/ServicesContext.js';
import { useUser } from '../../../contexts/UserContext.js';
import { useCollection, useDocument, useDocuments } from '../../../hooks/queries.js';
import { useEntryStore, useEntryUploads, useStoredEntries } from '../../../hooks/useStoredEntries.js';
import { buildQueryResult } from '../../../hooks/useSubscriptions.js';
import { commitWrite, generateId } from '../../../services/backend.js';
import { getErrorMessage } from '../../../services/errors.js';
import { getServerNow } from '../../../services/serverClock.js';
import { getDurableStorage } from '../../../services/storage.js';
import { showToast } from '../../../services/toast.js';
import { deserializeValue, serializeValue } from '../../../utils/serialization.js';
import { useTest } from '../queries.js';
import { buildDraftFromTest } from './draftEdits.js';

const MAX_LISTED_DRAFT_COUNT = 20;
const UPLOAD_DELAY_MS = 3 * SECOND_MS;
const SLOW_CALL_OPTIONS = { timeoutMs: 2 * MINUTE_MS };

function useDraftStore() {
  return useEntryStore(getDurableStorage, 'testDraft:');
}

function useDraftsPath() {
  return `users/${useUser().id}/testDrafts`;
}

/** After its upload, the local copy yields to the server's, which another device may have changed or removed. */
function isLocalCopyCurrent({ isUploaded }, serverQuery) {
  return !isUploaded || serverQuery.data === undefined || serverQuery.isStale;
}

/** Uploads changed drafts in the background. Mount it once. */
export function useTestDraftUploads() {
  const { db } = useBackend();
  const draftStore = useDraftStore();
  const draftsPath = useDraftsPath();

  const uploadDraft = useCallback(
    async (testId, { draft, isUploaded }) => {
      if (isUploaded) {
        return;
      }
      const fields = { batchId: draft.batchId, content: serializeValue(draft), updatedAt: serverTimestamp() };
      await commitWrite(() => setDoc(doc(db, draftsPath, testId), fields));
      if (draftStore.getEntries()[testId]?.draft === draft) {
        await draftStore.setEntry(testId, { draft, isUploaded: true });
      }
    },
    [db, draftStore, draftsPath],
  );
  useEntryUploads(draftStore, uploadDraft, UPLOAD_DELAY_MS);
}

/** Returns the teacher's drafts for `batchId`, or for every batch without it, last edited first. */
export function useTestDrafts(batchId) {
  const localEntries = useStoredEntries(useDraftStore());
  const serverQuery = useCollection({
    path: useDraftsPath(),
    where: batchId ? [['batchId', '==', batchId]] : [],
    orderBy: [['updatedAt', 'desc']],
    limit: MAX_LISTED_DRAFT_COUNT,
  });
  const serverDocuments = serverQuery.data;
  const serverDrafts = useMemo(
    () => serverDocuments?.map(({ content }) => deserializeValue(content)) ?? [],
    [serverDocuments],
  );
  const localDrafts = Object.values(localEntries ?? {})
    .filter((entry) => isLocalCopyCurrent(entry, serverQuery) && (!batchId || entry.draft.batchId === batchId))
    .map(({ draft }) => draft);

  const draftsById = new Map([...serverDrafts, ...localDrafts].map((draft) => [draft.id, draft]));
  return [...draftsById.values()].sort((first, second) => second.editedAt - first.editedAt);
}

/** `data` is `{ draft, isUploaded }`, or null if the teacher has no draft of the test. */
function useSavedDraft(testId) {
  const localEntries = useStoredEntries(useDraftStore());
  const serverQuery = useDocument(`${useDraftsPath()}/${testId}`);
  const serverContent = serverQuery.data?.content;
  const serverDraft = useMemo(() => serverContent && deserializeValue(serverContent), [serverContent]);
  const localEntry = localEntries?.[testId];

  if (localEntry && isLocalCopyCurrent(localEntry, serverQuery)) {
    return { ...serverQuery, data: localEntry, error: null };
  }
  return { ...serverQuery, data: localEntries && serverQuery.data && { draft: serverDraft, isUploaded: true } };
}

/**
 * `data` is `{ draft, test, saveState, hasDraft, hasEnded, isLocked }`, or null if neither a draft nor a test exists.
 * `test` is the published test or null. `saveState` is 'local', 'uploaded', or 'published' when `draft` is a view of it.
 */
export function useEditableTest(testId) {
  const savedQuery = useSavedDraft(testId);
  const testQuery = useTest(testId);
  const test = testQuery.data ?? null;
  const hasEnded = Boolean(test) && test.endAt <= getServerNow();
  const isLocked = hasEnded || Boolean(test?.hasAttempts);
  const isPublishedView = Boolean(test) && (isLocked || savedQuery.data === null);
  const partsQuery = useDocuments(isPublishedView ? [`testQuestions/${testId}`, `answerKeys/${testId}`] : null);
  const queries = [savedQuery, testQuery, partsQuery];

  function getData() {
    const status = { test, isLocked, hasEnded, hasDraft: Boolean(savedQuery.data) };
    if (isPublishedView) {
      return partsQuery.data?.every(Boolean)
        ? { ...status, draft: buildDraftFromTest(test, ...partsQuery.data), saveState: 'published' }
        : undefined;
    }
    if (savedQuery.data) {
      return { ...status, draft: savedQuery.data.draft, saveState: savedQuery.data.isUploaded ? 'uploaded' : 'local' };
    }
    return savedQuery.data === null && testQuery.data === null ? null : undefined;
  }

  return buildQueryResult({
    data: getData(),
    error: queries.find(({ error }) => error)?.error,
    retry: () => queries.forEach((query) => query.retry()),
  });
}

export function useDraftActions() {
  const { db, callFunction } = useBackend();
  const draftStore = useDraftStore();
  const draftsPath = useDraftsPath();

  /** Never rejects. If storage is full, the user is told, and the draft is still uploaded from memory. */
  function saveDraft(draft) {
    return draftStore
      .setEntry(draft.id, { draft: { ...draft, editedAt: getServerNow() }, isUploaded: false })
      .catch((error) => showToast(getErrorMessage(error), 'danger'));
  }

  return {
    saveDraft,
    generateQuestionId: () => generateId(db),

    async deleteDraft(testId) {
      await commitWrite(() => Promise.all([draftStore.removeEntry(testId), deleteDoc(doc(db, draftsPath, testId))]));
    },

    /** Resolves to the id of a new draft for `batchId` with the same questions. */
    async duplicateDraft(draft, batchId) {
      const id = generateId(db);
      const paths = listTestFilePaths(draft);
      const { copiedPaths = {} } =
        paths.length > 0
          ? await callFunction('copyTestFiles', { sourceTestId: draft.id, targetTestId: id, paths })
          : {};
      const getCopiedPath = (path) => path && copiedPaths[path];
      const questions = draft.questions.map((question) => ({
        ...question,
        imageUrl: getCopiedPath(question.imageUrl),
      }));
      await saveDraft({ ...draft, id, batchId, paperPath: getCopiedPath(draft.paperPath), questions });
      return id;
    },

    async publishDraft({ id, batchId, mode, paperPath, questions }, schedule) {
      await callFunction('publishTest', { ...schedule, batchId, mode, paperPath, questions }, SLOW_CALL_OPTIONS);
      await draftStore.removeEntry(id);
      // An upload that was in flight can arrive after the server's own deletion.
      deleteDoc(doc(db, draftsPath, id)).catch(console.warn);
    },

    async unpublishTest(draft) {
      await saveDraft(draft);
      await callFunction('unpublishTest', { testId: draft.id });
    },

    extendTest: (schedule) => callFunction('extendTest', schedule),
    parseQuestions: (request) => callFunction('parseQuestions', request, SLOW_CALL_OPTIONS),
    getQuestionTemplate: () => callFunction('getQuestionTemplate'),
  };
}
