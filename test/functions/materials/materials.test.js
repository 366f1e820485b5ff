import assert from 'node:assert/strict';
import { test } from 'node:test';
import { putSeedFile } from '../../../dev/seed/mediaFiles.js';
import { deleteMaterial, deleteReplacedMaterialFile } from '../../../functions/features/materials/materials.js';
import { createBatch, createBatchWithMembers, createUser } from '../../support/factories.js';
import { assertRejectsWithReason, createContext, db } from '../../support/functions.js';
import { buildMaterial, createMaterial } from '../../support/materialFactories.js';

async function assertDeletionSucceeds(caller, material) {
  await deleteMaterial(createContext({ caller }), { materialId: material.id });
  assert.equal((await db.doc(`materials/${material.id}`).get()).exists, false);
}

async function isFileKept(change) {
  const context = createContext();
  const path = change.before.mediaUrl;
  await putSeedFile(context, { path, contentType: 'application/pdf', bytes: Buffer.from('%PDF') });
  await deleteReplacedMaterialFile(context, change);
  return (await context.mediaStore.getFileInfo(path)) !== null;
}

test('the author deletes a material', async () => {
  const members = await createBatchWithMembers(db);

  await assertDeletionSucceeds(members.teacher, await createMaterial(db, members));
});

test('a repeated deletion succeeds', async () => {
  const members = await createBatchWithMembers(db);
  const material = await createMaterial(db, members);
  await assertDeletionSucceeds(members.teacher, material);

  await assertDeletionSucceeds(members.teacher, material);
});

test('an admin deletes any material', async () => {
  const material = await createMaterial(db, await createBatchWithMembers(db));

  await assertDeletionSucceeds(await createUser(db, 'admin'), material);
});

test('a teacher deletes the material of an author who has left the batch', async () => {
  const { batch, teacher } = await createBatchWithMembers(db);
  const material = await createMaterial(db, { batch, teacher: await createUser(db, 'teacher') });

  await assertDeletionSucceeds(teacher, material);
});

test("denies a teacher deleting a current colleague's material", async () => {
  const [author, colleague] = [await createUser(db, 'teacher'), await createUser(db, 'teacher')];
  const batch = await createBatch(db, { teachers: [author, colleague] });
  const material = await createMaterial(db, { batch, teacher: author });

  const deletePromise = deleteMaterial(createContext({ caller: colleague }), { materialId: material.id });

  await assertRejectsWithReason(deletePromise, 'permission-denied');
});

test('deletes the file of a deleted material', async () => {
  const before = buildMaterial(await createBatchWithMembers(db));

  assert.equal(await isFileKept({ before, after: null }), false);
});

test('deletes the earlier file of a replaced material', async () => {
  const members = await createBatchWithMembers(db);

  assert.equal(await isFileKept({ before: buildMaterial(members), after: await createMaterial(db, members) }), false);
});

test('keeps a file that a material still refers to', async () => {
  const before = await createMaterial(db, await createBatchWithMembers(db));

  assert.equal(await isFileKept({ before, after: null }), true);
});
