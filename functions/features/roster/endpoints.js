import { defineCallable } from '../../runtime/defineEndpoint.js';
import * as importRows from './importRows.js';
import * as newPerson from './addPerson.js';
import * as preview from './preview.js';

export const previewRoster = defineCallable(preview.previewRoster, { memory: '1GiB', timeoutSeconds: 300 });
export const importRosterRows = defineCallable(importRows.importRosterRows, { timeoutSeconds: 120 });
export const addPerson = defineCallable(newPerson.addPerson);
