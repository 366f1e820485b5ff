import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\ufeff';
// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Returns `rows` as CSV that Excel opens as UTF-8. A string that a spreadsheet would evaluate gets a leading apostrophe. */
export function buildCsv(rows) {
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN });
}
