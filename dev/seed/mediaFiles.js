import { readFile } from 'node:fs/promises';
import { PageSizes, PDFDocument, rgb, StandardFonts } from 'pdf-lib';

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 56;
const RULE_COLOR = rgb(1, 0.82, 0.12);

export function readSeedAsset(fileName) {
  return readFile(`dev/seed/assets/${fileName}`);
}

/** Stores `bytes` at `path`, replacing any earlier file. */
export async function putSeedFile({ mediaStore }, { path, contentType, bytes }) {
  await mediaStore.deleteFile(path);
  const { url, headers } = await mediaStore.createUploadUrl({ path, contentType, size: bytes.length });
  const response = await fetch(url, { method: 'PUT', headers, body: bytes });
  if (!response.ok) {
    throw new Error(`The upload to path (${path}) failed with status ${response.status}`);
  }
}

/** Resolves to the bytes of an A4 PDF. `pages` has one array of lines per page, in Windows-1252 characters only. */
export async function buildSeedPdf({ title, pages }) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  const width = PAGE_WIDTH - 2 * MARGIN;

  pages.forEach((lines, pageIndex) => {
    const page = pdf.addPage(PageSizes.A4);
    page.drawText(title, { x: MARGIN, y: PAGE_HEIGHT - 84, size: 26, font: boldFont });
    page.drawRectangle({ x: MARGIN, y: PAGE_HEIGHT - 106, width, height: 5, color: RULE_COLOR });
    // pdf-lib drops an empty line when it wraps text.
    page.drawText(lines.map((line) => line || ' ').join('\n'), {
      x: MARGIN,
      y: PAGE_HEIGHT - 150,
      size: 18,
      lineHeight: 34,
      maxWidth: width,
      font,
    });
    page.drawText(String(pageIndex + 1), { x: PAGE_WIDTH / 2, y: 36, size: 12, font });
  });
  return Buffer.from(await pdf.save());
}
