import cautionRows from '../../data/lifeStageCautions.json';
import type { LifeStageCaution } from '../../types/catalog.type';
import type { LifeStage } from '../../types/profile.type';
import { splitWords } from '../common/searchWords';
import { getNutrient } from '../nutrients/nutrients';

interface CautionRule {
  /** The substance. It matches a product or ingredient with exactly this name. */
  name: string;
  catalogIds: string[];
  /** Whole words that match anywhere in a name, in the form of `splitWords`. */
  phrases: string[];
  /** Names of other substances that contain a phrase, such as "siberian ginseng". */
  excludedPhrases: string[];
  /** The text per life stage. Null when the source gives no caution. */
  pregnant: string | null;
  lactating: string | null;
  source: string;
}

interface Product {
  catalogId: string | null;
  name: string;
  otherIngredients: readonly { name: string }[];
  /** Needed to find melatonin in a blend, because it is a summed nutrient. */
  nutrients?: readonly { nutrientId: string }[];
}

const CAUTION_RULES: CautionRule[] = cautionRows;

/** A mention that is not an active ingredient: "melatonin-free", "ginger flavor". */
const INACTIVE_MENTION_PATTERN =
  /\b\w+ (free(?! from| of)|flavou?r(s|ed|ing)?|(for )?colou?r)\b/g;

/** Puts a space on both sides of each word, so that `includes` matches whole words. */
function normalizeName(name: string): string {
  return ` ${splitWords(name).join(' ')} `;
}

function containsPhrase(normalizedName: string, rule: CautionRule): boolean {
  const remainingText = rule.excludedPhrases.reduce(
    (text, phrase) => text.replaceAll(phrase, ''),
    normalizedName,
  );
  return rule.phrases.some(phrase => remainingText.includes(` ${phrase} `));
}

/** One caution per substance of `product`. An empty list does not mean that it is safe. */
export function listLifeStageCautions(
  product: Product,
  lifeStage: LifeStage,
): LifeStageCaution[] {
  if (lifeStage === 'none') {
    return [];
  }
  const { catalogId, otherIngredients, nutrients = [] } = product;
  const normalizedNames = [
    product.name,
    ...otherIngredients.map(({ name }) => name),
    ...nutrients.map(({ nutrientId }) => getNutrient(nutrientId).name),
  ].map(name => normalizeName(name).replace(INACTIVE_MENTION_PATTERN, ''));

  return CAUTION_RULES.filter(
    rule =>
      rule.catalogIds.some(id => id === catalogId) ||
      normalizedNames.includes(normalizeName(rule.name)) ||
      normalizedNames.some(name => containsPhrase(name, rule)),
  ).flatMap(rule => {
    const text = rule[lifeStage];
    return text === null ? [] : { text, source: rule.source };
  });
}
