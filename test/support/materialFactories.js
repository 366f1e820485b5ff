import { buildMediaPath } from '../../functions/domain/mediaPaths.js';
import { createDocument, generateTestId, makeUnique } from './factories.js';

export function generateMediaPath(author, scope, parentId, extension = 'jpg') {
  return buildMediaPath({ authorId: author.id, scope, parentId, fileName: `${generateTestId()}.${extension}` });
}

export function buildMaterial({ batch, teacher }, fields = {}) {
  return {
    batchId: batch.id,
    authorId: teacher.id,
    authorName: teacher.name,
    title: makeUnique('Torque notes'),
    kind: 'pdf',
    subject: 'Physics',
    chapter: 'Rotational Motion',
    mediaUrl: generateMediaPath(teacher, 'material', batch.id, 'pdf'),
    text: '',
    size: 1024,
    version: 1,
    createdAt: new Date(),
    updatedAt: new Date(),
    ...fields,
  };
}

export function createMaterial(db, members, fields) {
  return createDocument(db, 'materials', buildMaterial(members, fields));
}
