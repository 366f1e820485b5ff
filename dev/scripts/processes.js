import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const SHUTDOWN_TIMEOUT_MS = 15_000;
const OUTPUT_TAIL_LINE_COUNT = 30;

const runningProcesses = new Set();
let isShuttingDown = false;

// Each child leads its own process group, so that one signal also reaches its descendants.
function spawnProcess(command, args, { env, ...options }) {
  const child = spawn(command, args, { detached: true, env: { ...process.env, ...env }, ...options });
  runningProcesses.add(child);
  child.on('exit', () => runningProcesses.delete(child));
  child.on('error', () => runningProcesses.delete(child));
  return child;
}

// The Firebase CLI starts the Firestore emulator in another process group, which would survive and keep its port.
function killWithChildren({ pid }) {
  spawnSync('pkill', ['-KILL', '-P', String(pid)]);
  process.kill(-pid, 'SIGKILL');
}

async function stopProcess(child) {
  const exitPromise = once(child, 'exit');
  process.kill(-child.pid, 'SIGINT');
  const killTimer = setTimeout(() => killWithChildren(child), SHUTDOWN_TIMEOUT_MS);
  await exitPromise;
  clearTimeout(killTimer);
}

/** Stops every child process and exits. */
export async function shutDown(exitCode) {
  if (isShuttingDown) {
    return;
  }
  isShuttingDown = true;
  await Promise.allSettled([...runningProcesses].map(stopProcess));
  process.exit(exitCode);
}

/** Runs `script`. A signal or an error stops every child process; an error prints only its message. */
export async function runScript(script) {
  ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, () => shutDown(130)));
  try {
    await script();
  } catch (error) {
    console.error(error.message);
    await shutDown(1);
  }
}

/** Runs a command to completion with inherited output. Throws for a non-zero exit code. */
export async function runCommand(command, args, options = {}) {
  const child = spawnProcess(command, args, { stdio: ['ignore', 'inherit', 'inherit'], ...options });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(`${[command, ...args].join(' ')} exited with code ${exitCode}`);
  }
}

/**
 * Starts a long-running process and resolves when an output line matches `readyPattern`.
 * Later lines that match `logPattern` are printed. An unexpected exit stops the script.
 */
export function startService({ name, command, args, env, readyPattern, logPattern = /./ }) {
  const child = spawnProcess(command, args, { env, stdio: ['ignore', 'pipe', 'pipe'] });
  let outputTail = [];
  let isReady = false;

  child.on('close', (exitCode) => {
    if (!isShuttingDown) {
      console.error(`${outputTail.join('\n')}\n${name} exited with code ${exitCode}`);
      shutDown(1);
    }
  });

  return new Promise((resolve) => {
    function handleLine(line) {
      outputTail = [...outputTail.slice(-OUTPUT_TAIL_LINE_COUNT), line];
      if (logPattern.test(line) && (isReady || /error|failed/i.test(line))) {
        console.log(`[${name}] ${line}`);
      }
      if (readyPattern.test(line)) {
        isReady = true;
        resolve();
      }
    }
    createInterface({ input: child.stdout }).on('line', handleLine);
    createInterface({ input: child.stderr }).on('line', handleLine);
  });
}
