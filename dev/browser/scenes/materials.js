import { clickControl } from '../clickControl.js';

const student = { userId: 'student-ananya' };
const teacher = { userId: 'teacher-ravi' };
const TAB_PATH = '/batches/batch-jee?tab=material';
const FORM_PATH = '/material-form?batchId=batch-jee';

function waitForPdfPage(page) {
  return page.frameLocator('iframe').locator('canvas').first().waitFor();
}

async function attachFile(page, sourceLabel, file) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), clickControl(page, sourceLabel)]);
  await fileChooser.setFiles(file);
  await page.getByRole('button', { name: /^Remove / }).waitFor();
}

function attachPhoto(page) {
  return attachFile(page, 'Gallery', 'dev/seed/assets/inertiaChart.png');
}

async function openAndLeaveMaterials(page) {
  for (const slug of ['equilibrium-problems', 'inertia-chart', 'rotation-notes']) {
    await page.evaluate((href) => window.marigold.router.push(href), `/materials/batch-jee-${slug}`);
    const viewer = page.locator('iframe, img[src^="blob:"]');
    await viewer.waitFor();
    await page.evaluate(() => window.marigold.router.back());
    await viewer.waitFor({ state: 'detached' });
  }
}

export const scenes = [
  { name: 'materials-tab', ...student, path: TAB_PATH },
  {
    name: 'materials-subject',
    ...student,
    path: TAB_PATH,
    async preparePage(page) {
      await page.getByRole('radio', { name: 'Physics' }).click();
      await page.getByRole('heading', { name: 'Gravitation' }).waitFor();
    },
  },
  { name: 'materials-teacher-tab', ...teacher, path: TAB_PATH },
  {
    name: 'materials-menu',
    ...teacher,
    path: TAB_PATH,
    preparePage: (page) => clickControl(page, 'Manage Rotational Motion notes'),
  },
  { name: 'materials-pdf', ...student, path: '/materials/batch-jee-rotation-notes', preparePage: waitForPdfPage },
  { name: 'materials-image', ...student, path: '/materials/batch-jee-inertia-chart' },
  {
    name: 'materials-image-zoomed',
    ...student,
    path: '/materials/batch-jee-inertia-chart',
    preparePage: (page) => page.mouse.dblclick(100, 300, { delay: 40 }),
  },
  {
    name: 'materials-pdf-page-input',
    ...student,
    path: '/materials/batch-jee-rotation-notes',
    async preparePage(page) {
      await clickControl(page, 'Zoom in');
      await clickControl(page, 'Page 1 of 3');
      await waitForPdfPage(page);
    },
  },
  { name: 'materials-note', ...student, path: '/materials/batch-jee-mole-formulas' },
  { name: 'materials-video', ...student, path: '/materials/batch-jee-torque-video' },
  { name: 'materials-form', ...teacher, path: FORM_PATH },
  { name: 'materials-edit-form', ...teacher, path: '/material-form?materialId=batch-jee-rotation-notes' },
  {
    name: 'materials-camera-denied',
    ...teacher,
    path: FORM_PATH,
    outcomes: { camera: 'denied' },
    async preparePage(page) {
      await attachPhoto(page);
      await clickControl(page, 'Camera');
    },
  },
  {
    name: 'materials-crop',
    ...teacher,
    path: FORM_PATH,
    async preparePage(page) {
      await attachPhoto(page);
      await clickControl(page, 'Crop Photo 1');
    },
  },
  {
    name: 'materials-corrupt-pdf',
    ...teacher,
    path: FORM_PATH,
    async preparePage(page) {
      await attachFile(page, 'Document', {
        name: 'Scan.pdf',
        mimeType: 'application/pdf',
        buffer: Buffer.from('text'),
      });
      await clickControl(page, /^PDF 1/);
      await page.getByText('This PDF is damaged').waitFor();
    },
  },
  { name: 'materials-downloads-empty', ...student, path: '/downloads' },
  { name: 'materials-downloads', ...student, path: '/downloads', preparePage: openAndLeaveMaterials },
];
