// Android limits an AsyncStorage entry to about 2 MB, so each chunk of formulas is a separate entry.

function getPaperKey(testId) {
  return `attemptData:${testId}:paper`;
}

function getFormulaKeyPrefix(testId) {
  return `attemptData:${testId}:formulas:`;
}

/** Resolves to the number of removed entries. */
export async function removeEntries(storage, keyPrefix) {
  const entries = await storage.listEntries(keyPrefix);
  await Promise.all(entries.map(([key]) => storage.removeItem(key)));
  return entries.length;
}

/** Frees space for answers. The open runner keeps its formulas in memory. */
export function removeStoredFormulas(storage, testId) {
  return removeEntries(storage, getFormulaKeyPrefix(testId));
}

async function readStoredPaper(storage, testId) {
  const paper = await storage.getItem(getPaperKey(testId));
  const chunkEntries = await storage.listEntries(getFormulaKeyPrefix(testId));
  return paper && { ...paper, formulas: chunkEntries.flatMap(([, formulas]) => formulas) };
}

async function downloadPaper({ storage, fetchData }, testId) {
  const [{ questions, paperPath }, chunks] = await Promise.all([
    fetchData({ path: `testQuestions/${testId}` }),
    fetchData({ path: `testQuestions/${testId}/formulas` }),
  ]);
  const formulas = chunks.flatMap((chunk) => chunk.formulas);
  const paper = { questions, paperPath, formulaCount: formulas.length };

  // Full storage must not keep a student from a test whose clock is running.
  await Promise.allSettled([
    storage.setItem(getPaperKey(testId), paper),
    ...chunks.map((chunk) => storage.setItem(getFormulaKeyPrefix(testId) + chunk.id, chunk.formulas)),
  ]);
  return { ...paper, formulas };
}

/** Resolves to `{ questions, paperPath, formulas }` from storage, and downloads it if a part is missing. */
export async function loadPaper({ storage, fetchData }, testId) {
  const storedPaper = await readStoredPaper(storage, testId);
  if (!storedPaper) {
    return downloadPaper({ storage, fetchData }, testId);
  }
  const isComplete = storedPaper.formulas.length === storedPaper.formulaCount;
  return isComplete ? storedPaper : downloadPaper({ storage, fetchData }, testId).catch(() => storedPaper);
}
