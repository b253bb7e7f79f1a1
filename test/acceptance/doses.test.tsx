import { screen } from '@testing-library/react-native';
import { buildSupplement } from '../builders/supplementBuilders';
import { buildDoseLog } from '../builders/userDataBuilders';
import { advanceTime, renderApp } from '../renderApp';
import {
  fillField,
  getControl,
  getDoseRow,
  openCustomEditor,
  openTab,
  pressButtons,
  pressDose,
  selectOption,
} from '../userActions';

describe('Acceptance check 5: log and undo', () => {
  beforeEach(async () => {
    await renderApp({
      supplements: [buildSupplement({ name: 'Zinc', stockUnits: '30' })],
    });
    await pressDose('Zinc');
  });

  it('leaves the slot untaken and stock at 30 after Undo', async () => {
    await pressButtons('Undo');

    expect(getDoseRow('Zinc')).not.toBeChecked();
    await openTab('Supplements');
    expect(screen.getByText('30 capsules')).toBeOnTheScreen();
  });

  it('leaves the slot taken and stock at 29 without Undo', async () => {
    await advanceTime(5000);

    expect(getDoseRow('Zinc')).toBeChecked();
    await openTab('Supplements');
    expect(screen.getByText('29 capsules')).toBeOnTheScreen();
  });
});

describe('Acceptance check 6: weekday schedule', () => {
  it('shows no Mon/Wed/Fri slot on a Tuesday', async () => {
    const supplement = buildSupplement({
      startDate: '2027-01-04',
      schedule: { type: 'weekdays', weekdays: [1, 3, 5] },
    });

    await renderApp({ date: '2027-01-12', supplements: [supplement] });

    expect(screen.queryAllByRole('checkbox')).toHaveLength(0);
    expect(screen.getByText('Nothing due today')).toBeOnTheScreen();
  });
});

describe('Acceptance check 7: cycle schedule', () => {
  it('marks days 6 and 7 of 5 on / 2 off as none-scheduled', async () => {
    await renderApp({ date: '2027-01-11' });

    await openCustomEditor('Rhodiola');
    await selectOption('Cycle');
    await fillField('Days on', '5');
    await fillField('Days off', '2');
    await pressButtons('Save');
    await openTab('History');

    expect(getControl('button', /January 15/)).toHaveAccessibleName(/Upcoming/);
    expect(getControl('button', /January 16/)).toHaveAccessibleName(
      /Nothing due/,
    );
    expect(getControl('button', /January 17/)).toHaveAccessibleName(
      /Nothing due/,
    );
    expect(getControl('button', /January 18/)).toHaveAccessibleName(/Upcoming/);
  });
});

describe('Acceptance check 8: low stock', () => {
  const magnesium = buildSupplement({
    name: 'Magnesium',
    stockUnits: '10',
    doseUnits: '2',
    lowStockDays: 7,
  });

  it('lists 5 days remaining and a low-stock badge', async () => {
    await renderApp({ supplements: [magnesium] });

    await openTab('Supplements');

    expect(getControl('button', 'Magnesium')).toHaveTextContent(
      /Low stock.*5 days left/,
    );
  });

  it('sends one notification when permission was granted', async () => {
    const { notifications } = await renderApp({ supplements: [magnesium] });

    expect(notifications.displayed).toMatchObject([
      { title: 'A supplement is running low', body: '5 days left' },
    ]);
  });
});

describe('Acceptance check 9: streak', () => {
  it('counts the 3 taken days after a skipped one', async () => {
    const zinc = buildSupplement({ startDate: '2027-01-06' });
    const doseLogs = [
      buildDoseLog(zinc, '2027-01-06'),
      buildDoseLog(zinc, '2027-01-07', { status: 'skipped' }),
      buildDoseLog(zinc, '2027-01-08'),
      buildDoseLog(zinc, '2027-01-09'),
      buildDoseLog(zinc, '2027-01-10'),
    ];

    await renderApp({ date: '2027-01-11', supplements: [zinc], doseLogs });

    expect(screen.getByLabelText('Streak, 3 days')).toBeOnTheScreen();
  });
});
