import { once } from 'es-toolkit/function';
import Fuse from 'fuse.js';
import { LABEL_DETAIL_WORDS } from '../common/searchWords';
import {
  findClosestWords,
  getMaxEditDistance,
  listTranspositions,
} from '../common/spelling';
import { getSearchIndex } from './searchIndex';

/** The share of a word's characters that may be wrong. */
const FUZZY_THRESHOLD = 0.34;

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

/** The closest catalog word, or `word` itself when it is known or none is close. */
export function correctSpelling(word: string): string {
  if (getMaxEditDistance(word) === 0 || isKnownPrefix(word)) {
    return word;
  }
  const { words, fuse } = getVocabulary();
  // fuse.js counts a transposition as two errors, and also matches substrings of longer words.
  const [closestWord = word] = findClosestWords(word, [
    ...listTranspositions(word).filter(candidate => words.has(candidate)),
    ...fuse
      .search(word)
      .map(({ item }) => item)
      .filter(candidate => getMaxEditDistance(candidate) > 0),
  ]);
  return closestWord;
}
