import {
  DAILY_VALUE_TABLES,
  type DailyValueTable,
} from '../checks/dailyValues';
import type { Panel } from '../panel';
import { splitFragments } from '../rows/splitFragments';
import { removeBoilerplate } from '../text/boilerplate';
import { isNameOnly, type Fragment } from '../text/fragments';
import { splitLines } from '../text/lines';
import { extractServing } from '../text/serving';
import { createWordPattern, WORDING } from '../text/wording';
import type { PhotoRow } from './photoRows';

/** Never occurs in normalized text, and no statement spans it. */
const ROW_SEPARATOR = '\n|\n';

const BARE_NUMBER = /^\d[\d.,]*$/;
/** The title of a further panel, unlike its translation or `Supplement Facts (continued)`. */
const SEPARATE_TITLE = /^(?:supplement|nutrition) facts(?!\W*cont)/i;
const US_WORDING = /(?:supplement|nutrition) facts|daily value|\bDV\b/i;
const REFERENCE_INTAKE_WORDING = new RegExp(
  createWordPattern(WORDING.referenceIntakes),
  'i',
);

/** A label that uses the daily values of pregnancy or of children says so. */
function listExpectedTables(text: string): DailyValueTable[] {
  const isUsLabel =
    US_WORDING.test(text) && !REFERENCE_INTAKE_WORDING.test(text);
  const isExpectedByGroup = {
    adult: true,
    'pregnant-lactating': /pregnan|lactati|prenatal/i.test(text),
    'children-1-3': /child|\b(?:years|yrs)\b/i.test(text),
  };
  return DAILY_VALUE_TABLES.filter(
    ({ standard, group }) =>
      isExpectedByGroup[group] && !(isUsLabel && standard === 'eu-nrv'),
  );
}

/** Its column shows that `numberText` is an amount without a legible unit, and not a part of the name. */
function splitNumberCell(fragment: Fragment, numberText: string): Fragment {
  return isNameOnly(fragment) && fragment.nameText.endsWith(`\t${numberText}`)
    ? {
        ...fragment,
        nameText: fragment.nameText.slice(0, -numberText.length),
        cellText: numberText,
      }
    : fragment;
}

/** Each row is split alone, so that a name never takes the amount of another row. */
function splitRow(text: string, row: PhotoRow | undefined): Fragment[] {
  return splitFragments(splitLines(text.trim())).map(fragment => ({
    ...(row?.nameText && BARE_NUMBER.test(row.cellText)
      ? splitNumberCell(fragment, row.cellText)
      : fragment),
    indentWidth: row?.isIndented ? 1 : 0,
    startsParagraph: !row?.isIndented,
    needsConfirmation: row?.needsConfirmation,
  }));
}

export function createPhotoPanel(rows: readonly PhotoRow[]): Panel {
  const panelText = rows
    .map(({ nameText, cellText }) => `${nameText}\t${cellText}`.trim())
    .join(ROW_SEPARATOR);
  const { statements, unparsedLines, remainingText } =
    extractServing(panelText);
  const fragments = removeBoilerplate(remainingText)
    .split('|')
    .flatMap((text, index) => splitRow(text, rows[index]));
  // The photo does not show which of several products or servings is the user's.
  const hasSeveralPanels =
    rows.filter(({ nameText }) => SEPARATE_TITLE.test(nameText)).length > 1;
  return {
    source: 'photo',
    statements,
    fragments: hasSeveralPanels
      ? fragments.map(fragment => ({
          ...fragment,
          unknownBasisReason: 'multiplePanels',
        }))
      : fragments,
    unparsedLines,
    expectedTables: listExpectedTables(panelText),
  };
}
