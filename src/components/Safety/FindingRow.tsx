import type { ReactElement } from 'react';
import {
  describeAcknowledgment,
  describeUnnamedProducts,
} from '../../helpers/safety/finding.helper';
import { formatProductNames } from '../../helpers/safety/medicine.helper';
import { insertNonBreakingSpaces } from '../../helpers/text.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useFindingText } from '../../hooks/safety/useFindingText';
import { selectToday } from '../../store/selectors/baseSelectors';
import type { SafetyFinding } from '../../types/finding.type';
import { Caption } from '../Display/AppText';
import { IconTile } from '../Display/IconTile';
import { ListRow } from '../Display/ListRow';
import { getFindingStyle } from './findingStyles';

/** "With Multivitamin". Null when `finding` concerns no product but `supplementId`. */
function describeOtherProducts(
  { portions }: SafetyFinding,
  supplementId: string,
): string | null {
  const otherPortions = portions.filter(
    ({ supplement }) => supplement.id !== supplementId,
  );
  return otherPortions.length > 0
    ? `With ${formatProductNames(otherPortions)}`
    : null;
}

interface FindingRowProps {
  finding: SafetyFinding;
  supplementId?: string;
  onPress: () => void;
}

export function FindingRow({
  finding,
  supplementId,
  onPress,
}: FindingRowProps): ReactElement {
  const today = useAppSelector(selectToday);
  const { title, summary } = useFindingText(finding);
  const productsText =
    supplementId === undefined
      ? describeUnnamedProducts(finding, title)
      : describeOtherProducts(finding, supplementId);
  const { acknowledgment } = finding;
  return (
    <ListRow
      leading={<IconTile {...getFindingStyle(finding)} />}
      title={title}
      subtitle={insertNonBreakingSpaces(
        acknowledgment
          ? describeAcknowledgment(acknowledgment, today)
          : summary,
      )}
      onPress={onPress}
    >
      {productsText !== null && <Caption>{productsText}</Caption>}
    </ListRow>
  );
}
