import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { formatDate } from '../../helpers/date.helper';
import { LIFE_STAGE_NAMES } from '../../helpers/profile.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import type { ProfileForm } from '../../hooks/profile/useProfileForm';
import {
  selectProfile,
  selectToday,
} from '../../store/selectors/baseSelectors';
import type { LifeStage } from '../../types/profile.type';
import { SegmentedControl } from '../Controls/SegmentedControl';
import { DateTimeField } from '../Form/DateTimeField';
import { Field } from '../Form/Field';

const LABEL = 'Are you pregnant or breastfeeding?';
const OPTIONS = [
  { value: 'none', label: 'Neither' },
  { value: 'pregnant', label: LIFE_STAGE_NAMES.pregnant },
  { value: 'lactating', label: LIFE_STAGE_NAMES.lactating },
] as const;

export function LifeStageFields({
  control,
}: Pick<ProfileForm, 'control'>): ReactElement {
  const today = useAppSelector(selectToday);
  const {
    lifeStage: savedLifeStage = 'none',
    lifeStageStartDate: savedStartDate = null,
  } = useAppSelector(selectProfile) ?? {};
  const lifeStage = useController({ control, name: 'lifeStage' });
  const startDate = useController({ control, name: 'lifeStageStartDate' });
  const { value: date } = startDate.field;
  const chooseLifeStage = (value: LifeStage): void => {
    lifeStage.field.onChange(value);
    startDate.field.onChange(value === savedLifeStage ? savedStartDate : today);
  };
  return (
    <>
      <Field label={LABEL} error={lifeStage.fieldState.error?.message}>
        <SegmentedControl
          label={LABEL}
          options={OPTIONS}
          value={lifeStage.field.value}
          onChange={value =>
            value !== lifeStage.field.value && chooseLifeStage(value)
          }
        />
      </Field>
      {(lifeStage.field.value !== 'none' || date !== null) && (
        <DateTimeField
          mode="date"
          label="Since when?"
          icon="calendar-outline"
          placeholder="Choose a date"
          text={date && formatDate(date, 'long')}
          hint="A best guess is fine. Earlier days keep their own targets."
          value={date ?? today}
          maximumDate={today}
          error={startDate.fieldState.error?.message}
          onChange={startDate.field.onChange}
        />
      )}
    </>
  );
}
