import * as v from 'valibot';
import { idSchema } from './schemas.js';

export const MAX_CHAT_MESSAGE_LENGTH = 2000;

export const newChannelSchema = v.object({
  batchId: idSchema,
  studentId: idSchema,
  parentId: idSchema,
  teacherId: idSchema,
});
export const channelIdSchema = v.object({ channelId: idSchema });
export const batchStudentSchema = v.object({ batchId: idSchema, studentId: idSchema });
