export { TestReportScreen as default } from '../../../src/features/exams/report/TestReportScreen.js';
