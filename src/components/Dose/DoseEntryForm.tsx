import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { checkAdditionalDose } from '../../domain/safety/limitChecks';
import {
  createDoseEntrySchema,
  resolveTakenAt,
  type DoseEntryTarget,
} from '../../forms/doseEntryForm';
import { createAmountSchema, toFieldText } from '../../forms/numberFields';
import { formatDate } from '../../helpers/date.helper';
import { formatUnitFieldLabel } from '../../helpers/fieldLabel.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { useRunOnce } from '../../hooks/common/useRunOnce';
import { selectNow } from '../../store/selectors/baseSelectors';
import { selectDoses } from '../../store/selectors/doseSelectors';
import { selectLimitContext } from '../../store/selectors/nutrientSelectors';
import {
  getDefaultTakenAt,
  type DoseEntry,
} from '../../store/thunks/doseThunks';
import type { Dose } from '../../types/history.type';
import type {
  Decimal,
  LocalDateTime,
  LocalTime,
} from '../../types/primitive.type';
import type { Portion } from '../../types/timing.type';
import { Button } from '../Controls/Button';
import { FieldRow } from '../Form/FieldRow';
import { StepperField } from '../Form/StepperField';
import { TimeField } from '../Form/TimeField';
import { LimitWarningBanner } from '../Nutrients/LimitWarningBanner';

interface DoseEntryFormProps extends DoseEntryTarget {
  /** The product, and the amount that the form starts with. */
  portion: Portion;
  onSubmit: (entry: DoseEntry & { units: Decimal }) => void;
}

function getInitialTime(dose: Dose | undefined, now: LocalDateTime): LocalTime {
  if (dose?.status === 'taken') {
    return dose.time;
  }
  return ((dose && getDefaultTakenAt(dose, now)) ?? now).time;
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
  const limitContext = useAppSelector(selectLimitContext);
  const otherDoses = useAppSelector(state =>
    selectDoses(state, plannedDate),
  ).filter(({ id }) => id !== dose?.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createDoseEntrySchema(target, now, locale)),
    defaultValues: {
      time: getInitialTime(dose, now),
      units: toFieldText(portion.units, locale),
    },
  });

  const submitEntry = useRunOnce(onSubmit);

  const [time, unitsText] = useWatch({ control, name: ['time', 'units'] });
  const takenAt = resolveTakenAt(time, target, now.date);
  const typedUnits = createAmountSchema(locale).safeParse(unitsText).data;
  const warnings = typedUnits
    ? checkAdditionalDose(
        { ...portion, units: typedUnits },
        otherDoses,
        limitContext,
      )
    : [];
  // An unchanged time keeps the log's instant and its UTC offset.
  const isTimeUnchanged = dose?.status === 'taken' && dose.time === time;
  const logLabel = warnings.length > 0 ? 'Log it anyway' : 'Log dose';
  return (
    <>
      <FieldRow>
        <TimeField
          control={control}
          name="time"
          hint={
            takenAt.date === plannedDate
              ? undefined
              : `After midnight, on ${formatDate(takenAt.date, 'short', now.date)}`
          }
        />
        <StepperField
          control={control}
          name="units"
          label={formatUnitFieldLabel(portion.revision.servingUnitLabel)}
        />
      </FieldRow>
      <LimitWarningBanner warnings={warnings} />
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
