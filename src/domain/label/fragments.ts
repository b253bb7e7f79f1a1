import { hasUnclosedBracket, maskBrackets } from './brackets';
import type { LabelLine } from './lines';
import { identifyNutrient } from './nutrientNames';
import { DAILY_VALUE, QUANTITY } from './quantities';

/** A part of a line: a name, its amount and %DV cells, or both. Prose has neither. */
export interface Fragment extends LabelLine {
  nameText: string;
  cellText: string;
}

/** A percentage that is a share of vitamin A and not a %DV: `50% as beta-carotene`. */
const CAROTENE_SHARE = '\\d{1,3}% (?:as|from) \\D{0,30}carotene$';
/** Cells with an unknown or misread unit, which still end a row: `18 rng 100%`. */
const UNREADABLE_CELLS = `(?<=\\s)\\d[\\d.,]{0,8}[a-z. ]{1,9}[ \\t]${DAILY_VALUE}(?![ \\t](?:\\d|as\\b))`;
/** What may follow an amount: another amount, a %DV with or without its sign, or a masked bracket. */
const FURTHER_CELL = `${QUANTITY}|(?!${CAROTENE_SHARE})${DAILY_VALUE}|_|per (?:serving|tablet|capsule|softgel)\\b|(?:\\d[\\d,]{0,6}|[+t-]{1,2}|n/a)(?=\\t|$)`;
/** The cells of one row in a masked line. `from 2,000 mg` is the weight of a source, not a cell. */
const CELLS = new RegExp(
  `(?<!\\b(?:from|as) )${QUANTITY}(?:[ \\t.,;/-]{0,3}(?:${FURTHER_CELL}))*|${UNREADABLE_CELLS}`,
  'gi',
);
/** The caption of a section that is not part of the table. */
const PROSE_CAPTION =
  /\b(?:(?:other|inactive) ingredients?\b|(?:suggested|recommended) (?:use|usage)\b|(?:directions|warnings?|caution)(?::|$))/i;
/** Text that introduces an amount before its name: `providing 180 mg EPA`. */
const AMOUNT_INTRODUCTION =
  /\b(?:provid|yield|contain|includ|supply|deliver)(?:ing|e?s)[: ]{0,2}$/i;
/** Text that names the source of the preceding row. */
const SOURCE_PHRASE = /^[ \t,]*(?:\d{1,3}% )?(?:as|from)\b/i;
/** Any %DV cell. */
const EVERY_DAILY_VALUE = new RegExp(DAILY_VALUE, 'gi');
/** A character other than white space and punctuation. */
const CONTENT_CHARACTER = /[^\s!-/:-@[-`{-~]/;

function hasContent(text: string): boolean {
  return CONTENT_CHARACTER.test(text.replace(EVERY_DAILY_VALUE, ''));
}

function hasDailyValueCell({ cellText }: Fragment): boolean {
  return cellText.search(EVERY_DAILY_VALUE) >= 0;
}

export function createProse(line: LabelLine): Fragment {
  return { ...line, nameText: '', cellText: '' };
}

export function isNameOnly({ nameText, cellText }: Fragment): boolean {
  return nameText !== '' && cellText === '';
}

export function isCellsOnly({ nameText, cellText }: Fragment): boolean {
  return nameText === '' && cellText !== '';
}

/** Cuts `line` after each run of cells. */
function splitAfterCells(line: LabelLine): Fragment[] {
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

/** True when the amount may be inside a bracket that the label never closes. */
function isPossibleSubAmount(fragment: Fragment): boolean {
  return !hasDailyValueCell(fragment) && hasUnclosedBracket(fragment.nameText);
}

/** Gives each amount the name that follows it: `180 mg EPA, 120 mg DHA`. */
function assignFollowingNames(fragments: readonly Fragment[]): Fragment[] {
  return fragments.flatMap((fragment, index) => {
    const nameText = fragments[index + 1]?.nameText ?? '';
    return fragment.cellText
      ? [{ ...fragment, nameText, text: fragment.cellText + nameText }]
      : [];
  });
}

/** `followsName` is true when the previous line ends with a name that has no amount yet. */
function splitTableLine(line: LabelLine, followsName: boolean): Fragment[] {
  const fragments = splitAfterCells(line).map((fragment, index, { length }) =>
    index < length - 1 && isPossibleSubAmount(fragment)
      ? createProse(fragment)
      : fragment,
  );
  const amountFirstIndex = fragments
    .slice(0, -1)
    .findIndex(
      fragment =>
        !hasDailyValueCell(fragment) &&
        (isCellsOnly(fragment) || AMOUNT_INTRODUCTION.test(fragment.nameText)),
    );
  const amountFirstFragment = fragments[amountFirstIndex];
  if (amountFirstFragment) {
    const introduction = amountFirstFragment.nameText;
    // An amount between two names could belong to either.
    return followsName && introduction === ''
      ? [createProse(line)]
      : [
          ...fragments.slice(0, amountFirstIndex),
          ...(hasContent(introduction.replace(AMOUNT_INTRODUCTION, ''))
            ? [createProse(amountFirstFragment)]
            : []),
          ...assignFollowingNames(fragments.slice(amountFirstIndex)),
        ];
  }
  return endsWithAmountAndNutrient(fragments) ? [createProse(line)] : fragments;
}

/** True for a sentence such as `Limit intake to 400 mg caffeine, 40 mg zinc`. */
function endsWithAmountAndNutrient(fragments: readonly Fragment[]): boolean {
  const [amountFragment, lastFragment] = fragments.slice(-2);
  return (
    amountFragment !== undefined &&
    lastFragment !== undefined &&
    !hasDailyValueCell(amountFragment) &&
    isNameOnly(lastFragment) &&
    identifyNutrient(lastFragment.nameText) !== null
  );
}

/** Splits each line into its rows, since a whole panel may be on one line. */
export function splitFragments(lines: readonly LabelLine[]): Fragment[] {
  const fragments: Fragment[] = [];
  for (const line of lines) {
    const previous = fragments.at(-1);
    const followsName = previous !== undefined && isNameOnly(previous);
    const proseIndex = maskBrackets(line.text).search(PROSE_CAPTION);
    const tableText =
      proseIndex < 0 ? line.text : line.text.slice(0, proseIndex);
    fragments.push(
      ...splitTableLine({ ...line, text: tableText }, followsName),
    );
    if (proseIndex >= 0) {
      fragments.push(
        createProse({ ...line, text: line.text.slice(proseIndex) }),
      );
    }
  }
  return fragments;
}
