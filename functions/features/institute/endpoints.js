import { defineCallable, definePublicCallable } from '../../runtime/defineEndpoint.js';
import * as instituteSettings from './instituteSettings.js';

export const getServerTime = definePublicCallable(({ now }) => ({ serverTimeMs: now.getTime() }));
export const saveInstituteSettings = defineCallable(instituteSettings.saveInstituteSettings);
