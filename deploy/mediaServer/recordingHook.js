// Runs on the media server, started by systemd/marigold-recordings.timer. Needs Node 20 and ffmpeg 5.1, or later.
import { processQueue } from './processQueue.js';

function getSetting(name) {
  if (!process.env[name]) {
    throw new Error(`Required setting ${name} is not set`);
  }
  return process.env[name];
}

try {
  const hookUrl = getSetting('RECORDING_HOOK_URL');
  if (!hookUrl.startsWith('https://')) {
    throw new Error('Setting RECORDING_HOOK_URL must be an https address');
  }
  const results = await processQueue({
    hookUrl,
    secret: getSetting('RECORDING_HOOK_SECRET'),
    recordingsDirectory: getSetting('RECORDINGS_DIRECTORY'),
  });

  for (const { recordingId, error } of results) {
    console.log(error ? `Recording ${recordingId} failed: ${error.message}` : `Attached recording ${recordingId}`);
  }
  process.exitCode = results.some(({ error }) => error) ? 1 : 0;
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
