import * as v from 'valibot';

/** The notification types of each category. A user mutes pushes by category, in `users.mutedCategories`. */
export const TYPES_BY_CATEGORY = {
  classes: [
    'classScheduled',
    'classChanged',
    'classCancelled',
    'classStartingSoon',
    'classLive',
    'recordingReady',
    'wardAbsent',
  ],
  coursework: ['newMaterial', 'materialUpdated', 'newAssignment', 'assignmentGraded', 'assignmentReturned'],
  tests: ['newTest', 'result', 'regrade', 'wardResult', 'wardRegrade', 'lateAttempt'],
  doubts: ['doubtAnswered', 'doubtAssigned', 'doubtOverdue'],
  announcements: ['announcement', 'newCourse', 'newBatch'],
  parents: ['chatMessage', 'linkApproved', 'linkRejected', 'linkRevoked'],
  fees: ['feePaid', 'feeClaimRejected', 'feeUpcoming', 'feeOverdue'],
};

export const CATEGORIES_BY_ROLE = {
  student: ['classes', 'coursework', 'tests', 'doubts', 'announcements', 'fees'],
  parent: ['classes', 'tests', 'parents', 'announcements', 'fees'],
  teacher: ['classes', 'tests', 'doubts', 'parents', 'announcements'],
  admin: ['doubts', 'announcements'],
};

export function getNotificationCategory(type) {
  return Object.keys(TYPES_BY_CATEGORY).find((category) => TYPES_BY_CATEGORY[category].includes(type));
}

export const pushTokenSchema = v.object({
  token: v.pipe(v.string(), v.regex(/^[\w:.-]{8,1000}$/)),
  platform: v.picklist(['android', 'ios']),
});
