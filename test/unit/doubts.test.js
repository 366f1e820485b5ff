import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as v from 'valibot';
import { buildDoubt, createNewDoubtSchema, getReplyChanges } from '../../functions/domain/doubts.js';

const OPEN_DOUBT = buildDoubt({
  student: { id: 'student', name: 'Om' },
  batchId: 'batch',
  subject: 'Maths',
  text: '',
  images: [],
  now: new Date(0),
});

const repliesArbitrary = fc.array(fc.constantFrom('student', 'teacher'), { minLength: 1 }).map((roles) =>
  roles.map((role, index) => ({
    authorId: role,
    authorName: role,
    authorRole: role,
    createdAt: new Date(index + 1),
  })),
);

function applyReplies(doubt, replies) {
  return { ...doubt, ...getReplyChanges(doubt, replies) };
}

for (const [description, text, imageCount, isValid] of [
  ['10 characters without an image', '1234567890', 0, true],
  ['9 characters without an image', '123456789', 0, false],
  ['9 characters padded with spaces', '  123456789  ', 0, false],
  ['5 characters of two code units each', '𝑥𝑥𝑥𝑥𝑥', 0, false],
  ['an image without text', '', 1, true],
]) {
  test(`the new doubt schema ${isValid ? 'accepts' : 'rejects'} ${description}`, () => {
    const values = { doubtId: 'doubt', batchId: 'batch', subject: 'Maths', text };

    assert.equal(v.safeParse(createNewDoubtSchema(imageCount), values).success, isValid);
  });
}

test('the author of the last reply determines the status', () => {
  const property = fc.property(repliesArbitrary, (replies) => {
    const expectedStatus = replies.at(-1).authorRole === 'teacher' ? 'answered' : 'open';
    assert.equal(applyReplies(OPEN_DOUBT, replies).status, expectedStatus);
  });

  fc.assert(property, { seed: 1 });
});

test('applying replies in two overlapping parts equals applying them at once', () => {
  const property = fc.property(repliesArbitrary, fc.nat(), (replies, number) => {
    const splitIndex = number % replies.length;
    const partlyUpdatedDoubt = applyReplies(OPEN_DOUBT, replies.slice(0, splitIndex + 1));
    assert.deepEqual(applyReplies(partlyUpdatedDoubt, replies.slice(splitIndex)), applyReplies(OPEN_DOUBT, replies));
  });

  fc.assert(property, { seed: 1 });
});
