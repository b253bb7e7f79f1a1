import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/dimensions';
import { IconButton } from '../Controls/IconButton';

/** Ends a row in a card. Its touch target extends into the card's padding. */
export function RemoveButton({
  subject,
  onPress,
}: {
  subject: string;
  onPress: () => void;
}): ReactElement {
  return (
    <View style={styles.container}>
      <IconButton
        icon="close"
        color="textSecondary"
        accessibilityLabel={`Remove ${subject}`}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginLeft: -SPACING.xs, marginRight: -SPACING.card },
});
