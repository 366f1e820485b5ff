// Only the legacy API of expo-file-system streams an upload from disk and reports transfer progress.
import { Directory, File, Paths } from 'expo-file-system';
import {
  createDownloadResumable,
  createUploadTask,
  FileSystemSessionType,
  readAsStringAsync,
} from 'expo-file-system/legacy';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { AppError } from '../services/errors.js';

const LOW_DISK_SPACE_BYTES = 20 * 1024 ** 2;

function getMediaDirectory() {
  const directory = new Directory(Paths.document, 'media');
  directory.create({ idempotent: true });
  return directory;
}

function getMediaFile(fileName) {
  return new File(getMediaDirectory(), fileName);
}

function deleteIfExists(file) {
  if (file.exists) {
    file.delete();
  }
}

async function importFile(sourceUri, fileName) {
  const file = getMediaFile(fileName);
  deleteIfExists(file);
  new File(sourceUri).move(file);
  return { uri: file.uri, size: file.size };
}

async function downloadFile({ url, fileName, onProgress, signal }) {
  const partialFile = getMediaFile(`${fileName}.part`);
  // Android takes a byte offset as its resume data. The background session of iOS resumes by itself.
  const resumeData = Platform.OS === 'android' && partialFile.exists ? String(partialFile.size) : undefined;
  const handleProgress = (event) => onProgress(event.totalBytesWritten / event.totalBytesExpectedToWrite);
  const task = createDownloadResumable(url, partialFile.uri, {}, handleProgress, resumeData);
  signal.addEventListener('abort', () => task.cancelAsync());

  const response = await task.downloadAsync().catch((error) => {
    if (signal.aborted) {
      return null;
    }
    if (Paths.availableDiskSpace < LOW_DISK_SPACE_BYTES) {
      deleteIfExists(partialFile);
      throw new AppError('storage-full', `The download of ${fileName} filled the disk`);
    }
    throw error;
  });
  const expectedStatuses = resumeData ? [206] : [200, 206];
  if (!expectedStatuses.includes(response?.status)) {
    deleteIfExists(partialFile);
    const reason = response?.status === 404 ? 'not-found' : 'download-failed';
    throw new AppError(reason, `The download of ${fileName} ended with status ${response?.status}`);
  }
  return importFile(partialFile.uri, fileName);
}

async function uploadFile({ uri, url, headers, onProgress }) {
  // A background session of iOS waits for the network instead of failing, which suits only a long video upload.
  const { BACKGROUND, FOREGROUND } = FileSystemSessionType;
  const sessionType = headers['content-type'].startsWith('video/') ? BACKGROUND : FOREGROUND;
  const handleProgress = (event) => onProgress(event.totalBytesSent / event.totalBytesExpectedToSend);
  const task = createUploadTask(url, uri, { httpMethod: 'PUT', headers, sessionType }, handleProgress);

  // Android restricts the network of an app once the screen turns off.
  activateKeepAwakeAsync(uri).catch(console.warn);
  try {
    return (await task.uploadAsync()).status;
  } finally {
    deactivateKeepAwake(uri).catch(console.warn);
  }
}

/** One flat, app-private directory of files, and streaming transfers to and from it. */
export const fileSystem = {
  /** Moves a temporary file into the directory. Resolves to `{ uri, size }`. */
  importFile,
  /** Resolves to `{ uri, size }`. */
  downloadFile,
  /** Sends a PUT request and resolves to its status. */
  uploadFile,

  async listFiles() {
    return getMediaDirectory()
      .list()
      .map(({ name, uri }) => ({ fileName: name, uri }));
  },

  deleteFile: async (uri) => deleteIfExists(new File(uri)),
  getSize: async (uri) => new File(uri).size,
  readBase64: (uri, { position, length }) => readAsStringAsync(uri, { encoding: 'base64', position, length }),
};
