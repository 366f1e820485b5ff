export { AttachmentList } from './AttachmentList.js';
export { KIND_APPEARANCE } from './fileKinds.js';
export { MediaImage } from './MediaImage.js';
export { AttachmentPicker } from './picker/AttachmentPicker.js';
export { AttachmentButton, AttachmentStrip } from './picker/AttachmentStrip.js';
export { useSavedFiles } from './savedFiles.js';
export { useAttachments } from './useAttachments.js';
export { FileViewer } from './viewer/FileViewer.js';
