// An escaped dollar sign, $$…$$, \[…\], \(…\) or $…$. A closing $ before a digit is a price, as in "$5 and $10".
const TOKEN_PATTERN =
  /\\\$|\$\$([^$]+)\$\$|\\\[((?:(?!\\\[)[\s\S]){1,2000}?)\\\]|\\\(((?:(?!\\\().){1,2000}?)\\\)|\$((?:\\.|[^$\\\n]){1,2000})\$(?!\d)/g;

function getLatex([, dollarDisplay, bracketDisplay, parenthesisInline, dollarInline]) {
  const displayLatex = (dollarDisplay ?? bracketDisplay)?.trim();
  return displayLatex ? `\\displaystyle ${displayLatex}` : (parenthesisInline ?? dollarInline)?.trim();
}

/** Splits `text` into `{ text }` parts and `{ latex, source }` parts. `source` includes the delimiters. */
export function splitRichText(text) {
  const parts = [];
  let startIndex = 0;
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const latex = getLatex(match);
    if (latex) {
      parts.push({ text: text.slice(startIndex, match.index) }, { latex, source: match[0] });
      startIndex = match.index + match[0].length;
    }
  }
  return [...parts, { text: text.slice(startIndex) }]
    .filter((part) => part.text !== '')
    .map((part) => (part.latex ? part : { text: part.text.replaceAll('\\$', '$') }));
}

/** Returns the distinct LaTeX sources in `texts`. */
export function listLatexSources(texts) {
  return [...new Set(texts.flatMap((text) => splitRichText(text).flatMap(({ latex }) => latex ?? [])))];
}

/** Replaces each character of a formula with `$`, so that a pattern matches only outside formulas at the same index. */
export function maskFormulas(text) {
  return text.replace(TOKEN_PATTERN, (source) => '$'.repeat(source.length));
}
