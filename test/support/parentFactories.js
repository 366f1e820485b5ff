import {
  createBatch,
  createDocument,
  createEnrolledStudent,
  createParentLink,
  createUser,
  makeUnique,
} from './factories.js';

/** Returns `{ teacher, batch, student, parent }` with an approved link. */
export async function createLinkedFamily(db, studentFields) {
  const teacher = await createUser(db, 'teacher');
  const batch = await createBatch(db, { teachers: [teacher], studentCount: 1 });
  const student = await createEnrolledStudent(db, batch, studentFields);
  const parent = await createUser(db, 'parent');
  await createParentLink(db, { parent, student });
  return { teacher, batch, student, parent };
}

export function createChannel(db, { teacher, batch, student, parent }, fields = {}) {
  const createdAt = new Date(0);
  return createDocument(db, 'chatChannels', {
    id: [parent.id, teacher.id, student.id].join('_'),
    batchId: batch.id,
    parentId: parent.id,
    parentName: parent.name,
    teacherId: teacher.id,
    teacherName: teacher.name,
    studentId: student.id,
    studentName: student.name,
    isActive: true,
    lastMessageText: null,
    lastMessageAt: createdAt,
    parentReadAt: createdAt,
    teacherReadAt: createdAt,
    parentUnreadCount: 0,
    teacherUnreadCount: 0,
    ...fields,
  });
}

export function buildAnnouncement({ teacher, batch }, timestamp) {
  return {
    audience: batch.id,
    batchId: batch.id,
    authorId: teacher.id,
    authorName: teacher.name,
    kind: 'general',
    title: makeUnique('Holiday'),
    body: 'No classes on Monday.',
    eventAt: null,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

export function createAnnouncement(db, members, fields = {}) {
  return createDocument(db, 'announcements', { ...buildAnnouncement(members, new Date()), ...fields });
}

export function createFeedItem(db, user, fields = {}) {
  const text = { title: makeUnique('Feed item'), body: 'Tap to read it.' };
  return createDocument(db, `users/${user.id}/notifications`, {
    type: 'announcement',
    text: { en: text, hi: text },
    href: '/',
    readAt: null,
    createdAt: new Date(),
    ...fields,
  });
}
