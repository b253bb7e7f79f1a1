import type { Panel } from '../panel';
import { splitFragments } from '../rows/splitFragments';
import { removeBoilerplate } from '../text/boilerplate';
import type { Fragment } from '../text/fragments';
import { splitLines } from '../text/lines';
import { extractServing } from '../text/serving';
import type { PhotoRow } from './photoRows';

/** Never occurs in normalized text, and no statement spans it. */
const ROW_SEPARATOR = '\n|\n';

/** Each row is split alone, so that a name never takes the amount of another row. */
function splitRow(text: string, row: PhotoRow | undefined): Fragment[] {
  return splitFragments(splitLines(removeBoilerplate(text))).map(fragment => ({
    ...fragment,
    indentWidth: row?.isIndented ? 1 : 0,
    startsParagraph: !row?.isIndented,
    needsConfirmation: row?.needsConfirmation,
  }));
}

export function createPhotoPanel(rows: readonly PhotoRow[]): Panel {
  const { statements, unparsedLines, remainingText } = extractServing(
    rows
      .map(({ nameText, cellText }) => `${nameText}\t${cellText}`.trim())
      .join(ROW_SEPARATOR),
  );
  const fragments = remainingText
    .split('|')
    .flatMap((text, index) => splitRow(text, rows[index]));
  return { source: 'photo', statements, fragments, unparsedLines };
}
