import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { useBackend } from '../../contexts/ServicesContext.js';
import { useUser } from '../../contexts/UserContext.js';
import { useDocument, usePagedCollection } from '../../hooks/queries.js';
import { commitWrite } from '../../services/backend.js';
import { createDocumentOnce } from '../../services/createDocumentOnce.js';

export function useAssignment(assignmentId) {
  return useDocument(assignmentId && `assignments/${assignmentId}`);
}

export function useSubmission(submissionId) {
  return useDocument(submissionId && `submissions/${submissionId}`);
}

/** The assignments of `batches`, latest due date first. */
export function useAssignments(batches) {
  return usePagedCollection(
    batches?.map(({ id }) => ({ path: 'assignments', where: [['batchId', '==', id]], orderBy: [['dueAt', 'desc']] })),
  );
}

function buildEditableFields({ title, subject, instructions, attachments, dueAt, maxMarks }) {
  return {
    title,
    subject,
    instructions,
    attachments,
    dueAt,
    maxMarks,
    missingCheckAt: dueAt,
    updatedAt: serverTimestamp(),
  };
}

function updateAssignment({ db }, values) {
  return commitWrite(() => updateDoc(doc(db, 'assignments', values.assignmentId), buildEditableFields(values)));
}

async function createAssignment(backend, authorId, values) {
  const fields = { ...buildEditableFields(values), batchId: values.batchId, authorId, createdAt: serverTimestamp() };
  const earlierAssignment = await createDocumentOnce(backend, `assignments/${values.assignmentId}`, fields);
  if (earlierAssignment) {
    await updateAssignment(backend, values);
  }
}

export function useAssignmentActions() {
  const backend = useBackend();
  const userId = useUser().id;
  return {
    createAssignment: (values) => createAssignment(backend, userId, values),
    updateAssignment: (values) => updateAssignment(backend, values),
    deleteAssignment: (assignmentId) => backend.callFunction('deleteAssignment', { assignmentId }),
    submitAssignment: (assignmentId, files) => backend.callFunction('submitAssignment', { assignmentId, files }),
    gradeSubmission: (grade) => backend.callFunction('gradeSubmission', grade),
    returnSubmission: (review) => backend.callFunction('returnSubmission', review),
  };
}
