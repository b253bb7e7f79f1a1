import type { ReactElement } from 'react';
import { formatProductNames } from '../../helpers/safety/medicine.helper';
import type { SafetyFinding } from '../../types/finding.type';
import { Caption } from '../Display/AppText';
import { Banner } from '../Feedback/Banner';

function formatPair(finding: SafetyFinding): string {
  const productNames = formatProductNames(finding.portions);
  return finding.kind === 'medicine'
    ? `${productNames} and ${finding.medicine.name}`
    : productNames;
}

export function UnresolvedConflicts({
  findings,
}: {
  findings: readonly SafetyFinding[];
}): ReactElement {
  return (
    <Banner
      tone="warning"
      title="Still too close together"
      message="The day has no suitable time that keeps these apart. A pharmacist can tell you which matters most."
    >
      {findings.map(finding => (
        <Caption key={finding.id} variant="captionStrong" color="warning">
          {formatPair(finding)}
        </Caption>
      ))}
    </Banner>
  );
}
