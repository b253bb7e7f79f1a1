import { screen } from '@testing-library/react-native';
import { buildSupplement } from '../builders/supplementBuilders';
import { buildDoseLog } from '../builders/userDataBuilders';
import { renderApp } from '../renderApp';
import {
  fillField,
  getControl,
  pickDateTime,
  pressButtons,
  pressControl,
  selectOption,
} from '../userActions';

describe('Acceptance check 1: first launch', () => {
  it('keeps Continue disabled until the disclaimer is accepted', async () => {
    await renderApp({ isFirstLaunch: true });

    await pressButtons('Get started');

    expect(getControl('button', 'Continue')).toBeDisabled();
  });

  it('leads to an empty Today after onboarding', async () => {
    await renderApp({ isFirstLaunch: true });

    await pressButtons('Get started');
    await pressControl('checkbox', /^I understand/);
    await pressButtons('Continue');
    await pickDateTime('Date of birth', '1996-06-01');
    await selectOption('Female');
    await pressButtons('Continue', 'Not now');

    expect(screen.getByText('No supplements yet')).toBeOnTheScreen();
  });
});

describe('Acceptance check 11: offline export', () => {
  it('shares a 30-day PDF with the supplements and the completion rate', async () => {
    const zinc = buildSupplement({
      name: 'Zinc citrate',
      startDate: '2027-01-07',
    });
    const doseLogs = ['2027-01-07', '2027-01-08', '2027-01-09'].map(date =>
      buildDoseLog(zinc, date),
    );
    const { fileSystem } = await renderApp({
      date: '2027-01-11',
      supplements: [zinc],
      doseLogs,
    });

    await pressButtons('Settings', 'Report for your doctor');
    await selectOption('30 days');
    await pressButtons('Share');

    expect(fileSystem.sharedFiles).toEqual([
      {
        fileName: 'Vitasprig-report-2026-12-13-to-2027-01-11.pdf',
        mimeType: 'application/pdf',
        text: expect.stringMatching(/Zinc citrate.*75%/s),
      },
    ]);
  });
});

describe('Acceptance check 12: delete all', () => {
  it('returns to onboarding with only the purchase left in storage', async () => {
    const zinc = buildSupplement({ startDate: '2027-01-10' });
    const { keyValueStorage } = await renderApp({
      supplements: [zinc],
      doseLogs: [buildDoseLog(zinc, '2027-01-10')],
    });

    await pressButtons('Settings', 'Delete all data');
    await fillField('Type DELETE to confirm', 'DELETE');
    await pressButtons('Delete everything');

    expect(screen.getByText('Get started')).toBeOnTheScreen();
    expect(await keyValueStorage.getAllKeys()).toEqual(['purchase']);
  });
});
