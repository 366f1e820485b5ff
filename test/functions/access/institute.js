import { completeCheckout } from '../../../dev/fakes/server/fakeCheckout.js';
import { storeSampleVideo } from '../../../dev/fakes/server/fakeRecorder.js';
import { DAY_MS } from '../../../functions/domain/durations.js';
import { issueTicket } from '../../../functions/features/accounts/signInTickets.js';
import { rankTest } from '../../../functions/features/exams/rankTests.js';
import { enrolStudent } from '../../../functions/features/fees/enrolments.js';
import { createOrder } from '../../../functions/features/fees/onlinePayments.js';
import { submitUpiClaim } from '../../../functions/features/fees/upiClaims.js';
import { createAssignment, createSubmission } from '../../support/assignmentFactories.js';
import { createDoubt } from '../../support/doubtFactories.js';
import { createAttempt, createSubmittedAttempt, createTest } from '../../support/examFactories.js';
import {
  createBatch,
  createDocument,
  createEnrolledStudent,
  createUser,
  generatePhoneNumber,
} from '../../support/factories.js';
import { createInvoice, createPaidInvoice, generateUpiReference } from '../../support/feeFactories.js';
import { callAs } from '../../support/feeFixture.js';
import { createContext, db } from '../../support/functions.js';
import { createClassMessage, createHandRaise, createSession } from '../../support/liveClassFactories.js';
import { createMaterial } from '../../support/materialFactories.js';
import { requestCode } from '../../support/otp.js';
import { createChannel, createLinkedFamily } from '../../support/parentFactories.js';
import { createRecording } from '../../support/recordingFactories.js';

async function createAccountRecords(family) {
  const { student, parent } = family;
  return {
    sibling: await createUser(db, 'student', { phone: student.phone }),
    hiddenUser: await createUser(db, 'student', { deletionRequestedAt: new Date() }),
    unusedPhone: generatePhoneNumber(),
    code: await requestCode(student.phone),
    ticket: await issueTicket(createContext(), student.phone),
    channel: await createChannel(db, family),
    linkRequest: await createDocument(db, 'parentLinkRequests', {
      parentId: parent.id,
      phone: student.phone,
      status: 'requested',
    }),
  };
}

async function createCoursework({ batch, teacher, student }) {
  const assignment = await createAssignment(db, { batch, teacher });
  return {
    submission: await createSubmission(db, { assignment, student }),
    unusedAssignment: await createAssignment(db, { batch, teacher }),
    doubt: await createDoubt(db, { batch, student }),
    material: await createMaterial(db, { batch, teacher }),
    recording: await createRecording(db, { batch, teacher }),
    video: await storeSampleVideo(createContext(), { id: 'video', teacherId: teacher.id, batchId: batch.id }),
  };
}

async function createClasses({ batch, teacher, student }) {
  const session = await createSession(db, { batch, teacher, status: 'live', startedAt: new Date() });
  await createHandRaise(db, { session, student });
  return {
    session,
    message: await createClassMessage(db, { session, student }),
    scheduledSession: await createSession(db, { batch, teacher }),
  };
}

async function createTests({ batch, student }) {
  const openTest = await createTest(db, { batch, hasAttempts: true });
  const endedTest = await createTest(db, { batch, endAt: new Date(Date.now() - DAY_MS) });
  await createAttempt(db, { test: openTest, student });
  await createSubmittedAttempt(db, { test: endedTest, student, answers: {} });
  await rankTest(createContext(), endedTest.id);
  return { openTest, endedTest, unusedTest: await createTest(db, { batch }) };
}

async function createFeeRecords({ batch, student }) {
  const pendingBatch = await createBatch(db);
  await callAs(student, enrolStudent, { batchId: pendingBatch.id, studentId: student.id });

  const claim = { invoiceId: (await createInvoice(db, { batch, student })).id, reference: generateUpiReference() };
  await callAs(student, submitUpiClaim, claim);

  const invoice = await createInvoice(db, { batch, student });
  const { checkoutUrl } = await callAs(student, createOrder, { invoiceId: invoice.id });
  return {
    pendingBatch,
    invoice,
    claimId: `${claim.invoiceId}_${claim.reference}`,
    signedResult: (await completeCheckout(checkoutUrl)).signedResult,
    paidInvoice: await createPaidInvoice(db, { batch, student }),
    unmatchedPayment: await createDocument(db, 'paymentReviews', {
      ...invoice,
      kind: 'unmatchedPayment',
      status: 'pending',
    }),
  };
}

/** Writes the documents for one valid request to each callable. `student`, `parent` and `teacher` own all of them. */
export async function createInstitute() {
  const family = await createLinkedFamily(db);
  const otherFamily = await createLinkedFamily(db);
  return {
    ...family,
    admin: await createUser(db, 'admin'),
    secondAdmin: await createUser(db, 'admin'),
    classmate: await createEnrolledStudent(db, family.batch),
    otherStudent: otherFamily.student,
    otherParent: otherFamily.parent,
    otherTeacher: otherFamily.teacher,
    unusedBatch: await createBatch(db),
    ...(await createAccountRecords(family)),
    ...(await createCoursework(family)),
    ...(await createClasses(family)),
    ...(await createTests(family)),
    ...(await createFeeRecords(family)),
  };
}
