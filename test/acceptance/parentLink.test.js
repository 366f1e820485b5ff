import { screen } from '@testing-library/react-native';
import { joinIds } from '../../functions/domain/ids.js';
import { db, renderApp } from '../support/app/renderApp.js';
import { tapControl, typeText, waitForTextRemoval } from '../support/app/userActions.js';
import { createBatchWithMembers, createDocument, createUser } from '../support/factories.js';

function createResultSummary({ batch, student }) {
  const result = {
    title: 'Weekly Test 14',
    endAt: new Date(),
    score: 78,
    maxScore: 100,
    averageScore: 54,
    rank: 12,
    participantCount: 121,
  };
  return createDocument(db, 'studentSummaries', {
    id: joinIds(batch.id, student.id),
    batchId: batch.id,
    studentId: student.id,
    results: { 'weekly-14': result },
  });
}

async function requestLink(parent, student) {
  await renderApp({ user: parent });
  await tapControl('Link your child');
  await typeText('Your child’s mobile number', student.phone);
  await tapControl('Send request');
  await screen.findByText('Waiting for the institute');
}

async function approveLink(parent) {
  await renderApp({ user: await createUser(db, 'admin') });
  await tapControl('Parent links');
  await tapControl(parent.name);
  await tapControl('Approve link');
  await waitForTextRemoval(parent.name);
}

test("after the admin's approval, a parent sees the ward's scores and opens a chat with the batch teacher", async () => {
  const { teacher, batch, student } = await createBatchWithMembers(db);
  const parent = await createUser(db, 'parent');
  await createResultSummary({ batch, student });

  await requestLink(parent, student);
  await approveLink(parent);
  await renderApp({ user: parent });

  expect(await screen.findByText('78 / 100')).toBeOnTheScreen();
  await tapControl(teacher.name);
  expect(await screen.findByLabelText('Write a message')).toBeOnTheScreen();
});
