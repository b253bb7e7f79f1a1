import type { ReactElement } from 'react';
import { splitWords } from '../../domain/common/searchWords';
import { findMedicineByName } from '../../domain/safety/medicines/medicineList';
import { createId } from '../../helpers/id.helper';
import { formatMedicineName } from '../../helpers/safety/medicine.helper';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useIsCompactLayout } from '../../hooks/appearance/useFontScale';
import { useMedicineSearch } from '../../hooks/safety/useMedicineSearch';
import { selectMedicines } from '../../store/selectors/profileSelectors';
import {
  MAX_MEDICINE_NAME_LENGTH,
  type MedicineName,
} from '../../types/medicine.type';
import { HighlightedText } from '../Catalog/HighlightedText';
import { Badge } from '../Display/Badge';
import { CardList } from '../Display/Card';
import { Icon } from '../Display/Icon';
import { IconTile } from '../Display/IconTile';
import { ListRow } from '../Display/ListRow';
import { Section } from '../Display/Section';
import { MedicineIcon } from './MedicineIcon';

const MAX_RESULT_COUNT = 20;

export function MedicineResults({ query }: { query: string }): ReactElement {
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();
  const medicines = useAppSelector(selectMedicines);
  const { kind, matches, isKnownName } = useMedicineSearch(query);
  const highlightWords = splitWords(query);
  const typedName = {
    name: query.slice(0, MAX_MEDICINE_NAME_LENGTH),
    alias: null,
  };
  const openMedicine = (name: MedicineName): void =>
    navigation.navigate(
      'Medicine',
      findMedicineByName(medicines, name) ?? {
        id: createId(),
        ...name,
        times: [],
      },
    );
  const matchList = matches.length > 0 && (
    <CardList>
      {matches.slice(0, MAX_RESULT_COUNT).map(match => (
        <ListRow
          key={match.name}
          leading={<IconTile icon="prescription" />}
          title={
            <HighlightedText
              text={formatMedicineName(match)}
              words={highlightWords}
            />
          }
          subtitle={
            match.alias && (
              <HighlightedText text={match.alias} words={highlightWords} />
            )
          }
          trailing={
            findMedicineByName(medicines, match) ? (
              <Badge label="Added" tone="action" icon="check" />
            ) : (
              !isCompact && <Icon name="plus-circle-outline" size={26} />
            )
          }
          onPress={() => openMedicine(match)}
        />
      ))}
    </CardList>
  );
  return (
    <>
      {matchList && kind === 'corrected' ? (
        <Section title="Did you mean">{matchList}</Section>
      ) : (
        matchList
      )}
      {kind !== 'pending' && !isKnownName && (
        <Section title="Not in the list?">
          <CardList>
            <ListRow
              leading={<MedicineIcon medicine={typedName} />}
              title={`Add “${typedName.name}”`}
              subtitle="It goes in your list and report, but isn’t checked"
              onPress={() => openMedicine(typedName)}
            />
          </CardList>
        </Section>
      )}
    </>
  );
}
