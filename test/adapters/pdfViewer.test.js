// Runs the generated viewer page in Chromium with no network, and exchanges messages with it as the WebView does.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, afterEach, before, test } from 'node:test';
import { PDFDocument, PDFHexString } from 'pdf-lib';
import { launchChromium, VIEWPORTS } from '../../dev/browser/previewPage.js';
import { buildSeedPdf } from '../../dev/seed/mediaFiles.js';

const PAGE_URL = 'https://pdf-viewer.invalid/';
const CHUNK_BYTES = 30_000;

let browser;
let page;
let longPdf;

before(async () => {
  browser = await launchChromium();
  longPdf = await buildSeedPdf({
    title: 'Question bank',
    pages: Array.from({ length: 300 }, () => ['Find the torque.']),
  });
});
afterEach(() => page.close());
after(() => browser.close());

function sendCommand(command) {
  return page.evaluate(
    (data) => document.dispatchEvent(new MessageEvent('message', { data })),
    JSON.stringify(command),
  );
}

async function waitForMessage(type) {
  const handle = await page.waitForFunction(
    (expectedType) => window.messages.findLast((message) => message.type === expectedType),
    type,
  );
  return handle.jsonValue();
}

async function openPdf(bytes, pageNumber = 1) {
  page = await browser.newPage({ viewport: VIEWPORTS.regular, isMobile: true, hasTouch: true, offline: true });
  await page.route(PAGE_URL, (route) => route.fulfill({ path: 'assets/generated/pdfViewer.html' }));
  await page.addInitScript(() => {
    window.messages = [];
    window.ReactNativeWebView = { postMessage: (text) => window.messages.push(JSON.parse(text)) };
  });
  await page.goto(PAGE_URL);
  await waitForMessage('ready');
  for (let position = 0; position < bytes.length; position += CHUNK_BYTES) {
    const base64 = bytes.toString('base64', position, position + CHUNK_BYTES);
    await sendCommand({ type: 'chunk', base64, position, size: bytes.length });
  }
  await sendCommand({ type: 'open', pageNumber, rotation: 0 });
}

function getCanvas(pageNumber) {
  return page.locator(`[data-page-number="${pageNumber}"] canvas`);
}

function countDarkPixels(pageNumber) {
  return getCanvas(pageNumber).evaluate((canvas) => {
    const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
    return data.filter((value, index) => index % 4 === 0 && value < 100).length;
  });
}

function listRenderedPageNumbers() {
  return page
    .locator('.page:has(canvas)')
    .evaluateAll((elements) => elements.map(({ dataset }) => Number(dataset.pageNumber)));
}

/** Adds an encryption dictionary whose check values do not match the empty password. */
async function buildProtectedPdf() {
  const pdf = await PDFDocument.create();
  const checkValue = PDFHexString.of('ab'.repeat(32));
  pdf.addPage();
  pdf.context.trailerInfo.ID = pdf.context.obj([checkValue, checkValue]);
  pdf.context.trailerInfo.Encrypt = pdf.context.obj({
    Filter: 'Standard',
    V: 1,
    R: 2,
    P: -4,
    O: checkValue,
    U: checkValue,
  });
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}

test('draws the text of a page', async () => {
  await openPdf(longPdf);

  assert.ok((await countDarkPixels(1)) > 200);
});

test('parses the file in a worker', async () => {
  await openPdf(longPdf);
  await getCanvas(1).waitFor();

  assert.equal(page.workers().length, 1);
});

test('draws a JPEG 2000 scan', async () => {
  await openPdf(readFileSync('test/fixtures/media/jpeg2000Scan.pdf'));

  assert.ok((await countDarkPixels(1)) > 200);
});

test('renders only the pages in view of a 300-page file', async () => {
  await openPdf(longPdf, 150);
  await Promise.all([149, 150, 151, 152].map((pageNumber) => getCanvas(pageNumber).waitFor()));

  assert.deepEqual(await listRenderedPageNumbers(), [149, 150, 151, 152]);
});

test('opens at the requested pageNumber', async () => {
  await openPdf(longPdf, 280);
  await getCanvas(280).waitFor();

  assert.deepEqual((await waitForMessage('view')).view, {
    pageNumber: 280,
    pageCount: 300,
    canZoomIn: true,
    canZoomOut: false,
  });
});

test('releases the pages that are out of view after goToPage', async () => {
  await openPdf(longPdf);
  await getCanvas(1).waitFor();

  await sendCommand({ type: 'goToPage', pageNumber: 999 });
  await getCanvas(300).waitFor();

  assert.ok(Math.min(...(await listRenderedPageNumbers())) >= 297);
});

test('reports the last page after a scroll to the end', async () => {
  await openPdf(longPdf);

  await page.locator('[data-page-number="300"]').scrollIntoViewIfNeeded();
  await getCanvas(300).waitFor();

  assert.equal((await waitForMessage('view')).view.pageNumber, 300);
});

test('redraws a page at a higher resolution after a pinch', async () => {
  await openPdf(longPdf, 20);
  const initialWidth = await getCanvas(20).evaluate(({ width }) => width);

  const session = await page.context().newCDPSession(page);
  await session.send('Input.synthesizePinchGesture', { x: 195, y: 300, scaleFactor: 2.5, gestureSourceType: 'touch' });

  await page.waitForFunction(
    (width) => document.querySelector('[data-page-number="20"] canvas').width > 1.8 * width,
    initialWidth,
  );
  assert.equal((await waitForMessage('view')).view.canZoomOut, true);
});

test('rotates the pages', async () => {
  await openPdf(longPdf);
  const uprightCanvas = await getCanvas(1).elementHandle();

  await sendCommand({ type: 'rotate', rotation: 90 });
  await uprightCanvas.waitForElementState('hidden');

  assert.ok(await getCanvas(1).evaluate(({ width, height }) => width > height));
});

test('reports a truncated file as corrupt', async () => {
  await openPdf(longPdf.subarray(0, 300));

  assert.equal((await waitForMessage('error')).reason, 'pdf-corrupt');
});

test('reports a password-protected file', async () => {
  await openPdf(await buildProtectedPdf());

  assert.equal((await waitForMessage('error')).reason, 'pdf-protected');
});
