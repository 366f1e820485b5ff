import { createHash, timingSafeEqual } from 'node:crypto';

const MIN_SECRET_LENGTH = 32;

function hashText(text) {
  return createHash('sha256').update(text).digest();
}

/** Implements `Recorder` for the recording hook in deploy/mediaServer/. Returns null without RECORDING_HOOK_SECRET. */
export function createHookRecorder(environment) {
  const secret = environment.RECORDING_HOOK_SECRET?.trim();
  if (!secret) {
    return null;
  }
  if (secret.length < MIN_SECRET_LENGTH) {
    throw new Error(`Setting RECORDING_HOOK_SECRET must have at least ${MIN_SECRET_LENGTH} characters`);
  }

  return {
    isHookRequest(headers) {
      return timingSafeEqual(hashText(headers['x-recording-hook-secret'] ?? ''), hashText(secret));
    },

    // The hook polls the queue, so the media server needs no notification.
    async handleQueuedRecording() {},
  };
}
