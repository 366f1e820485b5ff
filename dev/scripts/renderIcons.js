// Renders the app icon, adaptive icon, notification icon and splash image from the logo.
import { launchChromium } from '../browser/previewPage.js';

const PETAL_PATH = 'M0-19C-9-29-10-46 0-48C10-46 9-29 0-19Z';
const ICONS = [
  {
    fileName: 'icon.png',
    size: 1024,
    logoRatio: 0.68,
    color: '#17150F',
    background: 'linear-gradient(135deg, #FFDE3D, #FFB800)',
  },
  { fileName: 'adaptive-icon.png', size: 1024, logoRatio: 0.5, color: '#17150F' },
  { fileName: 'splash-icon.png', size: 1024, logoRatio: 1, color: '#17150F' },
  { fileName: 'notification-icon.png', size: 96, logoRatio: 0.92, color: '#FFFFFF' },
];

const petals = Array.from({ length: 12 }, (_, index) => `<path d="${PETAL_PATH}" transform="rotate(${index * 30})"/>`);
const browser = await launchChromium();

for (const { fileName, size, logoRatio, color, background = 'none' } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
      <svg width="${size * logoRatio}" viewBox="-50 -50 100 100" fill="${color}">${petals.join('')}<circle r="12"/></svg>
    </body>`);
  await page.screenshot({ path: `assets/${fileName}`, omitBackground: background === 'none' });
}
await browser.close();
