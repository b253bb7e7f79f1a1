import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildDoseLog,
  buildNutrientAmount,
  buildSupplement,
} from '../builders';
import { advanceTime, relaunchApp, renderApp, resumeAppAt } from '../renderApp';
import {
  doubleTapButton,
  fillField,
  getDoseRow,
  longPressFirstDose,
  pickDateTime,
  pressButtons,
  pressDose,
} from '../userActions';

describe('a tap on a slot', () => {
  const zinc = buildSupplement({ name: 'Zinc' });

  it('triggers a haptic', async () => {
    const { triggeredHaptics } = await renderApp({ supplements: [zinc] });

    await pressDose('Zinc');

    expect(triggeredHaptics).toEqual(['success']);
  });

  it.each([
    { elapsedMs: 4900, undoCount: 1 },
    { elapsedMs: 5100, undoCount: 0 },
  ])(
    'offers $undoCount Undo after $elapsedMs ms',
    async ({ elapsedMs, undoCount }) => {
      await renderApp({ supplements: [zinc] });

      fireEvent.press(getDoseRow('Zinc'));
      await advanceTime(elapsedMs);

      expect(screen.queryAllByText('Undo')).toHaveLength(undoCount);
    },
  );

  it('opens the sheet and keeps the log when the slot is already logged', async () => {
    await renderApp({ supplements: [zinc] });

    await pressDose('Zinc');
    await pressDose('Zinc');

    expect(screen.getByText('Mark as skipped')).toBeOnTheScreen();
    expect(getDoseRow('Zinc')).toBeChecked();
  });

  it('warns when it brings stock to 0', async () => {
    await renderApp({
      supplements: [
        buildSupplement({ name: 'Zinc', stockUnits: '1', doseUnits: '2' }),
      ],
    });

    await pressDose('Zinc');

    expect(screen.getByText('Zinc taken, stock at 0')).toBeOnTheScreen();
  });

  it('survives a relaunch', async () => {
    const services = await renderApp({ supplements: [zinc] });
    await pressDose('Zinc');

    await relaunchApp(services);

    expect(getDoseRow('Zinc')).toBeChecked();
  });

  it('does not re-render another row', async () => {
    await renderApp({
      supplements: [
        { ...zinc, stockUnits: '30' },
        buildSupplement({ name: 'Iron', stockUnits: '30' }),
      ],
    });
    const propsBefore = getDoseRow('Iron').props;

    await pressDose('Zinc');

    expect(getDoseRow('Iron').props).toBe(propsBefore);
  });
});

describe('Take all', () => {
  beforeEach(async () => {
    await renderApp({
      supplements: [buildSupplement({ times: ['07:00', '11:59', '12:00'] })],
    });
    await pressButtons('Take all, Morning');
  });

  it('logs only the slots of its section', () => {
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  it('is reversed by one Undo', async () => {
    await pressButtons('Undo');

    expect(screen.queryAllByRole('checkbox', { checked: true })).toHaveLength(
      0,
    );
  });
});

it('takes a group without the slot that is planned apart from it', async () => {
  await renderApp({
    supplements: [
      buildSupplement({
        times: ['08:00'],
        nutrients: [buildNutrientAmount('calcium', '500', 'mg')],
      }),
      buildSupplement({ times: ['08:00'] }),
      buildSupplement({
        name: 'Iron',
        times: ['10:00'],
        nutrients: [buildNutrientAmount('iron', '18', 'mg')],
      }),
    ],
  });

  await pressButtons('Take 8:00 AM doses');

  expect(screen.getByRole('checkbox', { checked: false })).toHaveTextContent(
    /Iron/,
  );
});

describe('the dose sheet', () => {
  const zinc = buildSupplement({ name: 'Zinc', times: ['08:00'] });

  async function openSheet(time = '10:00') {
    const services = await renderApp({
      date: '2027-01-11',
      time,
      supplements: [zinc],
    });
    await longPressFirstDose(zinc);
    return services;
  }

  it('skips a dose', async () => {
    await openSheet();

    await pressButtons('Skip this dose');

    expect(getDoseRow('Zinc')).toHaveAccessibleName(
      'Zinc, 8:00 AM, 1 capsule, Skipped',
    );
  });

  it('logs another time', async () => {
    await openSheet('10:00');

    await pressButtons('Taken at a different time');
    await pickDateTime('Time', '09:15');
    await pressButtons('Log dose');

    expect(getDoseRow('Zinc')).toHaveTextContent(/Taken 9:15 AM/);
  });

  it('refuses a time that has not come', async () => {
    await openSheet('10:00');

    await pressButtons('Taken at a different time');
    await pickDateTime('Time', '10:01');
    await pressButtons('Log dose');

    expect(screen.getByText('That time hasn’t come yet.')).toBeOnTheScreen();
  });

  it('logs an amount typed with a decimal comma', async () => {
    await openSheet();

    await pressButtons('Taken in a different amount');
    await fillField('Capsules', '0,5');
    await pressButtons('Log dose');

    expect(getDoseRow('Zinc')).toHaveTextContent(/0\.5 capsule/);
  });

  it('logs the date on which it opened when midnight passes', async () => {
    const services = await openSheet('23:59');
    await resumeAppAt(services, '2027-01-12', '00:01');

    await pressButtons('Mark as taken');

    expect(getDoseRow('Zinc')).not.toBeChecked();
    expect(screen.getByLabelText('Streak, 1 day')).toBeOnTheScreen();
  });
});

it('skips a dose through its accessibility action', async () => {
  await renderApp({ supplements: [buildSupplement({ name: 'Zinc' })] });

  fireEvent(getDoseRow('Zinc'), 'accessibilityAction', {
    nativeEvent: { actionName: 'skip' },
  });
  await advanceTime();

  expect(getDoseRow('Zinc')).toHaveTextContent(/Skipped/);
});

describe('an as-needed supplement', () => {
  const caffeine = buildSupplement({
    name: 'Energy tabs',
    schedule: null,
    nutrients: [buildNutrientAmount('caffeine', '250', 'mg')],
  });

  it('is logged once by a double tap', async () => {
    await renderApp({
      supplements: [buildSupplement({ name: 'Melatonin', schedule: null })],
    });

    await doubleTapButton('Log Melatonin');

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(1);
  });

  it('warns before a dose that would pass a limit', async () => {
    await renderApp({
      supplements: [caffeine],
      doseLogs: [buildDoseLog(caffeine, '2027-01-11')],
    });

    await pressButtons('Log Energy tabs');

    expect(
      screen.getByText(
        'You would take 500 mg in a day. The guidance is 400 mg.',
      ),
    ).toBeOnTheScreen();
  });

  it('can be logged despite the warning', async () => {
    await renderApp({
      supplements: [caffeine],
      doseLogs: [buildDoseLog(caffeine, '2027-01-11')],
    });

    await pressButtons('Log Energy tabs', 'Log it anyway');

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });
});
