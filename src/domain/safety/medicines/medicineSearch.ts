import { sortBy, uniqBy } from 'es-toolkit/array';
import Fuse from 'fuse.js';
import type {
  KnownMedicine,
  Medicine,
  MedicineName,
} from '../../../types/medicine.type';
import { splitWords } from '../../common/searchWords';
import { getMedicineCoverage, KNOWN_MEDICINES } from './knownMedicines';
import { findMedicineByName } from './medicineList';

/** The generic name, or one alias, of a medicine. */
export interface MedicineTerm extends MedicineName {
  /** Each word preceded by a space: ` insulin aspart`. */
  spacedText: string;
}

/** Units, salts and release forms, which a pharmacy label adds to a name. */
const DETAIL_WORDS = new Set(
  [
    'mg mcg ug g ml iu units tablet tablets tab tabs capsule capsules oral baby',
    'sodium potassium calcium magnesium hcl hydrochloride succinate tartrate',
    'besylate maleate hyclate oxalate bisulfate fumarate mesylate carbonate',
    'er xr xl sr dr cr ec extra strength and with',
  ].flatMap(line => line.split(' ')),
);
/** Sold both as a medicine and as a supplement. */
const SUPPLEMENT_NAMES = ['senna'];
/** The share of a query's characters that may be wrong. */
const FUZZY_THRESHOLD = 0.25;
const MIN_FUZZY_QUERY_LENGTH = 5;
const MAX_FUZZY_MATCH_COUNT = 5;

function toSpacedText(words: readonly string[]): string {
  return ` ${words.join(' ')}`;
}

function removeDetails(words: readonly string[]): string[] {
  return words.filter(word => !DETAIL_WORDS.has(word) && !/^\d/.test(word));
}

function toMedicineNames(terms: readonly MedicineTerm[]): MedicineName[] {
  return uniqBy(terms, term => term.name).map(({ name, alias }) => ({
    name,
    alias,
  }));
}

/** The search index. Its caller keeps it for as long as the user types. */
export function listMedicineTerms(
  medicines: readonly KnownMedicine[] = KNOWN_MEDICINES,
): MedicineTerm[] {
  return medicines.flatMap(({ name, aliases }) =>
    [null, ...aliases].map(alias => ({
      name,
      alias,
      spacedText: toSpacedText(splitWords(alias ?? name)),
    })),
  );
}

function listPrefixMatches(
  terms: readonly MedicineTerm[],
  words: readonly string[],
): MedicineTerm[] {
  if (words.length === 0) {
    return [];
  }
  const queryText = toSpacedText(words);
  const matches = terms.filter(({ spacedText }) =>
    words.every(word => spacedText.includes(` ${word}`)),
  );
  return sortBy(matches, [
    ({ spacedText }) => Number(spacedText !== queryText),
    ({ spacedText }) => Number(!spacedText.startsWith(queryText)),
    ({ name }) => Number(name.includes('+')),
    ({ alias }) => Number(alias !== null),
  ]);
}

/**
 * Orders matches from exact to partial, then single medicines before
 * combinations. A strength or salt in `query` is ignored when no name has it.
 */
export function searchMedicines(
  terms: readonly MedicineTerm[],
  query: string,
): MedicineName[] {
  const words = splitWords(query);
  const matches = listPrefixMatches(terms, words);
  return toMedicineNames(
    matches.length > 0
      ? matches
      : listPrefixMatches(terms, removeDetails(words)),
  );
}

/** Medicines that begin like a misspelling of the first word of `query`. Too slow for every keystroke. */
export function searchMedicinesFuzzy(
  terms: readonly MedicineTerm[],
  query: string,
): MedicineName[] {
  const [word = ''] = removeDetails(splitWords(query));
  if (word.length < MIN_FUZZY_QUERY_LENGTH) {
    return [];
  }
  const fuse = new Fuse(terms, {
    keys: ['spacedText'],
    threshold: FUZZY_THRESHOLD,
    location: 1,
    distance: 20,
  });
  const results = fuse.search(word, { limit: MAX_FUZZY_MATCH_COUNT });
  return toMedicineNames(results.map(({ item }) => item));
}

/** The medicines of which `text`, apart from a strength or salt, is the whole name. */
export function listNamedMedicines(
  terms: readonly MedicineTerm[],
  text: string,
): MedicineName[] {
  const words = splitWords(text);
  const texts = [words, removeDetails(words)].map(toSpacedText);
  return toMedicineNames(
    terms.filter(({ spacedText }) => texts.includes(spacedText)),
  );
}

/** True when a supplement's name is that of a medicine which is neither a supplement nor among `medicines`. */
export function isUnlistedMedicineName(
  supplementName: string,
  medicines: readonly Medicine[],
): boolean {
  // Indexing only the few candidates keeps this fast enough to run while the user types.
  const [firstWord] = removeDetails(splitWords(supplementName));
  if (firstWord === undefined) {
    return false;
  }
  const candidates = KNOWN_MEDICINES.filter(({ name, aliases }) =>
    `${name} ${aliases.join()}`.toLowerCase().includes(firstWord),
  );
  const matches = listNamedMedicines(
    listMedicineTerms(candidates),
    supplementName,
  ).filter(
    medicine =>
      getMedicineCoverage(medicine) === 'checked' &&
      !SUPPLEMENT_NAMES.includes(medicine.name),
  );
  return (
    matches.length > 0 &&
    matches.every(match => !findMedicineByName(medicines, match))
  );
}
