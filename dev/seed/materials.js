import { extname } from 'node:path';
import { buildMediaPath, parseMediaPath } from '../../functions/domain/mediaPaths.js';
import { TEACHERS } from './demoInstitute.js';
import { MATERIAL_CONTENT } from './materialContent.js';
import { buildSeedPdf, putSeedFile, readSeedAsset } from './mediaFiles.js';
import { getRelativeInstant, writeDocuments } from './support.js';

async function storeContent(context, { slug, title, pages, assetName, text }, { authorId, batchId }) {
  if (text) {
    return { kind: 'note', text, mediaUrl: null, size: 0 };
  }
  const fileName = slug + (pages ? '.pdf' : extname(assetName));
  const path = buildMediaPath({ authorId, scope: 'material', parentId: batchId, fileName });
  const { kind, contentType } = parseMediaPath(path);
  const bytes = await (pages ? buildSeedPdf({ title, pages }) : readSeedAsset(assetName));
  await putSeedFile(context, { path, contentType, bytes });
  return { kind, text: '', mediaUrl: path, size: bytes.length };
}

async function createMaterial(context, content, batchId) {
  const { slug, title, subject, chapter, ageDays, replacementAgeDays } = content;
  const { id: authorId, name: authorName } = TEACHERS.find((teacher) => teacher.subject === subject);
  return {
    id: `${batchId}-${slug}`,
    batchId,
    authorId,
    authorName,
    title,
    subject,
    chapter,
    ...(await storeContent(context, content, { authorId, batchId })),
    version: replacementAgeDays ? 2 : 1,
    createdAt: getRelativeInstant(context.now, -ageDays, '19:45'),
    updatedAt: getRelativeInstant(context.now, -(replacementAgeDays ?? ageDays), '19:45'),
  };
}

export async function seedMaterials(context) {
  const materials = await Promise.all(
    MATERIAL_CONTENT.flatMap((content) => content.batchIds.map((batchId) => createMaterial(context, content, batchId))),
  );
  await writeDocuments(context.db, 'materials', materials);
}
