import { screen } from '@testing-library/react-native';
import {
  buildNutrientAmount,
  buildSupplement,
} from '../builders/supplementBuilders';
import { buildDoseLog } from '../builders/userDataBuilders';
import { renderApp } from '../renderApp';
import {
  doubleTapButton,
  openTab,
  pickDateTime,
  pressButtons,
} from '../userActions';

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
        '500 mg today, more than planned. The guidance is 400 mg.',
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

it('logs a dose for 23:50 that is entered at 00:10 on the previous date', async () => {
  await renderApp({
    time: '00:10',
    supplements: [buildSupplement({ name: 'Melatonin', schedule: null })],
  });
  await pressButtons('Melatonin');

  await pickDateTime('Time', '23:50');
  await pressButtons('Log dose');
  await openTab('History');

  expect(screen.getByLabelText(/January 10, As needed/)).toBeOnTheScreen();
});
