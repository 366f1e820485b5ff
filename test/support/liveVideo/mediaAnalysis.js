import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const runProgram = promisify(execFile);

const SAMPLE_RATE = 8000;
const AUDIBLE_AMPLITUDE = 500;

export function runFfmpeg(args) {
  return runProgram('ffmpeg', ['-v', 'error', ...args], { encoding: 'buffer', maxBuffer: 64 * 1024 ** 2 });
}

async function listStreams(path) {
  const { stdout } = await runProgram('ffprobe', ['-v', 'error', '-show_streams', '-of', 'json', path]);
  return JSON.parse(stdout).streams;
}

export async function listCodecNames(path) {
  return (await listStreams(path)).map((stream) => stream.codec_name);
}

export async function countVideoFrames(path) {
  return Number((await listStreams(path)).find((stream) => stream.codec_type === 'video').nb_frames);
}

/** Returns the time in seconds of the first audible sample, or null for a silent file. */
export async function findFirstSoundSec(path) {
  const { stdout } = await runFfmpeg(['-i', path, '-ac', '1', '-ar', String(SAMPLE_RATE), '-f', 's16le', '-']);
  const samples = new Int16Array(Uint8Array.from(stdout).buffer);
  const sampleIndex = samples.findIndex((sample) => Math.abs(sample) > AUDIBLE_AMPLITUDE);
  return sampleIndex === -1 ? null : sampleIndex / SAMPLE_RATE;
}
