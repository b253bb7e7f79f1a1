import type { ReactElement } from 'react';
import {
  containsNutrient,
  filterDosesByBasis,
} from '../../domain/nutrients/nutrientTotals';
import { listOtherDaySources } from '../../domain/safety/plan/plannedIntake';
import { formatDateInSentence } from '../../helpers/date.helper';
import { formatDoseTime } from '../../helpers/dose.helper';
import { formatNameInSentence } from '../../helpers/nutrient.helper';
import { describeContribution } from '../../helpers/safety/excess.helper';
import { formatSchedulePattern } from '../../helpers/schedule.helper';
import {
  insertNonBreakingSpaces,
  joinDetails,
} from '../../helpers/text.helper';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { selectToday } from '../../store/selectors/baseSelectors';
import { selectTodayDoses } from '../../store/selectors/doseSelectors';
import { selectPlan } from '../../store/selectors/planSelectors';
import type { IntakeBasis, NutrientReference } from '../../types/nutrient.type';
import type { Portion } from '../../types/timing.type';
import { SupplementAvatar } from '../Artwork/SupplementAvatar';
import { AppText, Caption } from '../Display/AppText';
import { Card, CardList } from '../Display/Card';
import { ListRow } from '../Display/ListRow';
import { Section } from '../Display/Section';

interface ContributorRowProps {
  portion: Portion;
  /** When it is taken. */
  timing: string;
  reference: NutrientReference;
}

function ContributorRow({
  portion,
  timing,
  reference,
}: ContributorRowProps): ReactElement {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const { supplement, revision } = portion;
  const isDeleted = supplement.archivedAt !== null;
  const openSupplement = (): void =>
    navigation.navigate(
      'SupplementDetail',
      { supplementId: supplement.id },
      { pop: true },
    );
  return (
    <ListRow
      leading={<SupplementAvatar form={revision.form} tint={supplement.tint} />}
      title={supplement.name}
      subtitle={joinDetails([timing, isDeleted && 'Deleted'])}
      onPress={isDeleted ? undefined : openSupplement}
    >
      <AppText variant="captionStrong">
        {insertNonBreakingSpaces(
          describeContribution(portion, reference, locale),
        )}
      </AppText>
    </ListRow>
  );
}

/** Today's doses that hold the nutrient. */
export function Contributors({
  reference,
  basis,
}: {
  reference: NutrientReference;
  basis: IntakeBasis;
}): ReactElement {
  const locale = useLocale();
  const { nutrient } = reference;
  const doses = filterDosesByBasis(
    useAppSelector(selectTodayDoses),
    basis,
  ).filter(dose => containsNutrient(dose, nutrient.id));
  if (doses.length === 0) {
    return (
      <Card>
        <Caption>
          Nothing {basis} today has {formatNameInSentence(nutrient)} in it.
        </Caption>
      </Card>
    );
  }
  return (
    <CardList>
      {doses.map(dose => (
        <ContributorRow
          key={dose.id}
          portion={dose}
          timing={joinDetails([
            formatDoseTime(dose, locale),
            dose.status === 'pending' && 'not taken yet',
          ])}
          reference={reference}
        />
      ))}
    </CardList>
  );
}

/** The products that hold the nutrient but are not due today. */
export function OtherDayContributors({
  reference,
}: {
  reference: NutrientReference;
}): ReactElement | null {
  const locale = useLocale();
  const today = useAppSelector(selectToday);
  const sources = listOtherDaySources(
    useAppSelector(selectPlan),
    reference.nutrient.id,
  );
  if (sources.length === 0) {
    return null;
  }
  return (
    <Section title="On other days">
      <CardList>
        {sources.map(({ portion, schedule, nextDate }) => (
          <ContributorRow
            key={`${portion.supplement.id} ${nextDate}`}
            portion={portion}
            timing={joinDetails([
              formatSchedulePattern(schedule, locale),
              nextDate && `due ${formatDateInSentence(nextDate, today)}`,
            ])}
            reference={reference}
          />
        ))}
      </CardList>
    </Section>
  );
}
