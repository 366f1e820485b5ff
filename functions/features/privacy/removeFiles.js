import { parseMediaPath } from '../../domain/mediaPaths.js';
import { getDocument, listDocuments } from '../../runtime/documents.js';

const COURSE_CONTENT_SCOPES = ['material', 'assignment', 'recording'];

/** A file of these scopes is course content only while its parent document exists. */
const PARENT_COLLECTIONS = { doubt: 'doubts', question: 'tests' };

async function isCourseContent(db, path) {
  const { scope, parentId } = parseMediaPath(path) ?? {};
  const parentCollection = PARENT_COLLECTIONS[scope];
  return parentCollection
    ? Boolean(await getDocument(db, parentCollection, parentId))
    : COURSE_CONTENT_SCOPES.includes(scope);
}

/** Deletes the images in the replies to a student's doubts. A teacher's reply is stored under the teacher's prefix. */
export async function deleteReplyImages({ db, mediaStore }, user) {
  for (const doubt of await listDocuments(db.collection('doubts').where('studentId', '==', user.id).select())) {
    const replies = await listDocuments(db.collection(`doubts/${doubt.id}/replies`).select('images'));
    await Promise.all(replies.flatMap(({ images }) => images).map((path) => mediaStore?.deleteFile(path)));
  }
}

/** Deletes the user's uploads, except course content. It must run after the user's doubts are deleted. */
export async function deleteOwnFiles({ db, mediaStore }, user) {
  for (const path of (await mediaStore?.listPaths(`users/${user.id}/`)) ?? []) {
    if (!(await isCourseContent(db, path))) {
      await mediaStore.deleteFile(path);
    }
  }
}
