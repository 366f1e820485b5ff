// A numeric question can end in a labelled list of statements, which has the same layout as options.
import { normalizeNumerals } from './answers.js';
import { USUAL_OPTION_COUNT } from './options.js';

const BARE_NUMBER_PATTERN = /^\*{0,2}[+-]?[\d.]+\*{0,2}$/;
const COUNT_REQUEST_PATTERN = /\b(?:how many|number of|no\. of|count)\b|कितन|संख्या/i;
const CALCULATION_REQUEST_PATTERN = /\b(?:find|calculate|compute|determine|evaluate|given|value of)\b|___|ज्ञात|गणना/i;
const QUANTITY_PATTERN =
  /^(?:[+\-±~≈₹]?\s?[\d.√π∞]|\$[^=]*\$$|\\\([^=]*$|(?:only|all|both|none|zero|one|two|three|four|five|six|seven|eight|nine|ten|infinite)\b|(?:केवल|सभी|कोई|शून्य|एक|दो|तीन|चार|पाँच|छह)(?:\s|$))/i;

/** True if the answer is a bare number, and the list can be statements to count or calculate from instead of options. */
export function canBeNumericQuestion({ text, options }, answerText) {
  if (!BARE_NUMBER_PATTERN.test(normalizeNumerals(answerText))) {
    return false;
  }
  const statements = options.map(normalizeNumerals).filter((option) => !QUANTITY_PATTERN.test(option));
  if (statements.length <= options.length / 2) {
    return false;
  }
  const hasData = statements.some((statement) => /\d/.test(statement));
  const hasSentence = statements.some((statement) => statement.split(' ').length > 2);
  return (
    COUNT_REQUEST_PATTERN.test(text) ||
    (hasData && CALCULATION_REQUEST_PATTERN.test(text)) ||
    (hasSentence && options.length !== USUAL_OPTION_COUNT)
  );
}
