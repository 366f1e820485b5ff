// Writes assets/generated/pdfViewer.html: the viewer page with pdf.js, its image decoders and the standard fonts inlined.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = new URL('../assets/generated/', import.meta.url);
const PACKAGE_DIRECTORY = new URL('./', import.meta.resolve('pdfjs-dist/package.json'));

function readPackageFile(filePath, encoding = 'utf8') {
  return readFileSync(new URL(filePath, PACKAGE_DIRECTORY), encoding);
}

function readPageSource(fileName) {
  return readFileSync(new URL(`./pdfViewer/${fileName}`, import.meta.url), 'utf8');
}

// A PDF often names Arial or Times without embedding it, and Android's fonts have different glyph widths.
const fontPaths = readdirSync(new URL('standard_fonts/', PACKAGE_DIRECTORY))
  .filter((fileName) => /\.(pfb|ttf)$/.test(fileName))
  .map((fileName) => `standard_fonts/${fileName}`);
const binaryFilePaths = ['wasm/jbig2.wasm', 'wasm/openjpeg.wasm', ...fontPaths];

const resources = {
  librarySource: readPackageFile('legacy/build/pdf.min.mjs'),
  workerSource: readPackageFile('legacy/build/pdf.worker.min.mjs'),
  binaryFiles: Object.fromEntries(
    binaryFilePaths.map((filePath) => [filePath.split('/').at(-1), readPackageFile(filePath, 'base64')]),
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
