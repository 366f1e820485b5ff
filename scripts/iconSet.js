import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';

const SOURCE_DIRECTORY = new URL('../src/', import.meta.url);
const OUTPUT_DIRECTORY = new URL('../assets/generated/', import.meta.url);

// Components append these to a name at run time.
const VARIANT_SUFFIXES = ['', '-outline', '-off'];
const STRING_LITERAL_PATTERN = /['"]([a-z\d-]+)['"]/g;
const GLYPH_RULE_PATTERN = /\.mdi-([a-z\d-]+)::before \{\s*content: "\\([\dA-F]+)"/g;

function readFontPackageFile(filePath, encoding) {
  return readFileSync(new URL(import.meta.resolve(`@mdi/font/${filePath}`)), encoding);
}

function readAppSource() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((filePath) => filePath.endsWith('.js'))
    .map((filePath) => readFileSync(new URL(filePath, SOURCE_DIRECTORY), 'utf8'))
    .join('\n');
}

/** An unchanged file keeps its modification time, so a running bundler does not reload it. */
function writeOutputFile(fileName, bytes) {
  const fileUrl = new URL(fileName, OUTPUT_DIRECTORY);
  if (!existsSync(fileUrl) || !readFileSync(fileUrl).equals(bytes)) {
    writeFileSync(fileUrl, bytes);
  }
}

/** Returns `{ iconName: codePoint }` for each icon that a string literal in `sourceText` names, and its variants. */
export function selectGlyphs(sourceText) {
  const literals = [...sourceText.matchAll(STRING_LITERAL_PATTERN)].map(([, literal]) => literal);
  const names = new Set(literals.flatMap((literal) => VARIANT_SUFFIXES.map((suffix) => literal + suffix)));
  const glyphRules = readFontPackageFile('css/materialdesignicons.css', 'utf8').matchAll(GLYPH_RULE_PATTERN);

  return Object.fromEntries(
    [...glyphRules].filter(([, name]) => names.has(name)).map(([, name, hexCode]) => [name, parseInt(hexCode, 16)]),
  );
}

/** Writes the font and glyph map of the icons that src/ uses. The full set has a 1.3 MB font and 7,448 names. */
export async function writeIconSet() {
  const glyphMap = selectGlyphs(readAppSource());
  const font = await subsetFont(
    readFontPackageFile('fonts/materialdesignicons-webfont.ttf'),
    String.fromCodePoint(...Object.values(glyphMap)),
  );

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeOutputFile('icons.ttf', font);
  writeOutputFile('iconGlyphs.json', Buffer.from(JSON.stringify(glyphMap)));
}
