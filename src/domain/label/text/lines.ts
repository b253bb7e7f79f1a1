import { AMOUNT_CELL, maskBrackets, replaceBrackets } from './brackets';
import { collapseWhitespace } from './normalizeText';
import { DAILY_VALUE, EQUIVALENT, PERCENTAGE, QUANTITY } from './quantities';
import { createWordPattern, WORDING } from './wording';

/** A line of the label, with the lines that it wrapped onto. */
export interface LabelLine {
  text: string;
  indentWidth: number;
  /** True after an empty line, a heading or a footnote. */
  startsParagraph: boolean;
}

/** A line break between a number and its unit, or a unit and its suffix. */
const BREAK_INSIDE_QUANTITY = new RegExp(
  `(\\d)\\n *(?=(?:mc?g|[\\u00b5u]?g|i\\.?u|[bm]illion)\\b)|(g|illion)\\n *(?=(?:${EQUIVALENT}|cfu)\\b)`,
  'gi',
);
/** Line breaks between an amount, or the folic acid note after it (group 1), and a %DV that starts no column. */
const BREAK_BEFORE_PERCENT = new RegExp(
  `(\\d *(?:[mcµμu]*g|iu)(?: [a-z]{2,3})?\\)?|acid\\))\\n{1,2}(?=${PERCENTAGE}(?! (?:as|from)\\b|\\n+${PERCENTAGE}))`,
  'gi',
);
/** Cells that end a line (group 1), before lines that only close its bracket. */
const CELLS_INSIDE_BRACKET = new RegExp(
  `([ \\t]${QUANTITY}(?: \\([^()\\n]{1,30}\\))?[ \\t]${DAILY_VALUE}{1,4})\\n(?:(?!${AMOUNT_CELL})[^()]|\\([^()]{1,40}\\)){1,120}\\)$`,
  'gim',
);
/** `Calories 10`, the only row without a unit. */
const CALORIES_ROW =
  /\b(calories(?: from (?:saturated )?fat)?)[\s:]{1,4}(<?\d{1,4})(?![\d.,]| *(?:kcal|m?c?g\b))(?: calories?\b(?! from))?/gi;
/** `Includes 2 g Added Sugars`, the only row with its amount inside the name. */
const ADDED_SUGARS_ROW =
  /\bincl(?:udes|\.)\s(<?[\d.]{1,5} *g)\s(added\ssugars?)/gi;
const EQUIVALENT_WORD = new RegExp(
  createWordPattern(WORDING.equivalentTo),
  'i',
);
/** The nutrient that a compound supplies (group 1): `equiv. magnesium 300 mg`. */
const EQUIVALENT_CLAUSE = new RegExp(
  `[\\s,]{1,4}(${EQUIVALENT_WORD.source} [a-z][^\\n()]{1,40}?${QUANTITY})`,
  'gi',
);
/** The end of a line that cannot be the end of a name. */
const INCOMPLETE_ENDING =
  /(?:[,&/]|[a-z]-|\b(?:and|as|from|with|of|vitamin|pantothenic|folic|ascorbic|lipoic|phosphatidyl|coenzyme|alpha|beta))$/i;
/** The start of a masked line that cannot be the start of a name. */
const CONTINUATION_START = /^(?:[_(&]|(?:\d{1,3}% )?(?:as|from|and)\b)/i;
/** A masked sub-row whose name is in brackets: `(as beta-carotene) 450 mcg`. */
const BRACKETED_SUB_ROW = new RegExp(`^_+[ \\t]${QUANTITY}`, 'i');
/** An amount that ends a masked line, with only a %DV or a bracket after it. */
const ROW_ENDING = new RegExp(`${QUANTITY}[^a-z]*$`, 'i');

/** Moves cells behind the wrapped bracket that encloses them. The first tests avoid compiling a large pattern for a photo's single rows. */
function moveEnclosedCells(text: string): string {
  return /[%*†‡a-z]\n/i.test(text) && /\n.*\)/.test(text)
    ? text.replace(
        CELLS_INSIDE_BRACKET,
        (match, cells: string) => match.slice(cells.length) + cells,
      )
    : text;
}

function bracketEquivalentClauses(text: string): string {
  return EQUIVALENT_WORD.test(text)
    ? text.replace(EQUIVALENT_CLAUSE, ' ($1)')
    : text;
}

/** Rewrites `text` so that each quantity and bracket pair is on one line, after its name. */
function unwrapText(text: string): string {
  const joinedText = text
    .replace(BREAK_INSIDE_QUANTITY, '$1$2 ')
    .replace(BREAK_BEFORE_PERCENT, '$1 ');
  const reorderedText = bracketEquivalentClauses(moveEnclosedCells(joinedText))
    .replace(CALORIES_ROW, '$1 $2 kcal')
    .replace(ADDED_SUGARS_ROW, '$2 $1');
  return replaceBrackets(
    reorderedText,
    content => `(${collapseWhitespace(content)})`,
  );
}

function isContinuation(previousText: string, text: string): boolean {
  const maskedText = maskBrackets(text);
  if (BRACKETED_SUB_ROW.test(maskedText)) {
    return !ROW_ENDING.test(maskBrackets(previousText));
  }
  return (
    INCOMPLETE_ENDING.test(previousText) || CONTINUATION_START.test(maskedText)
  );
}

/** Splits normalized `text` into non-empty lines and joins the wrapped ones. */
export function splitLines(text: string): LabelLine[] {
  const lines: LabelLine[] = [];
  let previousText = '';
  let startsParagraph = true;
  for (const rawLine of unwrapText(text).split('\n')) {
    const lineText = rawLine.trim();
    if (lineText === '') {
      startsParagraph = true;
      continue;
    }
    const lastLine = lines.at(-1);
    if (lastLine && isContinuation(previousText, lineText)) {
      lastLine.text += ` ${lineText}`;
    } else {
      const indentWidth = rawLine.length - rawLine.trimStart().length;
      lines.push({ text: lineText, indentWidth, startsParagraph });
    }
    previousText = lineText;
    startsParagraph = false;
  }
  return lines;
}
