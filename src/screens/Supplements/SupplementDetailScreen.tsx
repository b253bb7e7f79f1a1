import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Controls/Button';
import { IconButton } from '../../components/Controls/IconButton';
import { AppText, Caption } from '../../components/Display/AppText';
import { Card } from '../../components/Display/Card';
import { Section } from '../../components/Display/Section';
import { ExtraDoseSheet } from '../../components/Dose/ExtraDoseSheet';
import { SupplementHeading } from '../../components/Dose/SupplementHeading';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { StackHeader } from '../../components/Layout/StackHeader';
import {
  MedicineOffer,
  openMedicineSearch,
} from '../../components/Medicines/MedicineOffer';
import { ScheduleSection } from '../../components/Schedule/ScheduleSection';
import { StockSection } from '../../components/Stock/StockSection';
import { LabelSection } from '../../components/SupplementDetail/LabelSection';
import { SafetySection } from '../../components/SupplementDetail/SafetySection';
import { TipsSection } from '../../components/SupplementDetail/TipsSection';
import { DeleteSupplementButton } from '../../components/Supplements/DeleteSupplementButton';
import { getLatestRevision } from '../../domain/supplements/revisions';
import { formatUnits } from '../../helpers/number.helper';
import { formatStrength } from '../../helpers/supplement.helper';
import { joinDetails } from '../../helpers/text.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import {
  selectStock,
  selectSupplement,
} from '../../store/selectors/baseSelectors';
import type { ScreenProps } from '../../types/navigation.type';

export function SupplementDetailScreen({
  route,
  navigation,
}: ScreenProps<'SupplementDetail'>): ReactElement | null {
  const { supplementId } = route.params;
  const locale = useLocale();
  const supplement = useAppSelector(state =>
    selectSupplement(state, supplementId),
  );
  const stock = useAppSelector(state => selectStock(state, supplementId));
  const [isLogging, setIsLogging] = useState(false);
  if (!supplement || !stock) {
    return null;
  }

  const revision = getLatestRevision(supplement);
  const serving = formatUnits(
    revision.servingSize,
    revision.servingUnitLabel,
    locale,
  );
  const strength = formatStrength(revision, revision.servingSize, locale);
  const openEditor = (): void =>
    navigation.navigate('SupplementEditor', { kind: 'existing', supplementId });
  const editButton = (
    <IconButton
      isOutlined
      icon="pencil-outline"
      accessibilityLabel="Edit"
      onPress={openEditor}
    />
  );
  return (
    <ScrollScreen header={<StackHeader action={editButton} />}>
      <SupplementHeading
        isLarge
        supplement={supplement}
        form={revision.form}
        subtitle={joinDetails([
          supplement.brand,
          strength ? `${strength} in ${serving}` : `${serving} per serving`,
        ])}
      />
      <MedicineOffer
        name={supplement.name}
        onAccept={() => openMedicineSearch(navigation, supplement.name)}
      />
      <SafetySection supplement={supplement} />
      <StockSection supplement={supplement} stock={stock} />
      <ScheduleSection supplement={supplement} />
      <Button
        variant="tonal"
        icon="plus"
        label={revision.schedule ? 'Log an extra dose' : 'Log a dose'}
        onPress={() => setIsLogging(true)}
      />
      <TipsSection supplement={supplement} />
      <LabelSection content={revision} onEdit={openEditor} />
      {supplement.notes !== '' && (
        <Section title="Notes">
          <Card>
            <AppText selectable>{supplement.notes}</AppText>
          </Card>
        </Section>
      )}
      <Caption align="center">
        No warning doesn’t mean safe: a pharmacist can check what Vitasprig
        doesn’t.
      </Caption>
      <DeleteSupplementButton
        supplement={supplement}
        onDeleted={navigation.popToTop}
      />
      {isLogging && (
        <ExtraDoseSheet
          supplement={supplement}
          onClose={() => setIsLogging(false)}
        />
      )}
    </ScrollScreen>
  );
}
