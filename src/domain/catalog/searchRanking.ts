import type { CatalogMatch } from '../../types/catalog.type';
import {
  getSearchIndex,
  type IndexEntry,
  type SearchTerm,
} from './searchIndex';

/** A lower rank sorts first. */
const RANKS = { exact: 0, prefix: 1, wordPrefix: 2, substring: 3, none: 4 };

/** Shorter query words match only at the start of a word. */
const MIN_SUBSTRING_LENGTH = 4;

interface RankedMatch {
  match: CatalogMatch;
  rank: number;
  isRankedByAlias: boolean;
}

function containsWord(spacedText: string, word: string): boolean {
  return spacedText.includes(
    word.length < MIN_SUBSTRING_LENGTH ? ` ${word}` : word,
  );
}

function getTermRank(term: SearchTerm, words: readonly string[]): number {
  const compactQuery = words.join('');
  if (term.compactText.startsWith(compactQuery)) {
    return term.compactText === compactQuery ? RANKS.exact : RANKS.prefix;
  }
  if (words.every(word => term.spacedText.includes(` ${word}`))) {
    return RANKS.wordPrefix;
  }
  return words.every(word => containsWord(term.spacedText, word))
    ? RANKS.substring
    : RANKS.none;
}

/**
 * Ranks `entry` by its best term. Words spread over several terms, as in
 * "K2 MK-7", match with `RANKS.none`.
 */
function matchEntry(
  entry: IndexEntry,
  words: readonly string[],
): RankedMatch | null {
  const termRanks = entry.terms.map(term => getTermRank(term, words));
  const rank = Math.min(...termRanks);
  if (
    rank === RANKS.none &&
    !words.every(word => containsWord(entry.spacedText, word))
  ) {
    return null;
  }
  const [nameRank] = termRanks;
  const bestAlias = entry.terms[termRanks.indexOf(rank)]?.alias ?? null;
  return {
    match: {
      item: entry.item,
      matchedAlias: nameRank === RANKS.none ? bestAlias : null,
    },
    rank,
    isRankedByAlias: bestAlias !== null,
  };
}

/**
 * One pattern per vitamin that `words` name, so that `b1` does not match
 * "B12" and `vitamin d` does not match "Daily vitamin".
 */
function listVitaminPatterns(words: readonly string[]): RegExp[] {
  return words.flatMap((word, index) => {
    if (/^[bdk]\d+$/.test(word)) {
      return new RegExp(` ${word}\\b`);
    }
    return word.length === 1 && words[index - 1] === 'vitamin'
      ? new RegExp(` vitamin ${word}\\d*\\b`)
      : [];
  });
}

/** The items that contain all of `words`, best match first. */
export function findMatches(words: readonly string[]): CatalogMatch[] {
  const [firstWord] = words;
  if (firstWord === undefined) {
    return [];
  }
  const vitaminPatterns = listVitaminPatterns(words);
  const rankedMatches = getSearchIndex()
    .filter(
      entry =>
        entry.compactText.includes(firstWord) &&
        vitaminPatterns.every(pattern => pattern.test(entry.spacedText)),
    )
    .flatMap(entry => matchEntry(entry, words) ?? []);
  const singleTermMatches = rankedMatches.filter(
    ({ rank }) => rank !== RANKS.none,
  );
  return (singleTermMatches.length > 0 ? singleTermMatches : rankedMatches)
    .sort(
      (left, right) =>
        left.rank - right.rank ||
        Number(left.isRankedByAlias) - Number(right.isRankedByAlias),
    )
    .map(({ match }) => match);
}
