import { AppError } from '../services/errors.js';
import { formatNumber } from './formatNumber.js';

const UNITS = ['KB', 'MB', 'GB'];

/** "310 KB" or "2.4 MB" */
export function formatFileSize(byteCount) {
  const unitIndex = UNITS.findIndex((_, index) => byteCount < 1024 ** (index + 2) || index === UNITS.length - 1);
  const size = byteCount / 1024 ** (unitIndex + 1);
  return `${formatNumber(unitIndex === 0 ? Math.ceil(size) : Number(size.toFixed(1)))} ${UNITS[unitIndex]}`;
}

export function assertFileSize(byteCount, maxBytes) {
  if (byteCount > maxBytes) {
    throw new AppError('file-above-limit', `byteCount (${byteCount}) exceeds maxBytes (${maxBytes})`, {
      limit: formatFileSize(maxBytes),
    });
  }
}
