import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../constants/dimensions';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { AppText } from '../Display/AppText';
import { MeterBar } from '../Display/MeterBar';
import { Column, Row } from '../Layout/Flex';
import { ScrollScreen, type ScrollScreenProps } from '../Layout/ScrollScreen';
import { BackButton } from '../Layout/StackHeader';

const STEP_COUNT = 3;

interface OnboardingStepProps extends Omit<ScrollScreenProps, 'header'> {
  /** From 1 to 3. */
  stepNumber: number;
  title: string;
  introduction: string;
}

export function OnboardingStep({
  stepNumber,
  title,
  introduction,
  children,
  ...screenProps
}: OnboardingStepProps): ReactElement {
  const navigation = useAppNavigation();
  const header = (
    <Row gap="card" style={styles.header}>
      {navigation.canGoBack() && <BackButton />}
      <Column fills>
        <MeterBar
          fraction={stepNumber / STEP_COUNT}
          accessibilityLabel={`Step ${stepNumber} of ${STEP_COUNT}`}
        />
      </Column>
    </Row>
  );
  return (
    <ScrollScreen header={header} {...screenProps}>
      <Column gap="xs" style={styles.introduction}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textSecondary">{introduction}</AppText>
      </Column>
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.touchTarget },
  introduction: { paddingTop: SPACING.card, paddingBottom: SPACING.xs },
});
