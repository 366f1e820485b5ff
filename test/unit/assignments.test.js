import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as v from 'valibot';
import { createGradeSchema, getAssignmentStatus } from '../../functions/domain/assignments.js';

const ASSIGNMENT = { dueAt: new Date(1000) };

function isValidGrade(marks) {
  return v.safeParse(createGradeSchema(20), { submissionId: 'submission', version: 1, marks, feedback: '' }).success;
}

test('accepts every whole number of hundredths from 0 to maxMarks', () => {
  const property = fc.property(fc.integer({ min: 0, max: 2000 }), (hundredths) => isValidGrade(hundredths / 100));

  fc.assert(property, { seed: 1 });
});

for (const marks of [-1, 20.01, 7.125, NaN, null]) {
  test(`rejects the marks ${marks} out of 20`, () => {
    assert.equal(isValidGrade(marks), false);
  });
}

test('an assignment is pending at dueAt', () => {
  assert.equal(getAssignmentStatus(ASSIGNMENT, null, new Date(1000)), 'pending');
});

test('an assignment is overdue after dueAt', () => {
  assert.equal(getAssignmentStatus(ASSIGNMENT, null, new Date(1001)), 'overdue');
});

test('an assignment with a submission has its status', () => {
  assert.equal(getAssignmentStatus(ASSIGNMENT, { status: 'returned' }, new Date(1001)), 'returned');
});
