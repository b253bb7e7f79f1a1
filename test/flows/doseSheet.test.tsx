import { screen } from '@testing-library/react-native';
import { buildSupplement } from '../builders/supplementBuilders';
import { renderApp, resumeAppAt } from '../renderApp';
import {
  fillField,
  getDoseRow,
  longPressFirstDose,
  pickDateTime,
  pressButtons,
} from '../userActions';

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
