import type { ReactElement } from 'react';
import {
  describeAcknowledgment,
  describeUnnamedProducts,
} from '../../helpers/safety/finding.helper';
import { insertNonBreakingSpaces } from '../../helpers/text.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useFindingText } from '../../hooks/safety/useFindingText';
import { selectToday } from '../../store/selectors/baseSelectors';
import type { SafetyFinding } from '../../types/finding.type';
import { Caption } from '../Display/AppText';
import { IconTile } from '../Display/IconTile';
import { ListRow } from '../Display/ListRow';
import { getFindingStyle } from './findingStyles';

export function FindingRow({
  finding,
  onPress,
}: {
  finding: SafetyFinding;
  onPress: () => void;
}): ReactElement {
  const today = useAppSelector(selectToday);
  const { title, summary } = useFindingText(finding);
  const productsText = describeUnnamedProducts(finding, title);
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
