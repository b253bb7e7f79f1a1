import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { MIN_BIRTH_DATE } from '../../forms/profileForm';
import { formatDate } from '../../helpers/date.helper';
import { formatAge, SEX_NAMES } from '../../helpers/profile.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import {
  useValidDemographics,
  type ProfileForm,
} from '../../hooks/profile/useProfileForm';
import { selectToday } from '../../store/selectors/baseSelectors';
import { profileSchema } from '../../types/profile.type';
import { Icon } from '../Display/Icon';
import { DateTimeField } from '../Form/DateTimeField';
import { Field } from '../Form/Field';
import { OptionTile } from '../Form/OptionTile';
import { Column, Row } from '../Layout/Flex';
import { LifeStageFields } from './LifeStageFields';
import { TargetPreview } from './TargetPreview';

/** Where the picker starts before a date is chosen. */
const INITIAL_PICKER_DATE = '1990-01-01';

export function ProfileFields({
  control,
}: Pick<ProfileForm, 'control'>): ReactElement {
  const today = useAppSelector(selectToday);
  const birthDate = useController({
    control,
    name: 'birthDate',
    rules: { deps: ['lifeStage', 'lifeStageStartDate'] },
  });
  const sex = useController({ control, name: 'sex' });
  const values = { birthDate: birthDate.field.value, sex: sex.field.value };
  const demographics = useValidDemographics(control);
  return (
    <Column gap="md">
      <DateTimeField
        mode="date"
        label="Date of birth"
        icon="cake-variant-outline"
        placeholder="Choose a date"
        text={values.birthDate && formatDate(values.birthDate, 'long')}
        suffix={
          values.birthDate ? formatAge(values.birthDate, today) : undefined
        }
        value={values.birthDate ?? INITIAL_PICKER_DATE}
        minimumDate={MIN_BIRTH_DATE}
        maximumDate={today}
        error={birthDate.fieldState.error?.message}
        onChange={birthDate.field.onChange}
      />
      <Field label="Sex" error={sex.fieldState.error?.message}>
        <Row role="radiogroup" aria-label="Sex" wraps>
          {profileSchema.shape.sex.options.map(option => (
            <OptionTile
              key={option}
              layout="column"
              label={SEX_NAMES[option]}
              illustration={
                <Icon
                  name={`gender-${option}`}
                  size={34}
                  color={option === values.sex ? 'action' : 'textSecondary'}
                />
              }
              isSelected={option === values.sex}
              onPress={() => sex.field.onChange(option)}
            />
          ))}
        </Row>
      </Field>
      {values.sex === 'female' && <LifeStageFields control={control} />}
      {demographics && (
        <TargetPreview demographics={demographics} today={today} />
      )}
    </Column>
  );
}
