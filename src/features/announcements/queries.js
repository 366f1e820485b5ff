import { deleteDoc, doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { EVERYONE } from '../../../functions/domain/announcements.js';
import { splitIntoChunks } from '../../../functions/domain/arrays.js';
import { useBackend } from '../../contexts/ServicesContext.js';
import { useUser } from '../../contexts/UserContext.js';
import { useDocument, usePagedCollection } from '../../hooks/queries.js';
import { commitWrite } from '../../services/backend.js';

const ALL_ANNOUNCEMENTS = { path: 'announcements', orderBy: [['createdAt', 'desc']] };
// A query may cause 10 rule lookups: one per batch for a member, and up to one per ward and batch for a parent.
const AUDIENCES_PER_QUERY = { student: 8, teacher: 8, admin: 1, parent: 1 };

function buildAudienceSources(audiences, role) {
  return splitIntoChunks(audiences, AUDIENCES_PER_QUERY[role]).map((chunk) => ({
    ...ALL_ANNOUNCEMENTS,
    where: [['audience', 'in', chunk]],
  }));
}

/** The announcements for everyone and for the batches of `batchesQuery`, or only for `audience`. An admin gets all. */
export function useAnnouncements({ batchesQuery, audience, pageSize }) {
  const { role } = useUser();
  const audiences = audience ? [audience] : batchesQuery.data && [EVERYONE, ...batchesQuery.data.map(({ id }) => id)];
  const sources =
    role === 'admin' && !audience ? ALL_ANNOUNCEMENTS : audiences && buildAudienceSources(audiences, role);

  const announcementsQuery = usePagedCollection(sources, pageSize);
  return batchesQuery.error ? batchesQuery : announcementsQuery;
}

export function useAnnouncement(announcementId) {
  return useDocument(announcementId && `announcements/${announcementId}`);
}

export function isAnnouncementUnread({ authorId, createdAt }, user, readAt = user.announcementsReadAt) {
  return authorId !== user.id && createdAt > (readAt ?? user.createdAt);
}

export function useAnnouncementActions() {
  const { db } = useBackend();
  const user = useUser();

  function createAnnouncement(id, audience, content) {
    return setDoc(doc(db, 'announcements', id), {
      ...content,
      audience,
      batchId: audience === EVERYONE ? null : audience,
      authorId: user.id,
      authorName: user.name,
      createdAt: serverTimestamp(),
      updatedAt: serverTimestamp(),
    });
  }

  return {
    /** Writes one document per audience. The ids derive from `idPrefix`, so a retry creates no duplicate. */
    postAnnouncement(idPrefix, { audiences, ...content }) {
      const distinctAudiences = audiences.includes(EVERYONE) ? [EVERYONE] : audiences;
      return commitWrite(() =>
        Promise.all(
          distinctAudiences.map((audience) => createAnnouncement(`${idPrefix}-${audience}`, audience, content)),
        ),
      );
    },
    editAnnouncement: (id, { audiences, ...content }) =>
      commitWrite(() =>
        updateDoc(doc(db, 'announcements', id), { ...content, authorName: user.name, updatedAt: serverTimestamp() }),
      ),
    deleteAnnouncement: (id) => commitWrite(() => deleteDoc(doc(db, 'announcements', id))),
  };
}
