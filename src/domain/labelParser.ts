import type { ParsedLabel } from '../types/label.type';
import { findPanelStartIndex, removeBoilerplate } from './label/boilerplate';
import { classifyRows } from './label/classifyRows';
import { hasContent } from './label/fragments';
import { splitLines } from './label/lines';
import { collapseWhitespace, normalizeText } from './label/normalizeText';
import { pairFragments } from './label/pairFragments';
import { createRow } from './label/rows';
import { extractServing } from './label/serving';
import { splitFragments } from './label/splitFragments';

export const MAX_LABEL_TEXT_LENGTH = 20_000;

/**
 * Reads the text of a US Supplement Facts panel. Unreadable or ambiguous text is
 * returned in `unparsedLines`. Throws a RangeError when `text` is longer than
 * `MAX_LABEL_TEXT_LENGTH`.
 */
export function parseLabelText(text: string): ParsedLabel {
  if (text.length > MAX_LABEL_TEXT_LENGTH) {
    throw new RangeError(
      `Label text length ${text.length} exceeds the limit of ${MAX_LABEL_TEXT_LENGTH} characters`,
    );
  }
  const {
    serving,
    unparsedLines: unparsedServingLines,
    remainingText,
  } = extractServing(normalizeText(text));
  const panelStartIndex = findPanelStartIndex(remainingText);
  const linesBeforePanel = removeBoilerplate(
    remainingText.slice(0, panelStartIndex),
  ).split('\n');
  const panelLines = splitLines(
    removeBoilerplate(remainingText.slice(panelStartIndex)),
  );
  const rows = pairFragments(splitFragments(panelLines)).map(createRow);
  const { nutrients, otherIngredients, unparsedLines } = classifyRows(rows);

  return {
    ...serving,
    nutrients,
    otherIngredients,
    unparsedLines: [
      ...linesBeforePanel,
      ...unparsedServingLines,
      ...unparsedLines,
    ]
      .map(collapseWhitespace)
      .filter(hasContent),
  };
}
