import * as v from 'valibot';
import { amountSchema, createTextSchema, idSchema, localDateSchema } from './schemas.js';

export const courseSchema = v.object({
  courseId: idSchema,
  title: createTextSchema(80, 2),
  description: createTextSchema(500, 0),
  active: v.boolean(),
});

export const batchSchema = v.object({
  batchId: idSchema,
  courseId: idSchema,
  name: createTextSchema(60, 2),
  feeAmount: amountSchema,
  teacherIds: v.pipe(v.array(idSchema), v.maxLength(20, 'validation.tooMany')),
  startDate: localDateSchema,
  active: v.boolean(),
});

export const courseIdSchema = v.object({ courseId: idSchema });
export const batchIdSchema = v.object({ batchId: idSchema });
