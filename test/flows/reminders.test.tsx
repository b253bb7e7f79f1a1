import { screen } from '@testing-library/react-native';
import { buildSupplement } from '../builders/supplementBuilders';
import { createTestServices, type DeviceOptions } from '../createTestStore';
import { launchApp, relaunchApp, renderApp, resumeAppAt } from '../renderApp';
import {
  openSupplement,
  pressButtons,
  selectOption,
  toggleSwitch,
} from '../userActions';

const prenatal = buildSupplement({ name: 'Prenatal', times: ['08:00'] });

async function launchWithoutPermission(
  permission: string,
  options?: DeviceOptions,
) {
  const services = await createTestServices({
    supplements: [prenatal],
    ...options,
  });
  services.notifications.permissions[permission] = false;
  return launchApp(services);
}

describe('reminders', () => {
  it('are cancelled by their toggle', async () => {
    const { notifications } = await renderApp({ supplements: [prenatal] });
    await pressButtons('Settings');

    await toggleSwitch('Dose reminders');

    expect(notifications.scheduled).toEqual([]);
  });

  it('are cancelled by the toggle of their supplement', async () => {
    const { notifications } = await renderApp({ supplements: [prenatal] });
    await openSupplement('Prenatal');

    await toggleSwitch('Remind me');

    expect(notifications.scheduled).toEqual([]);
  });

  it('name the supplement once the user allows it', async () => {
    const { notifications } = await renderApp({ supplements: [prenatal] });
    await pressButtons('Settings');

    await toggleSwitch('Show supplement names');

    expect(notifications.scheduled[0].body).toBe('Prenatal (1 capsule)');
  });

  it('repeat at the interval that "Remind me again" selects', async () => {
    const { notifications } = await renderApp({ supplements: [prenatal] });
    await pressButtons('Settings', 'Remind me again');

    await selectOption('After 30 minutes');

    expect(notifications.scheduled[1].triggerAt).toBe(
      Date.parse('2027-01-11T08:30Z'),
    );
  });
});

describe.each([
  ['canNotify', 'Notifications are off', 'notifications'],
  ['canUseReminderChannel', 'Reminders are blocked', 'reminders'],
  ['canScheduleExactly', 'Reminders may arrive late', 'exactAlarms'],
])('when %s is false', (permission, notice, expectedPage) => {
  it('Today links to the system setting', async () => {
    const { notifications } = await launchWithoutPermission(permission);

    await pressButtons(notice);

    expect(notifications.openedSettings).toEqual([expectedPage]);
  });

  it('Settings links to the system setting after a dismissal on Today', async () => {
    const { notifications } = await launchWithoutPermission(permission);

    await pressButtons('Dismiss the reminder notice', 'Settings', notice);

    expect(notifications.openedSettings).toEqual([expectedPage]);
  });
});

it('links to a blocked low-stock channel in Settings', async () => {
  const { notifications } = await launchWithoutPermission(
    'canUseLowStockChannel',
  );

  await pressButtons('Settings', 'Low-stock alerts are blocked');

  expect(notifications.openedSettings).toEqual(['lowStock']);
});

describe('the notice on Today', () => {
  it('is hidden while reminders are turned off', async () => {
    await launchWithoutPermission('canNotify', {
      profile: { remindersOn: false },
    });

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });

  it('retries a failed sync', async () => {
    const services = await createTestServices({ supplements: [prenatal] });
    jest
      .spyOn(services.notifications, 'replaceScheduled')
      .mockRejectedValueOnce(new Error('Database is locked'));
    await launchApp(services);

    await pressButtons('Reminders couldn’t be set');

    expect(services.notifications.scheduled).toHaveLength(50);
  });

  it('stays dismissed after a relaunch', async () => {
    const services = await launchWithoutPermission('canNotify');
    await pressButtons('Dismiss the reminder notice');

    await relaunchApp(services);

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });

  it('returns when a dismissed problem is resolved and recurs', async () => {
    const services = await launchWithoutPermission('canNotify');
    await pressButtons('Dismiss the reminder notice');
    services.notifications.permissions.canNotify = true;
    await resumeAppAt(services, '2027-01-11', '09:00');

    services.notifications.permissions.canNotify = false;
    await resumeAppAt(services, '2027-01-11', '10:00');

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });
});
