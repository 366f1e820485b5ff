import { i18n } from '../../services/i18n.js';

/** Says who has taken or answered `doubt`, as `viewer` reads it. */
export function formatAssignee({ status, assignedTeacherId, assignedTeacherName: name }, viewer) {
  const isViewer = assignedTeacherId === viewer.id;
  if (status === 'closed') {
    return i18n.t(viewer.role === 'student' ? 'doubts.closedByYou' : 'doubts.closedByStudent');
  }
  if (!assignedTeacherId) {
    const unassignedKey = viewer.role === 'student' ? 'doubts.sentToTeachers' : 'doubts.notTaken';
    return i18n.t(status === 'answered' ? 'doubts.answeredByTeacher' : unassignedKey);
  }
  if (status === 'answered') {
    return i18n.t(isViewer ? 'doubts.answeredByYou' : 'doubts.answeredBy', { name });
  }
  return i18n.t(isViewer ? 'doubts.takenByYou' : 'doubts.takenBy', { name });
}
