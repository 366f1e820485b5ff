export { BatchDetailScreen as default } from '../../../../src/features/dashboards/BatchDetailScreen.js';
