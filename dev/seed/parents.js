import { HOUR_MS } from '../../functions/domain/durations.js';
import { joinIds } from '../../functions/domain/ids.js';
import { openChatChannel } from '../../functions/features/chat/channels.js';
import { handleChatMessage, markChatRead } from '../../functions/features/chat/messages.js';
import { buildParentLink } from '../../functions/features/parents/parentLinks.js';
import { getPerson, PARENTS } from './demoInstitute.js';
import { getRelativeInstant, writeDocuments } from './support.js';

// A message is [author's role, hours ago, text].
const CONVERSATIONS = [
  {
    channel: {
      batchId: 'batch-jee',
      studentId: 'student-ananya',
      parentId: 'parent-lakshmi',
      teacherId: 'teacher-ravi',
    },
    messages: [
      ['parent', 52, 'Good evening, sir. How is Ananya doing in Physics? She found rotation hard at first.'],
      [
        'teacher',
        50,
        'Good evening. That chapter is hard for everyone. She asks good doubts and corrects her mistakes.',
      ],
      ['parent', 27, 'Thank you. Should she do anything extra before the mock exam?'],
      ['teacher', 2, 'She has improved a lot this month. Twenty minutes a day on her mistake notebook is enough.'],
    ],
  },
  {
    channel: { batchId: 'batch-jee', studentId: 'student-meera', parentId: 'parent-anil', teacherId: 'teacher-ravi' },
    messages: [['parent', 5, 'Meera will miss two classes next week for a family wedding. Will there be recordings?']],
  },
  {
    channel: { batchId: 'batch-neet', studentId: 'student-diya', parentId: 'parent-sunil', teacherId: 'teacher-ravi' },
    messages: [
      ['teacher', 76, 'Diya loses marks by guessing. Please remind her that a wrong answer costs one mark.'],
      ['parent', 73, 'I will talk to her today. Thank you for telling me.'],
      ['teacher', 72, 'You are welcome.'],
    ],
  },
];

async function seedConversation(context, { channel, messages }) {
  const getContextAt = (hoursAgo, role) => ({
    ...context,
    caller: getPerson(channel[`${role}Id`]),
    now: new Date(context.now - hoursAgo * HOUR_MS),
  });
  const { channelId } = await openChatChannel(getContextAt(100, 'parent'), channel);

  for (const [messageIndex, [role, hoursAgo, text]] of messages.entries()) {
    const messageContext = getContextAt(hoursAgo, role);
    const message = {
      id: `message-${messageIndex}`,
      authorId: messageContext.caller.id,
      text,
      createdAt: messageContext.now,
    };
    await markChatRead(messageContext, { channelId });
    await writeDocuments(context.db, `chatChannels/${channelId}/messages`, [message]);
    await handleChatMessage(messageContext, { before: null, after: message, params: { channelId } });
  }
}

export async function seedParents(context) {
  const { db, now } = context;
  const linkedAt = getRelativeInstant(now, -60, '12:00');

  for (const parent of PARENTS) {
    const links = parent.wardIds.map((wardId) => ({
      id: joinIds(parent.id, wardId),
      ...buildParentLink({ parent, student: getPerson(wardId), now: linkedAt }),
    }));
    await writeDocuments(db, 'parentLinks', links);
    await db.doc(`users/${parent.id}`).update({ wardIds: parent.wardIds });
  }

  const { id: parentId, name: parentName } = getPerson('parent-hema');
  await db.doc('parentLinkRequests/request-hema').set({
    parentId,
    parentName,
    phone: getPerson('student-dev').phone,
    code: null,
    status: 'requested',
    createdAt: new Date(now - 3 * HOUR_MS),
  });
  await Promise.all(CONVERSATIONS.map((conversation) => seedConversation(context, conversation)));
}
