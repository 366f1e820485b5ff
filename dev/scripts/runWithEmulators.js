// Usage: node dev/scripts/runWithEmulators.js [command...]
// Runs the command against the test emulators. Without a command, they run until Ctrl-C.
import { ENVIRONMENTS } from '../environments.js';
import { startBackend } from './backend.js';
import { runCommand, runScript, shutDown } from './processes.js';

const [command, ...args] = process.argv.slice(2);

await runScript(async () => {
  await startBackend(ENVIRONMENTS.test);
  if (!command) {
    console.log('The test emulators are ready. Ctrl-C stops them.');
    return;
  }
  await runCommand(command, args);
  await shutDown(0);
});
