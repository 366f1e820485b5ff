import assert from 'node:assert/strict';
import { test } from 'node:test';
import { splitRichText } from '../../functions/domain/richText.js';
import { parseNumbers } from '../../functions/features/exams/authoring/svgGeometry.js';
import { typesetFormula } from '../../functions/features/exams/authoring/typesetter.js';

function listPathCoordinates({ segments }) {
  const coordinates = { x: [], y: [] };
  for (const [, command, argumentText] of segments.flatMap(({ fillPath }) => [
    ...fillPath.matchAll(/([A-Z])([^A-Z]*)/g),
  ])) {
    parseNumbers(argumentText).forEach((value, index) =>
      coordinates[command === 'V' || index % 2 ? 'y' : 'x'].push(value),
    );
  }
  return coordinates;
}

test('splits text at each kind of formula delimiter', () => {
  const parts = splitRichText('If $a$ and \\(b\\), then $$c$$\\[d\\]').map(({ text, latex }) => text ?? { latex });

  assert.deepEqual(parts, [
    'If ',
    { latex: 'a' },
    ' and ',
    { latex: 'b' },
    ', then ',
    { latex: '\\displaystyle c' },
    { latex: '\\displaystyle d' },
  ]);
});

for (const [text, expectedText] of [
  ['It costs $5 or $10.', 'It costs $5 or $10.'],
  ['A lone $ sign', 'A lone $ sign'],
  ['\\$x\\$', '$x$'],
]) {
  test(`keeps "${text}" as text`, () => {
    assert.deepEqual(splitRichText(text), [{ text: expectedText }]);
  });
}

for (const latex of [
  '\\frac{1}{2}at^2',
  '\\ce{2KClO3 ->[strong heat] 2KCl + 3O2}',
  '\\overline{ABCD}',
  '\\begin{pmatrix}1\\\\2\\\\3\\\\4\\\\5\\end{pmatrix}',
  '\\sqrt{\\dfrac{a}{b}}',
]) {
  test(`draws ${latex} inside its bounding box`, () => {
    const formula = typesetFormula(latex);
    const { x, y } = listPathCoordinates(formula);
    const { x: lastX, width } = formula.segments.at(-1);

    const overflows = [
      -Math.min(...x),
      Math.max(...x) - lastX - width,
      -Math.min(...y) - formula.ascent,
      Math.max(...y) - formula.descent,
    ];

    assert.ok(
      overflows.every((overflow) => overflow <= 5 && overflow > -400),
      `overflows: ${overflows}`,
    );
  });
}

test('splits a long formula into adjacent segments', () => {
  const { segments } = typesetFormula('s = ut + \\frac{1}{2}at^2 = 0 + \\frac{1}{2} \\times 2 \\times 25 = 25');

  assert.ok(segments.length > 1);
  assert.deepEqual(
    segments.slice(1).map(({ x }) => x),
    segments.slice(0, -1).map(({ x, width }) => x + width),
  );
});

test('keeps Devanagari as one text run', () => {
  assert.deepEqual(
    typesetFormula('\\text{दूरी}').segments[0].textRuns.map(({ text }) => text),
    ['दूरी'],
  );
});

test('strokes the lines of a table and a box', () => {
  const { strokePath } = typesetFormula('\\boxed{\\begin{array}{c|c}a&b\\end{array}}').segments[0];

  assert.equal(strokePath.match(/M/g).length, 2);
});

test('draws a percent sign instead of starting a comment', () => {
  assert.deepEqual(typesetFormula('50% x').segments, typesetFormula('50\\% x').segments);
});

const REJECTED_FORMULAS = {
  'an unknown macro': '\\frak{',
  'a recursive definition': '\\def\\a{\\a\\a}\\a',
  'a persistent definition': '\\DeclareMathOperator{\\sin}{cos}x',
  'a link': '\\href{page}{x}',
  'raw attributes': '\\mmlToken{mi}[href="page"]{x}',
  'a package request': '\\require{html}x',
  'an oversized box': '\\rule{9999em}{1em}',
  'an oversized source': 'x+'.repeat(501),
  'exponential layout time': `${'\\xrightarrow{'.repeat(40)}x${'}'.repeat(40)}`,
};
for (const [caseName, latex] of Object.entries(REJECTED_FORMULAS)) {
  test(`rejects ${caseName} and renders the next formula unchanged`, () => {
    const expectedFormula = typesetFormula('\\sin x');

    assert.equal(typesetFormula(latex), null);
    assert.deepEqual(typesetFormula('\\sin x'), expectedFormula);
  });
}
