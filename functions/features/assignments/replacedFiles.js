function listRemovedPaths(beforePaths = [], afterPaths = []) {
  return beforePaths.filter((path) => !afterPaths.includes(path));
}

/** Deletes each stored file that an event removed from the array `field`, unless a document still refers to it. */
async function deleteRemovedFiles({ db, mediaStore }, { before, after }, collectionName, field) {
  if (!mediaStore) {
    return;
  }
  for (const path of listRemovedPaths(before?.[field], after?.[field])) {
    const references = await db.collection(collectionName).where(field, 'array-contains', path).limit(1).get();
    if (references.empty) {
      await mediaStore.deleteFile(path);
    }
  }
}

export function deleteReplacedAssignmentFiles(context, event) {
  return deleteRemovedFiles(context, event, 'assignments', 'attachments');
}

export function deleteReplacedSubmissionFiles(context, event) {
  return deleteRemovedFiles(context, event, 'submissions', 'files');
}
