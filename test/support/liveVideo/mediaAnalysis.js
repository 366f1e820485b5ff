import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const runProgram = promisify(execFile);

const SAMPLE_RATE = 8000;
const AUDIBLE_AMPLITUDE = 500;

export function runFfmpeg(args) {
  return runProgram('ffmpeg', ['-v', 'error', ...args], { encoding: 'buffer', maxBuffer: 64 * 1024 ** 2 });
}

export async function listCodecNames(path) {
  const args = ['-v', 'error', '-show_entries', 'stream=codec_name', '-of', 'json', path];
  return JSON.parse((await runProgram('ffprobe', args)).stdout).streams.map((stream) => stream.codec_name);
}

/** Returns the time in seconds of the first audible sample, or null for a silent file. */
export async function findFirstSoundSec(path) {
  const { stdout } = await runFfmpeg(['-i', path, '-ac', '1', '-ar', String(SAMPLE_RATE), '-f', 's16le', '-']);
  const samples = new Int16Array(Uint8Array.from(stdout).buffer);
  const sampleIndex = samples.findIndex((sample) => Math.abs(sample) > AUDIBLE_AMPLITUDE);
  return sampleIndex === -1 ? null : sampleIndex / SAMPLE_RATE;
}
