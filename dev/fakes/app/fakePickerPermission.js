import { AppError } from '../../../src/services/errors.js';
import { getOutcome } from '../outcomes.js';

const OUTCOME_NAMES = { camera: 'camera', gallery: 'photos' };

export function assertPickerPermission(source) {
  if (getOutcome(OUTCOME_NAMES[source]) === 'denied') {
    throw new AppError('picker-denied', `The ${OUTCOME_NAMES[source]} outcome is "denied"`);
  }
}
