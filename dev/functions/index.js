import { initializeApp } from 'firebase-admin/app';
import { configureServices } from '../../functions/runtime/context.js';
import { ENVIRONMENTS } from '../environments.js';
import { createFakeServerServices } from '../fakes/server/index.js';
import { disableKeepAlive } from './disableKeepAlive.js';

disableKeepAlive();
initializeApp();
configureServices(createFakeServerServices(ENVIRONMENTS[process.env.MARIGOLD_ENVIRONMENT ?? 'development']));

export * from '../../functions/endpoints.js';
export * from './fakeCheckoutEndpoints.js';
export { runScheduledJobs } from './runScheduledJobs.js';
