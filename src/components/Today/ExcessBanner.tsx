import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES } from '../../constants/dimensions';
import {
  describeLimit,
  formatExcessIntake,
  formatExcessNames,
  formatLimitSentence,
} from '../../helpers/limit.helper';
import { capitalizeText } from '../../helpers/text.helper';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { selectTodayExcesses } from '../../store/selectors/nutrientSelectors';
import type { LimitExcess } from '../../types/nutrient.type';
import type { LocaleSettings } from '../../types/services.type';
import { PressableArea } from '../Controls/PressableArea';
import { Caption } from '../Display/AppText';
import { Icon } from '../Display/Icon';
import { Banner } from '../Feedback/Banner';
import { Row } from '../Layout/Flex';

function describeExcesses(
  excesses: LimitExcess[],
  locale: LocaleSettings,
): { title: string; message: string } {
  const [excess] = excesses;
  if (excess && excesses.length === 1) {
    return {
      title: `${excess.nutrient.name} is over ${describeLimit(excess)}`,
      message: `${formatExcessIntake(excess, locale)} planned today. ${formatLimitSentence(excess, locale)}`,
    };
  }
  return {
    title: `${excesses.length} nutrients are over their limits`,
    message: `${capitalizeText(formatExcessNames(excesses))}, as planned today.`,
  };
}

/** One banner for every nutrient over its limit, and one quiet line for those a clinician advised. */
export function ExcessBanner(): ReactElement {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const { unaccepted, accepted } = useAppSelector(selectTodayExcesses);
  const openExcesses = ([excess, ...otherExcesses]: LimitExcess[]): void =>
    excess && otherExcesses.length === 0
      ? navigation.navigate('NutrientDetail', {
          nutrientId: excess.nutrient.id,
        })
      : navigation.navigate('Tabs', {
          screen: 'Nutrients',
          params: { basis: 'planned' },
        });
  return (
    <>
      {unaccepted.length > 0 && (
        <Banner
          tone="danger"
          {...describeExcesses(unaccepted, locale)}
          onPress={() => openExcesses(unaccepted)}
        />
      )}
      {accepted.length > 0 && (
        <PressableArea onPress={() => openExcesses(accepted)}>
          <Row gap="xs" style={styles.quietLine}>
            <Icon name="stethoscope" color="textSecondary" size={18} />
            <Caption>
              Over the limit as your clinician advised:{' '}
              {formatExcessNames(accepted)}
            </Caption>
          </Row>
        </PressableArea>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  quietLine: { minHeight: SIZES.touchTarget },
});
