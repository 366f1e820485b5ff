import { i18n } from '../../../services/i18n.js';
import { formatLongDate, formatPattern, getInstituteDate } from '../../../utils/formatDate.js';
import { formatNumber, formatPercent, formatScore } from '../../../utils/formatNumber.js';
import { html } from '../../../utils/html.js';
import { buildFigureRow, buildPrintedPage } from '../../../utils/printedPage.js';

function getReportText(key, values) {
  return i18n.t(`parents.report.${key}`, values);
}

function buildResultRow({ title, endAt, score, maxScore, averageScore, rank, participantCount }) {
  return html`<tr>
    <td>${title}</td>
    <td>${formatLongDate(endAt)}</td>
    <td class="number">${formatScore({ score, maxScore })}</td>
    <td class="number">${formatNumber(Math.round(averageScore))}</td>
    <td class="number">${rank ? `${rank} / ${participantCount}` : '–'}</td>
  </tr>`;
}

function buildResultTable(results) {
  return html`<table>
    <tr>
      <th>${getReportText('test')}</th>
      <th>${getReportText('date')}</th>
      <th class="number">${getReportText('score')}</th>
      <th class="number">${getReportText('average')}</th>
      <th class="number">${getReportText('rank')}</th>
    </tr>
    ${results.map(buildResultRow)}
  </table>`;
}

function listFigures({ attendanceRatio, attendedClassCount, heldClassCount, latestResult, latestRank }) {
  return [
    attendanceRatio === null
      ? { value: '–', label: getReportText('noClasses') }
      : {
          value: formatPercent(attendanceRatio),
          label: getReportText('attendance', { attendedClassCount, heldClassCount }),
        },
    { value: latestResult ? formatScore(latestResult) : '–', label: getReportText('latestScore') },
    { value: latestRank ? formatNumber(latestRank) : '–', label: i18n.t('parents.latestRank') },
  ];
}

function buildBatchSection({ batch, progress }) {
  const { results, missingAssignments } = progress;
  const missingTitles = missingAssignments.map(({ title }) => title).join(', ');

  return html`<h3>${batch.name} · ${batch.courseTitle}</h3>
    ${buildFigureRow(listFigures(progress))}
    <p>${missingTitles ? getReportText('missing', { titles: missingTitles }) : getReportText('noneMissing')}</p>
    ${results.length > 0 ? buildResultTable(results) : html`<p class="secondary">${getReportText('noTests')}</p>`}`;
}

/** Returns the report card's HTML. `batches` is `[{ batch, progress }]`. */
export function buildReportCard({ studentName, batches }) {
  return buildPrintedPage({
    title: getReportText('title', { name: studentName }),
    body: html`<div class="secondary">${formatPattern(getInstituteDate(), 'd MMMM yyyy')}</div>
      ${batches.map(buildBatchSection)}`,
  });
}
