import * as v from 'valibot';
import { idSchema, phoneSchema } from './schemas.js';

/** The security rules check a parent's wards one by one, within the limit of 10 lookups per request. */
export const MAX_WARD_COUNT = 8;
export const LINK_CODE_LENGTH = 8;

const linkCodeSchema = v.pipe(
  v.string(),
  v.maxLength(30, 'parents.codeInvalid'),
  v.transform((text) => text.replace(/[\s-]/g, '').toUpperCase()),
  v.regex(new RegExp(`^[A-Z0-9]{${LINK_CODE_LENGTH}}$`), 'parents.codeInvalid'),
);

export const linkRequestSchema = v.variant('method', [
  v.object({ method: v.literal('phone'), phone: phoneSchema }),
  v.object({ method: v.literal('code'), code: linkCodeSchema }),
]);

export const linkRequestIdSchema = v.object({ requestId: idSchema });

/** A null `studentId` rejects the request. */
export const linkDecisionSchema = v.object({ requestId: idSchema, studentId: v.nullable(idSchema) });

export const parentLinkIdSchema = v.object({ parentId: idSchema, studentId: idSchema });
