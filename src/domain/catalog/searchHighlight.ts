import { uniq } from 'es-toolkit/array';
import { splitSearchWords } from '../common/searchWords';

/**
 * Literal `searchWords` for highlight-words-core, with the apostrophes and
 * separators that the search ignores. A single character appears only joined
 * to its neighbors, so that "vitamin a" does not highlight every "a". So does
 * "iu", which is part of "calcium".
 */
export function getHighlightWords(query: string): string[] {
  const words = splitSearchWords(query);
  const standaloneWords = words.filter(
    word => (word.length > 1 && word !== 'iu') || words.length === 1,
  );
  const possessives = standaloneWords.map(word => word.replace(/\Bs$/, "'s"));
  const hyphenatedCodes = standaloneWords.map(word =>
    word.replace(/^([bdk])(?=\d)/, '$1-'),
  );
  const wordPairs = words
    .slice(1)
    .flatMap((word, index) =>
      [' ', '-', ''].map(separator => [words[index], word].join(separator)),
    );
  return uniq([
    ...standaloneWords,
    ...possessives,
    ...hyphenatedCodes,
    ...wordPairs,
  ]);
}
