import { isCellsOnly, isNameOnly, type Fragment } from './fragments';
import { identifyNutrient, isMacronutrientName } from './nutrientNames';
import { parseName } from './rows';

/** Consecutive names without amounts, and the amounts without names that follow them. */
interface Block {
  names: Fragment[];
  cells: Fragment[];
}

function isKnownName({ nameText }: Fragment): boolean {
  const { baseName } = parseName(nameText);
  return isMacronutrientName(baseName) || identifyNutrient(baseName) !== null;
}

function attachCells(name: Fragment, cells: readonly Fragment[]): Fragment {
  const cellText = cells.map(fragment => fragment.cellText).join('\t');
  return { ...name, cellText, text: `${name.text} ${cellText}` };
}

/** Returns the fragments unpaired when the counts of names and amounts differ. */
function pairBlock({ names, cells }: Block): Fragment[] {
  if (names.length === 0 || cells.length === 0) {
    return [...names, ...cells];
  }
  // Lines before the first known name are titles or the members of a blend.
  const knownIndex = names.findIndex(isKnownName);
  const startIndex = knownIndex < 0 ? names.length - 1 : knownIndex;
  const rowNames = names.slice(startIndex);
  if (rowNames.length > 1 && rowNames.length !== cells.length) {
    return [...names, ...cells];
  }
  return [
    ...names.slice(0, startIndex),
    ...rowNames.map((name, index) =>
      attachCells(
        name,
        rowNames.length === 1 ? cells : cells.slice(index, index + 1),
      ),
    ),
  ];
}

/** Joins names with amounts on later lines: the next line, or a column copied as a block. */
export function pairFragments(fragments: readonly Fragment[]): Fragment[] {
  const paired: Fragment[] = [];
  let block: Block = { names: [], cells: [] };
  for (const fragment of fragments) {
    if (isCellsOnly(fragment)) {
      block.cells.push(fragment);
      continue;
    }
    if (block.cells.length > 0 || !isNameOnly(fragment)) {
      paired.push(...pairBlock(block));
      block = { names: [], cells: [] };
    }
    (isNameOnly(fragment) ? block.names : paired).push(fragment);
  }
  return [...paired, ...pairBlock(block)];
}
