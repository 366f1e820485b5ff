import * as v from 'valibot';
import { CURRENCIES } from './money.js';
import { createTextSchema } from './schemas.js';

export const TIME_ZONES = [
  'Asia/Kolkata',
  'Asia/Kathmandu',
  'Asia/Dhaka',
  'Asia/Colombo',
  'Asia/Dubai',
  'Asia/Singapore',
  'Europe/London',
  'America/New_York',
  'America/Chicago',
  'America/Los_Angeles',
];

/** The value of each field that `settings/institute` omits. */
export const DEFAULT_INSTITUTE_SETTINGS = {
  name: 'Online Tutoring Institute',
  address: '',
  phone: '',
  timeZone: 'Asia/Kolkata',
  currency: 'INR',
  subjects: ['Physics', 'Chemistry', 'Maths', 'Biology'],
  upiId: '',
};

export const MAX_SUBJECT_LENGTH = 40;

export const instituteSettingsSchema = v.object({
  name: createTextSchema(80, 2),
  address: createTextSchema(300, 0),
  // The number is only displayed and dialled, so it can be a landline in national format.
  phone: v.pipe(createTextSchema(24, 0), v.regex(/^(\+?([ ()-]*\d){6,15})?$/, 'institute.phoneInvalid')),
  timeZone: v.picklist(TIME_ZONES),
  currency: v.picklist(CURRENCIES),
  subjects: v.pipe(
    v.array(createTextSchema(MAX_SUBJECT_LENGTH)),
    v.minLength(1, 'institute.subjectsRequired'),
    v.maxLength(30, 'validation.tooMany'),
    v.transform((subjects) => [...new Set(subjects)]),
  ),
  upiId: v.pipe(createTextSchema(100, 0), v.regex(/^([\w.-]{2,}@[A-Za-z][A-Za-z0-9]+)?$/, 'institute.upiIdInvalid')),
});
