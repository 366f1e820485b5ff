import { defineCallable } from '../../../runtime/defineEndpoint.js';
import * as formulas from './formulas.js';
import * as publishing from './publishing.js';
import * as questionImport from './questionImport.js';
import * as testFiles from './testFiles.js';

const LARGE_INSTANCE = { memory: '1GiB', timeoutSeconds: 120 };

export const publishTest = defineCallable(publishing.publishTest, LARGE_INSTANCE);
export const extendTest = defineCallable(publishing.extendTest);
export const unpublishTest = defineCallable(publishing.unpublishTest);
export const copyTestFiles = defineCallable(testFiles.copyTestFiles);
export const previewFormulas = defineCallable(formulas.previewFormulas, LARGE_INSTANCE);
export const parseQuestions = defineCallable(questionImport.parseQuestions, LARGE_INSTANCE);
export const getQuestionTemplate = defineCallable(questionImport.getQuestionTemplate);
