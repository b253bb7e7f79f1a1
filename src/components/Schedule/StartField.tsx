import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { addDays, getEarlierDate } from '../../domain/common/localDate';
import {
  findPredecessor,
  listPredecessorOptions,
} from '../../domain/schedule/successors';
import type { EditorControl } from '../../forms/editorForm';
import {
  formatDateInSentence,
  formatRelativeDate,
} from '../../helpers/date.helper';
import { shortenName } from '../../helpers/text.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { selectSupplementsByName } from '../../store/selectors/baseSelectors';
import type { LocalDate } from '../../types/primitive.type';
import { LinkButton } from '../Controls/LinkButton';
import { Caption } from '../Display/AppText';
import { DividedList } from '../Display/Card';
import { CheckMark } from '../Display/CheckMark';
import { ListRow } from '../Display/ListRow';
import { DateTimeField } from '../Form/DateTimeField';
import { TitledSheet } from '../Sheet/TitledSheet';

/** How far back a new start date can be. */
const MAX_PAST_DAY_COUNT = 3653;

interface StartFieldProps {
  control: EditorControl;
  /** Undefined for a new supplement. */
  supplementId: string | undefined;
  today: LocalDate;
}

/** A start date, or another supplement whose end determines it. */
export function StartField({
  control,
  supplementId,
  today,
}: StartFieldProps): ReactElement {
  const supplements = useAppSelector(selectSupplementsByName);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { field: dateField } = useController({
    control,
    name: 'content.schedule.startDate',
    rules: { deps: 'content.schedule.endDate' },
  });
  const { field: predecessorField } = useController({
    control,
    name: 'content.schedule.predecessorId',
  });
  const options = listPredecessorOptions(supplements, supplementId, today);
  const chosenPredecessor = findPredecessor(supplements, {
    startDate: dateField.value,
    predecessorId: predecessorField.value ?? undefined,
  });
  const changeStart = (
    startDate: LocalDate,
    predecessorId: string | null,
  ): void => {
    setIsSheetOpen(false);
    predecessorField.onChange(predecessorId);
    dateField.onChange(startDate);
  };

  return (
    <>
      <DateTimeField
        mode="date"
        label="Starts"
        text={formatRelativeDate(dateField.value, today)}
        value={dateField.value}
        minimumDate={getEarlierDate(
          dateField.value,
          addDays(today, -MAX_PAST_DAY_COUNT),
        )}
        onChange={startDate => changeStart(startDate, null)}
      />
      {options.length > 0 && (
        <LinkButton
          label={`When ${chosenPredecessor ? shortenName(chosenPredecessor.name) : 'another'} ends`}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <TitledSheet
          title="Start when another supplement ends"
          onClose={() => setIsSheetOpen(false)}
        >
          <Caption>If that end changes, this start moves with it.</Caption>
          <DividedList>
            {options.map(({ predecessor, startDate }) => (
              <ListRow
                key={predecessor.id}
                role="radio"
                aria-checked={predecessor === chosenPredecessor}
                title={predecessor.name}
                subtitle={`Start ${formatDateInSentence(startDate, today)}`}
                trailing={
                  <CheckMark isChecked={predecessor === chosenPredecessor} />
                }
                onPress={() => changeStart(startDate, predecessor.id)}
              />
            ))}
          </DividedList>
        </TitledSheet>
      )}
    </>
  );
}
