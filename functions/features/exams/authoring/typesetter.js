// Loading MathJax takes several hundred milliseconds, so import this module lazily.
import { createContext, Script } from 'node:vm';
import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from 'mathjax-full/js/handlers/html.js';
import { TeX } from 'mathjax-full/js/input/tex.js';
import 'mathjax-full/js/input/tex/ams/AmsConfiguration.js';
import 'mathjax-full/js/input/tex/boldsymbol/BoldsymbolConfiguration.js';
import 'mathjax-full/js/input/tex/cancel/CancelConfiguration.js';
import 'mathjax-full/js/input/tex/gensymb/GensymbConfiguration.js';
import 'mathjax-full/js/input/tex/mhchem/MhchemConfiguration.js';
import { mathjax } from 'mathjax-full/js/mathjax.js';
import { SVG } from 'mathjax-full/js/output/svg.js';
import { enterElement, flattenElements, parseNumbers, ROOT_SPACE } from './svgGeometry.js';

const TEX_PACKAGES = ['base', 'ams', 'boldsymbol', 'cancel', 'gensymb', 'mhchem'];
// These macros keep state between formulas, set arbitrary attributes, duplicate an argument, or need a rotation.
const FORBIDDEN_MACRO_PATTERN = /\\(DeclareMathOperator|label|ref|eqref|tag|mmlToken|pmb|skew|cancelto)(?![a-zA-Z])/;
// These environments allocate as many columns as their argument requests.
const FORBIDDEN_ENVIRONMENT_PATTERN = /align(ed)?at/;
const MAX_LATEX_LENGTH = 1000;
const CONVERSION_TIMEOUT_MS = 2000;

// Lengths are in thousandths of an em.
const MAX_WIDTH = 200_000;
const MAX_HEIGHT = 20_000;
const MIN_SEGMENT_WIDTH = 4000;
const LINE_BREAK_CHARACTERS = '=+−×≈≤≥<>→⇒⟶⟹';

RegisterHTMLHandler(liteAdaptor());

const mathDocument = mathjax.document('', {
  InputJax: new TeX({
    packages: TEX_PACKAGES,
    maxMacros: 500,
    maxBuffer: 20 * MAX_LATEX_LENGTH,
    formatError: (_inputJax, error) => {
      throw error;
    },
  }),
  OutputJax: new SVG({ fontCache: 'none' }),
});

function isLineBreakOperator(element) {
  const codePoint = element.attributes?.['data-c'];
  if (codePoint) {
    return LINE_BREAK_CHARACTERS.includes(String.fromCodePoint(parseInt(codePoint, 16)));
  }
  return element.children?.length === 1 && isLineBreakOperator(element.children[0]);
}

/** Descends through wrapper groups. Returns the top-level terms of the formula and their coordinate space. */
function findTerms(group, parentSpace) {
  const space = enterElement(parentSpace, group);
  const isWrapper = group.children.length === 1 && group.children[0].kind === 'g';
  return isWrapper ? findTerms(group.children[0], space) : { group, space };
}

/** Splits a formula before its top-level operators, so that a long one wraps like text. */
function buildSegments(rootGroup, width) {
  const { group, space } = findTerms(rootGroup, ROOT_SPACE);
  const isHorizontalList = ['math', 'mstyle', 'TeXAtom'].includes(group.attributes['data-mml-node']);
  const segments = [{ x: 0, terms: [] }];

  for (const term of group.children) {
    const x = Math.round(enterElement(space, term).x.offset);
    if (isHorizontalList && x - segments.at(-1).x >= MIN_SEGMENT_WIDTH && x < width && isLineBreakOperator(term)) {
      segments.push({ x, terms: [] });
    }
    segments.at(-1).terms.push(term);
  }
  return segments.map(({ x, terms }, segmentIndex) => ({
    x,
    width: (segments[segmentIndex + 1]?.x ?? width) - x,
    ...flattenElements(terms, space),
  }));
}

// Layout time is exponential in the depth of nested stretched arrows. A script timeout can stop synchronous code.
const conversionScript = new Script('mathDocument.convert(latex, { display: false })');
const conversionContext = createContext({ mathDocument });

function convertToSvg(latex) {
  if (
    latex.length > MAX_LATEX_LENGTH ||
    FORBIDDEN_MACRO_PATTERN.test(latex) ||
    FORBIDDEN_ENVIRONMENT_PATTERN.test(latex)
  ) {
    return null;
  }
  // TeX would drop everything after a percent sign as a comment.
  conversionContext.latex = latex.replace(/(?<!\\)%/g, '\\%');
  try {
    return conversionScript.runInContext(conversionContext, { timeout: CONVERSION_TIMEOUT_MS }).children[0];
  } catch {
    // MathJax and mhchem report invalid input by throwing values that are not Error instances.
    return null;
  }
}

/** Returns `{ latex, ascent, descent, segments }` in thousandths of an em, or null for an invalid or oversized formula. */
export function typesetFormula(latex) {
  const svg = convertToSvg(latex);
  if (!svg) {
    return null;
  }
  const [, top, width, height] = parseNumbers(svg.attributes.viewBox).map(Math.round);
  const isWithinLimits = width > 0 && width <= MAX_WIDTH && height <= MAX_HEIGHT;
  return isWithinLimits
    ? { latex, ascent: -top, descent: height + top, segments: buildSegments(svg.children[0], width) }
    : null;
}
