import { doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { matchesSearchText } from '../../../functions/domain/materials.js';
import { useBackend } from '../../contexts/ServicesContext.js';
import { useUser } from '../../contexts/UserContext.js';
import { mapQuery, useCollection, useDocument, usePagedCollection } from '../../hooks/queries.js';
import { getCacheKey } from '../../hooks/useSubscriptions.js';
import { commitWrite } from '../../services/backend.js';
import { AppError, getErrorReason } from '../../services/errors.js';
import { useSession } from '../../services/session.js';

export const MATERIAL_PAGE_SIZE = 20;
const MAX_SEARCHED_COUNT = 500;
const NEWEST_FIRST = [['updatedAt', 'desc']];
const BY_CHAPTER = [
  ['chapter', 'asc'],
  ['createdAt', 'asc'],
];

function buildMaterialSource(batchId, subject) {
  const batchFilter = ['batchId', '==', batchId];
  return subject
    ? { path: 'materials', where: [batchFilter, ['subject', '==', subject]], orderBy: BY_CHAPTER }
    : { path: 'materials', where: [batchFilter], orderBy: NEWEST_FIRST };
}

export function getMaterialHref(materialId) {
  return `/materials/${materialId}`;
}

export function useMaterial(materialId) {
  return useDocument(materialId && `materials/${materialId}`);
}

/** Gives `useMaterial` the copy from a list, so that the material opens at once and without a network. */
export function cacheMaterial(material) {
  useSession.getState().documentCache.setData(getCacheKey({ path: `materials/${material.id}` }), material);
}

export function useRecentMaterials(batchId) {
  return usePagedCollection(batchId && buildMaterialSource(batchId), MATERIAL_PAGE_SIZE);
}

/** A batch's material, newest first, or that of one `subject` by chapter. */
export function useMaterials({ batchId, subject, searchText }) {
  const source = buildMaterialSource(batchId, subject);
  const recentQuery = useRecentMaterials(batchId);
  const subjectQuery = usePagedCollection(subject && source, MATERIAL_PAGE_SIZE);
  // Firestore has no text search, so a search reads a longer list once and filters it on the phone.
  const searchQuery = useCollection(searchText && { ...source, limit: MAX_SEARCHED_COUNT });

  const listQuery = subject ? subjectQuery : recentQuery;
  const requestedQuery = searchText ? searchQuery : listQuery;
  const availableQuery = getErrorReason(requestedQuery.error) === 'offline' ? recentQuery : requestedQuery;
  return mapQuery(availableQuery, (materials) =>
    materials.filter(
      (material) => (!subject || material.subject === subject) && matchesSearchText(material, searchText),
    ),
  );
}

function buildContentFields({ text, file }, storedMaterial) {
  if (!file) {
    return { kind: 'note', text, mediaUrl: null, size: 0 };
  }
  // A file without a size is the one that the form opened with. The stored file stays, even if it has been replaced.
  const { kind, mediaUrl, size } = file.size === null ? storedMaterial : { ...file, mediaUrl: file.path };
  return { kind, text: '', mediaUrl, size };
}

export function useMaterialActions() {
  const { db, reader, callFunction } = useBackend();
  const author = useUser();

  /** `file` is `{ path, kind, size }`, or null for a note. A changed file or note text raises the version. */
  async function saveMaterial({ materialId, isNew, batchId, title, subject, chapter, text, file }) {
    const path = `materials/${materialId}`;
    // A new material exists already if an earlier attempt timed out after it was committed.
    const storedMaterial = await reader.fetchData({ path });
    if (!storedMaterial && !isNew) {
      throw new AppError('not-found', `Document ${path} does not exist`);
    }

    const content = buildContentFields({ text, file }, storedMaterial);
    const fields = { ...content, title, subject, chapter, authorName: author.name, updatedAt: serverTimestamp() };
    if (storedMaterial) {
      const isReplaced = content.mediaUrl !== storedMaterial.mediaUrl || content.text !== storedMaterial.text;
      const version = isReplaced ? storedMaterial.version + 1 : storedMaterial.version;
      await commitWrite(() => updateDoc(doc(db, path), { ...fields, version }));
    } else {
      const material = { ...fields, batchId, authorId: author.id, version: 1, createdAt: serverTimestamp() };
      await commitWrite(() => setDoc(doc(db, path), material));
    }
  }

  return { saveMaterial, deleteMaterial: (materialId) => callFunction('deleteMaterial', { materialId }) };
}
