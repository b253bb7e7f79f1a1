import { screen } from '@testing-library/react-native';
import { buildSupplement } from '../builders';
import { createTestServices } from '../createTestStore';
import { launchApp, renderApp } from '../renderApp';
import {
  fillField,
  getControl,
  openSupplement,
  pickDateTime,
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

describe('the report', () => {
  it('refuses a range that ends before it starts', async () => {
    await renderApp({ date: '2027-01-11' });
    await pressButtons('Settings', 'Report for your doctor');
    await selectOption('Custom');

    await pickDateTime('From', '2027-01-05');
    await pickDateTime('To', '2027-01-04');

    expect(getControl('button', 'Create PDF')).toBeDisabled();
  });

  it('states "no records" for an empty range', async () => {
    const { fileSystem } = await renderApp();

    await pressButtons(
      'Settings',
      'Report for your doctor',
      'Create PDF',
      'Share',
    );

    expect(fileSystem.sharedFiles[0].text).toContain('no records');
  });

  it('can be retried after a failure', async () => {
    const { pdfGenerator } = await renderApp();
    jest
      .spyOn(pdfGenerator, 'generatePdf')
      .mockRejectedValueOnce(new Error('Conversion timed out'));

    await pressButtons(
      'Settings',
      'Report for your doctor',
      'Create PDF',
      'Try again',
    );

    expect(screen.getByText('Your report')).toBeOnTheScreen();
  });

  it('says when sharing fails', async () => {
    const { shareSheet } = await renderApp();
    jest
      .spyOn(shareSheet, 'shareFile')
      .mockRejectedValue(new Error('No activity'));

    await pressButtons(
      'Settings',
      'Report for your doctor',
      'Create PDF',
      'Share',
    );

    expect(screen.getByText('The report couldn’t be shared')).toBeOnTheScreen();
  });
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
