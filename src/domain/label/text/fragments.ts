import type { AmountQuestionReason } from '../../../types/label.type';
import { maskBrackets } from './brackets';
import type { LabelLine } from './lines';
import { BASIS } from './measures';
import { DAILY_VALUE, PERCENTAGE, QUANTITY } from './quantities';

/** A part of a line: a name, its amount and %DV cells, or both. Prose has neither. */
export interface Fragment extends LabelLine {
  nameText: string;
  cellText: string;
  /** True when the amount may be misread, so that it is accepted only when confirmed. */
  needsConfirmation?: boolean;
  /** Why the amount may not be per serving, which no confirmation settles. */
  unknownBasisReason?: AmountQuestionReason;
}

/** A percentage that is a share of vitamin A and not a %DV: `50% as beta-carotene`. */
const CAROTENE_SHARE = '\\d{1,3}% (?:as|from) \\D{0,30}carotene$';
/** Cells with a misread or missing unit, which still end a row: `18 rng 100%`. */
const UNREADABLE_CELLS = `(?<=\\s)\\d[\\d.,]{0,8}[a-z. ]{1,9}[ \\t]${DAILY_VALUE}(?![ \\t](?:\\d|as\\b))|(?<=\\s)\\d[\\d.,]{0,8}[ \\t]${PERCENTAGE}$`;
/** What may follow an amount: another amount, a %DV with or without its sign, or a masked bracket. */
const FURTHER_CELL = `${QUANTITY}|(?!${CAROTENE_SHARE})${DAILY_VALUE}|_|${BASIS}|\\d{1,2}(?= \\d{3} *%)|(?:\\d[\\d,]{0,6}|[+t-]{1,2}|n/a)(?=\\t|$)`;
/** The cells of one row in a masked line. `from 2,000 mg` is the weight of a source, not a cell. */
const CELLS = new RegExp(
  `(?<!\\b(?:from|as) )${QUANTITY}(?:[ \\t.,;/-]{0,4}(?:${FURTHER_CELL}))*|${UNREADABLE_CELLS}`,
  'gi',
);
/** Text that names the source of the preceding row. */
const SOURCE_PHRASE = /^[ \t,]*(?:\d{1,3}% )?(?:as|from)\b/i;
/** Any %DV cell. */
const EVERY_DAILY_VALUE = new RegExp(DAILY_VALUE, 'gi');
/** A character other than white space and punctuation. */
const CONTENT_CHARACTER = /[^\s!-/:-@[-`{-~]/;

export function hasContent(text: string): boolean {
  return CONTENT_CHARACTER.test(text.replace(EVERY_DAILY_VALUE, ''));
}

export function hasDailyValueCell({ cellText }: Fragment): boolean {
  return cellText.search(EVERY_DAILY_VALUE) >= 0;
}

export function createUnparsedFragment(line: LabelLine): Fragment {
  return { ...line, nameText: '', cellText: '' };
}

export function isNameOnly({ nameText, cellText }: Fragment): boolean {
  return nameText !== '' && cellText === '';
}

export function isCellsOnly({ nameText, cellText }: Fragment): boolean {
  return nameText === '' && cellText !== '';
}

/** Cuts `line` after each run of cells. */
export function splitAfterCells(line: LabelLine): Fragment[] {
  const fragments: Fragment[] = [];
  const addFragment = (nameText: string, cellText: string): void => {
    fragments.push({
      text: nameText + cellText,
      indentWidth: line.indentWidth,
      startsParagraph: line.startsParagraph && fragments.length === 0,
      nameText: hasContent(nameText) ? nameText : '',
      cellText,
    });
  };

  let offset = 0;
  for (const { 0: cells, index } of maskBrackets(line.text).matchAll(CELLS)) {
    const endIndex = index + cells.length;
    addFragment(
      line.text.slice(offset, index),
      line.text.slice(index, endIndex),
    );
    offset = endIndex;
  }

  const remainder = line.text.slice(offset);
  const lastFragment = fragments.at(-1);
  if (lastFragment && SOURCE_PHRASE.test(remainder)) {
    lastFragment.text += remainder;
    lastFragment.cellText += ` (${remainder.trim()})`;
  } else if (hasContent(remainder)) {
    addFragment(remainder, '');
  }
  return fragments;
}
