import { EVERYONE } from '../../functions/domain/announcements.js';
import { HOUR_MS } from '../../functions/domain/durations.js';
import { getPerson } from './demoInstitute.js';
import { getRelativeInstant, writeDocuments } from './support.js';

// `event` is [days from today, local time].
const ANNOUNCEMENTS = [
  {
    id: 'announcement-mock-exam',
    audience: 'batch-jee',
    authorId: 'teacher-ravi',
    kind: 'exam_date',
    hoursAgo: 4,
    event: [14, '09:00'],
    title: 'Full-syllabus mock exam',
    body: 'Three hours and 75 questions, in the pattern of JEE Main. Charge your phone, keep rough paper ready and sit somewhere quiet. Ranks come out the same evening.',
  },
  {
    id: 'announcement-integration',
    audience: 'batch-jee',
    authorId: 'teacher-farah',
    kind: 'special_class',
    hoursAgo: 30,
    event: [2, '10:00'],
    title: 'Extra class: Integration',
    body: 'We will solve the definite integrals that most of you missed in the last test. Bring your mistake notebook.',
  },
  {
    id: 'announcement-parents-meeting',
    audience: EVERYONE,
    authorId: 'admin-nisha',
    kind: 'event',
    hoursAgo: 75,
    event: [9, '17:00'],
    title: 'Parent and teacher meeting',
    body: 'Teachers will go through each batch’s results and the plan for the coming months. Parents can send questions in the chat beforehand.',
  },
  {
    id: 'announcement-biology-test',
    audience: 'batch-neet',
    authorId: 'teacher-leela',
    kind: 'exam_date',
    hoursAgo: 20,
    event: [6, '08:00'],
    title: 'Unit test: Human Physiology',
    body: 'Revise breathing, circulation and excretion from NCERT, diagrams included.',
  },
  {
    id: 'announcement-science-quiz',
    audience: 'batch-foundation',
    authorId: 'teacher-ravi',
    kind: 'event',
    hoursAgo: 50,
    event: [8, '11:00'],
    title: 'Science quiz',
    body: 'A friendly quiz on light and electricity. No marks, only bragging rights.',
  },
  {
    id: 'announcement-office-hours',
    audience: EVERYONE,
    authorId: 'admin-nisha',
    kind: 'general',
    hoursAgo: 200,
    title: 'New office hours',
    body: 'The office is now open from 9 am to 7 pm, Monday to Saturday.',
  },
];

export async function seedAnnouncements({ db, now }) {
  const announcements = ANNOUNCEMENTS.map(({ hoursAgo, event, ...fields }) => {
    const createdAt = new Date(now - hoursAgo * HOUR_MS);
    return {
      ...fields,
      batchId: fields.audience === EVERYONE ? null : fields.audience,
      authorName: getPerson(fields.authorId).name,
      eventAt: event ? getRelativeInstant(now, ...event) : null,
      createdAt,
      updatedAt: createdAt,
    };
  });
  await writeDocuments(db, 'announcements', announcements);

  const announcementsReadAt = new Date(now - 24 * HOUR_MS);
  await Promise.all(
    ['student-ananya', 'parent-lakshmi', 'teacher-ravi'].map((userId) =>
      db.doc(`users/${userId}`).update({ announcementsReadAt }),
    ),
  );
}
