import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getLinkCode } from '../../../functions/features/parents/linkCodes.js';
import { decideParentLink, requestParentLink } from '../../../functions/features/parents/linkRequests.js';
import { revokeParentLink } from '../../../functions/features/parents/parentLinks.js';
import { assertLinkedParent } from '../../../functions/runtime/authorization.js';
import { countDocuments, getDocument, listDocuments } from '../../../functions/runtime/documents.js';
import { createUser, generatePhoneNumber } from '../../support/factories.js';
import { assertRejectsWithReason, createContext, db } from '../../support/functions.js';
import { createChannel, createLinkedFamily } from '../../support/parentFactories.js';

function requestByPhone(parent, phone) {
  return requestParentLink(createContext({ caller: parent, now: new Date(0) }), { method: 'phone', phone });
}

async function createParentAndStudent() {
  return { parent: await createUser(db, 'parent'), student: await createUser(db, 'student') };
}

async function decideOnlyRequest(studentId, callerRole = 'admin') {
  const [request] = await listDocuments(db.collection('parentLinkRequests'));
  return decideParentLink(createContext({ caller: await createUser(db, callerRole) }), {
    requestId: request.id,
    studentId,
  });
}

async function revokeLink({ parent, student }, callerRole = 'admin') {
  return revokeParentLink(createContext({ caller: await createUser(db, callerRole) }), {
    parentId: parent.id,
    studentId: student.id,
  });
}

test('stores and returns the same for a registered and an unregistered number', async () => {
  const { parent, student } = await createParentAndStudent();

  const responses = [await requestByPhone(parent, student.phone), await requestByPhone(parent, generatePhoneNumber())];

  const requests = (await listDocuments(db.collection('parentLinkRequests'))).map(({ id, phone, ...fields }) => fields);
  assert.deepEqual([responses[0], requests[0]], [responses[1], requests[1]]);
});

test('stores one request for a repeated call', async () => {
  const { parent, student } = await createParentAndStudent();

  await requestByPhone(parent, student.phone);
  await requestByPhone(parent, student.phone);

  assert.equal(await countDocuments(db.collection('parentLinkRequests')), 1);
});

test('refuses the sixth request within an hour', async () => {
  const parent = await createUser(db, 'parent');
  for (let requestIndex = 0; requestIndex < 5; requestIndex += 1) {
    await requestByPhone(parent, generatePhoneNumber());
  }

  await assertRejectsWithReason(requestByPhone(parent, generatePhoneNumber()), 'rate-limited');
});

test("links a parent who typed the student's code in lower case", async () => {
  const { parent, student } = await createParentAndStudent();
  const { code } = await getLinkCode(createContext({ caller: student }));
  await requestParentLink(createContext({ caller: parent }), { method: 'code', code: ` ${code.toLowerCase()}` });

  await decideOnlyRequest(student.id);

  await assert.doesNotReject(assertLinkedParent(db, parent, student.id));
});

test('returns the same link code on every call', async () => {
  const context = createContext({ caller: await createUser(db, 'student') });

  assert.deepEqual(await getLinkCode(context), await getLinkCode(context));
});

test('grants no access for a rejected request', async () => {
  const { parent, student } = await createParentAndStudent();
  await requestByPhone(parent, student.phone);

  await decideOnlyRequest(null);

  await assertRejectsWithReason(assertLinkedParent(db, parent, student.id), 'permission-denied');
});

test('refuses to approve a request that is already rejected', async () => {
  const { parent, student } = await createParentAndStudent();
  await requestByPhone(parent, student.phone);
  await decideOnlyRequest(null);

  await assertRejectsWithReason(decideOnlyRequest(student.id), 'link-already-decided');
});

test('refuses to link a student whom the request does not identify', async () => {
  const { parent, student } = await createParentAndStudent();
  await requestByPhone(parent, generatePhoneNumber());

  await assertRejectsWithReason(decideOnlyRequest(student.id), 'link-mismatch');
});

test('denies a teacher deciding a request', async () => {
  const { parent, student } = await createParentAndStudent();
  await requestByPhone(parent, student.phone);

  await assertRejectsWithReason(decideOnlyRequest(student.id, 'teacher'), 'permission-denied');
});

test('denies a student requesting a link', async () => {
  await assertRejectsWithReason(
    requestByPhone(await createUser(db, 'student'), generatePhoneNumber()),
    'permission-denied',
  );
});

test('denies a teacher revoking a link', async () => {
  await assertRejectsWithReason(revokeLink(await createLinkedFamily(db), 'teacher'), 'permission-denied');
});

test('ends access to records, announcements and chats on revocation', async () => {
  const family = await createLinkedFamily(db);
  const channel = await createChannel(db, family);

  await revokeLink(family);

  await assertRejectsWithReason(assertLinkedParent(db, family.parent, family.student.id), 'permission-denied');
  assert.deepEqual((await getDocument(db, 'users', family.parent.id)).wardIds, []);
  assert.equal((await getDocument(db, 'chatChannels', channel.id)).isActive, false);
});
