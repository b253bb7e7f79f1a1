import type { ReactElement } from 'react';
import { version } from '../../../package.json';
import { BackupRow } from '../../components/Backup/BackupRow';
import { DeleteAllRow } from '../../components/Backup/DeleteAllRow';
import { SegmentedControl } from '../../components/Controls/SegmentedControl';
import { Caption } from '../../components/Display/AppText';
import { CardList } from '../../components/Display/Card';
import { IconTile } from '../../components/Display/IconTile';
import { ListRow } from '../../components/Display/ListRow';
import { Field } from '../../components/Form/Field';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { StackHeader } from '../../components/Layout/StackHeader';
import { SafetySettings } from '../../components/Safety/SafetySettings';
import { NotificationStatus } from '../../components/Settings/NotificationStatus';
import { ReminderSettings } from '../../components/Settings/ReminderSettings';
import {
  formatAge,
  LIFE_STAGE_NAMES,
  SEX_NAMES,
} from '../../helpers/profile.helper';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useAppStore';
import {
  selectProfile,
  selectToday,
} from '../../store/selectors/baseSelectors';
import { profileChanged } from '../../store/slices/profileSlice';
import type { ScreenProps } from '../../types/navigation.type';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement | null {
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  const today = useAppSelector(selectToday);
  if (!profile) {
    return null;
  }
  return (
    <ScrollScreen header={<StackHeader title="Settings" />}>
      <CardList>
        <ListRow
          leading={<IconTile icon="account-outline" />}
          title={`${SEX_NAMES[profile.sex]}, ${formatAge(profile.birthDate, today)}`}
          subtitle={
            profile.sex === 'female'
              ? LIFE_STAGE_NAMES[profile.lifeStage]
              : 'Your profile'
          }
          accessibilityHint="Edits your profile"
          onPress={() => navigation.navigate('EditProfile')}
        />
      </CardList>
      <Field label="Safety check">
        <SafetySettings />
      </Field>
      <Field label="Appearance">
        <SegmentedControl
          label="Appearance"
          options={THEME_OPTIONS}
          value={profile.theme}
          onChange={theme => dispatch(profileChanged({ theme }))}
        />
      </Field>
      <Field label="Reminders">
        <ReminderSettings profile={profile} />
      </Field>
      <NotificationStatus />
      <Field label="Your data">
        <CardList>
          <ListRow
            leading={<IconTile icon="file-document-outline" />}
            title="Report for your doctor"
            subtitle="PDF"
            onPress={() => navigation.navigate('Report')}
          />
          <BackupRow />
          <DeleteAllRow />
        </CardList>
      </Field>
      <Field label="About">
        <CardList>
          <ListRow
            leading={<IconTile icon="information-outline" />}
            title="Disclaimer and data sources"
            subtitle="NIH Office of Dietary Supplements"
            onPress={() => navigation.navigate('About')}
          />
        </CardList>
      </Field>
      <Caption align="center">Vitasprig {version}</Caption>
    </ScrollScreen>
  );
}
