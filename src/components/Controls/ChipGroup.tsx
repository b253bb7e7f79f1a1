import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import type { SingleChoiceProps } from '../../types/option.type';
import { Row } from '../Layout/Flex';
import { Chip } from './Chip';

interface ChipGroupProps<Value> extends SingleChoiceProps<Value> {
  /** Keeps the chips on one line, which scrolls to the edges of the screen. */
  isScrollable?: boolean;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  isScrollable = false,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  const chips = (
    <Row
      role="radiogroup"
      aria-label={label}
      gap="xs"
      wraps={!isScrollable}
      rowGap="none"
    >
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  return isScrollable ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  ) : (
    chips
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.md },
  scrollContent: { paddingHorizontal: SPACING.md },
});
