import { sumBy } from 'es-toolkit/math';
import type { ParsedLabel, RecognizedLine } from '../../types/label.type';
import { combineLabels } from './combineLabels';
import { createEmptyLabel, readPanel } from './panel';
import { joinWrappedRows } from './photo/joinPhotos';
import { createPhotoPanel } from './photo/photoPanel';
import { listPhotoRows } from './photo/photoRows';
import { pairFragments } from './rows/pairFragments';
import { splitFragments } from './rows/splitFragments';
import { removeBoilerplate } from './text/boilerplate';
import { splitLines } from './text/lines';
import { normalizeText } from './text/normalizeText';
import { extractServing } from './text/serving';

export const MAX_LABEL_TEXT_LENGTH = 20_000;

/** A whole label has up to about 300 lines. The bound limits the comparison of all pairs of lines. */
const MAX_LINE_COUNT = 1000;

function assertTextLength(length: number): void {
  if (length > MAX_LABEL_TEXT_LENGTH) {
    throw new RangeError(
      `Label text length ${length} exceeds the limit of ${MAX_LABEL_TEXT_LENGTH} characters`,
    );
  }
}

function assertPhotoSize(lines: readonly RecognizedLine[]): void {
  if (lines.length > MAX_LINE_COUNT) {
    throw new RangeError(
      `Recognized line count ${lines.length} exceeds the limit of ${MAX_LINE_COUNT}`,
    );
  }
  assertTextLength(sumBy(lines, ({ text }) => text.length));
}

/**
 * Reads and checks the text of a supplement label. Throws a RangeError when `text`
 * is longer than `MAX_LABEL_TEXT_LENGTH`.
 */
export function parseLabelText(text: string): ParsedLabel {
  assertTextLength(text.length);
  const { statements, unparsedLines, remainingText, panelStartIndex } =
    extractServing(normalizeText(text));
  const linesBeforePanel = removeBoilerplate(
    remainingText.slice(0, panelStartIndex),
  ).split('\n');
  const panelLines = splitLines(
    removeBoilerplate(remainingText.slice(panelStartIndex)),
  );
  return readPanel({
    source: 'text',
    statements,
    fragments: pairFragments(splitFragments(panelLines)),
    unparsedLines: [...linesBeforePanel, ...unparsedLines],
  });
}

/**
 * Reads several photos of one panel. Unlike `combineLabels` alone, it completes rows
 * whose name is in one photo and whose amount is in another. Throws a RangeError when
 * a photo exceeds `MAX_LINE_COUNT` or `MAX_LABEL_TEXT_LENGTH`.
 */
export function parseRecognizedPhotos(
  photos: readonly (readonly RecognizedLine[])[],
): ParsedLabel {
  photos.forEach(assertPhotoSize);
  const [first = createEmptyLabel(), ...others] = joinWrappedRows(
    photos.map(listPhotoRows),
  )
    .map(createPhotoPanel)
    .map(readPanel);
  return others.reduce(combineLabels, first);
}

/** Reads and checks the text recognition output of one photo. Throws as `parseRecognizedPhotos` does. */
export function parseRecognizedLines(
  lines: readonly RecognizedLine[],
): ParsedLabel {
  return parseRecognizedPhotos([lines]);
}
