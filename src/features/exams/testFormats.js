import { i18n } from '../../services/i18n.js';
import { countDaysUntil, formatDateTime } from '../../utils/formatDate.js';

/** "25 questions · 60 min" */
export function formatTestSize({ questionCount, durationMin }) {
  return `${i18n.t('exams.questionCount', { count: questionCount })} · ${i18n.t('dates.minutes', { count: durationMin })}`;
}

/** "tomorrow, 9:00 pm" or "Friday, 9:00 pm", for the middle of a sentence */
export function formatInlineDateTime(instant) {
  const text = formatDateTime(instant);
  return Math.abs(countDaysUntil(instant)) <= 1 ? text.toLowerCase() : text;
}
