import { Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { assertQueryIndexed } from '../../dev/indexCheck.js';

const sourcesByQuery = new WeakMap();

function getSource(query) {
  return sourcesByQuery.get(query) ?? { path: query.path, where: [], orderBy: [] };
}

function recordBuilder(prototype, methodName, getChanges = () => ({})) {
  const originalMethod = prototype[methodName];
  prototype[methodName] = function buildAndRecord(...args) {
    const query = originalMethod.apply(this, args);
    const source = getSource(this);
    sourcesByQuery.set(query, { ...source, ...getChanges(source, ...args) });
    return query;
  };
}

function checkBeforeRead(prototype, methodName, getQuery) {
  const originalMethod = prototype[methodName];
  prototype[methodName] = function checkAndRead(...args) {
    const query = getQuery(this, ...args);
    if (query instanceof Query) {
      assertQueryIndexed(getSource(query));
    }
    return originalMethod.apply(this, args);
  };
}

/** Makes every Admin SDK query of this process throw if firestore.indexes.json has no index for it. */
export function enableServerIndexCheck() {
  recordBuilder(Firestore.prototype, 'collectionGroup', (_source, path) => ({ path, isCollectionGroup: true }));
  recordBuilder(Query.prototype, 'where', ({ where }, field, operator) => ({
    where: [...where, [String(field), operator]],
  }));
  recordBuilder(Query.prototype, 'orderBy', ({ orderBy }, field, direction) => ({
    orderBy: [...orderBy, [String(field), direction]],
  }));
  ['limit', 'select', 'startAt', 'startAfter', 'endAt', 'endBefore'].forEach((methodName) =>
    recordBuilder(Query.prototype, methodName),
  );

  ['get', 'count', 'aggregate'].forEach((methodName) => checkBeforeRead(Query.prototype, methodName, (query) => query));
  checkBeforeRead(Transaction.prototype, 'get', (_transaction, query) => query);
}
