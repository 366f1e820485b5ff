import * as v from 'valibot';
import { createTextSchema, idSchema, instantSchema } from './schemas.js';

export const ANNOUNCEMENT_KINDS = ['general', 'exam_date', 'special_class', 'event'];

/** The `audience` of an announcement for the whole institute. Any other audience is a batch id. */
export const EVERYONE = 'all';

export const announcementSchema = v.pipe(
  v.object({
    audiences: v.pipe(v.array(idSchema), v.minLength(1)),
    kind: v.picklist(ANNOUNCEMENT_KINDS),
    title: createTextSchema(100, 2),
    body: createTextSchema(3000, 0),
    eventAt: v.nullable(instantSchema),
  }),
  v.forward(
    v.partialCheck(
      [['kind'], ['eventAt']],
      ({ kind, eventAt }) => kind === 'general' || eventAt !== null,
      'validation.date',
    ),
    ['eventAt'],
  ),
  v.transform((announcement) => (announcement.kind === 'general' ? { ...announcement, eventAt: null } : announcement)),
);
