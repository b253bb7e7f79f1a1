import isDeepEqual from 'fast-deep-equal';
import { parseRecognizedPhotos } from '../domain/label/labelParser';
import type { RecognizedPhoto } from '../types/camera.type';
import type { ParsedLabel } from '../types/label.type';

/** Fewer rows than this say little about the quality of a photo. */
const SIGNIFICANT_ROW_COUNT = 3;

export function parsePhotos(photos: readonly RecognizedPhoto[]): ParsedLabel {
  return parseRecognizedPhotos(photos.map(({ lines }) => lines));
}

function countRows({ nutrients, otherIngredients }: ParsedLabel): number {
  return nutrients.length + otherIngredients.length;
}

/** True when `label` has a row or a question to check. */
export function hasLabelContent(label: ParsedLabel): boolean {
  return countRows(label) + label.questions.length > 0;
}

/** True when `photo` gives a label with content that `earlierPhotos` alone do not give. */
export function addsLabelContent(
  photo: RecognizedPhoto,
  earlierPhotos: readonly RecognizedPhoto[],
): boolean {
  const label = parsePhotos([...earlierPhotos, photo]);
  const earlierLabel = {
    ...parsePhotos(earlierPhotos),
    unparsedLines: label.unparsedLines,
  };
  return hasLabelContent(label) && !isDeepEqual(label, earlierLabel);
}

/** True when questions outnumber the rows, or when a few rows were read without their serving. */
export function hasLowCoverage(label: ParsedLabel): boolean {
  if (label.questions.some(({ kind }) => kind !== 'amount')) {
    return false;
  }
  const rowCount = countRows(label);
  const questionCount = label.questions.length;
  return (
    (questionCount >= SIGNIFICANT_ROW_COUNT && questionCount > rowCount) ||
    (rowCount < SIGNIFICANT_ROW_COUNT && label.servingSize === null)
  );
}
