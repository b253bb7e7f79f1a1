import type { ReactElement } from 'react';
import {
  containsNutrient,
  filterDosesByBasis,
  getNutrientIntake,
} from '../../domain/nutrients/nutrientTotals';
import { formatDoseTime } from '../../helpers/dose.helper';
import {
  formatIntake,
  formatNameInSentence,
} from '../../helpers/nutrient.helper';
import { joinDetails } from '../../helpers/text.helper';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { selectTodayDoses } from '../../store/selectors/doseSelectors';
import type { Dose } from '../../types/history.type';
import type { IntakeBasis, Nutrient } from '../../types/nutrient.type';
import { SupplementAvatar } from '../Artwork/SupplementAvatar';
import { Caption } from '../Display/AppText';
import { Card, CardList } from '../Display/Card';
import { ListRow } from '../Display/ListRow';

function ContributorRow({
  dose,
  nutrient,
}: {
  dose: Dose;
  nutrient: Nutrient;
}): ReactElement {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const { supplement, revision } = dose;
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
      subtitle={joinDetails([
        formatDoseTime(dose, locale),
        dose.status === 'pending' && 'not taken yet',
        isDeleted && 'Deleted',
      ])}
      value={formatIntake(
        { nutrient, ...getNutrientIntake([dose], nutrient.id) },
        locale,
      )}
      onPress={isDeleted ? undefined : openSupplement}
    />
  );
}

export function Contributors({
  nutrient,
  basis,
}: {
  nutrient: Nutrient;
  basis: IntakeBasis;
}): ReactElement {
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
        <ContributorRow key={dose.id} dose={dose} nutrient={nutrient} />
      ))}
    </CardList>
  );
}
