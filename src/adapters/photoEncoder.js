import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const TARGET_BYTES = 500_000;
// Three megapixels render an A4 page at about 175 dpi. Quality drops before resolution, which handwriting needs more.
const ENCODING_STEPS = [
  { maxPixelCount: 3_000_000, quality: 0.7 },
  { maxPixelCount: 3_000_000, quality: 0.5 },
  { maxPixelCount: 2_000_000, quality: 0.45 },
  { maxPixelCount: 1_200_000, quality: 0.4 },
];

async function renderImage(source, applyChanges) {
  const context = ImageManipulator.manipulate(source);
  try {
    return await applyChanges(context).renderAsync();
  } finally {
    context.release();
  }
}

function getPixelRectangle({ left, top, right, bottom }, { width, height }) {
  const originX = Math.floor(left * width);
  const originY = Math.floor(top * height);
  return { originX, originY, width: Math.ceil(right * width) - originX, height: Math.ceil(bottom * height) - originY };
}

async function saveRegion(image, rectangle, { maxPixelCount, quality }) {
  const scale = Math.min(1, Math.sqrt(maxPixelCount / (rectangle.width * rectangle.height)));
  const width = Math.ceil(rectangle.width * scale);
  const region = await renderImage(image, (context) => context.crop(rectangle).resize({ width }));
  try {
    return await region.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  } finally {
    region.release();
  }
}

export function createPhotoEncoder(fileSystem) {
  return {
    /**
     * Writes a temporary JPEG and resolves to `{ uri, width, height }`. Decoding applies the EXIF orientation, and
     * encoding writes pixels only, so no location remains. `crop` holds ratios of the image after `rotation` degrees.
     */
    async encodeJpeg(uri, { rotation = 0, crop = { left: 0, top: 0, right: 1, bottom: 1 } } = {}) {
      const image = await renderImage(uri, (context) => (rotation ? context.rotate(rotation) : context));
      try {
        const rectangle = getPixelRectangle(crop, image);
        for (const step of ENCODING_STEPS.slice(0, -1)) {
          const jpeg = await saveRegion(image, rectangle, step);
          if ((await fileSystem.getSize(jpeg.uri)) <= TARGET_BYTES) {
            return jpeg;
          }
          await fileSystem.deleteFile(jpeg.uri);
        }
        return await saveRegion(image, rectangle, ENCODING_STEPS.at(-1));
      } finally {
        image.release();
      }
    },
  };
}
