import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { LabelLine } from '../../helpers/label.helper';
import { AppText, Caption } from '../Display/AppText';
import { Column, Row, SpacedRow } from '../Layout/Flex';

interface AmountRowProps extends LabelLine {
  note?: string | null;
  trailing?: ReactNode;
}

/** One read-only line of a label. */
export function AmountRow({
  name,
  amountText,
  note,
  trailing,
}: AmountRowProps): ReactElement {
  return (
    <Row gap="xs">
      <Column fills style={styles.text}>
        <SpacedRow>
          <AppText>{name}</AppText>
          {amountText !== null && (
            <AppText variant="bodyStrong">{amountText}</AppText>
          )}
        </SpacedRow>
        {note ? <Caption>{note}</Caption> : null}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { paddingVertical: 8 },
});
