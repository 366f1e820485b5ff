import { splitIntoChunks } from '../../../domain/arrays.js';
import { buildMediaPath, MAX_FILE_COUNT, parseMediaPath } from '../../../domain/mediaPaths.js';
import { copyTestFilesSchema, listTestFilePaths } from '../../../domain/testAuthoring.js';
import { assertBatchTeacher, assertRole } from '../../../runtime/authorization.js';
import { getDocument } from '../../../runtime/documents.js';
import { parseInput } from '../../../runtime/input.js';
import { getRequiredService } from '../../../runtime/settings.js';
import { assertUploadedFiles } from '../../media/uploadedFiles.js';

/** A teacher can use their own uploads for a test, and the files that a colleague has published in it. */
async function assertUsablePaths(context, testId, paths) {
  const { db, caller } = context;
  const publishedPaper = await getDocument(db, 'testQuestions', testId);
  if (publishedPaper) {
    await assertBatchTeacher(db, caller, publishedPaper.batchId);
  }
  const publishedPaths = publishedPaper ? listTestFilePaths(publishedPaper) : [];
  const newPaths = paths.filter((path) => !publishedPaths.includes(path));

  for (const chunk of splitIntoChunks(newPaths, MAX_FILE_COUNT)) {
    await assertUploadedFiles(context, chunk, { scope: 'question', parentId: testId });
  }
}

export function assertTestFiles(context, testId, paper) {
  return assertUsablePaths(context, testId, listTestFilePaths(paper));
}

/** A file's path names its test and decides its readers, so a duplicate needs copies. Returns them by source path. */
export async function copyTestFiles(context, input) {
  const { sourceTestId, targetTestId, paths } = parseInput(copyTestFilesSchema, input);
  assertRole(context.caller, 'teacher');
  await assertUsablePaths(context, sourceTestId, paths);

  const mediaStore = getRequiredService(context, 'mediaStore');
  const copiedPaths = {};

  async function copyFile(sourcePath) {
    const targetPath = buildMediaPath({
      ...parseMediaPath(sourcePath),
      authorId: context.caller.id,
      parentId: targetTestId,
    });
    // The content of a stored path never changes.
    if (!(await mediaStore.getFileInfo(targetPath))) {
      await mediaStore.copyFile(sourcePath, targetPath);
    }
    copiedPaths[sourcePath] = targetPath;
  }

  for (const chunk of splitIntoChunks(paths, MAX_FILE_COUNT)) {
    await Promise.all(chunk.map(copyFile));
  }
  return { copiedPaths };
}
