const CHAT_PATH = '/chat/parent-lakshmi_teacher-ravi_student-ananya';

export const scenes = [
  { name: 'parents-pending', userId: 'parent-hema', path: '/ward' },
  { name: 'parents-link-child', userId: 'parent-lakshmi', path: '/link-child' },
  {
    name: 'parents-link-code',
    userId: 'student-ananya',
    path: '/profile',
    preparePage: async (page) => {
      await page.getByRole('button', { name: 'Show', exact: true }).click();
      await page.getByRole('dialog').waitFor();
    },
  },
  { name: 'parents-approvals', userId: 'admin-nisha', path: '/approvals?tab=links' },
  {
    name: 'parents-decision',
    userId: 'admin-nisha',
    path: '/approvals?tab=links',
    preparePage: async (page) => {
      await page.getByText('Hema Patel').click();
      await page.getByText('Approve link').waitFor();
    },
  },
  { name: 'chat-ward-chats', userId: 'parent-lakshmi', path: '/chats' },
  { name: 'chat-parent-thread', userId: 'parent-lakshmi', path: CHAT_PATH },
  { name: 'chat-teacher-list', userId: 'teacher-ravi', path: '/parent-chats' },
  { name: 'chat-teacher-thread', userId: 'teacher-ravi', path: CHAT_PATH },
  { name: 'chat-new', userId: 'teacher-ravi', path: '/new-chat' },
];
