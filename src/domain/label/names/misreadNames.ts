import { orderBy, uniqBy } from 'es-toolkit/array';
import { NUTRIENTS } from '../../nutrients/nutrients';
import { listTermKeys, splitLabelWords, toKey } from './nutrientTerms';
import { isLookalikeIngredient } from './similarNames';

interface PanelName {
  nutrientId: string;
  name: string;
  key: string;
}

/** The aliases that a panel prints as the name of a row, and not only as its source. */
const ROW_ALIAS = /^(?:Vitamin|Folic)/;

const PANEL_NAMES: PanelName[] = NUTRIENTS.filter(
  ({ category }) => category !== 'other',
).flatMap(({ id, name: mainName, aliases }) =>
  [mainName, ...aliases.filter(alias => ROW_ALIAS.test(alias))].map(name => ({
    nutrientId: id,
    name,
    key: toKey(name),
  })),
);

/** Lower-case characters that recognition confuses in either letter case. */
const LOOKALIKE_GROUPS = ['iljtf1', 'aeoc', 'nmhru', 'vyw', 'b8', 'd0', 'z2'];
const LOOKALIKES_BY_CHARACTER = new Map(
  LOOKALIKE_GROUPS.flatMap(group =>
    Array.from(group, (character): [string, string] => [character, group]),
  ),
);
const LOOKALIKE_WEIGHT = 0.5;

/** Recognition seldom adds characters. A longer text is a compound or another ingredient. */
const MAX_ADDED_CHARACTER_COUNT = 1;
const MIN_NAME_SIMILARITY = 0.6;
const MIN_SOURCE_SIMILARITY = 0.78;
/** A name that is this close to the most similar one is as likely. */
const SIMILARITY_MARGIN = 0.07;
/** Recognition drops and confuses characters, whereas a brand such as `Chromax` has others of its own. */
const MIN_MATCHED_SHARE = 0.82;

/** The length of the longest common subsequence, in which lookalikes count in part. */
function countMatches(left: string, right: string): number {
  const counts = new Array<number>(right.length).fill(0);
  let count = 0;
  for (const character of left) {
    const lookalikes = LOOKALIKES_BY_CHARACTER.get(character) ?? character;
    let diagonal = 0;
    count = 0;
    for (let index = 0; index < right.length; index += 1) {
      const other = right.charAt(index);
      const above = counts[index] ?? 0;
      const weight = character === other ? 1 : LOOKALIKE_WEIGHT;
      count = Math.max(
        count,
        above,
        lookalikes.includes(other) ? diagonal + weight : 0,
      );
      counts[index] = count;
      diagonal = above;
    }
  }
  return count;
}

/** From 0 to 1. */
function getSimilarity(left: string, right: string): number {
  return (2 * countMatches(left, right)) / (left.length + right.length);
}

/**
 * The vitamins and minerals that a photo's `text` may be a misreading of, most similar
 * first. Other ingredients resemble them as much, so each needs further evidence.
 */
export function listResemblingNames(text: string): PanelName[] {
  const textKey = toKey(text);
  if (isLookalikeIngredient(textKey)) {
    return [];
  }
  const candidates = orderBy(
    PANEL_NAMES.filter(
      ({ key }) => textKey.length <= key.length + MAX_ADDED_CHARACTER_COUNT,
    )
      .map(name => ({
        name,
        similarity: getSimilarity(textKey, name.key),
      }))
      .filter(({ similarity }) => similarity >= MIN_NAME_SIMILARITY),
    ['similarity'],
    ['desc'],
  );
  const minSimilarity = (candidates[0]?.similarity ?? 0) - SIMILARITY_MARGIN;
  return uniqBy(
    candidates
      .filter(({ similarity }) => similarity >= minSimilarity)
      .map(({ name }) => name),
    ({ nutrientId }) => nutrientId,
  );
}

/** Names such as `Vitamin E` do not count, because each resembles all others. */
function mentionsNutrient(
  words: readonly string[],
  nutrientId: string,
): boolean {
  return listTermKeys(nutrientId)
    .filter(key => !key.startsWith('vit'))
    .some(key =>
      words.some(word => getSimilarity(word, key) >= MIN_SOURCE_SIMILARITY),
    );
}

/**
 * The only name that `nameText` is a misreading of and whose nutrient `sourceText`
 * names again: Copper for `Cappr` and `as cupric oxide`. Otherwise null.
 */
export function findNameBySource(
  nameText: string,
  sourceText: string,
): string | null {
  const nameKey = toKey(nameText);
  const [match, ...others] = listResemblingNames(nameText).filter(
    ({ nutrientId, key }) =>
      countMatches(nameKey, key) >= MIN_MATCHED_SHARE * nameKey.length &&
      mentionsNutrient(splitLabelWords(sourceText), nutrientId),
  );
  return match && others.length === 0 ? match.name : null;
}
