import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  concernsMedicine,
  groupFindings,
} from '../../domain/safety/findings/findingQueries';
import {
  getMedicineCoverage,
  type MedicineCoverage,
} from '../../domain/safety/medicines/knownMedicines';
import {
  formatMedicineName,
  formatMedicineTimes,
} from '../../helpers/safety/medicine.helper';
import {
  formatCount,
  insertNonBreakingSpaces,
  joinDetails,
} from '../../helpers/text.helper';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { useIsCompactLayout } from '../../hooks/appearance/useFontScale';
import { selectSafetyFindings } from '../../store/selectors/safetySelectors';
import type { SafetyFinding } from '../../types/finding.type';
import type { Medicine } from '../../types/medicine.type';
import { Badge, type BadgeProps } from '../Display/Badge';
import { ListRow } from '../Display/ListRow';
import { Row } from '../Layout/Flex';
import { getOpenFindingsBadge } from '../Safety/findingStyles';
import { MedicineIcon } from './MedicineIcon';

function getMedicineBadge(
  coverage: MedicineCoverage,
  findings: readonly SafetyFinding[],
): BadgeProps | null {
  if (coverage !== 'checked') {
    return { label: 'Not checked', tone: 'underTarget' };
  }
  const { note, reviewed } = groupFindings(findings);
  const noteBadge: BadgeProps | null =
    note.length > 0
      ? { label: formatCount(note.length, 'note'), tone: 'info' }
      : null;
  const reviewedBadge: BadgeProps | null =
    reviewed.length > 0 ? { label: 'Reviewed', tone: 'action' } : null;
  return getOpenFindingsBadge(findings) ?? reviewedBadge ?? noteBadge;
}

export function MedicineRow({
  medicine,
}: {
  medicine: Medicine;
}): ReactElement {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const isCompact = useIsCompactLayout();
  const findings = useAppSelector(selectSafetyFindings).filter(finding =>
    concernsMedicine(finding, medicine),
  );
  const coverage = getMedicineCoverage(medicine);
  const badgeProps = getMedicineBadge(coverage, findings);
  const badge = badgeProps && <Badge {...badgeProps} />;
  return (
    <ListRow
      leading={<MedicineIcon medicine={medicine} />}
      title={formatMedicineName(medicine)}
      subtitle={insertNonBreakingSpaces(
        joinDetails([
          coverage === 'unknown' && 'Not in our list',
          medicine.alias,
          formatMedicineTimes(medicine, locale),
        ]),
      )}
      trailing={badge && !isCompact ? badge : undefined}
      onPress={() => navigation.navigate('Medicine', medicine)}
    >
      {isCompact && badge && <Row style={styles.badge}>{badge}</Row>}
    </ListRow>
  );
}

const styles = StyleSheet.create({ badge: { marginTop: 4 } });
