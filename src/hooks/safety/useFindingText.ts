import { describeFinding } from '../../helpers/safety/finding.helper';
import { selectToday } from '../../store/selectors/baseSelectors';
import type { FindingText, SafetyFinding } from '../../types/finding.type';
import { useAppSelector } from '../app/useAppStore';
import { useLocale } from '../app/useLocale';

export function useFindingText(finding: SafetyFinding): FindingText {
  return describeFinding(finding, useAppSelector(selectToday), useLocale());
}
