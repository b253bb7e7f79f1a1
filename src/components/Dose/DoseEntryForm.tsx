import isDeepEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import {
  createDoseEntrySchema,
  getInitialTakenAt,
  isLoggedTime,
  resolveTakenAt,
  type DoseEntryTarget,
} from '../../forms/doseEntryForm';
import { createResolver } from '../../forms/formResolver';
import { createAmountSchema, toFieldText } from '../../forms/numberFields';
import { formatRelativeDate } from '../../helpers/date.helper';
import { formatUnitFieldLabel } from '../../helpers/fieldLabel.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { useRunOnce } from '../../hooks/common/useRunOnce';
import { selectNow } from '../../store/selectors/baseSelectors';
import { selectDoseFindings } from '../../store/selectors/safetySelectors';
import type { DoseEntry } from '../../store/thunks/doseThunks';
import type { Decimal } from '../../types/primitive.type';
import type { Portion } from '../../types/timing.type';
import { Button } from '../Controls/Button';
import { DateTimeField } from '../Form/DateTimeField';
import { FieldRow } from '../Form/FieldRow';
import { StepperField } from '../Form/StepperField';
import { TimeField } from '../Form/TimeField';
import { AddedFindingsBanner } from '../Safety/AddedFindingsBanner';

interface DoseEntryFormProps extends DoseEntryTarget {
  /** The product, and the amount that the form starts with. */
  portion: Portion;
  onSubmit: (entry: DoseEntry & { units: Decimal }) => void;
}

/** The time and amount of a taken dose. It warns about a limit, but never blocks. */
export function DoseEntryForm({
  portion,
  onSubmit,
  ...target
}: DoseEntryFormProps): ReactElement {
  const { plannedDate, dose } = target;
  const locale = useLocale();
  const now = useAppSelector(selectNow);
  const { control, handleSubmit } = useForm({
    resolver: createResolver(createDoseEntrySchema(target, now, locale)),
    defaultValues: {
      ...getInitialTakenAt(target, now),
      units: toFieldText(portion.units, locale),
    },
  });

  const submitEntry = useRunOnce(onSubmit);

  const { field: dateField, fieldState: dateState } = useController({
    control,
    name: 'date',
    rules: { deps: 'time' },
  });
  const [time, unitsText] = useWatch({ control, name: ['time', 'units'] });
  const takenAt = resolveTakenAt({ date: dateField.value, time }, target, now);
  const minimumDate = dose?.doseSlot ? plannedDate : undefined;
  const typedUnits = createAmountSchema(locale).safeParse(unitsText).data;
  const findings = useAppSelector(
    state =>
      typedUnits
        ? selectDoseFindings(
            state,
            { ...portion, units: typedUnits },
            dose?.doseSlot ? plannedDate : takenAt.date,
            dose,
          )
        : [],
    isDeepEqual,
  );
  // An unchanged time keeps the log's instant and its UTC offset.
  const isTimeUnchanged = isLoggedTime(takenAt, target);
  const logLabel = findings.length > 0 ? 'Log it anyway' : 'Log dose';
  return (
    <>
      {minimumDate !== now.date && (
        <DateTimeField
          mode="date"
          label="Date"
          icon="calendar-blank-outline"
          text={formatRelativeDate(takenAt.date, now.date)}
          value={takenAt.date}
          minimumDate={minimumDate}
          maximumDate={now.date}
          error={dateState.error?.message}
          onChange={dateField.onChange}
        />
      )}
      <FieldRow>
        <TimeField control={control} name="time" />
        <StepperField
          control={control}
          name="units"
          unitLabel={portion.revision.servingUnitLabel}
          label={formatUnitFieldLabel(portion.revision.servingUnitLabel)}
        />
      </FieldRow>
      <AddedFindingsBanner findings={findings} />
      <Button
        label={dose?.doseLog ? 'Save' : logLabel}
        onPress={handleSubmit(({ units }) =>
          submitEntry({
            status: 'taken',
            units,
            takenAt: isTimeUnchanged ? undefined : takenAt,
          }),
        )}
      />
    </>
  );
}
