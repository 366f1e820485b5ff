// The Firestore emulator accepts every query. This module applies the production index requirements instead.
import indexConfig from '../firestore.indexes.json' with { type: 'json' };

const EQUALITY_OPERATORS = ['==', 'in'];
const ARRAY_OPERATORS = ['array-contains', 'array-contains-any'];

function describeIndexField({ fieldPath, order, arrayConfig }) {
  if (arrayConfig) {
    return `${fieldPath} contains`;
  }
  return order === 'DESCENDING' ? `${fieldPath} desc` : fieldPath;
}

/** An index serves a query if it starts with `filterFields` in any order and ends with `orderFields` in order. */
function getRequiredFields({ where = [], orderBy = [], sum }) {
  const filterFields = new Set();
  const directions = new Map(orderBy.map(([field, direction = 'asc']) => [field, direction]));
  const implicitDirection = orderBy.at(-1)?.[1] ?? 'asc';

  for (const [field, operator] of where) {
    if (EQUALITY_OPERATORS.includes(operator)) {
      filterFields.add(field);
    } else if (ARRAY_OPERATORS.includes(operator)) {
      filterFields.add(`${field} contains`);
    } else if (!directions.has(field)) {
      directions.set(field, implicitDirection);
    }
  }
  if (sum && !directions.has(sum)) {
    directions.set(sum, 'asc');
  }
  directions.delete('__name__');

  const orderFields = [...directions].map(([field, direction]) => (direction === 'desc' ? `${field} desc` : field));
  return { filterFields: [...filterFields], orderFields };
}

function hasCompositeIndex(collectionId, queryScope, { filterFields, orderFields }) {
  return indexConfig.indexes.some((index) => {
    const indexFields = index.fields.map(describeIndexField);
    return (
      index.collectionGroup === collectionId &&
      index.queryScope === queryScope &&
      filterFields.every((field) => indexFields.slice(0, filterFields.length).includes(field)) &&
      indexFields.slice(filterFields.length).join() === orderFields.join()
    );
  });
}

function hasSingleFieldIndex(collectionId, queryScope, field) {
  const [fieldPath] = field.split(' ');
  const override = indexConfig.fieldOverrides.find(
    (candidate) => candidate.collectionGroup === collectionId && candidate.fieldPath === fieldPath,
  );
  if (!override) {
    return queryScope === 'COLLECTION';
  }
  return override.indexes.some(
    (index) => index.queryScope === queryScope && describeIndexField({ ...index, fieldPath }) === field,
  );
}

/** Throws if firestore.indexes.json has no index for `{ path, where, orderBy, sum, isCollectionGroup }`. */
export function assertQueryIndexed(source) {
  const collectionId = source.path.split('/').at(-1);
  const queryScope = source.isCollectionGroup ? 'COLLECTION_GROUP' : 'COLLECTION';
  const requiredFields = getRequiredFields(source);
  const fields = [...requiredFields.filterFields, ...requiredFields.orderFields];

  const canUseSingleFieldIndexes =
    (fields.length <= 1 || requiredFields.orderFields.length === 0) &&
    fields.every((field) => hasSingleFieldIndex(collectionId, queryScope, field));

  if (!canUseSingleFieldIndexes && !hasCompositeIndex(collectionId, queryScope, requiredFields)) {
    throw new Error(`firestore.indexes.json has no ${queryScope} index for ${collectionId}: ${fields.join(', ')}`);
  }
}
