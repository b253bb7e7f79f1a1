import type { ReactElement } from 'react';
import { capitalizeText } from '../../helpers/text.helper';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { selectMedicines } from '../../store/selectors/profileSelectors';
import { CardList } from '../Display/Card';
import { IconTile } from '../Display/IconTile';
import { ListRow } from '../Display/ListRow';
import { EuropeanLimitsToggle } from './EuropeanLimitsToggle';

/** What the check takes into account besides supplements and the profile. */
export function SafetySettings(): ReactElement {
  const navigation = useAppNavigation();
  const names = useAppSelector(selectMedicines).map(({ name }) => name);
  return (
    <CardList>
      <ListRow
        leading={<IconTile icon="medical-bag" />}
        title="Your medicines"
        subtitle={
          capitalizeText(names.join(', ')) ||
          'Add any that you take, to have them checked'
        }
        onPress={() => navigation.navigate('Medicines')}
      />
      <EuropeanLimitsToggle />
    </CardList>
  );
}
