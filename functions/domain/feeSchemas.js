import * as v from 'valibot';
import { normalizeReference } from './fees.js';
import { amountSchema, createTextSchema, idSchema, localDateSchema } from './schemas.js';

export const MAX_INSTALMENT_COUNT = 12;
export const MANUAL_PAYMENT_METHODS = ['cash', 'bank', 'upi'];

const noteSchema = createTextSchema(200, 0);
const signedResultSchema = createTextSchema(4000);

function createReferenceSchema(pattern, message) {
  return v.pipe(v.string(), v.maxLength(60, message), v.transform(normalizeReference), v.regex(pattern, message));
}

export const enrolmentKeySchema = v.object({ batchId: idSchema, studentId: idSchema });
export const invoiceIdSchema = v.object({ invoiceId: idSchema });

export const feePlanSchema = v.object({
  batchId: idSchema,
  instalmentDueDates: v.pipe(
    v.array(localDateSchema),
    v.maxLength(MAX_INSTALMENT_COUNT - 1, 'validation.tooMany'),
    v.checkItems((dueDate, index, dueDates) => index === 0 || dueDate > dueDates[index - 1], 'fees.plan.dateOrder'),
  ),
});

export const paymentConfirmationSchema = v.object({ invoiceId: idSchema, signedResult: signedResultSchema });
export const paymentWebhookSchema = v.object({ result: signedResultSchema });

export const upiClaimSchema = v.object({
  invoiceId: idSchema,
  reference: createReferenceSchema(/^\d{12}$/, 'fees.upi.referenceInvalid'),
});
export const claimConfirmationSchema = v.object({ reviewId: idSchema, amount: amountSchema });
export const claimRejectionSchema = v.object({ reviewId: idSchema, note: noteSchema });
export const reviewResolutionSchema = v.object({ reviewId: idSchema, status: v.picklist(['applied', 'refunded']) });

export const manualPaymentSchema = v.object({
  requestId: idSchema,
  invoiceId: idSchema,
  method: v.picklist(MANUAL_PAYMENT_METHODS),
  amount: amountSchema,
  reference: createReferenceSchema(/^(?:[A-Z0-9]{6,35})?$/, 'fees.record.referenceInvalid'),
});

export const discountSchema = v.object({
  ...enrolmentKeySchema.entries,
  requestId: idSchema,
  amount: amountSchema,
});

export const chargeSchema = v.object({ ...discountSchema.entries, dueDate: localDateSchema });

export const refundSchema = v.object({ invoiceId: idSchema, amount: amountSchema });

export const enrolmentStatusSchema = v.object({
  ...enrolmentKeySchema.entries,
  status: v.picklist(['active', 'suspended']),
});

export const transferSchema = v.object({
  ...enrolmentKeySchema.entries,
  targetBatchId: idSchema,
  extraAmount: v.union([v.literal(0), amountSchema], 'fees.transfer.extraAmountInvalid'),
});
