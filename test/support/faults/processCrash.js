import { AsyncLocalStorage } from 'node:async_hooks';
import { Firestore, WriteBatch } from 'firebase-admin/firestore';

// A document's own create, set, update and delete methods commit through a WriteBatch.
const COMMIT_METHODS = [
  [WriteBatch.prototype, 'commit'],
  [Firestore.prototype, 'runTransaction'],
  [Firestore.prototype, 'recursiveDelete'],
];

const processStorage = new AsyncLocalStorage();

/** Runs `commit`, which is any effect outside the process, unless the simulated process crashes before it. */
export function commitUnlessCrashed(commit) {
  const simulatedProcess = processStorage.getStore();
  if (!simulatedProcess) {
    return commit();
  }
  const { commits, commitLimit } = simulatedProcess;
  if (commits.length === commitLimit) {
    simulatedProcess.hasCrashed = true;
    return Promise.reject(new Error(`The simulated process crashed after ${commitLimit} commits`));
  }
  commits.push(commit());
  return commits.at(-1);
}

for (const [prototype, methodName] of COMMIT_METHODS) {
  const originalMethod = prototype[methodName];
  prototype[methodName] = function interceptCommit(...args) {
    return commitUnlessCrashed(() => originalMethod.apply(this, args));
  };
}

/** Runs `task` and refuses all of its commits after the first `commitLimit`. Resolves to whether any was refused. */
export async function runUntilCrash(task, commitLimit) {
  const simulatedProcess = { commitLimit, commits: [], hasCrashed: false };
  try {
    await processStorage.run(simulatedProcess, task);
  } catch (error) {
    if (!simulatedProcess.hasCrashed) {
      throw error;
    }
  }
  await Promise.allSettled(simulatedProcess.commits);
  return simulatedProcess.hasCrashed;
}
