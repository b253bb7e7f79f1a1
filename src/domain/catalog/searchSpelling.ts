import { once } from 'es-toolkit/function';
import Fuse from 'fuse.js';
import { LABEL_DETAIL_WORDS } from '../common/searchWords';
import { getSearchIndex } from './searchIndex';

/** The share of a word's characters that may be wrong. */
const FUZZY_THRESHOLD = 0.25;
const MAX_FUZZY_LENGTH_DIFFERENCE = 2;

/** The distinct words of all names and aliases. */
interface Vocabulary {
  words: Set<string>;
  fuse: Fuse<string>;
}

function createVocabulary(): Vocabulary {
  const words = new Set(
    getSearchIndex().flatMap(entry => entry.spacedText.trim().split(' ')),
  );
  const fuse = new Fuse([...words], {
    threshold: FUZZY_THRESHOLD,
    includeScore: true,
  });
  return { words, fuse };
}

const getVocabulary = once(createVocabulary);

function isKnownPrefix(word: string): boolean {
  return (
    LABEL_DETAIL_WORDS.some(detailWord => detailWord.startsWith(word)) ||
    getSearchIndex().some(entry => entry.spacedText.includes(` ${word}`))
  );
}

function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) +
      word.charAt(index + 1) +
      word.charAt(index) +
      word.slice(index + 2),
  );
}

/** The closest catalog word, or `word` itself when it is known or none is close. */
export function correctSpelling(word: string): string {
  if (/\d/.test(word) || isKnownPrefix(word)) {
    return word;
  }
  const { words, fuse } = getVocabulary();
  // fuse.js counts a transposition as two errors, too many for "iorn".
  const transposition = listTranspositions(word).find(candidate =>
    words.has(candidate),
  );
  if (transposition) {
    return transposition;
  }
  // fuse.js matches substrings, so "zink" is as close to "zingiber" as to "zinc".
  const getLengthDifference = (candidate: string): number =>
    Math.abs(candidate.length - word.length);
  const [closest] = fuse
    .search(word)
    .filter(
      ({ item }) => getLengthDifference(item) <= MAX_FUZZY_LENGTH_DIFFERENCE,
    )
    .sort(
      (left, right) =>
        (left.score ?? 0) - (right.score ?? 0) ||
        getLengthDifference(left.item) - getLengthDifference(right.item),
    );
  return closest?.item ?? word;
}
