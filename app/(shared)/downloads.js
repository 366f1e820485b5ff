export { DownloadsScreen as default } from '../../src/features/media/DownloadsScreen.js';
