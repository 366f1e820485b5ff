import * as v from 'valibot';
import { otpSchema } from './accounts.js';
import { idSchema } from './schemas.js';

export const PIN_LENGTH = 4;
export const MAX_PROFILES_PER_PHONE = 8;

export const pinSchema = v.pipe(
  v.string('validation.pin'),
  v.length(PIN_LENGTH, 'validation.pin'),
  v.digits('validation.pin'),
);

export const chooseProfileSchema = v.object({
  ticket: v.pipe(v.string(), v.maxLength(1000)),
  userId: idSchema,
  pin: v.nullish(pinSchema),
});

/** `code` is an OTP. It is required to choose a parent's first PIN. */
export const switchProfileSchema = v.object({
  userId: idSchema,
  pin: v.nullish(pinSchema),
  code: v.nullish(otpSchema),
});

export const changePinSchema = v.object({ currentPin: v.nullish(pinSchema), pin: pinSchema });

/** Returns the schema of a form with `entries` and a new PIN that is typed twice. */
export function createNewPinFormSchema(entries = {}) {
  return v.pipe(
    v.object({ ...entries, pin: pinSchema, repeatedPin: v.string() }),
    v.forward(
      v.check(({ pin, repeatedPin }) => pin === repeatedPin, 'validation.repeatedPin'),
      ['repeatedPin'],
    ),
  );
}
