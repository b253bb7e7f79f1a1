import { parseRecognizedLines } from '../src/domain/label/labelParser';

const CHARACTER_WIDTH = 10;
const TEXT_HEIGHT = 20;
const ROW_HEIGHT = 28;

/** One recognized line for each run of words in the monospaced `rows`, with each point moved by `transform`. */
export function createLines(rows, transform = (x, y) => [x, y]) {
  const getCorners = (columnIndex, length, rowIndex) => {
    const [left, top] = [columnIndex * CHARACTER_WIDTH, rowIndex * ROW_HEIGHT];
    const [right, bottom] = [
      left + length * CHARACTER_WIDTH,
      top + TEXT_HEIGHT,
    ];
    return [
      transform(left, top),
      transform(right, top),
      transform(right, bottom),
      transform(left, bottom),
    ];
  };
  const getBox = corners =>
    [Math.min, Math.max].flatMap(select =>
      [0, 1].map(axis => select(...corners.map(point => point[axis]))),
    );
  return rows.flatMap((row, rowIndex) =>
    Array.from(row.matchAll(/\S+(?: \S+)*/g), ({ 0: text, index }) => ({
      text,
      corners: getCorners(index, text.length, rowIndex).flat(),
      words: Array.from(text.matchAll(/\S+/g), word => ({
        text: word[0],
        box: getBox(getCorners(index + word.index, word[0].length, rowIndex)),
      })),
    })),
  );
}

export function parseRows(...rows) {
  return parseRecognizedLines(createLines(rows));
}

export function formatNutrients({ nutrients }) {
  return nutrients.map(
    ({ nutrientId, amount, unit }) => `${nutrientId} ${amount} ${unit}`,
  );
}

/** The amounts that the first question offers, in order. */
export function formatFirstAnswers({ questions: [question] }) {
  return formatNutrients({
    nutrients: question.answers.flatMap(({ nutrient }) => nutrient ?? []),
  });
}
