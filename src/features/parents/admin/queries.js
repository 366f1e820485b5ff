import { mapQuery, useCollection, useDocument, usePagedCollection } from '../../../hooks/queries.js';
import { useAggregate } from '../../../hooks/useAggregates.js';

const PENDING_REQUESTS = { path: 'parentLinkRequests', where: [['status', '==', 'requested']] };

export function usePendingLinkRequests() {
  return usePagedCollection({ ...PENDING_REQUESTS, orderBy: [['createdAt', 'desc']] });
}

export function usePendingLinkRequestCount() {
  return useAggregate(PENDING_REQUESTS);
}

function filterVisibleStudents(users) {
  return users.filter((user) => user?.role === 'student' && !user.deletionRequestedAt);
}

/** The students that a request's phone number or code identifies. */
export function useLinkCandidates({ phone, code }) {
  const phoneUsersQuery = useCollection(phone && { path: 'users', where: [['phone', '==', phone]] });
  const linkCodeQuery = useDocument(code && `linkCodes/${code}`);
  const codeUserQuery = useDocument(linkCodeQuery.data && `users/${linkCodeQuery.data.studentId}`);

  if (phone) {
    return mapQuery(phoneUsersQuery, filterVisibleStudents);
  }
  return linkCodeQuery.data
    ? mapQuery(codeUserQuery, (user) => filterVisibleStudents([user]))
    : mapQuery(linkCodeQuery, () => []);
}
