const userId = 'admin-nisha';
const path = '/roster-import';

const HEADER = 'Student Name,Mobile No.,Father Name,Parent Mobile,Fees Paid';
const ENROLLED_LINE = 'Vihaan Rao,9000000061,Lakshmi Rao,9000000701,5000';
const ERROR_LINES = ['Meera Nair,9.19877E+11,,,', 'Gita Iyer,9000000801,,,1000'];
const NEW_LINES = [
  'Ira Menon,9000000111,Deepa Menon,9000000211,"3,000"',
  'Jai Menon,9000000211,Deepa Menon,9000000211,0',
];
const NEAR_MATCH_LINE = 'Neha K Bansal,9000000601,,,2500';

async function previewLines(page, lines, nextButtonName) {
  await page.getByRole('button', { name: 'Batch', exact: true }).click();
  await page.getByRole('radio', { name: 'Class 10 Weekend' }).click();
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose file' }).click();
  const file = { name: 'Weekend admissions.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
  await (await chooserPromise).setFiles(file);
  await page.getByText('Check the rows').waitFor();
  if (nextButtonName) {
    await page.getByRole('button', { name: nextButtonName }).click();
  }
}

function buildImportScene(name, lines, nextButtonName) {
  return { name, userId, path, preparePage: (page) => previewLines(page, lines, nextButtonName) };
}

export const scenes = [
  { name: 'roster-add-person', userId, path: '/add-person' },
  { name: 'roster-file', userId, path },
  buildImportScene('roster-preview', [HEADER, ...NEW_LINES, ENROLLED_LINE, NEAR_MATCH_LINE, ERROR_LINES[0]]),
  buildImportScene('roster-columns', [HEADER, ...NEW_LINES], 'Columns'),
  buildImportScene('roster-unmapped', NEW_LINES),
  buildImportScene('roster-decision', [HEADER, ...NEW_LINES, NEAR_MATCH_LINE], 'Decide 1 row'),
  {
    name: 'roster-result',
    userId,
    path,
    // The only importable student is enrolled already, so the scene can be repeated.
    async preparePage(page) {
      await previewLines(page, [HEADER, ENROLLED_LINE, ...ERROR_LINES], 'Import 1 student');
      await page.getByText('1 student imported').waitFor();
    },
  },
  {
    name: 'roster-paused',
    userId,
    path,
    async preparePage(page) {
      await page.route('**/importRosterRows', (route) => route.fulfill({ json: { error: { status: 'UNAVAILABLE' } } }));
      await previewLines(page, [HEADER, ...NEW_LINES], 'Import 2 students');
      await page.getByText('The import has paused').waitFor();
    },
  },
];
