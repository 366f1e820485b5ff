// Handlers run in-process. Each test file has its own emulator project, which is emptied before each test.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach } from 'node:test';
import { deleteApp } from 'firebase-admin/app';
import { connectAdminSdk } from '../../dev/adminContext.js';
import { ENVIRONMENTS } from '../../dev/environments.js';
import { createFakeServerServices } from '../../dev/fakes/server/index.js';
import { enableServerIndexCheck } from './serverIndexCheck.js';

const { ports } = ENVIRONMENTS.test;

export const projectId = `demo-test-${randomUUID().slice(0, 8)}`;
export const { app, db, auth } = connectAdminSdk(ENVIRONMENTS.test, projectId);

async function clearProject() {
  const projectPath = `emulator/v1/projects/${projectId}`;
  await fetch(`http://127.0.0.1:${ports.firestore}/${projectPath}/databases/(default)/documents`, { method: 'DELETE' });
  await fetch(`http://127.0.0.1:${ports.auth}/${projectPath}/accounts`, { method: 'DELETE' });
}

enableServerIndexCheck();
beforeEach(clearProject);
after(async () => {
  await clearProject();
  await deleteApp(app);
});

/** Returns a handler context with the stand-in services. `overrides` sets `caller`, `now` or a service. */
export function createContext(overrides = {}) {
  return {
    ...createFakeServerServices(ENVIRONMENTS.test),
    db,
    auth,
    now: new Date(),
    token: null,
    ipAddress: '127.0.0.1',
    ...overrides,
  };
}

export function assertRejectsWithReason(promise, expectedReason) {
  return assert.rejects(promise, (error) => {
    assert.equal(error.details?.reason, expectedReason, error.stack);
    return true;
  });
}
