import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES } from '../../constants/dimensions';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { IconButton } from '../Controls/IconButton';
import { AppText } from '../Display/AppText';
import { Column, Row } from './Flex';

export function BackButton(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <IconButton
      isOutlined
      icon="chevron-left"
      accessibilityLabel="Back"
      onPress={navigation.goBack}
    />
  );
}

export function StackHeader({
  title,
  action,
}: {
  title?: string;
  action?: ReactNode;
}): ReactElement {
  return (
    <Row>
      <BackButton />
      <Column fills>
        {title !== undefined && (
          <AppText role="heading" variant="section" align="center">
            {title}
          </AppText>
        )}
      </Column>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { width: SIZES.touchTarget },
});
