import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { ENVIRONMENTS, getStandInUrl } from '../../../dev/environments.js';
import { createEmulatorBackend } from '../../../dev/fakes/app/emulatorBackend.js';
import { signInAsTestUser } from '../../../dev/fakes/app/testLogins.js';
import { db, renderApp } from './renderApp.js';
import { tapControl } from './userActions.js';

export function findTeacherVideo(session) {
  return screen.findByLabelText(`Video of ${session.teacherName}`);
}

/** Joins the live class from Home and returns the app's services. */
export async function enterClassAsStudent({ session, student }) {
  const services = await renderApp({ user: student });
  await tapControl('Join');
  await findTeacherVideo(session);
  return services;
}

export async function enterClassAsTeacher({ session, teacher }) {
  const services = await renderApp({ user: teacher });
  await tapControl('Resume');
  await findTeacherVideo(session);
  return services;
}

/** `path` is relative to the session's document. */
export function waitForRoomDocument(session, path, expectedFields) {
  return waitFor(async () => {
    const snapshot = await db.doc(`liveSessions/${session.id}/${path}`).get();
    expect(snapshot.data()).toMatchObject(expectedFields);
  });
}

/** Calls a function as `user` from a second client, while the rendered app stays open. */
export async function callFromOtherPhone(user, functionName, input) {
  const { ports } = ENVIRONMENTS.test;
  const host = '127.0.0.1';
  const backend = createEmulatorBackend({ host, ports, authPersistence: inMemoryPersistence, appName: randomUUID() });
  try {
    await signInAsTestUser({ backend, standInUrl: getStandInUrl({ ports }) }, user.id);
    await backend.callFunction(functionName, input);
  } finally {
    await deleteApp(backend.app);
  }
}
