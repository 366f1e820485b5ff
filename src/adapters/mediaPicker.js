import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { AppError } from '../services/errors.js';

const DOCUMENT_TYPES = { image: 'image/*', pdf: 'application/pdf', video: 'video/mp4' };
const GALLERY_TYPES = { image: 'images', video: 'videos' };

function readPickerResult(result) {
  return (result?.assets ?? []).map(({ uri, name, fileName, mimeType }) => ({
    uri,
    name: name ?? fileName ?? uri.split('/').at(-1),
    mimeType,
  }));
}

async function launchCamera() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) {
    throw new AppError('picker-denied', 'The camera permission is not granted');
  }
  return ImagePicker.launchCameraAsync({ mediaTypes: ['images'] });
}

// The system's photo picker needs no permission, unless a device policy restricts it.
async function launchGallery({ kinds, maxCount }) {
  try {
    return await ImagePicker.launchImageLibraryAsync({
      mediaTypes: kinds.map((kind) => GALLERY_TYPES[kind]).filter(Boolean),
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      // iOS records QuickTime files. This preset exports an MP4 that Android plays too.
      videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720,
    });
  } catch (error) {
    throw /permission/i.test(error.code) ? new AppError('picker-denied', error.message) : error;
  }
}

function launchDocumentPicker({ kinds, maxCount }) {
  return getDocumentAsync({
    type: kinds.map((kind) => DOCUMENT_TYPES[kind]),
    multiple: maxCount > 1,
    copyToCacheDirectory: true,
  });
}

const LAUNCHERS = { camera: launchCamera, gallery: launchGallery, document: launchDocumentPicker };

/** Both methods resolve to temporary copies, `[{ uri, name, mimeType }]`, which the caller moves or deletes. */
export const mediaPicker = {
  /** `source` is 'camera', 'gallery' or 'document'. */
  pickFiles: async ({ source, ...options }) => readPickerResult(await LAUNCHERS[source](options)),

  /** Returns the result of a picker that was open when Android killed the app. */
  getPendingFiles: async () => readPickerResult(await ImagePicker.getPendingResultAsync()),
};
