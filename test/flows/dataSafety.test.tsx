import { screen } from '@testing-library/react-native';
import { buildSupplement } from '../builders/supplementBuilders';
import { buildDoseLog, buildUserData } from '../builders/userDataBuilders';
import { createBackupText, createTestServices } from '../createTestStore';
import { launchApp, relaunchApp, renderApp } from '../renderApp';
import { fillField, getDoseRow, pressButtons, pressDose } from '../userActions';

const zinc = buildSupplement({ name: 'Zinc', startDate: '2027-01-10' });
const zincData = {
  supplements: [zinc],
  doseLogs: [buildDoseLog(zinc, '2027-01-10')],
};

const createZincBackup = () =>
  createBackupText(buildUserData(zincData), '2027-01-10');

describe('a backup', () => {
  it.each([
    { saveResult: 'saved', expectedText: 'Last backup today' },
    { saveResult: 'cancelled', expectedText: 'No backup yet' },
  ] as const)(
    'that is $saveResult leaves "$expectedText" in Settings',
    async ({ saveResult, expectedText }) => {
      const { fileSystem } = await renderApp(zincData);
      fileSystem.saveResult = saveResult;

      await pressButtons(
        'Settings',
        'Back up and restore',
        'Back up now',
        'Save without a password',
        'Back',
      );

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});

it('exports the dose history as CSV', async () => {
  const { fileSystem } = await renderApp(zincData);

  await pressButtons('Settings', 'Back up and restore', 'Export dose history');

  expect(fileSystem.savedFiles[0].text).toContain(
    '2027-01-10,Zinc,scheduled,08:00,taken',
  );
});

describe('a restore on a new phone', () => {
  async function pickBackup(text: string | null) {
    const { fileSystem } = await renderApp({
      isFirstLaunch: true,
      date: '2027-01-11',
    });
    fileSystem.pickedText = text;
    await pressButtons('Restore from a backup');
  }

  it('shows what the file holds before it changes anything', async () => {
    await pickBackup(await createZincBackup());

    expect(
      screen.getByText(
        'Made on January 10, 2027. It holds a profile, 1 supplement and 1 logged dose.',
      ),
    ).toBeOnTheScreen();
  });

  it('leads through the permission step to the restored streak', async () => {
    await pickBackup(await createZincBackup());

    await pressButtons('Restore', 'Turn on reminders');

    expect(screen.getByLabelText('Streak, 1 day')).toBeOnTheScreen();
  });

  it('counts the file as the last backup', async () => {
    await pickBackup(await createZincBackup());

    await pressButtons('Restore', 'Not now', 'Settings');

    expect(screen.getByText('Last backup yesterday')).toBeOnTheScreen();
  });

  it('names the cause when the file is truncated', async () => {
    await pickBackup((await createZincBackup()).slice(0, -10));

    expect(screen.getByText(/cut short/)).toBeOnTheScreen();
  });

  it('shows nothing when the picker is cancelled', async () => {
    await pickBackup(null);

    expect(screen.getAllByRole('heading')).toHaveLength(1);
  });
});

it('keeps the current data when a restore cannot be written', async () => {
  const { fileSystem, keyValueStorage } = await renderApp({
    supplements: [buildSupplement({ name: 'Iron' })],
  });
  fileSystem.pickedText = await createZincBackup();
  keyValueStorage.failsWrites = true;

  await pressButtons(
    'Settings',
    'Back up and restore',
    'Restore from a backup',
    'Replace my data',
  );
  await pressButtons('Cancel', 'Back', 'Back');

  expect(getDoseRow('Iron')).toBeOnTheScreen();
});

describe('after a failed write', () => {
  async function logWithFailingStorage() {
    const services = await renderApp(zincData);
    services.keyValueStorage.failsWrites = true;
    await pressDose('Zinc');
    services.keyValueStorage.failsWrites = false;
    return services;
  }

  it('a toast says so while the dose stays logged', async () => {
    await logWithFailingStorage();

    expect(screen.getByText('Couldn’t save your changes')).toBeOnTheScreen();
    expect(getDoseRow('Zinc')).toBeChecked();
  });

  it('Retry stores the dose', async () => {
    const services = await logWithFailingStorage();

    await pressButtons('Retry');
    await relaunchApp(services);

    expect(getDoseRow('Zinc')).toBeChecked();
  });
});

describe('the recovery screen', () => {
  async function launchWithCorruptProfile() {
    const services = await createTestServices(zincData);
    services.keyValueStorage.rows.set('profile', '{"id":');
    return launchApp(services);
  }

  it('opens the data when a retry succeeds', async () => {
    const services = await createTestServices(zincData);
    services.keyValueStorage.failsReads = true;
    await launchApp(services);
    services.keyValueStorage.failsReads = false;

    await pressButtons('Try again');

    expect(getDoseRow('Zinc')).toBeOnTheScreen();
  });

  it('exports the rows as they are', async () => {
    const { fileSystem } = await launchWithCorruptProfile();

    await pressButtons('Export the raw data');

    expect(JSON.parse(fileSystem.savedFiles[0].text).rows.profile).toBe(
      '{"id":',
    );
  });

  it('restores a backup', async () => {
    const { fileSystem } = await launchWithCorruptProfile();
    fileSystem.pickedText = await createZincBackup();

    await pressButtons('Restore from a backup', 'Replace my data', 'Not now');

    expect(getDoseRow('Zinc')).toBeOnTheScreen();
  });

  it('erases the data and starts onboarding', async () => {
    await launchWithCorruptProfile();

    await pressButtons('Delete all data');
    await fillField('Type DELETE to confirm', 'DELETE');
    await pressButtons('Delete everything');

    expect(screen.getByText('Get started')).toBeOnTheScreen();
  });
});

it('recovers from a screen that throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const PdfViewer = () => {
    throw new Error('Simulated render failure');
  };
  await launchApp(await createTestServices(zincData), { PdfViewer });
  await pressButtons('Settings', 'Report for your doctor', 'Preview');
  consoleError.mockRestore();

  await pressButtons('Try again');

  expect(getDoseRow('Zinc')).toBeOnTheScreen();
});
