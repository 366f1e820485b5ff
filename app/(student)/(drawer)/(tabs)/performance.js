export { PerformanceScreen as default } from '../../../../src/features/performance/PerformanceScreen.js';
