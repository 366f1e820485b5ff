import * as v from 'valibot';
import { marksSchema, MAX_IMPORT_BYTES, negativeSchema } from '../../../domain/testAuthoring.js';
import { parseQuestionFile, parseQuestionText } from '../../../parsers/questions.js';
import { assertRole } from '../../../runtime/authorization.js';
import { buildCsv } from '../../../runtime/csv.js';
import { parseInput } from '../../../runtime/input.js';

// The parsers apply the exact limit and report it in the user's words.
const contentSchema = v.pipe(v.string(), v.maxLength(2 * MAX_IMPORT_BYTES));

const importSchema = v.object({
  source: v.union([
    v.object({ text: contentSchema }),
    v.object({ fileName: v.pipe(v.string(), v.maxLength(255)), base64: contentSchema }),
  ]),
  marks: marksSchema,
  negative: negativeSchema,
});

const TEMPLATE_COLUMNS = {
  Question: ['What is the SI unit of force?', 'Which of these are vectors?', 'Find $\\sqrt{2}$ to two decimal places.'],
  'Option A': ['joule', 'Speed', ''],
  'Option B': ['newton', 'Torque', ''],
  'Option C': ['watt', 'Work', ''],
  'Option D': ['pascal', 'Momentum', ''],
  Answer: ['B', 'B, D', '1.41 to 1.42'],
  Marks: [4, 4, 4],
  'Negative marks': [1, 2, 0],
  'Partial marks': ['', 1, ''],
  Section: ['Physics', 'Physics', 'Maths'],
  Topic: ['Units', 'Vectors', 'Surds'],
  Solution: ['From $F = ma$, one newton is $1\\,\\mathrm{kg\\,m/s^2}$.', '', ''],
};

/** Parses pasted text or a file for the import preview. It stores nothing. */
export async function parseQuestions({ caller }, input) {
  const { source, ...defaults } = parseInput(importSchema, input);
  assertRole(caller, 'teacher');

  return 'text' in source
    ? parseQuestionText(source.text, defaults)
    : parseQuestionFile({ fileName: source.fileName, bytes: Buffer.from(source.base64, 'base64') }, defaults);
}

export async function getQuestionTemplate({ caller }) {
  assertRole(caller, 'teacher');

  const columns = Object.values(TEMPLATE_COLUMNS);
  const exampleRows = columns[0].map((_, rowIndex) => columns.map((cells) => cells[rowIndex]));
  return { csv: buildCsv([Object.keys(TEMPLATE_COLUMNS), ...exampleRows]) };
}
