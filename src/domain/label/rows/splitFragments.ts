import { hasUnclosedBracket, maskBrackets } from '../text/brackets';
import {
  createUnparsedFragment,
  hasContent,
  hasDailyValueCell,
  isCellsOnly,
  isNameOnly,
  splitAfterCells,
  type Fragment,
} from '../text/fragments';
import type { LabelLine } from '../text/lines';
import { createWordPattern, WORDING } from '../text/wording';
import { hasKnownName } from './rows';

interface LineSplit {
  fragments: Fragment[];
  /** The name at the end of the line, whose amount may start the next line. */
  pendingName: Fragment | null;
}

/** The caption of a section that is not part of the table. */
export const PROSE_CAPTION = new RegExp(
  `${createWordPattern(WORDING.proseCaptions)}|\\b(?:directions|warnings?|caution)(?::|$)`,
  'i',
);
/** Text that introduces an amount before its name: `providing 180 mg EPA`. */
const AMOUNT_INTRODUCTION =
  /\b(?:provid|yield|contain|includ|supply|deliver)(?:ing|e?s)[: ]{0,2}$/i;

/** Ends a name whose amount follows it: `EPA: 400 mg`. */
const TRAILING_COLON = /: ?$/;

/** True when the amount may be inside a bracket that the label never closes. */
function isPossibleSubAmount(fragment: Fragment): boolean {
  return !hasDailyValueCell(fragment) && hasUnclosedBracket(fragment.nameText);
}

/** Gives each amount the name that follows it: `180 mg EPA, 120 mg DHA`. */
function assignFollowingNames(fragments: readonly Fragment[]): Fragment[] {
  return fragments.flatMap((fragment, index) => {
    const nameText = fragments[index + 1]?.nameText ?? '';
    return fragment.cellText
      ? [{ ...fragment, nameText, text: fragment.cellText + nameText }]
      : [];
  });
}

/** Null unless an amount of the line comes before its name. */
function splitAmountFirst(
  fragments: readonly Fragment[],
  followsName: boolean,
): Fragment[] | null {
  const startIndex = fragments
    .slice(0, -1)
    .findIndex(
      fragment =>
        !hasDailyValueCell(fragment) &&
        (isCellsOnly(fragment)
          ? !followsName
          : AMOUNT_INTRODUCTION.test(fragment.nameText)),
    );
  const introduction = fragments[startIndex];
  if (!introduction) {
    return null;
  }
  const hasSubject = hasContent(
    introduction.nameText.replace(AMOUNT_INTRODUCTION, ''),
  );
  return [
    ...fragments.slice(0, startIndex),
    ...(hasSubject ? [createUnparsedFragment(introduction)] : []),
    ...assignFollowingNames(fragments.slice(startIndex)),
  ];
}

/**
 * For a line that ends with `lastName`: true when each amount could belong to the
 * name before or after it, as in `Stay below 400 mg caffeine, 40 mg zinc`.
 */
function isOrderAmbiguous(
  fragments: readonly Fragment[],
  previousName: Fragment | null,
  lastName: Fragment,
): boolean {
  const [first] = fragments;
  const hasColons =
    fragments.length > 2 &&
    fragments
      .slice(0, -1)
      .every(({ nameText }) => TRAILING_COLON.test(nameText));
  if (
    !first ||
    first === lastName ||
    hasColons ||
    fragments.some(hasDailyValueCell)
  ) {
    return false;
  }
  return previousName && isCellsOnly(first)
    ? !hasKnownName(previousName)
    : !hasKnownName(first) && hasKnownName(lastName);
}

function splitTableLine(
  line: LabelLine,
  previousName: Fragment | null,
): LineSplit {
  const fragments = splitAfterCells(line).map((fragment, index, { length }) =>
    index < length - 1 && isPossibleSubAmount(fragment)
      ? createUnparsedFragment(fragment)
      : fragment,
  );
  const amountFirstFragments = splitAmountFirst(
    fragments,
    previousName !== null,
  );
  if (amountFirstFragments) {
    return { fragments: amountFirstFragments, pendingName: null };
  }
  const lastFragment = fragments.at(-1);
  if (!lastFragment || !isNameOnly(lastFragment)) {
    return { fragments, pendingName: null };
  }
  return {
    fragments: isOrderAmbiguous(fragments, previousName, lastFragment)
      ? [createUnparsedFragment(line)]
      : fragments,
    pendingName: lastFragment,
  };
}

/** Splits each line into its rows, since a whole panel may be on one line. */
export function splitFragments(lines: readonly LabelLine[]): Fragment[] {
  const fragments: Fragment[] = [];
  let previousName: Fragment | null = null;
  for (const line of lines) {
    const proseIndex = maskBrackets(line.text).search(PROSE_CAPTION);
    const tableText =
      proseIndex < 0 ? line.text : line.text.slice(0, proseIndex);
    const split = splitTableLine({ ...line, text: tableText }, previousName);
    fragments.push(...split.fragments);
    previousName = split.pendingName;
    if (proseIndex >= 0) {
      fragments.push(
        createUnparsedFragment({ ...line, text: line.text.slice(proseIndex) }),
      );
    }
  }
  return fragments;
}
