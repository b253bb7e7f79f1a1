import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { selectToday } from '../../store/selectors/baseSelectors';
import {
  selectAsNeededSupplements,
  selectExtraDoseIds,
} from '../../store/selectors/todaySelectors';
import type { Dose } from '../../types/history.type';
import type { Supplement } from '../../types/supplement.type';
import { CardList } from '../Display/Card';
import { Section } from '../Display/Section';
import { ExtraDoseSheet } from '../Dose/ExtraDoseSheet';
import { AsNeededRow } from './AsNeededRow';
import { TodayDoseRow } from './TodayDoseRow';

/** The as-needed supplements, and the doses that were logged without a slot. */
export function UnscheduledDoses({
  onOpenDose,
}: {
  onOpenDose: (dose: Dose) => void;
}): ReactElement {
  const today = useAppSelector(selectToday);
  const supplements = useAppSelector(selectAsNeededSupplements);
  const extraDoseIds = useAppSelector(selectExtraDoseIds, shallowEqual);
  const [openedSupplement, setOpenedSupplement] = useState<Supplement | null>(
    null,
  );
  return (
    <>
      {supplements.length > 0 && (
        <Section title="As needed" icon="gesture-tap">
          <CardList>
            {supplements.map(supplement => (
              <AsNeededRow
                key={supplement.id}
                supplement={supplement}
                onOpen={setOpenedSupplement}
              />
            ))}
          </CardList>
        </Section>
      )}
      {extraDoseIds.length > 0 && (
        <Section title="Also logged" icon="playlist-check">
          <CardList>
            {extraDoseIds.map(doseId => (
              <TodayDoseRow
                key={doseId}
                plannedDate={today}
                doseId={doseId}
                onOpen={onOpenDose}
              />
            ))}
          </CardList>
        </Section>
      )}
      {openedSupplement && (
        <ExtraDoseSheet
          supplement={openedSupplement}
          onClose={() => setOpenedSupplement(null)}
        />
      )}
    </>
  );
}
