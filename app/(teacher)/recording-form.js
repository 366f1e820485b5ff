export { RecordingFormScreen as default } from '../../src/features/recordings/RecordingFormScreen.js';
