import { groupBy, uniq } from 'es-toolkit/array';
import substanceTable from '../../../data/substances.json';
import type { OtherIngredient } from '../../../types/supplement.type';
import { splitSearchWords } from '../../common/searchWords';

interface Substance {
  /** The id of a nutrient, for a substance that is also summed. */
  id: string;
  /** As written within a sentence. */
  name: string;
  /** Common and botanical names, in the form of `splitSearchWords`. */
  phrases: string[];
  /** The broader substances of which this is one: psyllium is a fiber. */
  impliedIds?: string[];
  /** The substance of which this is a chemical form or species. */
  formOf?: string;
}

interface Phrase {
  words: string[];
  /** Empty for the name of something else, such as "magnesium stearate". */
  substanceIds: string[];
}

interface Label {
  nutrients: readonly { nutrientId: string }[];
  otherIngredients: readonly { name: string }[];
}

const SUBSTANCES: Substance[] = substanceTable.substances;

const SUBSTANCES_BY_ID = new Map(
  SUBSTANCES.map(substance => [substance.id, substance]),
);

const PHRASES: Phrase[] = [
  ...SUBSTANCES.flatMap(({ id, phrases, impliedIds = [] }) =>
    phrases.map(phrase => ({
      words: phrase.split(' '),
      substanceIds: [id, ...impliedIds],
    })),
  ),
  ...substanceTable.unrelatedPhrases.map(phrase => ({
    words: phrase.split(' '),
    substanceIds: [],
  })),
];

const PHRASES_BY_FIRST_WORD = new Map(
  Object.entries(groupBy(PHRASES, ({ words }) => words[0] ?? '')),
);

/** "Without iron", "free from soy". */
const NEGATING_PREFIX =
  /\b(no|non|no added|without|w o|free of|free from)( vitamin)?$/;
/** "Melatonin-free", "ginger flavor", but not "tryptophan, free form". */
const NEGATING_SUFFIX =
  /^(free(?! from| of| form)|flavou?r(s|ed|ing)?|(for )?colou?r)\b/;

/** Extends a negation to the next item: "without iron or vitamin K". */
const LIST_CONJUNCTION = /^(or|nor|and) /;

function listLongestPhrases(words: readonly string[], index: number): Phrase[] {
  const phrases = (PHRASES_BY_FIRST_WORD.get(words[index] ?? '') ?? []).filter(
    phrase =>
      phrase.words.every((word, offset) => word === words[index + offset]),
  );
  const maxWordCount = Math.max(...phrases.map(phrase => phrase.words.length));
  return phrases.filter(phrase => phrase.words.length === maxWordCount);
}

/** The longest phrase consumes its words, so "Siberian ginseng" is not ginseng. */
function listMentionedSubstanceIds(name: string): string[] {
  const words = splitSearchWords(name.replaceAll('&', ' and '));
  const substanceIds: string[] = [];
  let negatedItemIndex: number | undefined;
  let index = 0;
  while (index < words.length) {
    const phrases = listLongestPhrases(words, index);
    const endIndex = index + (phrases[0]?.words.length ?? 1);
    if (phrases.length > 0) {
      const suffix = words.slice(endIndex).join(' ');
      const followsNegation =
        index === negatedItemIndex ||
        NEGATING_PREFIX.test(words.slice(0, index).join(' '));
      if (followsNegation && LIST_CONJUNCTION.test(suffix)) {
        negatedItemIndex = endIndex + 1;
      }
      if (!followsNegation && !NEGATING_SUFFIX.test(suffix)) {
        substanceIds.push(...phrases.flatMap(phrase => phrase.substanceIds));
      }
    }
    index = endIndex;
  }
  return substanceIds;
}

/** What a product contains, by its nutrients, its ingredients and blend members, and its name. */
export function listSubstanceIds(name: string, label: Label): string[] {
  const names = [name, ...label.otherIngredients.map(row => row.name)];
  const nutrientIds = label.nutrients.flatMap(({ nutrientId }) => [
    nutrientId,
    ...(SUBSTANCES_BY_ID.get(nutrientId)?.impliedIds ?? []),
  ]);
  return uniq([...nutrientIds, ...names.flatMap(listMentionedSubstanceIds)]);
}

/** The first of `ingredients` that names the substance. */
export function findIngredient(
  ingredients: readonly OtherIngredient[],
  substanceId: string,
): OtherIngredient | undefined {
  return ingredients.find(({ name }) =>
    listMentionedSubstanceIds(name).includes(substanceId),
  );
}

/** True when `substanceIds` name another form of the same substance, and not `formId` itself. */
export function hasOnlyOtherForms(
  substanceIds: readonly string[],
  formId: string,
): boolean {
  const parentId = SUBSTANCES_BY_ID.get(formId)?.formOf;
  return (
    !substanceIds.includes(formId) &&
    substanceIds.some(id => SUBSTANCES_BY_ID.get(id)?.formOf === parentId)
  );
}

/** The name within a sentence: "vitamin K", "St. John’s wort". */
export function getSubstanceName(substanceId: string): string {
  const substance = SUBSTANCES_BY_ID.get(substanceId);
  if (!substance) {
    throw new Error(`Unknown substanceId "${substanceId}"`);
  }
  return substance.name;
}

/** False when nothing on a label was recognized. "Sleep" in a name tells only its purpose. */
export function hasKnownIngredient(substanceIds: readonly string[]): boolean {
  return substanceIds.some(substanceId => substanceId !== 'sleep-aid');
}
