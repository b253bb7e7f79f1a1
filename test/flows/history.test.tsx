import { screen } from '@testing-library/react-native';
import { GERMAN_LOCALE } from '../../dev/fakes/locales';
import type { DoseLog } from '../../src/types/history.type';
import { buildSupplement } from '../builders/supplementBuilders';
import { buildDoseLog } from '../builders/userDataBuilders';
import { renderApp, resumeAppAt } from '../renderApp';
import {
  getControl,
  getDoseRow,
  openTab,
  pickDateTime,
  pressButtons,
  pressDose,
} from '../userActions';

const zinc = buildSupplement({
  name: 'Zinc',
  startDate: '2026-12-30',
  times: ['08:00'],
  stockUnits: '40',
});

async function openHistory(doseLogs: DoseLog[]) {
  const services = await renderApp({
    date: '2027-01-11',
    time: '07:00',
    supplements: [zinc],
    doseLogs,
  });
  await openTab('History');
  return services;
}

describe('the calendar', () => {
  it.each([
    { day: 'January 7', expectedStatus: 'Nothing due' },
    { day: 'January 8', expectedStatus: 'All taken' },
    { day: 'January 9', expectedStatus: 'Some taken' },
    { day: 'January 10', expectedStatus: 'Missed' },
    { day: 'January 11', expectedStatus: 'Upcoming' },
  ])('speaks $day as "$expectedStatus"', async ({ day, expectedStatus }) => {
    const first = buildSupplement({ startDate: '2027-01-08' });
    const second = buildSupplement({ startDate: '2027-01-09' });
    const doseLogs = [
      buildDoseLog(first, '2027-01-08'),
      buildDoseLog(first, '2027-01-09'),
    ];
    await renderApp({
      date: '2027-01-11',
      supplements: [first, second],
      doseLogs,
    });

    await openTab('History');

    expect(
      screen.getByLabelText(new RegExp(`${day}, ${expectedStatus}`)),
    ).toBeOnTheScreen();
  });

  it('starts the week on the first weekday of the device', async () => {
    await renderApp({ locale: GERMAN_LOCALE, supplements: [zinc] });

    await openTab('History');

    expect(
      screen.getAllByText(/^[SMTWF]$/, { includeHiddenElements: true })[0],
    ).toHaveTextContent('M');
  });

  it('returns to the current month from another year', async () => {
    await openHistory([]);
    await pressButtons('Previous month', 'Previous month');

    await pressButtons('Today, show in the calendar');

    expect(getControl('button', /January 11, .*today/)).toBeOnTheScreen();
  });

  it('shows the new month after the month changes', async () => {
    const services = await openHistory([]);

    await resumeAppAt(services, '2027-02-01', '07:00');

    expect(screen.getByText('February 2027')).toBeOnTheScreen();
  });

  it('is replaced by an empty state until a supplement is added', async () => {
    await renderApp();

    await openTab('History');

    expect(screen.getByText('No history yet')).toBeOnTheScreen();
  });
});

describe('completion', () => {
  const doseLogs = ['2027-01-08', '2027-01-09', '2027-01-10'].map(date =>
    buildDoseLog(zinc, date),
  );

  it('leaves out a slot of today whose time has not come', async () => {
    await openHistory(doseLogs);

    expect(screen.getByLabelText('Last 7 days: 50% taken')).toBeOnTheScreen();
  });

  it('is listed per supplement', async () => {
    await openHistory(doseLogs);

    expect(screen.getByText('3 of 12 taken')).toBeOnTheScreen();
  });
});

describe('a past day', () => {
  it('takes a forgotten dose at its planned time', async () => {
    await openHistory([]);
    await pressButtons(/January 10/);

    await pressDose('Zinc');

    expect(getDoseRow('Zinc')).toHaveAccessibleName(
      'Zinc, Taken 8:00 AM, 1 capsule',
    );
  });

  it('changes the time of a log', async () => {
    await openHistory([buildDoseLog(zinc, '2027-01-10')]);
    await pressButtons(/January 10/);
    await pressDose('Zinc');

    await pressButtons('Taken at a different time');
    await pickDateTime('Time', '21:45');
    await pressButtons('Save');

    expect(getDoseRow('Zinc')).toHaveTextContent(/Taken 9:45 PM/);
  });

  it.each(['Mark as skipped', 'Delete this log'])(
    'returns the units to stock on "%s"',
    async action => {
      await openHistory([
        buildDoseLog(zinc, '2027-01-10', { deductedUnits: '1' }),
      ]);
      await pressButtons(/January 10/);
      await pressDose('Zinc');

      await pressButtons(action);
      await pressButtons('Close');
      await openTab('Supplements');

      expect(screen.getByText('41 capsules')).toBeOnTheScreen();
    },
  );

  it('gets a deleted log and its deduction back by Undo', async () => {
    await openHistory([
      buildDoseLog(zinc, '2027-01-10', { units: '2', deductedUnits: '1' }),
    ]);
    await pressButtons(/January 10/);
    await pressDose('Zinc');

    await pressButtons('Delete this log', 'Undo');

    expect(getDoseRow('Zinc')).toBeChecked();
    await pressButtons('Close');
    await openTab('Supplements');
    expect(screen.getByText('40 capsules')).toBeOnTheScreen();
  });

  it('is filled in with one tap', async () => {
    await renderApp({
      supplements: [
        buildSupplement({ startDate: '2027-01-10', times: ['08:00', '20:00'] }),
      ],
    });
    await openTab('History');

    await pressButtons(/January 10/, 'Mark all taken');

    expect(screen.getByText('2 of 2 taken')).toBeOnTheScreen();
  });

  it('takes an extra dose', async () => {
    await openHistory([]);

    await pressButtons(/January 10/, 'Add an extra dose', 'Zinc', 'Log dose');

    expect(getDoseRow('Zinc')).toHaveTextContent(/Extra dose/);
  });
});

it('lists a future slot without a control', async () => {
  await openHistory([]);

  await pressButtons(/January 12/);

  expect(screen.getByText('8:00 AM · 1 capsule')).toBeOnTheScreen();
  expect(screen.queryAllByRole('checkbox')).toHaveLength(0);
});

describe('an older month', () => {
  it('is loaded when one of its days is opened', async () => {
    await openHistory([buildDoseLog(zinc, '2026-11-30')]);

    await pressButtons('Previous month', 'Previous month', /November 30/);

    expect(getDoseRow('Zinc')).toBeChecked();
  });

  it('offers no slot to log while it cannot be read', async () => {
    const { keyValueStorage } = await openHistory([
      buildDoseLog(zinc, '2026-11-30'),
    ]);
    keyValueStorage.failsReads = true;

    await pressButtons('Previous month', 'Previous month', /November 30/);

    expect(screen.queryAllByRole('checkbox')).toHaveLength(0);
  });

  it('is loaded by a retry after a failed read', async () => {
    const { keyValueStorage } = await openHistory([
      buildDoseLog(zinc, '2026-11-30'),
    ]);
    keyValueStorage.failsReads = true;
    await pressButtons('Previous month', 'Previous month', /November 30/);
    keyValueStorage.failsReads = false;

    await pressButtons('Your history couldn’t be read');

    expect(getDoseRow('Zinc')).toBeChecked();
  });
});

it('steps from a day to the previous one', async () => {
  await openHistory([buildDoseLog(zinc, '2027-01-09')]);

  await pressButtons(/January 10/, 'Previous day');

  expect(getDoseRow('Zinc')).toBeChecked();
});

it('records a dose of a past day with a later date', async () => {
  await openHistory([buildDoseLog(zinc, '2027-01-08')]);
  await pressButtons(/January 8/);
  await pressDose('Zinc');

  await pressButtons('Taken at a different time');
  await pickDateTime('Date', '2027-01-10');
  await pressButtons('Save');

  expect(getDoseRow('Zinc')).toHaveTextContent(/Taken 8:00 AM on Jan 10/);
});

it('links to the report', async () => {
  await openHistory([]);

  await pressButtons('Share with your doctor');

  expect(getControl('radio', /30 days/)).toBeOnTheScreen();
});
