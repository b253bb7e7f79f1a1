import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { listDates } from '../../src/domain/common/localDate';
import { selectDoses } from '../../src/store/selectors/doseSelectors';
import { logScheduledDoses } from '../../src/store/thunks/doseThunks';
import { saveState } from '../../src/store/thunks/persistenceThunks';
import type { DateRange } from '../../src/types/primitive.type';
import {
  buildSupplement,
  type SupplementWithStock,
} from '../builders/supplementBuilders';
import { buildDailyDoseLogs } from '../builders/userDataBuilders';
import { relaunchStore } from '../createTestStore';
import { launchApp, renderApp } from '../renderApp';
import {
  countTaps,
  getControl,
  openTab,
  pickDateTime,
  pressButtons,
  pressControl,
  selectOption,
} from '../userActions';

async function openOrganizer() {
  await openTab('Supplements');
  await pressButtons('Organizer');
}

async function openTrip(supplements: SupplementWithStock[]) {
  const services = await renderApp({ supplements });
  await openOrganizer();
  await selectOption('Pack for a trip');
  return services;
}

/** Resolves to the number of doses that were due on each date. */
async function takeEveryDose(services: FakeServices, range: DateRange) {
  const { dispatch, getState } = await relaunchStore(services);
  const dueCounts: number[] = [];
  for (const date of listDates(range)) {
    services.clock.setLocalDateTime({ date, time: '08:00' });
    const doseIds = selectDoses(getState(), date).map(({ id }) => id);
    await dispatch(logScheduledDoses(date, doseIds));
    dueCounts.push(doseIds.length);
  }
  await dispatch(saveState());
  return dueCounts;
}

it('pauses ten of sixteen products for two weeks in 14 taps, and preserves the streak', async () => {
  const supplements = [...'ABCDEFGHIJKLMNOP'].map(letter =>
    buildSupplement({ name: `Product ${letter}`, startDate: '2027-01-08' }),
  );
  const services = await renderApp({
    supplements,
    doseLogs: supplements.flatMap(supplement =>
      buildDailyDoseLogs(supplement, '2027-01-08', '2027-01-11'),
    ),
    time: '09:00',
  });

  const tapCount = await countTaps(async () => {
    await openOrganizer();
    await selectOption('Pack for a trip');
    await pickDateTime('From', '2027-01-13');
    await pressButtons('Pack none');
    for (const { name } of supplements.slice(0, 6)) {
      await pressControl('checkbox', name);
    }
    await pressButtons('Pause the 10 that stay at home');
  });

  expect(tapCount).toBe(14);
  expect(
    screen.getByText('They resume by themselves on January 27.'),
  ).toBeOnTheScreen();
  screen.unmount();
  expect(
    await takeEveryDose(services, {
      startDate: '2027-01-12',
      endDate: '2027-01-27',
    }),
  ).toEqual([16, ...Array(14).fill(6), 16]);
  await launchApp(services);
  expect(screen.getByText('20 days')).toBeOnTheScreen();
});

describe('a week', () => {
  const supplements = [
    buildSupplement({
      name: '<b>Iron</b>',
      schedule: { type: 'weekdays', weekdays: [1, 3, 5] },
    }),
    buildSupplement({
      name: 'Magnesium',
      times: ['21:00'],
      doseUnits: '2',
      stockUnits: '22',
    }),
  ];

  it('shows the counts of each day, and a shortage', async () => {
    await renderApp({ supplements });

    await openOrganizer();

    expect(screen.getByText('Sunday, January 17')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('<b>Iron</b>: Monday 1, Wednesday 1, Friday 1'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Needs 14, 10 left by then')).toBeOnTheScreen();
  });

  it('is shared as a PDF in which names stay text', async () => {
    const { fileSystem } = await renderApp({ supplements });
    await openOrganizer();

    await pressButtons('Share or print');

    expect(fileSystem.sharedFiles).toMatchObject([
      {
        fileName: 'Vitasprig-week-2027-01-17.pdf',
        text: expect.stringContaining('&lt;b&gt;Iron&lt;/b&gt;'),
      },
    ]);
  });

  it('reports a failure to share', async () => {
    const { fileSystem } = await renderApp({ supplements });
    jest
      .spyOn(fileSystem, 'generatePdf')
      .mockRejectedValue(new Error('No space'));
    await openOrganizer();

    await pressButtons('Share or print');

    expect(
      screen.getByText('That couldn’t be shared. Please try again.'),
    ).toBeOnTheScreen();
  });
});

describe('a trip', () => {
  it('shows what to pack and what runs out first', async () => {
    await openTrip([buildSupplement({ name: 'Zinc', stockUnits: '10' })]);

    expect(getControl('checkbox', 'Zinc')).toHaveAccessibleName(
      'Zinc, Pack 14 capsules, Runs out Jan 21 · 5 short',
    );
    expect(
      screen.getByText('First to run out: Zinc, Jan 21'),
    ).toBeOnTheScreen();
  });

  it('rejects an end before the start', async () => {
    await openTrip([buildSupplement()]);

    await pickDateTime('To', '2027-01-11');

    expect(
      screen.getByText('This can’t be before the start.'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('says so on its button once everything at home is paused', async () => {
    await openTrip([buildSupplement({ name: 'Zinc' })]);
    await pressControl('checkbox', 'Zinc');

    await pressButtons('Pause the 1 that stays at home');

    expect(getControl('button', 'Paused for the trip')).toBeDisabled();
  });

  it('removes the pause of a product that is packed after all', async () => {
    await openTrip([buildSupplement({ name: 'Zinc' })]);
    await pressControl('checkbox', 'Zinc');
    await pressButtons('Pause the 1 that stays at home');
    expect(screen.getByText('Stays at home · paused')).toBeOnTheScreen();

    await pressControl('checkbox', 'Zinc');

    expect(screen.getByText('Pack 14 capsules')).toBeOnTheScreen();
  });

  it('is shared with the amounts and what stays at home', async () => {
    const { fileSystem } = await openTrip([
      buildSupplement({ name: 'Zinc' }),
      buildSupplement({ name: 'Iron' }),
    ]);
    await pressControl('checkbox', 'Iron');

    await pressButtons('Share or print');

    expect(fileSystem.sharedFiles[0]?.text).toMatch(
      /Zinc.*Pack 14 capsules.*Stays at home<\/h2>Iron/s,
    );
  });
});
