import { without } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { addDays, getLaterDate } from '../../domain/common/localDate';
import { findEndDateError } from '../../forms/endDate';
import { describeResumption } from '../../helpers/pause.helper';
import { sortByName } from '../../helpers/supplement.helper';
import { shortenName } from '../../helpers/text.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { usePauseActions } from '../../hooks/planning/usePauseActions';
import {
  selectActiveSupplements,
  selectToday,
} from '../../store/selectors/baseSelectors';
import type { LocalDate } from '../../types/primitive.type';
import type { Supplement } from '../../types/supplement.type';
import { Button } from '../Controls/Button';
import { Chip } from '../Controls/Chip';
import { LinkButton } from '../Controls/LinkButton';
import { Caption } from '../Display/AppText';
import { Icon } from '../Display/Icon';
import { EndDateField } from '../Form/EndDateField';
import { Field } from '../Form/Field';
import { FieldRow } from '../Form/FieldRow';
import { Row } from '../Layout/Flex';
import { TitledSheet } from '../Sheet/TitledSheet';
import { UpcomingDateField } from './UpcomingDateField';

function OtherSupplementChips({
  supplements,
  selectedIds,
  onChange,
}: {
  supplements: readonly Supplement[];
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
}): ReactElement {
  return (
    <Field label="Also pause">
      <Row wraps gap="xs" rowGap="none">
        {sortByName(supplements).map(({ id, name }) => {
          const isSelected = selectedIds.includes(id);
          return (
            <Chip
              key={id}
              role="checkbox"
              label={name}
              leading={
                <Icon
                  name={isSelected ? 'check-circle' : 'circle-outline'}
                  color={isSelected ? 'action' : 'textSecondary'}
                  size={18}
                />
              }
              isSelected={isSelected}
              onPress={() =>
                onChange(
                  isSelected ? without(selectedIds, id) : [...selectedIds, id],
                )
              }
            />
          );
        })}
      </Row>
    </Field>
  );
}

interface PauseSheetProps {
  supplement: Supplement;
  onClose: () => void;
}

export function PauseSheet({
  supplement,
  onClose,
}: PauseSheetProps): ReactElement {
  const today = useAppSelector(selectToday);
  const otherSupplements = useAppSelector(selectActiveSupplements).filter(
    ({ id }) => id !== supplement.id,
  );
  const { pauseWithUndo } = usePauseActions();
  const [chosenStartDate, setChosenStartDate] = useState(today);
  const [endDate, setEndDate] = useState<LocalDate | null>(null);
  // Null until the user asks for the list.
  const [otherIds, setOtherIds] = useState<string[] | null>(null);
  const startDate = getLaterDate(chosenStartDate, today);
  const dates = { startDate, endDate };
  const error = findEndDateError(dates);
  const ids = [supplement.id, ...(otherIds ?? [])];
  const startsToday = startDate === today;

  const submitPause = (): void => {
    const subject =
      ids.length === 1
        ? shortenName(supplement.name)
        : `${ids.length} supplements`;
    onClose();
    pauseWithUndo(
      ids,
      dates,
      startsToday ? `${subject} paused` : 'Pause planned',
    );
  };

  return (
    <TitledSheet title={`Pause ${supplement.name}`} onClose={onClose}>
      <FieldRow>
        <UpcomingDateField
          label="From"
          value={startDate}
          today={today}
          onChange={setChosenStartDate}
        />
        <EndDateField
          label="Until"
          emptyText="I resume it"
          dates={dates}
          today={today}
          minimumDate={today}
          error={error}
          onChange={setEndDate}
        />
      </FieldRow>
      {otherIds === null && otherSupplements.length > 0 && (
        <LinkButton
          label="Include other supplements"
          onPress={() => setOtherIds([])}
        />
      )}
      {otherIds !== null && (
        <OtherSupplementChips
          supplements={otherSupplements}
          selectedIds={otherIds}
          onChange={setOtherIds}
        />
      )}
      {error === undefined && (
        <Caption align="center">
          {describeResumption(
            ids.length,
            endDate && addDays(endDate, 1),
            today,
          )}
        </Caption>
      )}
      <Button
        label={startsToday ? 'Pause now' : 'Plan the pause'}
        isDisabled={error !== undefined}
        onPress={submitPause}
      />
    </TitledSheet>
  );
}
