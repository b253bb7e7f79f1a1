import { isCellsOnly, isNameOnly, type Fragment } from '../text/fragments';
import { hasKnownName } from './rows';

/**
 * Consecutive names without amounts, and the amounts without names that follow
 * them. Amounts that follow a complete row are further columns of that row.
 */
interface Block {
  names: Fragment[];
  cells: Fragment[];
}

function attachCells(fragment: Fragment, cells: readonly Fragment[]): Fragment {
  const addedText = cells.map(({ cellText }) => `\t${cellText}`).join('');
  return {
    ...fragment,
    cellText: fragment.cellText + addedText,
    text: fragment.text + addedText,
  };
}

function groupBlocks(fragments: readonly Fragment[]): Block[] {
  const blocks: Block[] = [];
  let followsName = false;
  for (const fragment of fragments) {
    const block = blocks.at(-1);
    if (block && isCellsOnly(fragment)) {
      block.cells.push(fragment);
    } else if (block && followsName && isNameOnly(fragment)) {
      block.names.push(fragment);
    } else {
      blocks.push({ names: [fragment], cells: [] });
    }
    followsName = isNameOnly(fragment);
  }
  return blocks;
}

/** Returns the fragments unpaired when the counts of names and amounts differ. */
function pairBlock({ names, cells }: Block): Fragment[] {
  if (cells.length === 0) {
    return names;
  }
  // Lines before the first known name are titles or the members of a blend.
  const knownIndex = names.findIndex(hasKnownName);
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
  return groupBlocks(fragments).flatMap(pairBlock);
}
