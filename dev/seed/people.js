import { buildUserDocument } from '../../functions/domain/accounts.js';
import { DEFAULT_INSTITUTE_SETTINGS } from '../../functions/domain/institute.js';
import { ADMIN, PEOPLE } from './demoInstitute.js';
import { getRelativeInstant, writeDocuments } from './support.js';

const FIRST_SIGN_UP_DAY_OFFSET = -230;

export const DEMO_SETTINGS = {
  address: '14 Lake View Road, Jayanagar, Bengaluru 560011',
  phone: '+91 90000 00000',
  upiId: 'fees.demo@examplebank',
};

export async function seedEmptyInstitute({ db, now }) {
  await db.doc('settings/institute').set(DEFAULT_INSTITUTE_SETTINGS);
  await db.doc(`users/${ADMIN.id}`).set(buildUserDocument({ ...ADMIN, now }));
}

export async function seedPeople({ db, now }) {
  await db.doc('settings/institute').set({ ...DEFAULT_INSTITUTE_SETTINGS, ...DEMO_SETTINGS });

  const users = PEOPLE.map((person, personIndex) => ({
    id: person.id,
    ...buildUserDocument({ ...person, now: getRelativeInstant(now, FIRST_SIGN_UP_DAY_OFFSET + personIndex, '11:00') }),
  }));
  await writeDocuments(db, 'users', users);
}
