import { partition } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { isOpenFinding } from '../../domain/safety/findings/findingQueries';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { selectSupplementFindings } from '../../store/selectors/safetySelectors';
import type { Supplement } from '../../types/supplement.type';
import { Section } from '../Display/Section';
import { FindingList } from '../Safety/FindingList';

const MIN_COLLAPSED_COUNT = 2;

/** The findings that concern one product. Those that warn come first, and are never collapsed. */
export function SafetySection({
  supplement,
}: {
  supplement: Supplement;
}): ReactElement | null {
  const findings = useAppSelector(state =>
    selectSupplementFindings(state, supplement.id),
  );
  const [openFindings, otherFindings] = partition(findings, isOpenFinding);
  return findings.length > 0 ? (
    <Section title="Safety check">
      <FindingList
        findings={[...openFindings, ...otherFindings]}
        supplementId={supplement.id}
        collapsedCount={Math.max(openFindings.length, MIN_COLLAPSED_COUNT)}
      />
    </Section>
  ) : null;
}
