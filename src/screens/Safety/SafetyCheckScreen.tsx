import type { ReactElement } from 'react';
import { CardList } from '../../components/Display/Card';
import { IconTile } from '../../components/Display/IconTile';
import { ListRow } from '../../components/Display/ListRow';
import { Section } from '../../components/Display/Section';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { StackHeader } from '../../components/Layout/StackHeader';
import { PlannerLink } from '../../components/Planner/PlannerLink';
import { CoverageNote } from '../../components/Safety/CoverageNote';
import { FindingList } from '../../components/Safety/FindingList';
import { SafetySettings } from '../../components/Safety/SafetySettings';
import { SafetySummary } from '../../components/Safety/SafetySummary';
import { UncheckedItems } from '../../components/Safety/UncheckedItems';
import { FINDING_GROUP_TITLES } from '../../constants/interactionText';
import {
  groupFindings,
  isOpenFinding,
  isTimingConflict,
} from '../../domain/safety/findings/findingQueries';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { selectSafetyFindings } from '../../store/selectors/safetySelectors';

const GROUP_NAMES = ['askSoon', 'review', 'note', 'reviewed'] as const;
const COLLAPSED_NOTE_COUNT = 2;

export function SafetyCheckScreen(): ReactElement {
  const findings = useAppSelector(selectSafetyFindings);
  const groups = groupFindings(findings);
  return (
    <ScrollScreen header={<StackHeader title="Safety check" />}>
      <SafetySummary groups={groups} />
      {!findings.some(isOpenFinding) && (
        <CardList>
          <ListRow
            leading={<IconTile icon="text-box-search-outline" />}
            title="Nothing to review right now"
            subtitle="Limits, medicines, pregnancy, timing and lab tests are checked again with every change."
          />
        </CardList>
      )}
      {GROUP_NAMES.filter(name => groups[name].length > 0).map(name => (
        <Section key={name} title={FINDING_GROUP_TITLES[name]}>
          <FindingList
            findings={groups[name]}
            collapsedCount={name === 'note' ? COLLAPSED_NOTE_COUNT : undefined}
          />
          {name === 'review' && groups.review.some(isTimingConflict) && (
            <PlannerLink />
          )}
        </Section>
      ))}
      <UncheckedItems />
      <SafetySettings />
      <CoverageNote />
    </ScrollScreen>
  );
}
