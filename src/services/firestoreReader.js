import {
  collection,
  count,
  doc,
  getAggregateFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  sum,
  where,
} from 'firebase/firestore';
import { convertTimestamps } from '../../functions/domain/timestamps.js';

export function isDocumentSource({ path }) {
  return path.split('/').length % 2 === 0;
}

function readDocument(snapshot) {
  if (!snapshot.exists()) {
    return null;
  }
  const fields = convertTimestamps(snapshot.data({ serverTimestamps: 'estimate' }));
  return { ...fields, id: snapshot.id, ...(snapshot.metadata.hasPendingWrites && { hasPendingWrites: true }) };
}

function readSnapshot(snapshot) {
  return snapshot.docs ? snapshot.docs.map(readDocument) : readDocument(snapshot);
}

/**
 * Performs every Firestore read of the app. A source is a serializable description of a read:
 * `{ path, where: [[field, operator, value]], orderBy: [[field, direction]], limit }`.
 */
export function createFirestoreReader(db) {
  function buildTarget(source) {
    if (isDocumentSource(source)) {
      return doc(db, source.path);
    }
    return query(
      collection(db, source.path),
      ...(source.where ?? []).map((filter) => where(...filter)),
      ...(source.orderBy ?? []).map((order) => orderBy(...order)),
      ...(source.limit ? [limit(source.limit)] : []),
    );
  }

  return {
    /** Calls `onResult({ data, isFromCache })` for each snapshot. Returns the unsubscribe function. */
    subscribe(source, onResult, onError) {
      return onSnapshot(
        buildTarget(source),
        { includeMetadataChanges: true },
        (snapshot) => onResult({ data: readSnapshot(snapshot), isFromCache: snapshot.metadata.fromCache }),
        onError,
      );
    },

    async fetchData(source) {
      const fetchSnapshot = isDocumentSource(source) ? getDocFromServer : getDocsFromServer;
      return readSnapshot(await fetchSnapshot(buildTarget(source)));
    },

    /** Resolves to the sum of the field `source.sum`, or to the document count without one. */
    async fetchAggregate(source) {
      const snapshot = await getAggregateFromServer(buildTarget(source), {
        value: source.sum ? sum(source.sum) : count(),
      });
      return snapshot.data().value;
    },
  };
}
