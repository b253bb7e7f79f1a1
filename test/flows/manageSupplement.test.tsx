import { screen } from '@testing-library/react-native';
import {
  buildNutrientAmount,
  buildSupplement,
} from '../builders/supplementBuilders';
import { buildDoseLog } from '../builders/userDataBuilders';
import { renderApp } from '../renderApp';
import {
  doubleTapButton,
  fillField,
  getDoseRow,
  getField,
  openSupplement,
  openTab,
  pickDateTime,
  pressButtons,
  selectOption,
} from '../userActions';

const zinc = buildSupplement({
  name: 'Zinc caps',
  startDate: '2027-01-10',
  stockUnits: '20',
  nutrients: [buildNutrientAmount('zinc', '15', 'mg')],
});

async function openZinc(loggedDates: string[] = []) {
  await renderApp({
    date: '2027-01-11',
    supplements: [zinc],
    doseLogs: loggedDates.map(date => buildDoseLog(zinc, date)),
  });
  await openSupplement('Zinc caps');
}

async function openHistoryDay(dayName: RegExp) {
  await openTab('History');
  await pressButtons(dayName);
}

describe('an edit', () => {
  async function saveZincAmount(amount: string) {
    await pressButtons('Edit');
    await fillField('Zinc amount', amount);
    await pressButtons('Save');
  }

  it.each([
    ['Starts', '2027-01-05', /This adds Jan 5 to Jan 9 to History/],
    ['Ends', '2027-01-09', /Nothing will be due on Jan 10/],
  ])(
    'says which past days change when %s becomes %s',
    async (label, date, expectedText) => {
      await openZinc();
      await pressButtons('Edit');

      await pickDateTime(label, date);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it.each([
    { answer: 'The product changed', expectedAmount: /15 mg/ },
    { answer: 'I entered it wrong', expectedAmount: /25 mg/ },
  ])(
    'shows $expectedAmount for a past dose after "$answer"',
    async ({ answer, expectedAmount }) => {
      await openZinc(['2027-01-10']);

      await saveZincAmount('25');
      await pressButtons(answer);
      await openHistoryDay(/January 10/);

      expect(getDoseRow('Zinc caps')).toHaveTextContent(expectedAmount);
    },
  );

  it('corrects past days without asking when no dose was ever taken', async () => {
    await openZinc([]);

    await saveZincAmount('25');
    await openHistoryDay(/January 10/);

    expect(getDoseRow('Zinc caps')).toHaveTextContent(/25 mg/);
  });

  it('asks for a recount when the unit changes', async () => {
    await openZinc();
    await pressButtons('Edit');

    await selectOption('Powder');
    await pressButtons('Save');

    expect(
      screen.getByText('Count your stock again, in scoops.'),
    ).toBeOnTheScreen();
  });
});

describe('stock', () => {
  async function refillStock(units: string) {
    await pressButtons('Refill');
    await fillField('Amount to add', units);
    await pressButtons('Add to stock');
  }

  beforeEach(() => openZinc());

  it('has one run-out figure', () => {
    expect(
      screen.getByText(/days left|lasts through|runs out/i),
    ).toHaveTextContent('20 days left');
  });

  it('grows by a refill', async () => {
    await refillStock('60');

    expect(screen.getByText('80 days left')).toBeOnTheScreen();
  });

  it('grows once when the refill is tapped twice', async () => {
    await pressButtons('Refill');
    await fillField('Amount to add', '60');

    await doubleTapButton('Add to stock');

    expect(screen.getByText('80 days left')).toBeOnTheScreen();
  });

  it('remembers the last refill', async () => {
    await refillStock('60');

    await pressButtons('Refill');

    expect(getField('Amount to add')).toHaveDisplayValue('60');
  });

  it('refuses a refill above the maximum', async () => {
    await refillStock('99981');

    expect(screen.getByText('Stock can’t go above 100,000.')).toBeOnTheScreen();
  });

  it('lists a recount in its history as a count', async () => {
    await pressButtons('Recount');
    await fillField('Amount you have now', '12');

    await pressButtons('Save count', 'Stock history');

    expect(screen.getByText('Counted 12 capsules')).toBeOnTheScreen();
  });

  it('falls by an extra dose', async () => {
    await pressButtons('Log an extra dose', 'Log dose');

    expect(screen.getByText('19 days left')).toBeOnTheScreen();
  });
});

describe('pausing', () => {
  beforeEach(() => openZinc());

  it('removes the slot from Today', async () => {
    await pressButtons('Pause', 'Pause now', 'Back');
    await openTab('Today');

    expect(screen.getByText('Nothing due today')).toBeOnTheScreen();
  });

  it('is reversed by Resume', async () => {
    await pressButtons('Pause', 'Pause now', 'Resume', 'Back');
    await openTab('Today');

    expect(getDoseRow('Zinc caps')).not.toBeChecked();
  });
});

describe('deleting', () => {
  it('keeps the past log, marked as deleted', async () => {
    await openZinc(['2027-01-10']);

    await pressButtons('Delete supplement', 'Delete');
    await openHistoryDay(/January 10/);

    expect(getDoseRow('Zinc caps')).toHaveTextContent(/Taken 8:00 AM.*Deleted/);
  });

  it('removes it from the list', async () => {
    await renderApp({ supplements: [zinc, buildSupplement({ name: 'Iron' })] });
    await openSupplement('Zinc caps');

    await pressButtons('Delete supplement', 'Delete');

    expect(screen.queryByText('Zinc caps')).not.toBeOnTheScreen();
  });

  it('leaves an edited form without a second question', async () => {
    await openZinc();
    await pressButtons('Edit');
    await fillField('Name', 'Other');

    await pressButtons('Delete supplement', 'Delete');

    expect(screen.getByText('Your list is empty')).toBeOnTheScreen();
  });
});

it('shows the position in a cycle', async () => {
  const schedule = { type: 'cycle', cycleOnDays: 5, cycleOffDays: 2 } as const;
  await renderApp({
    date: '2027-01-11',
    supplements: [
      buildSupplement({ name: 'Rhodiola', startDate: '2027-01-06', schedule }),
    ],
  });

  await openSupplement('Rhodiola');

  expect(screen.getByText(/^Day 1 of 2 off/)).toBeOnTheScreen();
});

it('does not prefill a refill in grams from one in scoops', async () => {
  const lastRefill = {
    date: '2027-01-01',
    units: '60',
    unitLabel: 'scoop',
  } as const;
  await renderApp({
    supplements: [
      buildSupplement({
        name: 'Creatine',
        form: 'powder',
        servingUnitLabel: 'g',
        stockUnits: '350',
        lastRefill,
      }),
    ],
  });
  await openSupplement('Creatine');

  await pressButtons('Refill');

  expect(getField('Amount to add')).toHaveDisplayValue('');
});
