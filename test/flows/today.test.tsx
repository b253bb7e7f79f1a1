import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildNutrientAmount,
  buildSupplement,
} from '../builders/supplementBuilders';
import { advanceTime, renderApp, resumeAppAt } from '../renderApp';
import { getDoseRow, pressButtons, pressDose } from '../userActions';

describe('the date', () => {
  const zinc = buildSupplement({
    name: 'Zinc',
    startDate: '2027-01-11',
    times: ['23:30'],
  });

  it('rolls over at midnight', async () => {
    const { clock } = await renderApp({ date: '2027-01-11', time: '23:59' });

    clock.advanceMinutes(1);
    await advanceTime(60_000);

    expect(screen.getByText('Tuesday, January 12')).toBeOnTheScreen();
  });

  it('rolls over on return to the foreground', async () => {
    const services = await renderApp({ date: '2027-01-11' });

    await resumeAppAt(services, '2027-02-03', '09:00');

    expect(screen.getByText('Wednesday, February 3')).toBeOnTheScreen();
  });

  it('logs last night’s slot from Today at the current time', async () => {
    await renderApp({ date: '2027-01-12', time: '00:20', supplements: [zinc] });

    fireEvent.press(screen.getAllByRole('checkbox')[0]);
    await advanceTime();

    expect(screen.getByText(/Taken 12:20 AM the next day/)).toBeOnTheScreen();
  });

  it('logs that slot from Today for yesterday', async () => {
    await renderApp({ date: '2027-01-12', time: '00:20', supplements: [zinc] });

    fireEvent.press(screen.getAllByRole('checkbox')[0]);
    await advanceTime();

    const [yesterdayRow, todayRow] = screen.getAllByRole('checkbox');
    expect(yesterdayRow).toBeChecked();
    expect(todayRow).not.toBeChecked();
  });

  it('offers yesterday’s unlogged dose at 11:59', async () => {
    await renderApp({ date: '2027-01-12', time: '11:59', supplements: [zinc] });

    await pressButtons(/dose not logged yesterday/, 'Mark it taken');

    expect(getDoseRow('Zinc')).toHaveTextContent(/Taken 11:30 PM/);
  });

  it('no longer offers yesterday at noon', async () => {
    await renderApp({ date: '2027-01-12', time: '12:00', supplements: [zinc] });

    expect(screen.queryByText(/not logged yesterday/)).not.toBeOnTheScreen();
  });
});

it('names the next dose once everything is logged', async () => {
  await renderApp({
    supplements: [buildSupplement({ name: 'Zinc', times: ['08:00'] })],
  });

  await pressDose('Zinc');

  expect(
    screen.getByText('Your next dose is tomorrow at 8:00 AM.'),
  ).toBeOnTheScreen();
});

it('says that a dose is due once its time has come', async () => {
  await renderApp({
    time: '08:05',
    supplements: [buildSupplement({ times: ['08:00', '20:00'] })],
  });

  expect(screen.getByLabelText('Next dose, Due now')).toBeOnTheScreen();
});

describe('the badge of a row', () => {
  it('hints at food for a fat-soluble nutrient', async () => {
    const nutrients = [buildNutrientAmount('vitamin-d', '25', 'mcg')];

    await renderApp({
      supplements: [
        buildSupplement({ name: 'D3', nutrients, withFood: false }),
      ],
    });

    expect(getDoseRow('D3')).toHaveTextContent(/Best with food/);
  });

  it('is only the most important one', async () => {
    const ironAndD = [
      buildNutrientAmount('iron', '18', 'mg'),
      buildNutrientAmount('vitamin-d', '25', 'mcg'),
    ];

    await renderApp({
      supplements: [
        buildSupplement({
          name: 'Multi',
          nutrients: ironAndD,
          stockUnits: '3',
        }),
        buildSupplement({
          nutrients: [buildNutrientAmount('calcium', '500', 'mg')],
        }),
      ],
    });

    expect(getDoseRow('Multi')).toHaveAccessibleName(
      'Multi, 8:00 AM, 1 capsule, Separate calcium and iron by 2 h',
    );
  });
});
