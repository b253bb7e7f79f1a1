import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import { IconButton } from '../Controls/IconButton';
import { LIMITED_FONT_SCALE } from '../Display/AppText';
import { Icon } from '../Display/Icon';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  query: string;
  autoFocus?: boolean;
  onChange: (query: string) => void;
}

export function SearchField({
  label,
  query,
  autoFocus,
  onChange,
}: SearchFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={query}
      onChangeText={onChange}
      leading={
        <View style={styles.icon}>
          <Icon name="magnify" color="textSecondary" />
        </View>
      }
      trailing={
        query !== '' && (
          <IconButton
            icon="close-circle"
            color="textSecondary"
            accessibilityLabel="Clear"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: SPACING.card, marginRight: -4 },
});
