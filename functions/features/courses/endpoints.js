import { defineCallable } from '../../runtime/defineEndpoint.js';
import * as batches from './batches.js';
import * as courses from './courses.js';

export const saveCourse = defineCallable(courses.saveCourse);
export const deleteCourse = defineCallable(courses.deleteCourse);
export const saveBatch = defineCallable(batches.saveBatch);
export const deleteBatch = defineCallable(batches.deleteBatch);
