import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { TONES, type Tone } from '../../constants/colors';
import { describeUnnamedProducts } from '../../helpers/safety/finding.helper';
import { insertNonBreakingSpaces } from '../../helpers/text.helper';
import { useFindingText } from '../../hooks/safety/useFindingText';
import type { SafetyFinding } from '../../types/finding.type';
import { Caption } from '../Display/AppText';
import { Banner } from '../Feedback/Banner';
import { getWarningTone } from './findingStyles';

const MAX_LINE_COUNT = 3;

function FindingLine({
  finding,
  tone,
}: {
  finding: SafetyFinding;
  tone: Tone;
}): ReactElement {
  const { title, summary } = useFindingText(finding);
  const color = TONES[tone].foreground;
  return (
    <Caption color={color}>
      <Caption variant="captionStrong" color={color}>
        {title}
      </Caption>
      {finding.kind === 'excess' && `: ${insertNonBreakingSpaces(summary)}`}
    </Caption>
  );
}

function SingleFindingBanner({
  finding,
}: {
  finding: SafetyFinding;
}): ReactElement {
  const { title, summary } = useFindingText(finding);
  const productsText =
    finding.portions.length > 1 && describeUnnamedProducts(finding, title);
  return (
    <Banner
      tone={getWarningTone([finding])}
      title={title}
      message={compact([summary, productsText]).join('\n')}
    />
  );
}

/** The findings that an unsaved change would add. Renders nothing when there are none. */
export function AddedFindingsBanner({
  findings,
}: {
  findings: readonly SafetyFinding[];
}): ReactElement | null {
  const [firstFinding] = findings;
  if (findings.length <= 1) {
    return firstFinding ? <SingleFindingBanner finding={firstFinding} /> : null;
  }
  const tone = getWarningTone(findings);
  return (
    <Banner tone={tone} title={`${findings.length} things to review`}>
      {findings.slice(0, MAX_LINE_COUNT).map(finding => (
        <FindingLine key={finding.id} finding={finding} tone={tone} />
      ))}
      {findings.length > MAX_LINE_COUNT && (
        <Caption color={TONES[tone].foreground}>
          And {findings.length - MAX_LINE_COUNT} more, in your Safety check
        </Caption>
      )}
    </Banner>
  );
}
