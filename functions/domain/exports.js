import * as v from 'valibot';
import { idSchema, instantSchema, localDateSchema } from './schemas.js';

export const EXPORT_KINDS = ['fees', 'payments', 'attendance', 'scores'];

/** A null `batchId` selects every batch. The 'fees' export ignores the dates. */
export const exportSchema = v.pipe(
  v.object({
    kind: v.picklist(EXPORT_KINDS),
    batchId: v.nullable(idSchema),
    firstDate: localDateSchema,
    lastDate: localDateSchema,
    cursor: v.nullish(v.object({ instant: instantSchema, id: idSchema })),
  }),
  v.forward(
    v.check(({ kind, firstDate, lastDate }) => kind === 'fees' || firstDate <= lastDate, 'exports.dateOrder'),
    ['lastDate'],
  ),
);
