const MIN_CORRECTABLE_LENGTH = 4;
const MIN_TWO_ERROR_LENGTH = 6;
/** Two errors turn one short word into another: `codeine` into `iodine`. */
const MIN_TWO_ERROR_CANDIDATE_LENGTH = 8;

/** How many characters of `left` do not occur in `right`: a cheap lower bound of their edit distance. */
function countAbsentCharacters(left: string, right: string): number {
  return left.split('').filter(character => !right.includes(character)).length;
}

/** True when at most `maxDistance` insertions, deletions and substitutions turn `left` into `right`. */
export function isWithinEditDistance(
  left: string,
  right: string,
  maxDistance: number,
): boolean {
  if (
    Math.abs(left.length - right.length) > maxDistance ||
    countAbsentCharacters(left, right) > maxDistance
  ) {
    return false;
  }
  let previousRow: number[] = [];
  for (let leftLength = 1; leftLength <= left.length; leftLength += 1) {
    const row = [leftLength];
    for (let index = 0; index < right.length; index += 1) {
      const substitutionCost = left[leftLength - 1] === right[index] ? 0 : 1;
      row.push(
        Math.min(
          (previousRow[index] ?? index) + substitutionCost,
          (previousRow[index + 1] ?? index + 1) + 1,
          (row[index] ?? 0) + 1,
        ),
      );
    }
    if (Math.min(...row) > maxDistance) {
      return false;
    }
    previousRow = row;
  }
  return (previousRow[right.length] ?? right.length) <= maxDistance;
}

/** The number of errors that a typed `word` may hold. A word with a digit holds none. */
export function getMaxEditDistance(word: string): number {
  if (word.length < MIN_CORRECTABLE_LENGTH || /\d/.test(word)) {
    return 0;
  }
  return word.length < MIN_TWO_ERROR_LENGTH ? 1 : 2;
}

export function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) +
      word.charAt(index + 1) +
      word.charAt(index) +
      word.slice(index + 2),
  );
}

/** The `candidates` that `word` misspells with the fewest errors, in their order. A transposition is one error. */
export function findClosestWords(
  word: string,
  candidates: readonly string[],
): string[] {
  const maxDistance = getMaxEditDistance(word);
  if (maxDistance === 0) {
    return [];
  }
  const transpositions = listTranspositions(word);
  const closestWords = candidates.filter(
    candidate =>
      transpositions.includes(candidate) ||
      isWithinEditDistance(word, candidate, 1),
  );
  return closestWords.length > 0
    ? closestWords
    : candidates.filter(
        candidate =>
          candidate.length >= MIN_TWO_ERROR_CANDIDATE_LENGTH &&
          isWithinEditDistance(word, candidate, maxDistance),
      );
}
