import { connectAdminSdk } from '../adminContext.js';
import { createFakeServerServices } from '../fakes/server/index.js';
import { seedAccounts } from './accounts.js';
import { seedAnnouncements } from './announcements.js';
import { seedAssignments } from './assignments.js';
import { seedDoubts } from './doubts.js';
import { seedExams } from './exams.js';
import { seedFees } from './fees.js';
import { seedLiveClasses } from './liveClasses.js';
import { seedMaterials } from './materials.js';
import { seedNotifications } from './notifications.js';
import { seedParents } from './parents.js';
import { seedRecordings } from './recordings.js';
import { seedTestDrafts } from './testDrafts.js';
import { seedCourses } from './courses.js';
import { seedEmptyInstitute, seedPeople } from './people.js';

export const DEMO_SEED_STEPS = [
  seedPeople,
  seedCourses,
  seedFees,
  seedMaterials,
  seedDoubts,
  seedAssignments,
  seedLiveClasses,
  seedRecordings,
  seedExams,
  seedTestDrafts,
  seedAccounts,
  seedParents,
  seedAnnouncements,
  seedNotifications,
];

async function setTriggersEnabled({ ports }, isEnabled) {
  const action = isEnabled ? 'enableBackgroundTriggers' : 'disableBackgroundTriggers';
  await fetch(`http://127.0.0.1:${ports.hub}/functions/${action}`, { method: 'PUT' });
}

/** Writes the demo institute, or only an admin and the default settings. Triggers do not run for seeded documents. */
export async function seedEmulators(environment, { isEmpty = false } = {}) {
  const context = {
    ...connectAdminSdk(environment),
    ...createFakeServerServices(environment),
    now: new Date(),
  };

  await setTriggersEnabled(environment, false);
  for (const runSeedStep of isEmpty ? [seedEmptyInstitute] : DEMO_SEED_STEPS) {
    await runSeedStep(context);
  }
  await setTriggersEnabled(environment, true);
}
