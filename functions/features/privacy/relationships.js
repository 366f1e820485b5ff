// While an account is hidden, its enrolments, links and chats are inactive and have `isHiddenByDeletion`.
import { getDocument } from '../../runtime/documents.js';

const RELATIONSHIPS = [
  {
    collectionName: 'enrolments',
    idFields: ['studentId'],
    field: 'status',
    activeValue: 'active',
    hiddenValue: 'suspended',
  },
  {
    collectionName: 'parentLinks',
    idFields: ['parentId', 'studentId'],
    field: 'status',
    activeValue: 'approved',
    hiddenValue: 'rejected',
  },
  {
    collectionName: 'chatChannels',
    idFields: ['parentId', 'studentId', 'teacherId'],
    field: 'isActive',
    activeValue: true,
    hiddenValue: false,
  },
];

async function listRelationships(db, userId, transaction) {
  const entries = [];
  for (const relationship of RELATIONSHIPS) {
    for (const idField of relationship.idFields) {
      const { docs } = await transaction.get(db.collection(relationship.collectionName).where(idField, '==', userId));
      entries.push(...docs.map((snapshot) => ({ ...relationship, snapshot })));
    }
  }
  return entries;
}

/** Returns the `[{ snapshot, changes }]` that deactivate the active relationships of `userId`. */
export async function listHidingUpdates(db, userId, transaction) {
  return (await listRelationships(db, userId, transaction))
    .filter(({ snapshot, field, activeValue }) => snapshot.get(field) === activeValue)
    .map(({ snapshot, field, hiddenValue }) => ({
      snapshot,
      changes: { [field]: hiddenValue, isHiddenByDeletion: true },
    }));
}

/** Reverses `listHidingUpdates`, except for a relationship with another user who is still hidden. */
export async function listRestoringUpdates(db, userId, transaction) {
  const relationships = await listRelationships(db, userId, transaction);
  const hiddenRelationships = relationships.filter(({ snapshot }) => snapshot.get('isHiddenByDeletion'));

  const updates = [];
  for (const { snapshot, idFields, field, activeValue } of hiddenRelationships) {
    const otherUserIds = idFields.map((idField) => snapshot.get(idField)).filter((id) => id !== userId);
    const otherUsers = await Promise.all(otherUserIds.map((id) => getDocument(db, 'users', id, transaction)));
    if (otherUsers.every((user) => user && !user.deletionRequestedAt)) {
      updates.push({ snapshot, changes: { [field]: activeValue, isHiddenByDeletion: false } });
    }
  }
  return updates;
}
