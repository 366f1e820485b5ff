// Usage: node dev/scripts/runWithPreview.js command...
// Runs the command against the test emulators, the demo institute and an exported browser preview.
import { ENVIRONMENTS } from '../environments.js';
import { seedEmulators } from '../seed/index.js';
import { startBackend } from './backend.js';
import { servePreviewExport } from './previewExport.js';
import { runCommand, runScript, shutDown } from './processes.js';

const [command, ...args] = process.argv.slice(2);

await runScript(async () => {
  await startBackend(ENVIRONMENTS.test);
  await Promise.all([seedEmulators(ENVIRONMENTS.test), servePreviewExport(ENVIRONMENTS.test)]);
  await runCommand(command, args);
  await shutDown(0);
});
