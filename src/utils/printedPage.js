import { lightColors as colors } from '../constants/colors.js';
import { i18n } from '../services/i18n.js';
import { useInstitute } from '../services/institute.js';
import { html } from './html.js';

/** Returns a row of boxed headline figures. `figures` is `[{ value, label }]`. */
export function buildFigureRow(figures) {
  const boxes = figures.map(
    ({ value, label }) =>
      html`<div class="figure">
        <div class="total">${value}</div>
        <div class="secondary">${label}</div>
      </div>`,
  );
  return html`<div class="figures">${boxes}</div>`;
}

/** Returns the HTML of a page on the institute's letterhead. `body` is an `html` fragment. */
export function buildPrintedPage({ title, body }) {
  const { name, address } = useInstitute.getState();

  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          body {
            margin: 40px;
            font: 14px/1.5 sans-serif;
            color: ${colors.text};
            overflow-wrap: anywhere;
          }
          header {
            padding-bottom: 16px;
            border-bottom: 6px solid ${colors.primary};
          }
          h1 {
            margin: 0;
            font-size: 24px;
          }
          h2 {
            margin: 24px 0 8px;
            font-size: 20px;
          }
          h3 {
            margin: 24px 0 4px;
            font-size: 16px;
          }
          table {
            width: 100%;
            border-collapse: collapse;
          }
          th,
          td {
            padding: 10px 8px 10px 0;
            border-bottom: 1px solid ${colors.border};
            text-align: left;
          }
          th,
          .secondary {
            color: ${colors.textSecondary};
            font-weight: normal;
          }
          .number {
            text-align: right;
          }
          .figures {
            display: flex;
            margin: 12px -6px;
          }
          .figure {
            flex: 1;
            margin: 0 6px;
            padding: 12px 16px;
            border: 2px solid ${colors.primary};
            border-radius: 14px;
          }
          .total {
            font-size: 28px;
            font-weight: bold;
          }
        </style>
      </head>
      <body>
        <header>
          <h1>${name}</h1>
          <div class="secondary">${address}</div>
        </header>
        <h2>${title}</h2>
        ${body}
      </body>
    </html>`.source;
}
