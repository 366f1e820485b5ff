import { createMediaDeviceServices } from './mediaDeviceServices.js';

/** Replacements for the device services whose native code does not run in Jest. */
export function createTestDeviceServices() {
  return {
    ...createMediaDeviceServices(),
    documents: { pickFile: jest.fn(async () => null), shareText: jest.fn(), sharePdf: jest.fn() },
  };
}
