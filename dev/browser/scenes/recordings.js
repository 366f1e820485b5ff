const STUDENT_ID = 'student-ananya';
const TEACHER_ID = 'teacher-ravi';
const TAB_PATH = '/batches/batch-jee?tab=recordings';
const PLAYER_PATH = '/recordings/recording-jee-method';

function tapButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

async function tapPlayerControl(page, name) {
  await tapButton(page, 'Pause');
  await tapButton(page, name);
}

export const scenes = [
  { name: 'recordings-tab', userId: STUDENT_ID, path: TAB_PATH },
  { name: 'recordings-tab-teacher', userId: TEACHER_ID, path: TAB_PATH },
  {
    name: 'recordings-menu',
    userId: TEACHER_ID,
    path: TAB_PATH,
    preparePage: (page) => tapButton(page, 'Manage How to solve'),
  },
  { name: 'recordings-player', userId: STUDENT_ID, path: PLAYER_PATH },
  {
    name: 'recordings-player-downloaded',
    userId: STUDENT_ID,
    path: PLAYER_PATH,
    preparePage: (page) => tapPlayerControl(page, 'Download'),
  },
  {
    name: 'recordings-player-speed',
    userId: STUDENT_ID,
    path: PLAYER_PATH,
    preparePage: (page) => tapPlayerControl(page, 'Playback speed'),
  },
  {
    name: 'recordings-player-full-screen',
    userId: STUDENT_ID,
    path: PLAYER_PATH,
    preparePage: (page) => tapPlayerControl(page, 'Full screen'),
  },
  {
    name: 'recordings-processing',
    userId: STUDENT_ID,
    path: TAB_PATH,
    preparePage: (page) => tapButton(page, 'Processing'),
  },
  {
    name: 'recordings-failed',
    userId: 'admin-nisha',
    path: TAB_PATH,
    preparePage: (page) => tapButton(page, 'Not available'),
  },
  { name: 'recordings-upload', userId: TEACHER_ID, path: '/recording-form?batchId=batch-jee' },
  { name: 'recordings-edit', userId: TEACHER_ID, path: '/recording-form?recordingId=recording-jee-method' },
];
