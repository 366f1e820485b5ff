import { buildUserDocument } from '../../functions/domain/accounts.js';
import { joinIds } from '../../functions/domain/ids.js';
import { savePin } from '../../functions/features/accounts/parentPins.js';
import { buildParentLink } from '../../functions/features/parents/parentLinks.js';
import { ADMIN, getPerson } from './demoInstitute.js';
import { getRelativeInstant, writeDocuments } from './support.js';

export const FAMILY_PHONE = '+919000000750';
const FAMILY_PIN = '2468';

const FAMILY_PARENT = { id: 'parent-geeta', role: 'parent', name: 'Geeta Bhatt', phone: FAMILY_PHONE };
const PARENT_WITHOUT_PIN = { id: 'parent-mohan', role: 'parent', name: 'Mohan Bhatt', phone: FAMILY_PHONE };
const FAMILY_STUDENTS = [
  { id: 'student-isha', role: 'student', name: 'Isha Bhatt', phone: FAMILY_PHONE },
  { id: 'student-kunal', role: 'student', name: 'Kunal Bhatt', phone: FAMILY_PHONE },
];
const HIDDEN_STUDENT = { id: 'student-tarun', role: 'student', name: 'Tarun Sethi', phone: '+919000000650' };
const DELETION_DAY_OFFSET = -18;

const AUDIT_ENTRIES = [
  { dayOffset: -1, category: 'access', action: 'pinReset', target: FAMILY_PARENT },
  { dayOffset: -1, category: 'access', action: 'phoneChanged', target: getPerson('student-zoya') },
  { dayOffset: -3, category: 'role', action: 'personAdded', target: FAMILY_STUDENTS[1], details: { role: 'student' } },
  {
    dayOffset: DELETION_DAY_OFFSET,
    category: 'access',
    action: 'deletionRequested',
    target: HIDDEN_STUDENT,
    actor: HIDDEN_STUDENT,
  },
  {
    dayOffset: -140,
    category: 'role',
    action: 'roleChanged',
    target: getPerson('teacher-leela'),
    details: { previousRole: 'student', role: 'teacher' },
  },
  {
    dayOffset: -180,
    category: 'money',
    action: 'batchFeeChanged',
    target: { id: 'batch-jee', name: 'JEE Evening' },
    details: { amount: 1_500_000, currency: 'INR' },
  },
];

function buildAuditEntry({ dayOffset, actor = ADMIN, target, details = {}, ...fields }, entryIndex, now) {
  return {
    id: `audit-${fields.action}`,
    ...fields,
    actorId: actor.id,
    actorName: actor.name,
    targetId: target.id,
    targetName: target.name,
    details,
    createdAt: getRelativeInstant(now, dayOffset, `${17 - entryIndex}:20`),
  };
}

/** Seeds a family that shares one number, a pending deletion request, and audit entries. */
export async function seedAccounts(context) {
  const { db, now } = context;
  const createdAt = getRelativeInstant(now, -40, '11:00');
  const buildUser = (person) => ({ id: person.id, ...buildUserDocument({ ...person, now: createdAt }) });

  const users = [
    ...FAMILY_STUDENTS.map(buildUser),
    buildUser(PARENT_WITHOUT_PIN),
    { ...buildUser(FAMILY_PARENT), wardIds: FAMILY_STUDENTS.map(({ id }) => id) },
    { ...buildUser(HIDDEN_STUDENT), deletionRequestedAt: getRelativeInstant(now, DELETION_DAY_OFFSET, '14:20') },
  ];
  const links = FAMILY_STUDENTS.map((student) => ({
    id: joinIds(FAMILY_PARENT.id, student.id),
    ...buildParentLink({ parent: FAMILY_PARENT, student, now: createdAt }),
  }));
  const auditEntries = AUDIT_ENTRIES.map((entry, entryIndex) => buildAuditEntry(entry, entryIndex, now));

  await writeDocuments(db, 'users', users);
  await writeDocuments(db, 'parentLinks', links);
  await writeDocuments(db, 'auditLog', auditEntries);
  await savePin(context, FAMILY_PARENT.id, FAMILY_PIN);
}
