import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeJwt } from 'jose';
import { MINUTE_MS } from '../../../functions/domain/durations.js';
import {
  addFamilyProfile,
  listFamilyProfiles,
  switchProfile,
} from '../../../functions/features/accounts/familyProfiles.js';
import { changeParentPin, resetParentPin, savePin } from '../../../functions/features/accounts/parentPins.js';
import { chooseProfile, verifyOtp } from '../../../functions/features/accounts/signIn.js';
import { listUsersByPhone } from '../../../functions/features/accounts/userQueries.js';
import { createUser } from '../../support/factories.js';
import { createFamily } from '../../support/familyFactories.js';
import { assertRejectsWithReason, auth, createContext, db } from '../../support/functions.js';
import { createGoogleUser } from '../../support/googleUsers.js';
import { requestCode } from '../../support/otp.js';

const PIN = '2468';

async function verifyPhone(phone, contextOverrides) {
  const code = await requestCode(phone);
  return verifyOtp(createContext(contextOverrides), { phone, code });
}

async function createFamilyWithPin() {
  const family = await createFamily(db);
  await savePin(createContext(), family.parent.id, PIN);
  return family;
}

/** Resolves to the id of the user that the returned token signs in. */
async function switchUser(caller, profile, credentials) {
  const { token } = await switchProfile(createContext({ caller }), { userId: profile.id, ...credentials });
  return decodeJwt(token).uid;
}

test('the OTP of a shared number lists its visible profiles instead of signing in', async () => {
  const { phone, student, sibling, parent } = await createFamily(db);
  await db.doc(`users/${sibling.id}`).update({ deletionRequestedAt: new Date() });

  const { token, profiles } = await verifyPhone(phone);

  assert.deepEqual([token, ...profiles.map(({ id }) => id)], [undefined, student.id, parent.id]);
});

test('a ticket signs in to the chosen student', async () => {
  const { phone, sibling } = await createFamily(db);
  const { ticket } = await verifyPhone(phone);

  const { token } = await chooseProfile(createContext(), { ticket, userId: sibling.id });

  assert.equal(decodeJwt(token).uid, sibling.id);
});

test('a ticket does not open a profile of another number', async () => {
  const { ticket } = await verifyPhone((await createFamily(db)).phone);
  const otherStudent = await createUser(db, 'student');

  await assertRejectsWithReason(
    chooseProfile(createContext(), { ticket, userId: otherStudent.id }),
    'permission-denied',
  );
});

test('a ticket expires after 10 minutes', async () => {
  const { phone, student } = await createFamily(db);
  const { ticket } = await verifyPhone(phone);
  const now = new Date(Date.now() + 10 * MINUTE_MS);

  await assertRejectsWithReason(
    chooseProfile(createContext({ now }), { ticket, userId: student.id }),
    'ticket-expired',
  );
});

test("a fresh OTP does not replace a parent's PIN", async () => {
  const { phone, parent } = await createFamilyWithPin();
  const { ticket } = await verifyPhone(phone);

  await assertRejectsWithReason(
    chooseProfile(createContext(), { ticket, userId: parent.id, pin: '1111' }),
    'pin-mismatch',
  );
});

for (const [profileName, expectedProviderCount] of [
  ['sibling', 1],
  ['parent', 0],
]) {
  test(`a Google user who chooses the ${profileName} links ${expectedProviderCount} identities to it`, async () => {
    const family = await createFamilyWithPin();
    const userId = family[profileName].id;
    const token = await createGoogleUser(auth, 'temporary-user');
    const { ticket } = await verifyPhone(family.phone, { token });

    await chooseProfile(createContext({ token }), { ticket, userId, pin: PIN });

    assert.equal((await auth.getUser(userId)).providerData.length, expectedProviderCount);
  });
}

test('switches to a sibling without a PIN', async () => {
  const { student, sibling } = await createFamily(db);

  assert.equal(await switchUser(student, sibling), sibling.id);
});

const UNREACHABLE_PROFILES = {
  'a teacher on the number': ({ phone }) => createUser(db, 'teacher', { phone }),
  'an admin on the number': ({ phone }) => createUser(db, 'admin', { phone }),
  'a hidden sibling': ({ phone }) => createUser(db, 'student', { phone, deletionRequestedAt: new Date() }),
  'a student on another number': () => createUser(db, 'student'),
};

for (const [description, createProfile] of Object.entries(UNREACHABLE_PROFILES)) {
  test(`denies a switch to ${description}`, async () => {
    const student = await createUser(db, 'student');

    await assertRejectsWithReason(switchUser(student, await createProfile(student)), 'permission-denied');
  });

  test(`does not list ${description}`, async () => {
    const student = await createUser(db, 'student');
    await createProfile(student);

    assert.equal((await listFamilyProfiles(createContext({ caller: student }))).profiles.length, 1);
  });
}

test('switches to a parent with the PIN', async () => {
  const { student, parent } = await createFamilyWithPin();

  assert.equal(await switchUser(student, parent, { pin: PIN }), parent.id);
});

test('denies a switch to a parent without a PIN', async () => {
  const { student, parent } = await createFamilyWithPin();

  await assertRejectsWithReason(switchUser(student, parent), 'invalid-input');
});

test('refuses the correct PIN after 5 wrong ones', async () => {
  const { student, parent } = await createFamilyWithPin();
  for (const pin of ['0000', '1111', '2222', '3333', '4444']) {
    await assertRejectsWithReason(switchUser(student, parent, { pin }), 'pin-mismatch');
  }

  await assertRejectsWithReason(switchUser(student, parent, { pin: PIN }), 'rate-limited');
});

test('correct PINs do not count towards the limit', async () => {
  const { student, parent } = await createFamilyWithPin();

  for (let switchCount = 0; switchCount < 6; switchCount += 1) {
    assert.equal(await switchUser(student, parent, { pin: PIN }), parent.id);
  }
});

test("refuses to set a parent's first PIN without an OTP", async () => {
  const { student, parent } = await createFamily(db);

  await assertRejectsWithReason(switchUser(student, parent, { pin: PIN, code: '000000' }), 'otp-expired');
});

test("sets a parent's first PIN with an OTP", async () => {
  const { phone, student, parent } = await createFamily(db);

  await switchUser(student, parent, { pin: PIN, code: await requestCode(phone) });

  assert.equal(await switchUser(student, parent, { pin: PIN }), parent.id);
});

test('changing the PIN needs the current one', async () => {
  const { parent } = await createFamilyWithPin();

  const changePromise = changeParentPin(createContext({ caller: parent }), { currentPin: '0000', pin: '1357' });

  await assertRejectsWithReason(changePromise, 'pin-mismatch');
});

test('choosing a PIN unlinks Google', async () => {
  const { parent } = await createFamily(db);
  await createGoogleUser(auth, parent.id);

  await changeParentPin(createContext({ caller: parent }), { pin: PIN });

  assert.deepEqual((await auth.getUser(parent.id)).providerData, []);
});

test("an admin's reset gives a locked-out parent a working PIN", async () => {
  const { student, parent } = await createFamilyWithPin();
  await db.doc(`rateLimits/pin-${parent.id}`).set({ count: 5, expiresAt: new Date(Date.now() + MINUTE_MS) });

  const { pin } = await resetParentPin(createContext({ caller: await createUser(db, 'admin') }), { userId: parent.id });

  assert.equal(await switchUser(student, parent, { pin }), parent.id);
});

test("denies a student resetting a parent's PIN", async () => {
  const { student, parent } = await createFamilyWithPin();

  await assertRejectsWithReason(
    resetParentPin(createContext({ caller: student }), { userId: parent.id }),
    'permission-denied',
  );
});

test('adding the same family member twice creates one profile', async () => {
  const caller = await createUser(db, 'parent');

  await addFamilyProfile(createContext({ caller }), { name: 'Om Rao', role: 'student' });
  await addFamilyProfile(createContext({ caller }), { name: 'om rao', role: 'student' });

  assert.equal((await listUsersByPhone(db, caller.phone)).length, 2);
});

test('denies a teacher adding a family member', async () => {
  const context = createContext({ caller: await createUser(db, 'teacher') });

  await assertRejectsWithReason(addFamilyProfile(context, { name: 'Om Rao', role: 'student' }), 'permission-denied');
});

test('refuses a ninth profile on one number', async () => {
  const caller = await createUser(db, 'parent');
  await Promise.all(Array.from({ length: 7 }, () => createUser(db, 'student', { phone: caller.phone })));

  await assertRejectsWithReason(
    addFamilyProfile(createContext({ caller }), { name: 'Om', role: 'student' }),
    'too-many-profiles',
  );
});
