import { normalizeNumerals } from './answers.js';
import { ImportError } from './importResult.js';

const MAX_LINE_COUNT = 20_000;
const LINE_BREAK_PATTERN = /\r\n|[\n\r\v\f\u2028\u2029]/;
// The zero-width joiner and non-joiner are kept, because they change how Devanagari is shaped.
const INVISIBLE_PATTERN = /[\ufeff\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060]/g;
// "[08/01, 6:15 pm] Ravi: " in copied messages, and "08/01/27, 6:15 pm - Ravi: " in an exported chat.
const WHATSAPP_PREFIX_PATTERN =
  /^(?:\[(?=[^\]]{0,20}\d:\d\d)[\d/.,: apm-]{8,30}\]|[\d/.]{6,10}, \d{1,2}:\d\d(?: [ap]m)? -) [^:]{1,60}: ?/i;
const LEADING_EMPHASIS_PATTERN = /^(\*{1,2}|_)([^*_\s][^*]*?)\1(?=[\s:.]|$)/;

const DECORATION_PATTERN = /^[\p{Extended_Pictographic}\p{Emoji_Modifier}\ufe0f•●#> ]{1,8}/u;
const PREFIXED_NUMBER_PATTERN =
  /^(?:q|que|ques|question|प्रश्न|प्र)[\s.-]*(?:no\.?\s*)?([\d०-९]{1,4})(?:\s*[.):]-?|\s*[–-]\s|\s|$)\s*/i;
const BARE_NUMBER_PATTERN = /^([\d०-९]{1,3}) ?(\.?\)|\.(?![\d०-९]))\s*/;
const KEY_HEADING_PATTERN =
  /^(?:(?:answers?[\s-]*keys?|उत्तर\s*(?:माला|कुंजी))[\s:–-]*(?=$|q?\d+\s*[.):–-]\s*\S)|(?:answers|keys?)[\s:–-]*$)/i;
const NAMED_SECTION_PATTERN = /^(?:section|subject|खंड|खण्ड|विषय)\s*:\s*(.{1,60})$/i;
const NUMBERED_SECTION_PATTERN =
  /^(?:section|part|खंड|खण्ड|भाग)[\s–-]+(?:[a-hक-घअबसद]|[ivx]{1,4}|\d)(?:\s*[:(–-].{0,45})?$/i;
const SUBJECT_PATTERN =
  /^(physics|chemistry|math(?:s|ematics)?|biology|botany|zoology|भौतिकी|गणित|(?:भौतिक|रसायन|जीव) विज्ञान):?$/i;

// The dash in "Ans-5", "Ans:-5" or "Ans: - 5" can be punctuation or a minus sign.
const AMBIGUOUS_SIGN_PATTERN = /^(?:\s*[.:]*[–—-]|\s*[.:=]+\s+[–—-]\s+)[\d.]/;
const FIELD_PATTERNS = {
  answer:
    /^(?:(?:(?:(?:correct|right|सही)\s+)?(?:answers?|उत्तर)|correct(?: option)?|key)(?=\s*(?:[.:=–—-]|\(\S\)|[\d.]+$)|\s+[a-f]$)|ans\b)/i,
  solution: /^(?:sol|soln|solution|explanation|हल|व्याख्या)\s*(?:\.?:|\.|[–—-]|$)/i,
  topic: /^(?:topic|chapter|अध्याय)\s*[:–-]/i,
  numericType: /^(?:type|प्रकार)\s*[:=–-]\s*(?=(?:numeric(?:al)?|integer|संख्यात्मक)$)/i,
  marks: /^(?:marks?|अंक)\s*[:=]/i,
  negative: /^negative(?: marks?| marking)?\s*[:=]/i,
};

function normalizeLine(rawText) {
  // Two spaces stand for any wider gap, which separates options on one line.
  return rawText
    .replace(INVISIBLE_PATTERN, '')
    .replace(/\s+/g, (gap) => (gap.length > 1 || gap === '\t' ? '  ' : ' '))
    .trim()
    .replace(WHATSAPP_PREFIX_PATTERN, '')
    .replace(LEADING_EMPHASIS_PATTERN, '$2');
}

function classifyText(text) {
  if (/^([-=*~–—]{3,})?$/.test(text)) {
    return { kind: 'blank', text: '' };
  }
  if (KEY_HEADING_PATTERN.test(text)) {
    return { kind: 'keyHeading', value: text.replace(KEY_HEADING_PATTERN, '') };
  }
  const numberMatch = PREFIXED_NUMBER_PATTERN.exec(text) ?? BARE_NUMBER_PATTERN.exec(text);
  if (numberMatch) {
    const [marker, digits, style = 'prefixed'] = numberMatch;
    return { kind: 'number', number: Number(normalizeNumerals(digits)), style, value: text.slice(marker.length) };
  }
  const sectionMatch =
    NAMED_SECTION_PATTERN.exec(text) ?? NUMBERED_SECTION_PATTERN.exec(text) ?? SUBJECT_PATTERN.exec(text);
  if (sectionMatch) {
    return { kind: 'section', value: sectionMatch[1] ?? text };
  }
  const [fieldName, pattern] = Object.entries(FIELD_PATTERNS).find((entry) => entry[1].test(text)) ?? [];
  if (!fieldName) {
    return { kind: 'text' };
  }
  const remainder = text.replace(pattern, '');
  const value = remainder.replace(/^\.?\s*[:=]?\s*(?:[–—-](?![\d.]))?\s*/, '');
  return fieldName === 'answer' && AMBIGUOUS_SIGN_PATTERN.test(remainder)
    ? { kind: 'field', fieldName, value: value.replace(/^[–—-]/, ''), hasAmbiguousSign: true }
    : { kind: 'field', fieldName, value };
}

/** An emoji or bullet is ignored before a question number, a heading or a label, and is kept before other text. */
function classifyLine(text) {
  const classification = classifyText(text.replace(DECORATION_PATTERN, '').replace(LEADING_EMPHASIS_PATTERN, '$2'));
  return classification.kind === 'blank' ? classifyText(text) : classification;
}

/** Returns `[{ lineNumber, text, kind, ... }]`. `kind` is 'blank', 'keyHeading', 'number', 'section', 'field' or 'text'. */
export function readLines(paperText) {
  const rawTexts = paperText.split(LINE_BREAK_PATTERN, MAX_LINE_COUNT + 1);
  if (rawTexts.length > MAX_LINE_COUNT) {
    throw new ImportError('text-above-limit', `paperText has more than ${MAX_LINE_COUNT} lines`);
  }
  return rawTexts
    .map(normalizeLine)
    .map((text, lineIndex) => ({ lineNumber: lineIndex + 1, text, ...classifyLine(text) }));
}
