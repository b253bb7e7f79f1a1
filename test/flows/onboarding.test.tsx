import { screen } from '@testing-library/react-native';
import { relaunchApp, renderApp } from '../renderApp';
import {
  getControl,
  pickDateTime,
  pressButtons,
  pressControl,
  selectOption,
  toggleSwitch,
} from '../userActions';

async function openProfileStep() {
  const services = await renderApp({ isFirstLaunch: true, date: '2027-01-11' });
  await pressButtons('Get started');
  await pressControl('checkbox', /^I understand/);
  await pressButtons('Continue');
  return services;
}

async function completeProfileStep() {
  await pickDateTime('Date of birth', '1996-06-01');
  await selectOption('Male');
  await pressButtons('Continue');
}

describe('the profile step', () => {
  it('asks for a missing date of birth', async () => {
    await openProfileStep();

    await pressButtons('Continue');

    expect(screen.getByText('Choose your date of birth.')).toBeOnTheScreen();
  });

  it('refuses a date of birth in the future', async () => {
    await openProfileStep();

    await pickDateTime('Date of birth', '2027-01-12');
    await pressButtons('Continue');

    expect(
      screen.getByText('Choose a date between 1900 and today.'),
    ).toBeOnTheScreen();
  });

  it('does not ask a male user about pregnancy', async () => {
    await openProfileStep();

    await selectOption('Male');

    expect(screen.queryByText('Pregnant')).not.toBeOnTheScreen();
  });

  it('drops a pregnancy when the sex changes to male', async () => {
    const { keyValueStorage } = await openProfileStep();
    await selectOption('Female');
    await selectOption('Pregnant');

    await completeProfileStep();
    await pressButtons('Not now');

    expect(JSON.parse(keyValueStorage.rows.get('profile')!)).toMatchObject({
      sex: 'male',
      lifeStage: 'none',
    });
  });
});

describe('the notification step', () => {
  it('asks the OS once when the user agrees', async () => {
    const { notifications } = await openProfileStep();
    await completeProfileStep();

    await pressButtons('Turn on reminders');

    expect(notifications.permissionRequestCount).toBe(1);
  });

  it('leads to Today when the OS denies permission', async () => {
    const { notifications } = await openProfileStep();
    notifications.permissions.canNotify = false;
    await completeProfileStep();

    await pressButtons('Turn on reminders');

    expect(screen.getByText('No supplements yet')).toBeOnTheScreen();
  });
});

describe('"Not now"', () => {
  async function declineAndOpenSettings() {
    const services = await openProfileStep();
    await completeProfileStep();
    await pressButtons('Not now', 'Settings');
    return services;
  }

  it.each(['Dose reminders', 'Low-stock alerts'])(
    'turns %s off',
    async name => {
      await declineAndOpenSettings();

      expect(getControl('switch', name)).not.toBeChecked();
    },
  );

  it('makes no permission request', async () => {
    const { notifications } = await declineAndOpenSettings();

    expect(notifications.permissionRequestCount).toBe(0);
  });

  it('requests the permission when reminders are turned on', async () => {
    const { notifications } = await declineAndOpenSettings();

    await toggleSwitch('Dose reminders');

    expect(notifications.permissionRequestCount).toBe(1);
  });
});

describe('without the exact-alarm permission', () => {
  async function turnOnReminders(permissions = {}) {
    const { notifications } = await openProfileStep();
    Object.assign(
      notifications.permissions,
      { canScheduleExactly: false },
      permissions,
    );
    await completeProfileStep();
    await pressButtons('Turn on reminders');
    return notifications;
  }

  it('opens the system setting on request', async () => {
    const notifications = await turnOnReminders();

    await pressButtons('Open phone settings');

    expect(notifications.openedSettings).toEqual(['exactAlarms']);
  });

  it.each(['Open phone settings', 'Skip'])(
    'finishes with reminders on after "%s"',
    async label => {
      await turnOnReminders();

      await pressButtons(label, 'Settings');

      expect(getControl('switch', 'Dose reminders')).toBeChecked();
    },
  );

  it('skips the request when notifications are denied', async () => {
    await turnOnReminders({ canNotify: false });

    expect(screen.getByText('No supplements yet')).toBeOnTheScreen();
  });
});

it('is not shown on the second launch', async () => {
  const services = await openProfileStep();
  await completeProfileStep();
  await pressButtons('Not now');

  await relaunchApp(services);

  expect(screen.getByText('No supplements yet')).toBeOnTheScreen();
});
