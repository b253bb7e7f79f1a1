import type { Segment } from './segments';

/** Wording that only a panel printed as a paragraph has: `Amount Per Serving: Iron`, or `(50% DV),`. */
const LINEAR_WORDING = /amount per [\w ]{3,20}: \w|% ?DV\W{0,3}\)[,;]/i;
/** In text heights. */
const MAX_MARGIN_OFFSET = 2;
const MAX_LINE_DISTANCE = 1.9;
/** A share of the paragraph's width. A shorter line ends the paragraph, or its end was not recognized. */
const MIN_FULL_LINE_WIDTH = 0.7;

function isNextLine(
  paragraph: Segment,
  lastLine: Segment,
  line: Segment,
): boolean {
  return (
    Math.abs(line.left - lastLine.left) < MAX_MARGIN_OFFSET * line.height &&
    line.startY - lastLine.startY < MAX_LINE_DISTANCE * line.height &&
    lastLine.right - lastLine.left >
      MIN_FULL_LINE_WIDTH * (paragraph.right - paragraph.left)
  );
}

function appendLine(paragraph: Segment, line: Segment): Segment {
  const text = `${paragraph.text} ${line.text}`;
  return {
    ...paragraph,
    text,
    right: Math.max(paragraph.right, line.right),
    nameText: text,
    cellText: '',
    hasDoubtfulDigits: paragraph.hasDoubtfulDigits || line.hasDoubtfulDigits,
  };
}

/** Joins the lines of a panel that is printed as a paragraph, in which a row can break at any word. */
export function joinLinearPanel(segments: readonly Segment[]): Segment[] {
  const startIndex = segments.findIndex(({ text }) =>
    LINEAR_WORDING.test(text),
  );
  let paragraph = segments[startIndex];
  if (!paragraph) {
    return [...segments];
  }
  let lastLine = paragraph;
  const remainingSegments: Segment[] = [];
  for (const segment of segments.slice(startIndex + 1)) {
    if (isNextLine(paragraph, lastLine, segment)) {
      paragraph = appendLine(paragraph, segment);
      lastLine = segment;
    } else {
      remainingSegments.push(segment);
    }
  }
  return [...segments.slice(0, startIndex), paragraph, ...remainingSegments];
}
