import { sortBy } from 'es-toolkit/array';
import { median, sumBy } from 'es-toolkit/math';
import type { RecognizedLine, RecognizedWord } from '../../../types/label.type';

/** Text in the panel's own frame, in which rows are horizontal. */
export interface TextBox {
  text: string;
  left: number;
  right: number;
  centerY: number;
  /** The height of the line's text. */
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** The direction of one line of text, at its center. */
interface SlopeSample extends Point {
  slope: number;
  weight: number;
}

interface AngledLine {
  line: RecognizedLine;
  angle: number;
}

const MAX_WORD_HEIGHT_DEVIATION = 0.25;
/** A share of the median line height. Lower text is a rule that was read as letters. */
const MIN_RELATIVE_HEIGHT = 0.3;
/** Text that is steeper than this against the panel is on another part of the label. */
const MAX_ANGLE_DIFFERENCE = Math.PI / 6;
/** In text heights. The direction of a shorter line depends on its ascenders and descenders. */
const MIN_SAMPLE_LENGTH = 5;
/** A larger difference from the panel's slope is a recognition error, not curvature. */
const MAX_SAMPLE_SLOPE = 0.15;
/** In text heights. Samples that spread less than this say little about a trend. */
const TREND_DAMPING_LENGTH = 3;

function getCenter({
  box: [left = 0, top = 0, right = 0, bottom = 0],
}: RecognizedWord): Point {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

function getLineHeight({
  corners: [x1 = 0, y1 = 0, , , , , x4 = 0, y4 = 0],
}: RecognizedLine): number {
  return Math.hypot(x4 - x1, y4 - y1);
}

function getWordHeight({
  box: [, top = 0, , bottom = 0],
}: RecognizedWord): number {
  return bottom - top;
}

/**
 * Null when the line does not show its angle. Tesseract's corners are an upright
 * rectangle, so the angle comes from its words, unless a box also encloses a rule.
 */
function getLineAngle({
  corners: [x1 = 0, y1 = 0, x2 = 0, y2 = 0],
  words,
}: RecognizedLine): number | null {
  if (y1 !== y2 || x2 < x1) {
    return Math.atan2(y2 - y1, x2 - x1);
  }
  const medianHeight = median(words.map(getWordHeight));
  const [first, ...otherWords] = words.filter(
    word =>
      Math.abs(getWordHeight(word) / medianHeight - 1) <=
      MAX_WORD_HEIGHT_DEVIATION,
  );
  const last = otherWords.at(-1);
  if (!first || !last) {
    return null;
  }
  const [start, end] = [getCenter(first), getCenter(last)];
  return Math.atan2(end.y - start.y, end.x - start.x);
}

function getAngleDifference(left: number, right: number): number {
  return Math.atan2(Math.sin(left - right), Math.cos(left - right));
}

/** The median angle, weighted by length, of the lines that run in the direction of most amounts. */
function getPanelAngle(lines: readonly AngledLine[]): number {
  const panelLines = lines.filter(({ line }) =>
    /\d ?[m%]|serving|facts/i.test(line.text),
  );
  const angles = (panelLines.length > 0 ? panelLines : lines).map(
    ({ angle }) => angle,
  );
  const direction = Math.atan2(
    sumBy(angles, Math.sin),
    sumBy(angles, Math.cos),
  );
  const differences = sortBy(
    lines
      .map(({ line, angle }) => ({
        angle: getAngleDifference(angle, direction),
        weight: line.text.length ** 2,
      }))
      .filter(({ angle }) => Math.abs(angle) < Math.PI / 4),
    ['angle'],
  );
  let remainingWeight = sumBy(differences, ({ weight }) => weight) / 2;
  for (const { angle, weight } of differences) {
    remainingWeight -= weight;
    if (remainingWeight <= 0) {
      return direction + angle;
    }
  }
  return direction;
}

/** A line without words counts as one word. */
function listWords({
  text,
  corners,
  words,
}: RecognizedLine): readonly RecognizedWord[] {
  if (words.length > 0) {
    return words;
  }
  const xs = corners.filter((_value, index) => index % 2 === 0);
  const ys = corners.filter((_value, index) => index % 2 === 1);
  return [
    {
      text,
      box: [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)],
    },
  ];
}

function rotateWords(line: RecognizedLine, angle: number): TextBox[] {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const isSideways = Math.abs(sin) > Math.abs(cos);
  const boxes = listWords(line).map(word => {
    const [left = 0, top = 0, right = 0, bottom = 0] = word.box;
    const [width, height] = isSideways
      ? [bottom - top, right - left]
      : [right - left, bottom - top];
    const { x, y } = getCenter(word);
    const centerX = x * cos + y * sin;
    return {
      text: word.text,
      left: centerX - width / 2,
      right: centerX + width / 2,
      centerY: y * cos - x * sin,
      height,
    };
  });
  const height = Math.min(
    getLineHeight(line),
    median(boxes.map(box => box.height)),
  );
  return boxes.map(box => ({ ...box, height }));
}

function createSlopeSample(
  words: readonly TextBox[],
  lineAngle: number | null,
  panelAngle: number,
): SlopeSample[] {
  const [first, last] = [words[0], words.at(-1)];
  if (!first || !last || lineAngle === null) {
    return [];
  }
  const length = (last.right - first.left) / first.height;
  const slope = Math.tan(lineAngle - panelAngle);
  return length >= MIN_SAMPLE_LENGTH && Math.abs(slope) <= MAX_SAMPLE_SLOPE
    ? [
        {
          x: (first.left + last.right) / 2,
          y: (first.centerY + last.centerY) / 2,
          slope,
          weight: sumBy(words, ({ text }) => text.length) ** 2,
        },
      ]
    : [];
}

/** Weighted least squares: how the slope changes along `axis`, and where it is the panel's. */
function fitTrend(
  samples: readonly SlopeSample[],
  axis: keyof Point,
  textHeight: number,
): { origin: number; rate: number } {
  const totalWeight = sumBy(samples, ({ weight }) => weight) || 1;
  const getMean = (getValue: (sample: SlopeSample) => number): number =>
    sumBy(samples, sample => sample.weight * getValue(sample)) / totalWeight;
  const origin = getMean(sample => sample[axis]);
  const variance = getMean(sample => (sample[axis] - origin) ** 2);
  const covariance = getMean(sample => (sample[axis] - origin) * sample.slope);
  return {
    origin,
    rate: covariance / (variance + (TREND_DAMPING_LENGTH * textHeight) ** 2),
  };
}

/**
 * The words of each line, with the photo's tilt removed. A slope that changes from
 * left to right is the bottle's curve, and one that changes downward is perspective.
 */
export function straightenLines(lines: readonly RecognizedLine[]): TextBox[][] {
  const minHeight = MIN_RELATIVE_HEIGHT * median(lines.map(getLineHeight));
  const textLines = lines
    .filter(line => getLineHeight(line) > minHeight)
    .map(line => ({ line, angle: getLineAngle(line) }));
  const panelAngle = getPanelAngle(
    textLines.filter((item): item is AngledLine => item.angle !== null),
  );
  const rotatedLines = textLines
    .filter(
      ({ angle }) =>
        Math.abs(getAngleDifference(angle ?? panelAngle, panelAngle)) <
        MAX_ANGLE_DIFFERENCE,
    )
    .map(({ line, angle }) => ({ angle, words: rotateWords(line, panelAngle) }))
    .filter(({ words }) => words.every(({ height }) => height > 0));
  const textHeight = median(
    rotatedLines.map(({ words }) => words[0]?.height ?? 0),
  );
  const samples = rotatedLines.flatMap(({ angle, words }) =>
    createSlopeSample(words, angle, panelAngle),
  );
  const curve = fitTrend(samples, 'x', textHeight);
  const perspective = fitTrend(samples, 'y', textHeight);
  return rotatedLines.map(({ words }) =>
    words.map(word => {
      const offsetX = (word.left + word.right) / 2 - curve.origin;
      const meanSlope =
        (curve.rate * offsetX) / 2 +
        perspective.rate * (word.centerY - perspective.origin);
      return { ...word, centerY: word.centerY - meanSlope * offsetX };
    }),
  );
}
