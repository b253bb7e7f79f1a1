import type { ReactElement } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { useTheme } from '../../hooks/appearance/useTheme';
import { ListRow, type ListRowProps } from '../Display/ListRow';
import { Column, Row } from '../Layout/Flex';

interface ToggleRowProps extends Pick<ListRowProps, 'leading'> {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch with its label. A press on the label also toggles it. */
export function ToggleRow({
  isOn,
  onChange,
  ...rowProps
}: ToggleRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row>
      <Column fills>
        <ListRow
          {...rowProps}
          role="none"
          accessible={false}
          tabIndex={-1}
          trailing={null}
          onPress={() => onChange(!isOn)}
        />
      </Column>
      <Switch
        aria-label={rowProps.title}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ false: colors.outline, true: colors.brand }}
        thumbColor={colors.white}
        ios_backgroundColor={colors.outline}
        style={styles.switch}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // React Native aligns the iOS switch to the start of the cross axis by default.
  switch: { alignSelf: 'center', height: 28 },
});
