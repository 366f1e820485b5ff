import { canDeleteMaterial, materialIdSchema } from '../../domain/materials.js';
import { assertRole, createPermissionError } from '../../runtime/authorization.js';
import { getDocument, getRequiredDocument } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';

export async function deleteMaterial({ db, caller }, input) {
  const { materialId } = parseInput(materialIdSchema, input);
  assertRole(caller, 'teacher', 'admin');

  const material = await getDocument(db, 'materials', materialId);
  if (!material) {
    return;
  }
  const batch = await getRequiredDocument(db, 'batches', material.batchId);
  if (!canDeleteMaterial(caller, material, batch)) {
    throw createPermissionError(`User ${caller.id} cannot delete material ${materialId} of user ${material.authorId}`);
  }
  await db.doc(`materials/${materialId}`).delete();
}

/** Deletes the stored file of a replaced or deleted material, unless a material still refers to it. */
export async function deleteReplacedMaterialFile({ db, mediaStore }, { before, after }) {
  if (!mediaStore || !before?.mediaUrl || before.mediaUrl === after?.mediaUrl) {
    return;
  }
  const references = await db.collection('materials').where('mediaUrl', '==', before.mediaUrl).limit(1).get();
  if (references.empty) {
    await mediaStore.deleteFile(before.mediaUrl);
  }
}
