import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/node';
import { getQuestionTemplate } from '../../functions/features/exams/authoring/questionImport.js';
import { parseQuestionFile } from '../../functions/parsers/questions.js';

const BANK_CSV = readFileSync('test/fixtures/questions/question-bank.csv', 'utf8');
const BANK_ROWS = Papa.parse(BANK_CSV, { skipEmptyLines: true, dynamicTyping: true }).data;

function parseCsv(text) {
  return parseQuestionFile({ fileName: 'bank.csv', bytes: Buffer.from(text) });
}

test('reads every column of a row', async () => {
  const { questions } = await parseCsv(BANK_CSV);

  assert.deepEqual(questions[0], {
    id: 'q1',
    type: 'mcq',
    text: 'Of 9, 15, 17 and 21, which is prime?',
    imageUrl: null,
    options: ['9', '15', '17', '21'],
    allowMultiple: false,
    correct: '2',
    marks: 4,
    negative: 1,
    marksPerCorrectOption: null,
    section: 'Maths',
    topic: 'Primes',
    solution: '17 has no factor up to 4.',
  });
});

test('reads single, multiple and numeric keys', async () => {
  const { questions } = await parseCsv(BANK_CSV);

  assert.deepEqual(
    questions.map(({ correct }) => correct),
    ['2', '0,2', '-2.5', '0'],
  );
});

test('gives the same result with a byte-order mark, a title row, blank rows and semicolons', async () => {
  const rows = [['Weekly question bank'], [], ...BANK_ROWS.flatMap((row) => [row, []])];

  assert.deepEqual(await parseCsv(`\ufeff${Papa.unparse(rows, { delimiter: ';' })}`), await parseCsv(BANK_CSV));
});

test('gives the same result for a workbook with numeric cells', async () => {
  const bytes = await writeExcelFile(BANK_ROWS).toBuffer();

  assert.deepEqual(await parseQuestionFile({ fileName: 'Bank.XLSX', bytes }), await parseCsv(BANK_CSV));
});

test('reads a .txt file as a pasted paper', async () => {
  const bytes = readFileSync('test/fixtures/questions/inline-answers.txt');

  assert.equal((await parseQuestionFile({ fileName: 'paper.txt', bytes })).questions.length, 4);
});

test('reads its own template without errors', async () => {
  const { csv } = await getQuestionTemplate({ caller: { role: 'teacher' } });

  const { questions, errors, skippedTexts } = await parseCsv(csv);

  assert.deepEqual(
    [questions.map(({ correct }) => correct), errors, skippedTexts],
    [['1', '1,3', '1.41..1.42'], [], []],
  );
});

for (const header of ['question_text,opt1,opt2,ans', 'QUESTION,A,B,Key', 'प्रश्न,विकल्प क,विकल्प ख,उत्तर']) {
  test(`recognizes the columns ${header}`, async () => {
    const { questions } = await parseCsv(`${header}\nColour?,red,green,b`);

    assert.deepEqual([questions[0].options, questions[0].correct], [['red', 'green'], '1']);
  });
}

test('reads marks with an exponent, a decimal comma or full-width digits', async () => {
  const { questions } = await parseCsv('Question;Answer;Marks\nOne?;1;2.5E-01\nTwo?;2;0,25\nThree?;3;０.２５');

  assert.deepEqual(
    questions.map(({ marks }) => marks),
    [0.25, 0.25, 0.25],
  );
});

test('merges section names that differ only in case', async () => {
  const { questions } = await parseCsv('Question,Answer,Section\nOne?,1,Maths\nTwo?,2,MATHS');

  assert.deepEqual(
    questions.map(({ section }) => section),
    ['Maths', 'Maths'],
  );
});

test('names the columns that it does not import', async () => {
  assert.deepEqual((await parseCsv('Question,Answer,Difficulty\nValue?,4,easy')).skippedTexts, ['Difficulty']);
});

const FAULTY_FILES = {
  'a row without an answer': ['Title\n\nQuestion,Answer\nOne?,1\nTwo?,', 'missing-answer', 5],
  'a row without a question': ['Question,Answer\n,4', 'missing-question-text', 2],
  'a blank option before a filled one': ['Question,A,B,C,Answer\nColour?,red,,blue,C', 'incomplete-options', 2],
  'a row of totals': ['Question,Answer,Marks\nValue?,1,4\n,,4', 'unrecognized-text', 3],
  'a spreadsheet error as marks': ['Question,Answer,Marks\nValue?,1,#REF!', 'unreadable-marks', 2],
  'an unquoted comma': ['Question,Answer\nAdd 1,2,3', 'extra-cells', 2],
  'an MCQ row without options': ['Question,Type,Answer\nColour?,MCQ,2', 'type-mismatch', 2],
  'a number that the spreadsheet rounded': ['Question,Answer\nValue?,6.02E+23', 'unreadable-number', 2],
  'a file without a header': ['Colour?,red,green,b', 'missing-question-columns', null],
  'two answer columns': ['Question,Answer,Key\nValue?,1,2', 'duplicate-question-column', null],
  'more than 300 questions': [`Question,Answer\n${'Value?,4\n'.repeat(301)}`, 'too-many-questions', null],
  'thousands of rows': [`Question,Answer\n${'Value?,4\n'.repeat(100_000)}`, 'too-many-questions', null],
  'more than 2 MB': ['x'.repeat(2 * 1024 * 1024 + 1), 'file-above-limit', null],
};
for (const [faultName, [text, ...expectedLocation]] of Object.entries(FAULTY_FILES)) {
  test(`reports ${faultName}`, async () => {
    const { errors } = await parseCsv(text);

    assert.deepEqual(
      errors.map(({ reason, lineNumber }) => [reason, lineNumber]),
      [expectedLocation],
    );
  });
}
