import { screen } from '@testing-library/react-native';
import { buildSupplement } from '../builders/supplementBuilders';
import { buildLoadingCreatine } from '../planningBuilders';
import { renderApp, resumeAppAt } from '../renderApp';
import {
  countTaps,
  fillField,
  getControl,
  getField,
  openCustomEditor,
  openSupplement,
  openTab,
  pressButtons,
  selectOption,
} from '../userActions';

async function openEditor(name: string) {
  await openSupplement(name);
  await pressButtons('Edit');
}

it('adds creatine four times a day for five days, then daily, as one supplement in 9 taps', async () => {
  const services = await renderApp();

  const tapCount = await countTaps(async () => {
    await pressButtons('Add a supplement', 'Creatine');
    await pressButtons(
      'Add a time',
      'Add a time',
      'Add a time',
      'Then change to…',
    );
    await fillField('Starts after', '5');
    await fillField('In stock', '100');
    expect(
      screen.getByText(
        '4 scoops a day for 5 days, then 1 scoop a day · 100 in stock',
      ),
    ).toBeOnTheScreen();
    await pressButtons('Save');
  });

  expect(tapCount).toBe(9);
  // 20 scoops to January 15, then 80 days.
  expect(getControl('button', 'Creatine')).toHaveTextContent(
    /Day 1 of 5 · 4 times.*Apr 5/,
  );
  await openTab('Today');
  await resumeAppAt(services, '2027-01-13', '12:30');
  expect(screen.getAllByRole('checkbox', { name: /Day 3 of 5/ })).toHaveLength(
    4,
  );
  await resumeAppAt(services, '2027-01-16', '12:30');
  expect(screen.getAllByRole('checkbox', { name: 'Creatine' })).toHaveLength(1);
});

describe('editing phases', () => {
  beforeEach(async () => {
    await renderApp({ supplements: [buildLoadingCreatine()] });
    await openEditor('Creatine');
  });

  it('reopens a phase of 0 days with its message, and saves its correction', async () => {
    await pressButtons('For 5 days');
    await fillField('Lasts', '0');
    await pressButtons('Then', 'Save');
    expect(
      screen.getByText('Enter a whole number from 1 to 7000.'),
    ).toBeOnTheScreen();

    await fillField('Lasts', '2');
    await selectOption('Weeks');
    await pressButtons('Save');

    expect(screen.getByText('Day 1 of 14 · 4 times')).toBeOnTheScreen();
  });

  it('keeps the doses of the second phase when the first is removed', async () => {
    await pressButtons('For 5 days', 'Remove phase 1', 'Save');

    expect(screen.getByText('Every day · 8:00 AM')).toBeOnTheScreen();
  });

  it('keeps the edits of a phase while another is open', async () => {
    await pressButtons('Then', 'Add a time', 'For 5 days', 'Then change to…');

    expect(getControl('button', 'Then for 1 week')).toHaveTextContent(
      /1 scoop at 8:00 AM and 8:00 PM every dayJan 16 to Jan 22/,
    );
  });

  it('offers no seventh phase', async () => {
    await pressButtons(...Array(4).fill('Then change to…'));

    expect(screen.getByText('Phase 6')).toBeOnTheScreen();
    expect(screen.queryByText('Then change to…')).toBeNull();
  });

  it('asks before an added phase is discarded', async () => {
    await pressButtons('Then change to…', 'Back');

    expect(getControl('button', /^Discard/)).toBeOnTheScreen();
  });
});

it('starts a phase that is added to an old schedule a week from today', async () => {
  await renderApp({
    supplements: [buildSupplement({ name: 'Iron', startDate: '2025-01-11' })],
  });
  await openEditor('Iron');

  await pressButtons('Then change to…');

  expect(screen.getByText('From Jan 18')).toBeOnTheScreen();
});

it('accepts a cycle in weeks', async () => {
  await renderApp();
  await openCustomEditor('Rhodiola');

  await selectOption('Cycle');
  await selectOption('Weeks');
  await fillField('Weeks on', '8');
  await pressButtons('Save');

  expect(screen.getByText('8 weeks on, 2 off · 8:00 AM')).toBeOnTheScreen();
});

it('starts a supplement when another ends, and follows a new end in weeks', async () => {
  await renderApp({
    supplements: [
      buildSupplement({
        name: 'Loading D',
        schedule: { endDate: '2027-01-31' },
      }),
    ],
  });
  await openCustomEditor('Daily D');
  await pressButtons('When another ends');
  await selectOption('Loading D');
  await pressButtons('Save');
  expect(screen.getByText(/^Starts Feb 1/)).toBeOnTheScreen();

  await pressButtons('Loading D', 'Edit', 'After some weeks');
  await fillField('Ends after (weeks)', '8');
  expect(screen.getByText('Last day Mar 7')).toBeOnTheScreen();
  await pressButtons('Save', 'Daily D');

  expect(
    screen.getByText('Starts Mar 8, when Loading D ends'),
  ).toBeOnTheScreen();
});

it('starts a refill from the pack size that the editor saved', async () => {
  await renderApp({
    supplements: [buildSupplement({ name: 'Zinc', stockUnits: '10' })],
  });
  await openEditor('Zinc');
  await fillField('A full pack has', '60');
  await fillField('Price of a pack', '12,50');

  await pressButtons('Save', 'Zinc', 'Refill');

  expect(getField('Amount to add')).toHaveDisplayValue('60');
});
