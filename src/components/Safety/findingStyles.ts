import type { Tone } from '../../constants/colors';
import {
  isOpenFinding,
  isTimingConflict,
} from '../../domain/safety/findings/findingQueries';
import type { SafetyFinding } from '../../types/finding.type';
import type { BadgeProps } from '../Display/Badge';
import type { IconName } from '../Display/Icon';

interface FindingStyle {
  icon: IconName;
  tone: Tone;
}

const KIND_ICONS: Record<SafetyFinding['kind'], IconName> = {
  excess: 'alert-octagon-outline',
  missingLimit: 'help-circle-outline',
  lifeStage: 'human-pregnant',
  medicine: 'prescription',
  timing: 'arrow-expand-horizontal',
  lab: 'test-tube',
};

/** Red is kept for a limit and for what is urgent. */
export function getFindingTone({
  kind,
  level,
  acknowledgment,
}: SafetyFinding): Tone {
  if (acknowledgment) {
    return 'action';
  }
  if (level === 'note') {
    return 'info';
  }
  return level === 'askSoon' || kind === 'excess' ? 'danger' : 'warning';
}

function getFindingIcon(finding: SafetyFinding): IconName {
  if (finding.acknowledgment) {
    return finding.acknowledgment.reason === 'clinician'
      ? 'stethoscope'
      : 'check';
  }
  if (finding.kind === 'lifeStage' && finding.lifeStage === 'lactating') {
    return 'mother-nurse';
  }
  return KIND_ICONS[isTimingConflict(finding) ? 'timing' : finding.kind];
}

export function getFindingStyle(finding: SafetyFinding): FindingStyle {
  return { icon: getFindingIcon(finding), tone: getFindingTone(finding) };
}

/** The tone of the most serious of `openFindings`. */
export function getWarningTone(openFindings: readonly SafetyFinding[]): Tone {
  return openFindings.map(getFindingTone).includes('danger')
    ? 'danger'
    : 'warning';
}

/** "Ask soon" or "2 to review". Null when none of `findings` is open. */
export function getOpenFindingsBadge(
  findings: readonly SafetyFinding[],
): BadgeProps | null {
  const openFindings = findings.filter(isOpenFinding);
  if (openFindings.length === 0) {
    return null;
  }
  const isUrgent = openFindings.some(({ level }) => level === 'askSoon');
  return {
    label: isUrgent ? 'Ask soon' : `${openFindings.length} to review`,
    tone: getWarningTone(openFindings),
  };
}
