// One entry per callable: `[personas that may send the request, (institute) => a valid input]`.
// A callable without input has no second element.
import { DEFAULT_INSTITUTE_SETTINGS } from '../../../functions/domain/institute.js';
import { getDateFromToday } from '../../support/feeFactories.js';
import { generateMediaPath } from '../../support/materialFactories.js';
import { buildRosterFile } from '../../support/rosterFactories.js';

const ADMIN = ['admin'];
const TEACHER = ['teacher'];
const STUDENT = ['student'];
const STAFF = ['teacher', 'admin'];
const PAYERS = ['student', 'parent'];
const ALL_TEACHERS = ['teacher', 'otherTeacher'];
const ALL_STUDENTS = ['student', 'classmate', 'otherStudent'];
const ALL_PARENTS = ['parent', 'otherParent'];
export const ALL_USERS = [...ALL_STUDENTS, ...ALL_PARENTS, ...ALL_TEACHERS, ...ADMIN];
const PUBLIC = ['signedOut', 'newUser', ...ALL_USERS];

const PUSH_TOKEN = { token: 'push-token', platform: 'android' };
const DETAILS = { title: 'Torque', subject: 'Physics' };
const FUTURE_DATE = getDateFromToday(7);
const CLASS_FIELDS = { ...DETAILS, date: FUTURE_DATE, localTime: '10:00', durationMin: 60, isClashAllowed: false };

const getSessionKey = ({ session }) => ({ sessionId: session.id });
const getParticipantKey = ({ session, student }) => ({ sessionId: session.id, studentId: student.id });
const getMessageKey = ({ session, message }) => ({ sessionId: session.id, messageId: message.id });
const getPollKey = ({ session }) => ({ sessionId: session.id, pollId: 'poll' });
const getEnrolmentKey = ({ batch, student }) => ({ batchId: batch.id, studentId: student.id });
const getReview = ({ submission }) => ({ submissionId: submission.id, version: 1, feedback: 'Show the steps.' });

function getTestSchedule({ unusedTest: { id, title, startAt, endAt, durationMin } }) {
  return { testId: id, title, startAt, endAt, durationMin, solutionsDelayMin: 30 };
}

const ACCOUNT_REQUESTS = {
  getServerTime: [PUBLIC],
  requestOtp: [PUBLIC, ({ unusedPhone }) => ({ phone: unusedPhone })],
  verifyOtp: [PUBLIC, ({ student, code }) => ({ phone: student.phone, code })],
  chooseProfile: [PUBLIC, ({ student, ticket }) => ({ ticket, userId: student.id, pin: '1234' })],
  createProfile: [['newUser'], () => ({ name: 'Diya Rao', role: 'student' })],
  listFamilyProfiles: [[...ALL_STUDENTS, ...ALL_PARENTS]],
  addFamilyProfile: [[...ALL_STUDENTS, ...ALL_PARENTS], () => ({ name: 'Diya Rao', role: 'student' })],
  switchProfile: [STUDENT, ({ sibling }) => ({ userId: sibling.id, pin: '1234', code: '123456' })],
  changeParentPin: [ALL_PARENTS, () => ({ currentPin: '1234', pin: '4321' })],
  resetParentPin: [ADMIN, ({ parent }) => ({ userId: parent.id })],
  setUserRole: [ADMIN, ({ classmate }) => ({ userId: classmate.id, role: 'admin' })],
  updateUserPhone: [ADMIN, ({ student, unusedPhone }) => ({ userId: student.id, phone: unusedPhone })],
  updateUserName: [ADMIN, ({ student }) => ({ userId: student.id, name: 'Diya Rao' })],
  registerPushToken: [ALL_USERS, () => PUSH_TOKEN],
  unregisterPushToken: [ALL_USERS, () => PUSH_TOKEN],
  exportUserData: [ALL_USERS],
  requestDeletion: [ALL_USERS],
  requestUserDeletion: [ADMIN, ({ classmate }) => ({ userId: classmate.id })],
  restoreUser: [ADMIN, ({ hiddenUser }) => ({ userId: hiddenUser.id })],
  removeUserNow: [ADMIN, ({ hiddenUser }) => ({ userId: hiddenUser.id })],
};

const INSTITUTE_REQUESTS = {
  saveInstituteSettings: [ADMIN, () => DEFAULT_INSTITUTE_SETTINGS],
  saveCourse: [ADMIN, () => ({ courseId: 'course', title: 'Physics', description: '', active: true })],
  deleteCourse: [ADMIN, ({ unusedBatch }) => ({ courseId: unusedBatch.courseId })],
  saveBatch: [
    ADMIN,
    ({ batch: { id, courseId, name, feeAmount, teacherIds, startDate } }) => ({
      batchId: id,
      courseId,
      name,
      feeAmount,
      teacherIds,
      startDate,
      active: true,
    }),
  ],
  deleteBatch: [ADMIN, ({ unusedBatch }) => ({ batchId: unusedBatch.id })],
  addPerson: [
    ADMIN,
    ({ batch, unusedPhone: phone }) => ({ role: 'student', name: 'Diya', phone, batchId: batch.id, paidAmount: 0 }),
  ],
  previewRoster: [
    ADMIN,
    ({ batch }) => ({ batchId: batch.id, defaultCountry: 'IN', ...buildRosterFile(['Diya,9876543210,,,0']) }),
  ],
  importRosterRows: [
    ADMIN,
    ({ batch, unusedPhone }) => ({
      batchId: batch.id,
      rows: [{ rowNumber: 2, name: 'Diya', phone: unusedPhone, paidAmount: 0 }],
    }),
  ],
  exportCsvPage: [
    ADMIN,
    ({ batch }) => ({ kind: 'fees', batchId: batch.id, firstDate: FUTURE_DATE, lastDate: FUTURE_DATE }),
  ],
};

const PARENT_REQUESTS = {
  getLinkCode: [ALL_STUDENTS],
  requestParentLink: [ALL_PARENTS, ({ classmate }) => ({ method: 'phone', phone: classmate.phone })],
  withdrawLinkRequest: [['parent'], ({ linkRequest }) => ({ requestId: linkRequest.id })],
  decideParentLink: [ADMIN, ({ linkRequest, student }) => ({ requestId: linkRequest.id, studentId: student.id })],
  revokeParentLink: [ADMIN, ({ parent, student }) => ({ parentId: parent.id, studentId: student.id })],
  listStudentParents: [TEACHER, getEnrolmentKey],
  openChatChannel: [
    ['parent', 'teacher'],
    ({ channel: { batchId, studentId, parentId, teacherId } }) => ({ batchId, studentId, parentId, teacherId }),
  ],
  markChatRead: [['parent', 'teacher'], ({ channel }) => ({ channelId: channel.id })],
};

const COURSEWORK_REQUESTS = {
  submitAssignment: [STUDENT, ({ submission: { assignmentId, files } }) => ({ assignmentId, files })],
  gradeSubmission: [TEACHER, (institute) => ({ ...getReview(institute), marks: 10 })],
  returnSubmission: [TEACHER, getReview],
  deleteAssignment: [TEACHER, ({ unusedAssignment }) => ({ assignmentId: unusedAssignment.id })],
  takeDoubt: [TEACHER, ({ doubt }) => ({ doubtId: doubt.id })],
  releaseDoubt: [TEACHER, ({ doubt }) => ({ doubtId: doubt.id })],
  assignDoubt: [ADMIN, ({ doubt, teacher }) => ({ doubtId: doubt.id, teacherId: teacher.id })],
  deleteMaterial: [STAFF, ({ material }) => ({ materialId: material.id })],
  createUploadUrl: [
    STUDENT,
    ({ student, doubt }) => ({ path: generateMediaPath(student, 'doubt', doubt.id), size: 100 }),
  ],
  createDownloadUrl: [[...PAYERS, ...STAFF], ({ submission }) => ({ path: submission.files[0] })],
  publishRecording: [
    TEACHER,
    ({ batch, video }) => ({ ...DETAILS, recordingId: 'recording', batchId: batch.id, mediaUrl: video.mediaUrl }),
  ],
  updateRecording: [STAFF, ({ recording }) => ({ ...DETAILS, recordingId: recording.id })],
  retryRecording: [STAFF, ({ recording }) => ({ recordingId: recording.id })],
  deleteRecording: [STAFF, ({ recording }) => ({ recordingId: recording.id })],
};

const CLASS_REQUESTS = {
  scheduleClasses: [
    TEACHER,
    ({ batch }) => ({
      ...CLASS_FIELDS,
      scheduleId: 'schedule',
      batchId: batch.id,
      isWeekly: true,
      weekdays: [1],
      lastDate: getDateFromToday(14),
    }),
  ],
  updateClasses: [
    TEACHER,
    ({ scheduledSession }) => ({ ...CLASS_FIELDS, sessionId: scheduledSession.id, scope: 'one' }),
  ],
  cancelClasses: [TEACHER, ({ scheduledSession }) => ({ sessionId: scheduledSession.id, scope: 'one' })],
  startClass: [TEACHER, ({ scheduledSession }) => ({ sessionId: scheduledSession.id })],
  endClass: [TEACHER, getSessionKey],
  getLiveAccess: [['student', 'classmate', 'teacher'], getSessionKey],
  allowSpeaker: [TEACHER, getParticipantKey],
  muteSpeaker: [TEACHER, getParticipantKey],
  lowerAllHands: [TEACHER, getSessionKey],
  setClassChatEnabled: [TEACHER, ({ session }) => ({ sessionId: session.id, isChatEnabled: false })],
  pinClassMessage: [TEACHER, getMessageKey],
  removeClassMessage: [TEACHER, getMessageKey],
  removeClassStudent: [TEACHER, getParticipantKey],
  readmitClassStudent: [TEACHER, getParticipantKey],
  startPoll: [TEACHER, getPollKey],
  revealPoll: [TEACHER, (institute) => ({ ...getPollKey(institute), correctOption: 'A' })],
  closePoll: [TEACHER, getPollKey],
};

const EXAM_REQUESTS = {
  publishTest: [
    TEACHER,
    (institute) => ({
      ...getTestSchedule(institute),
      batchId: institute.batch.id,
      mode: 'questions',
      paperPath: null,
      questions: institute.unusedTest.questions.map(({ isBonus, ...question }) => question),
    }),
  ],
  extendTest: [TEACHER, getTestSchedule],
  unpublishTest: [TEACHER, ({ unusedTest }) => ({ testId: unusedTest.id })],
  copyTestFiles: [TEACHER, ({ openTest }) => ({ sourceTestId: openTest.id, targetTestId: 'copy', paths: [] })],
  previewFormulas: [ALL_TEACHERS, () => ({ latexSources: ['x^2'] })],
  parseQuestions: [ALL_TEACHERS, () => ({ source: { text: '1. Find 2 + 2.\nAnswer: 4' }, marks: 4, negative: 1 })],
  getQuestionTemplate: [ALL_TEACHERS],
  startAttempt: [STUDENT, ({ openTest, student }) => ({ testId: openTest.id, studentId: student.id })],
  submitAttempt: [
    STUDENT,
    (institute) => ({
      ...getEnrolmentKey(institute),
      testId: institute.openTest.id,
      submittedAt: new Date(),
      answers: { q1: '1' },
    }),
  ],
  correctAnswerKey: [
    TEACHER,
    ({ endedTest }) => ({ testId: endedTest.id, questionId: 'q1', correct: '2', isBonus: false }),
  ],
  includeLateAttempt: [TEACHER, ({ endedTest, student }) => ({ testId: endedTest.id, studentId: student.id })],
  exportTestReport: [STAFF, ({ endedTest }) => ({ testId: endedTest.id })],
  getReviewQuestions: [STUDENT, ({ endedTest }) => ({ testId: endedTest.id, questionIds: ['q1'] })],
};

const FEE_REQUESTS = {
  enrolStudent: [
    ['student', 'admin'],
    ({ unusedBatch, student }) => ({ batchId: unusedBatch.id, studentId: student.id }),
  ],
  cancelEnrolment: [
    [...PAYERS, ...ADMIN],
    ({ pendingBatch, student }) => ({ batchId: pendingBatch.id, studentId: student.id }),
  ],
  endEnrolment: [ADMIN, ({ batch, classmate }) => ({ batchId: batch.id, studentId: classmate.id })],
  setEnrolmentStatus: [ADMIN, (institute) => ({ ...getEnrolmentKey(institute), status: 'suspended' })],
  transferEnrolment: [
    ADMIN,
    (institute) => ({ ...getEnrolmentKey(institute), targetBatchId: institute.unusedBatch.id, extraAmount: 100 }),
  ],
  saveFeePlan: [ADMIN, ({ batch }) => ({ batchId: batch.id, instalmentDueDates: [FUTURE_DATE] })],
  getCheckoutStatus: [ALL_USERS],
  createOrder: [PAYERS, ({ invoice }) => ({ invoiceId: invoice.id })],
  confirmPayment: [PAYERS, ({ invoice, signedResult }) => ({ invoiceId: invoice.id, signedResult })],
  submitUpiClaim: [PAYERS, ({ invoice }) => ({ invoiceId: invoice.id, reference: '012345678901' })],
  confirmUpiClaim: [ADMIN, ({ claimId }) => ({ reviewId: claimId, amount: 100 })],
  rejectUpiClaim: [ADMIN, ({ claimId }) => ({ reviewId: claimId, note: '' })],
  resolveUnmatchedPayment: [ADMIN, ({ unmatchedPayment }) => ({ reviewId: unmatchedPayment.id, status: 'refunded' })],
  recordPayment: [
    ADMIN,
    ({ invoice }) => ({ requestId: 'request', invoiceId: invoice.id, method: 'cash', amount: 100, reference: '' }),
  ],
  grantDiscount: [ADMIN, (institute) => ({ ...getEnrolmentKey(institute), requestId: 'request', amount: 100 })],
  addCharge: [
    ADMIN,
    (institute) => ({ ...getEnrolmentKey(institute), requestId: 'request', amount: 100, dueDate: FUTURE_DATE }),
  ],
  recordRefund: [ADMIN, ({ paidInvoice }) => ({ invoiceId: paidInvoice.id, amount: 100 })],
};

export const CALLABLE_REQUESTS = {
  ...ACCOUNT_REQUESTS,
  ...INSTITUTE_REQUESTS,
  ...PARENT_REQUESTS,
  ...COURSEWORK_REQUESTS,
  ...CLASS_REQUESTS,
  ...EXAM_REQUESTS,
  ...FEE_REQUESTS,
};
