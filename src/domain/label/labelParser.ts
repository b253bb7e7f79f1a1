import type { ParsedLabel, RecognizedLine } from '../../types/label.type';
import { combineLabels } from './combineLabels';
import { classifyRows } from './rows/classifyRows';
import { createRow } from './rows/rows';
import { findPanelStartIndex, removeBoilerplate } from './text/boilerplate';
import { hasContent } from './text/fragments';
import { splitLines } from './text/lines';
import { collapseWhitespace, normalizeText } from './text/normalizeText';
import { pairFragments } from './text/pairFragments';
import { extractServing } from './text/serving';
import { splitFragments } from './text/splitFragments';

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
    confirmedNutrientIds: [],
    questions: [],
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

/** Reads the text recognition output of one photo. */
export function parseRecognizedLines(
  lines: readonly RecognizedLine[],
): ParsedLabel {
  return parseLabelText(lines.map(({ text }) => text).join('\n'));
}

/** Reads several photos of one panel, such as the two sides of a panel that wraps around a bottle. */
export function parseRecognizedPhotos(
  photos: readonly (readonly RecognizedLine[])[],
): ParsedLabel {
  return photos
    .map(parseRecognizedLines)
    .reduce(combineLabels, parseLabelText(''));
}
