import { useMemo, type ReactElement } from 'react';
import { concernsMedicine } from '../../domain/safety/findings/findingQueries';
import { getMedicineCoverage } from '../../domain/safety/medicines/knownMedicines';
import { upsertMedicine } from '../../domain/safety/medicines/medicineList';
import { formatMedicineName } from '../../helpers/safety/medicine.helper';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useFindingsPreview } from '../../hooks/safety/useFindingsPreview';
import { selectMedicines } from '../../store/selectors/profileSelectors';
import type { Medicine } from '../../types/medicine.type';
import { Caption } from '../Display/AppText';
import { Card } from '../Display/Card';
import { Section } from '../Display/Section';
import { Banner } from '../Feedback/Banner';
import { FindingList } from '../Safety/FindingList';

interface MedicineFindingsProps {
  /** As it would be saved. */
  medicine: Medicine;
  isSaved: boolean;
}

function CheckedFindings({
  medicine,
  isSaved,
}: MedicineFindingsProps): ReactElement {
  const medicines = useAppSelector(selectMedicines);
  const change = useMemo(
    () => ({ profile: { medicines: upsertMedicine(medicines, medicine) } }),
    [medicines, medicine],
  );
  const findings = useFindingsPreview(change).findings.filter(finding =>
    concernsMedicine(finding, medicine),
  );
  return (
    <Section title="With your supplements">
      <FindingList findings={findings} isPreview={!isSaved} />
      {findings.length === 0 && (
        <Card>
          <Caption>
            Our sources list nothing for this medicine and your supplements.
            That doesn’t show that they are safe together.
          </Caption>
        </Card>
      )}
    </Section>
  );
}

export function MedicineFindings(props: MedicineFindingsProps): ReactElement {
  const navigation = useAppNavigation();
  switch (getMedicineCoverage(props.medicine)) {
    case 'checked':
      return <CheckedFindings {...props} />;
    case 'unknown':
      return (
        <Banner
          tone="underTarget"
          icon="help-circle-outline"
          title="Not checked"
          message="This name isn’t in our list. The generic name on the pack may be, and a pharmacist can check any medicine."
        />
      );
    case 'nutrient':
      return (
        <Banner
          tone="underTarget"
          icon="help-circle-outline"
          title="Not checked as a medicine"
          message="This is a nutrient. Enter it as a supplement, so that it counts toward your limits and is checked against your medicines."
          onPress={() =>
            navigation.navigate('SupplementEditor', {
              kind: 'custom',
              name: formatMedicineName(props.medicine),
            })
          }
        />
      );
  }
}
