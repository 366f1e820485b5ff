import { createUser, generatePhoneNumber, makeUnique } from './factories.js';

/** Returns `{ phone, student, sibling, parent }`: three profiles that share `phone`. */
export async function createFamily(db) {
  const phone = generatePhoneNumber();
  return {
    phone,
    student: await createUser(db, 'student', { name: makeUnique('Isha'), phone }),
    sibling: await createUser(db, 'student', { name: makeUnique('Kunal'), phone }),
    parent: await createUser(db, 'parent', { name: makeUnique('Geeta'), phone }),
  };
}
