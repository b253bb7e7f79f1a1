import { buildSupplement } from '../builders';
import { createTestServices } from '../createTestStore';
import { launchApp, renderApp } from '../renderApp';
import {
  fillField,
  getControl,
  openSupplement,
  pressButtons,
  selectOption,
  toggleSwitch,
} from '../userActions';

describe('the dark theme', () => {
  it('recolors the text', async () => {
    await renderApp();
    await pressButtons('Settings');

    await selectOption('Dark');

    expect(getControl('heading', 'Settings')).toHaveStyle({ color: '#F1F5F9' });
  });

  it('is passed on to native dialogs', async () => {
    const { appliedThemes } = await renderApp({ profile: { theme: 'dark' } });

    expect(appliedThemes.at(-1)).toBe('dark');
  });
});

describe('reminders', () => {
  const prenatal = buildSupplement({ name: 'Prenatal' });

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

  it.each([
    {
      permission: 'canNotify',
      notice: 'Notifications are off',
      expectedPage: 'notifications',
    },
    {
      permission: 'canScheduleExactly',
      notice: 'Reminders may arrive late',
      expectedPage: 'exactAlarms',
    },
  ] as const)(
    'link to the system setting when $permission is false',
    async ({ permission, notice, expectedPage }) => {
      const services = await createTestServices();
      services.notifications.permissions[permission] = false;
      await launchApp(services);

      await pressButtons('Settings', notice);

      expect(services.notifications.openedSettings).toEqual([expectedPage]);
    },
  );
});

it.each(['', 'delete', 'DELET'])(
  'does not delete all data after "%s"',
  async confirmation => {
    await renderApp();
    await pressButtons('Settings', 'Delete all data');

    await fillField('Type DELETE to confirm', confirmation);

    expect(getControl('button', 'Delete everything')).toBeDisabled();
  },
);
