import { doc, getDoc, setDoc } from 'firebase/firestore';
import { ACTIVE_PERSONAS, listWhere, testAccess } from '../support/rules.js';
import { testServerOwnedDocument } from '../support/serverOwnedRules.js';

testServerOwnedDocument('the institute settings', {
  readers: ACTIVE_PERSONAS,
  listers: [],
  buildDocument: () => ({ path: 'settings/institute', fields: { upiId: 'fees@bank' } }),
});

testServerOwnedDocument('a course', {
  readers: ACTIVE_PERSONAS,
  listers: ACTIVE_PERSONAS,
  buildDocument: ({ batch }) => ({ path: `courses/${batch.courseId}`, fields: { title: 'NEET' } }),
});

testServerOwnedDocument('a batch', {
  readers: ACTIVE_PERSONAS,
  listers: ACTIVE_PERSONAS,
  buildDocument: ({ batch }) => ({ path: `batches/${batch.id}`, fields: { feeAmount: 100 } }),
});

testServerOwnedDocument('an enrolment', {
  readers: ['student', 'suspendedStudent', 'linkedParent', 'teacher', 'admin'],
  buildDocument: ({ batch, student }) => ({
    path: `enrolments/${batch.id}_${student.id}`,
    fields: { status: 'active' },
  }),
});

testAccess("listing a student's enrolments", {
  allowed: ['student', 'suspendedStudent', 'linkedParent', 'admin'],
  sendRequest: (clientDb, { student }) => listWhere(clientDb, 'enrolments', { studentId: student.id }),
});

testAccess("listing a batch's enrolments", {
  allowed: ['teacher', 'admin'],
  sendRequest: (clientDb, { batch }) => listWhere(clientDb, 'enrolments', { batchId: batch.id }),
});

testAccess("reading a student's missing enrolment", {
  allowed: ['student', 'suspendedStudent', 'linkedParent', 'admin'],
  sendRequest: (clientDb, { student }) => getDoc(doc(clientDb, `enrolments/other-batch_${student.id}`)),
});

testAccess('creating an active enrolment for the student', {
  allowed: [],
  sendRequest: (clientDb, { student }) =>
    setDoc(doc(clientDb, `enrolments/other-batch_${student.id}`), {
      batchId: 'other-batch',
      studentId: student.id,
      status: 'active',
    }),
});
