const userId = 'admin-nisha';

export const scenes = [
  { name: 'courses-catalog', userId, path: '/catalog' },
  { name: 'courses-course', userId, path: '/catalog/course-jee' },
  {
    name: 'courses-batch-menu',
    userId,
    path: '/catalog/course-jee',
    preparePage: (page) => page.getByRole('button', { name: 'Manage JEE Evening' }).click(),
  },
  { name: 'courses-course-form', userId, path: '/course-form?courseId=course-jee' },
  { name: 'courses-batch-form', userId, path: '/batch-form?batchId=batch-jee' },
  {
    name: 'courses-batch-form-errors',
    userId,
    path: '/batch-form?courseId=course-jee',
    preparePage: (page) => page.getByRole('button', { name: 'Save batch' }).click(),
  },
  { name: 'courses-institute-settings', userId, path: '/institute-settings' },
  { name: 'courses-teacher-batches', userId: 'teacher-ravi', path: '/my-batches' },
  { name: 'courses-batch-students', userId: 'teacher-ravi', path: '/batches/batch-jee/students' },
];
