import { useBackend } from '../../contexts/ServicesContext.js';
import { mapQuery, useCollection, useDocument, usePagedCollection } from '../../hooks/queries.js';

const RELATED_RECORDING_COUNT = 3;

function buildBatchSource(batchId, subject) {
  return {
    path: 'recordings',
    where: [['batchId', '==', batchId], ...(subject ? [['subject', '==', subject]] : [])],
    orderBy: [['recordedAt', 'desc']],
  };
}

export function getRecordingHref(recordingId) {
  return `/recordings/${recordingId}`;
}

export function useRecording(recordingId) {
  return useDocument(recordingId && `recordings/${recordingId}`);
}

/** A null `subject` matches every recording. */
export function useBatchRecordings(batchId, subject) {
  return usePagedCollection(buildBatchSource(batchId, subject));
}

/** The newest other recordings with the batch and subject of `recording`. */
export function useRelatedRecordings({ id, batchId, subject }) {
  const query = useCollection({ ...buildBatchSource(batchId, subject), limit: RELATED_RECORDING_COUNT + 1 });
  return mapQuery(query, (recordings) =>
    recordings.filter((recording) => recording.id !== id).slice(0, RELATED_RECORDING_COUNT),
  );
}

export function useRecordingActions() {
  const { callFunction } = useBackend();
  return {
    publishRecording: (recording) => callFunction('publishRecording', recording),
    updateRecording: (details) => callFunction('updateRecording', details),
    retryRecording: (recordingId) => callFunction('retryRecording', { recordingId }),
    deleteRecording: (recordingId) => callFunction('deleteRecording', { recordingId }),
  };
}
