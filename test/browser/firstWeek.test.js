// Four people set up and use a new batch through the screens and the dev panel. The steps run in order.
// It passes on the demo institute and on an empty one. The steps write to the database only to skip waiting time.
import { after, describe } from 'node:test';
import { defineClassSteps } from './firstWeek/classSteps.js';
import { defineEnrolmentSteps } from './firstWeek/enrolmentSteps.js';
import { defineExamSteps } from './firstWeek/examSteps.js';
import { closeFixture, openFixture } from './firstWeek/fixture.js';
import { defineOfficeSteps } from './firstWeek/officeSteps.js';
import { defineParentSteps } from './firstWeek/parentSteps.js';

const fixture = await openFixture();
after(() => closeFixture(fixture));

describe('set-up and enrolment', () => defineEnrolmentSteps(fixture));
describe('a class and coursework', () => defineClassSteps(fixture));
describe('a test and a doubt', () => defineExamSteps(fixture));
describe('a parent', () => defineParentSteps(fixture));
describe('the office', () => defineOfficeSteps(fixture));
