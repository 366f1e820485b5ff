// Usage: node deploy/createFirstAdmin.js --project <project id> --name <name> --phone <international number>
// Authenticates with Application Default Credentials.
import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { idSchema, personNameSchema, phoneSchema } from '../functions/domain/schemas.js';
import { createFirstAdmin } from '../functions/features/accounts/roles.js';
import { parseInput } from '../functions/runtime/input.js';

const argumentsSchema = v.object({ project: idSchema, name: personNameSchema, phone: phoneSchema });

try {
  const { values } = parseArgs({
    options: { project: { type: 'string' }, name: { type: 'string' }, phone: { type: 'string' } },
  });
  const { project, name, phone } = parseInput(argumentsSchema, values);

  initializeApp({ projectId: project });
  const userId = await createFirstAdmin({ db: getFirestore(), auth: getAuth(), now: new Date() }, { name, phone });
  console.log(`Created admin ${userId}. Sign in to the app with the given phone number.`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
