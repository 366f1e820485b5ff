import assert from 'node:assert/strict';
import { afterEach, beforeEach, mock, test } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { maintainConnection } from '../../src/features/liveClasses/streams/maintainConnection.js';

beforeEach(() => mock.timers.enable({ apis: ['setTimeout'] }));
afterEach(() => mock.timers.reset());

async function advanceSeconds(secondCount) {
  for (let elapsedSec = 0; elapsedSec < secondCount; elapsedSec += 1) {
    await flushPromises();
    mock.timers.tick(1000);
  }
  await flushPromises();
}

async function startConnection({ isAvailable }) {
  const server = { isAvailable, attemptCount: 0, openCount: 0 };
  const states = [];

  async function connect(onStateChange) {
    server.attemptCount += 1;
    if (!server.isAvailable) {
      throw new Error('The stream has no publisher');
    }
    server.openCount += 1;
    server.disconnect = () => onStateChange('disconnected');
    return { closeConnection: () => (server.openCount -= 1) };
  }

  const controller = maintainConnection(connect, (state) => states.push(state));
  await flushPromises();
  return { server, controller, isConnected: () => Boolean(states.at(-1).connection) };
}

test('reconnects after the publisher is gone for 30 seconds', async () => {
  const { server, isConnected } = await startConnection({ isAvailable: true });
  server.isAvailable = false;
  server.disconnect();
  await advanceSeconds(30);
  assert.equal(isConnected(), false);

  server.isAvailable = true;
  await advanceSeconds(20);

  assert.deepEqual([isConnected(), server.openCount], [true, 1]);
});

test('backs off while the server is unavailable', async () => {
  const { server } = await startConnection({ isAvailable: false });

  await advanceSeconds(60);

  assert.ok(server.attemptCount >= 7 && server.attemptCount <= 10, `attemptCount is ${server.attemptCount}`);
});

test('retryNow skips the backoff delay', async () => {
  const { server, controller, isConnected } = await startConnection({ isAvailable: false });
  server.isAvailable = true;

  controller.retryNow();
  await flushPromises();

  assert.equal(isConnected(), true);
});

test('retryNow opens no second connection', async () => {
  const { server, controller } = await startConnection({ isAvailable: true });

  controller.retryNow();
  await advanceSeconds(5);

  assert.equal(server.attemptCount, 1);
});

test('stopConnection ends the retries', async () => {
  const { server, controller } = await startConnection({ isAvailable: false });

  controller.stopConnection();
  await advanceSeconds(30);

  assert.equal(server.attemptCount, 1);
});

test('stopConnection closes a connection that opens afterwards', async () => {
  const closeConnection = mock.fn();

  maintainConnection(async () => ({ closeConnection }), assert.fail).stopConnection();
  await flushPromises();

  assert.equal(closeConnection.mock.callCount(), 1);
});
