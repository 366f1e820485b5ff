import { defineCallable, defineJob } from '../../runtime/defineEndpoint.js';
import * as dataExport from './dataExport.js';
import * as deletionRequests from './deletionRequests.js';
import * as removal from './removal.js';

export const exportUserData = defineCallable(dataExport.exportUserData, { timeoutSeconds: 300 });
export const requestDeletion = defineCallable(deletionRequests.requestDeletion);
export const requestUserDeletion = defineCallable(deletionRequests.requestUserDeletion);
export const restoreUser = defineCallable(deletionRequests.restoreUser);
export const removeUserNow = defineCallable(removal.removeUserNow, { timeoutSeconds: 300 });
export const processDeletionRequests = defineJob('every 60 minutes', removal.processDeletionRequests);
