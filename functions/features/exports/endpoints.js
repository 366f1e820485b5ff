import { defineCallable } from '../../runtime/defineEndpoint.js';
import * as csvExport from './csvExport.js';

export const exportCsvPage = defineCallable(csvExport.exportCsvPage);
