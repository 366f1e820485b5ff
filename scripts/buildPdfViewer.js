// Writes assets/generated/pdfViewer.html: the viewer page with pdf.js, its image decoders and its symbol fonts inlined.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = new URL('../assets/generated/', import.meta.url);
// The phone's own fonts substitute for the other standard PDF fonts.
const BINARY_FILE_PATHS = [
  'wasm/jbig2.wasm',
  'wasm/openjpeg.wasm',
  'standard_fonts/FoxitDingbats.pfb',
  'standard_fonts/FoxitSymbol.pfb',
];

function readPackageFile(filePath, encoding = 'utf8') {
  return readFileSync(new URL(import.meta.resolve(`pdfjs-dist/${filePath}`)), encoding);
}

function readPageSource(fileName) {
  return readFileSync(new URL(`./pdfViewer/${fileName}`, import.meta.url), 'utf8');
}

const resources = {
  librarySource: readPackageFile('legacy/build/pdf.min.mjs'),
  workerSource: readPackageFile('legacy/build/pdf.worker.min.mjs'),
  binaryFiles: Object.fromEntries(
    BINARY_FILE_PATHS.map((filePath) => [filePath.split('/').at(-1), readPackageFile(filePath, 'base64')]),
  ),
};
const scriptElements = `
<script id="resources" type="application/json">${JSON.stringify(resources).replaceAll('<', '\\u003c')}</script>
<script>${readPageSource('pageList.js')}</script>
<script>${readPageSource('documentLoader.js')}</script>`;

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(
  new URL('pdfViewer.html', OUTPUT_DIRECTORY),
  readPageSource('page.html').replace('<!-- scripts -->', () => scriptElements),
);
