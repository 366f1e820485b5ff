const studentId = 'student-ananya';
const teacherId = 'teacher-ravi';
const gradingPath = '/grading/assignment-rotation_student-dev';

export const scenes = [
  { name: 'assignments-list', userId: studentId, path: '/assignments' },
  { name: 'assignments-overdue', userId: studentId, path: '/assignment/assignment-quadratics' },
  { name: 'assignments-submitted', userId: studentId, path: '/assignment/assignment-rotation' },
  { name: 'assignments-returned', userId: studentId, path: '/assignment/assignment-bonding' },
  {
    name: 'assignments-resubmit',
    userId: studentId,
    path: '/assignment/assignment-bonding',
    preparePage: (page) => page.getByRole('button', { name: 'Change and resubmit' }).click(),
  },
  { name: 'assignments-graded', userId: studentId, path: '/assignment/assignment-energy' },
  { name: 'assignments-teacher-tab', userId: teacherId, path: '/batches/batch-jee?tab=assignments' },
  { name: 'assignments-teacher-detail', userId: teacherId, path: '/assignment/assignment-rotation' },
  {
    name: 'assignments-teacher-missing',
    userId: teacherId,
    path: '/assignment/assignment-rotation',
    async preparePage(page) {
      await page.getByRole('radio', { name: 'Not submitted' }).click();
      await page.getByText('Arjun Tiwari').waitFor();
    },
  },
  { name: 'assignments-form', userId: teacherId, path: '/assignment-form?batchId=batch-jee' },
  { name: 'assignments-form-edit', userId: teacherId, path: '/assignment-form?assignmentId=assignment-rotation' },
  { name: 'assignments-queue', userId: teacherId, path: '/grading' },
  { name: 'assignments-grading', userId: teacherId, path: gradingPath },
  {
    name: 'assignments-grading-error',
    userId: teacherId,
    path: gradingPath,
    async preparePage(page) {
      await page.getByRole('button', { name: 'Rotate' }).click();
      await page.getByLabel('Marks', { exact: true }).fill('25');
      await page.getByRole('button', { name: 'Save and next' }).click();
    },
  },
];
