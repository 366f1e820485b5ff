// Attaches a photo in the preview, which runs the production encoder on expo-image-manipulator's browser build.
import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { launchChromium, openPreview } from '../../dev/browser/previewPage.js';

const GPS_MARKER = 'GPS-DATUM';

let browser;
let page;
let cameraPhoto;

/** Runs in the browser. Draws 12 megapixels of noisy handwriting-sized text, lying on its side as a sensor stores it. */
function drawSidewaysPage() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
  const context = canvas.getContext('2d');
  const paper = context.createImageData(4000, 3000);
  for (let index = 0, seed = 1; index < paper.data.length; index += 4) {
    seed = (seed * 48271) % 2147483647;
    paper.data.fill(205 + (seed % 30), index, index + 3);
    paper.data[index + 3] = 255;
  }
  context.putImageData(paper, 0, 0);
  context.setTransform(0, -1, 1, 0, 0, 3000);
  context.font = 'italic 84px serif';
  for (let lineNumber = 1; lineNumber <= 28; lineNumber += 1) {
    context.fillText(
      `${lineNumber}. Torque = r F sin 30 = 0.25 x 20 x 0.5 = 2.5 N m, clockwise`,
      150,
      400 + lineNumber * 124,
    );
  }
  context.fillStyle = 'red';
  context.fillRect(0, 0, 300, 300);
  return canvas.toDataURL('image/jpeg', 0.92).split(',')[1];
}

/** Inserts an EXIF segment with orientation 6 and a GPS directory. */
function addExifSegment(jpeg) {
  const tiffHeader = '4d4d002a00000008';
  const mainDirectory = ['0002', '011200030000000100060000', '882500040000000100000026', '00000000'];
  const gpsDirectory = ['0001', '001200020000000a00000038', '00000000'];
  const tiff = Buffer.from([tiffHeader, ...mainDirectory, ...gpsDirectory].join(''), 'hex');
  const payload = Buffer.concat([Buffer.from('Exif\0\0'), tiff, Buffer.from(`${GPS_MARKER}\0`)]);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from([0xff, 0xe1, 0, payload.length + 2]),
    payload,
    jpeg.subarray(2),
  ]);
}

before(async () => {
  browser = await launchChromium();
  const drawingPage = await browser.newPage();
  cameraPhoto = addExifSegment(Buffer.from(await drawingPage.evaluate(drawSidewaysPage), 'base64'));
  await drawingPage.close();
});
afterEach(() => page.close());
after(() => browser.close());

function getButton(name) {
  return page.getByRole('button', { name });
}

async function attachCameraPhoto() {
  ({ page } = await openPreview(browser, { userId: 'teacher-ravi', path: '/material-form?batchId=batch-jee' }));
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), getButton('Camera').click()]);
  await fileChooser.setFiles({ name: 'page.jpg', mimeType: 'image/jpeg', buffer: cameraPhoto });
}

async function readAttachedPhoto() {
  const { dataUrl, ...properties } = await getButton('Crop Photo 1')
    .locator('img')
    .evaluate(async ({ src }) => {
      const blob = await (await fetch(src)).blob();
      const bitmap = await createImageBitmap(blob);
      const context = new OffscreenCanvas(20, 20).getContext('2d');
      context.drawImage(bitmap, 0, 0);
      const [red, green] = context.getImageData(10, 10, 1, 1).data;
      const reader = new FileReader();
      await new Promise((resolve) => Object.assign(reader, { onload: resolve }).readAsDataURL(blob));
      return { dataUrl: reader.result, width: bitmap.width, height: bitmap.height, isTopLeftRed: red - green > 150 };
    });
  return { ...properties, bytes: Buffer.from(dataUrl.split(',')[1], 'base64') };
}

test('a photo with EXIF orientation 6 and GPS tags becomes an upright JPEG without location', async () => {
  await attachCameraPhoto();

  const { bytes, width, height, isTopLeftRed } = await readAttachedPhoto();

  assert.equal(bytes.toString('hex', 0, 2), 'ffd8');
  assert.ok(height > width && isTopLeftRed);
  assert.ok(!bytes.includes('Exif') && !bytes.includes(GPS_MARKER));
});

test('a 12-megapixel page stays above 130 dpi and under 500 KB', async (testContext) => {
  await attachCameraPhoto();

  const { bytes, width, height } = await readAttachedPhoto();

  testContext.diagnostic(`${cameraPhoto.length} bytes became ${bytes.length} bytes at ${width}×${height}`);
  assert.ok(bytes.length < 500_000 && height >= 1600);
});

test('dragging a corner to the centre crops the photo to a quarter', async () => {
  await attachCameraPhoto();
  const originalPhoto = await readAttachedPhoto();
  await getButton('Crop Photo 1').click();
  await getButton('Done').hover();
  const { x, y, width, height } = await page.getByRole('dialog').locator('img').boundingBox();

  await page.mouse.move(x + width, y + height);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 40 });
  await page.mouse.up();
  await getButton('Done').click();

  const croppedPhoto = await readAttachedPhoto();
  assert.ok(Math.abs(croppedPhoto.width / originalPhoto.width - 0.5) < 0.05, `width is ${croppedPhoto.width}`);
  assert.ok(croppedPhoto.isTopLeftRed);
});
