import { screen } from '@testing-library/react-native';
import {
  buildDoseLog,
  buildNutrientAmount,
  buildSupplement,
} from '../builders';
import { renderApp } from '../renderApp';
import {
  addNutrientRow,
  fillField,
  getControl,
  openCustomEditor,
  openNutrient,
  openSupplement,
  openTab,
  pressButtons,
  selectOption,
  toggleSwitch,
} from '../userActions';

const zinc = buildSupplement({
  name: 'Zinc forte',
  nutrients: [buildNutrientAmount('zinc', '50', 'mg')],
});

describe('the banner on Today', () => {
  it('is shared by several nutrients', async () => {
    const iron = buildSupplement({
      nutrients: [buildNutrientAmount('iron', '65', 'mg')],
    });

    await renderApp({ supplements: [zinc, iron] });

    expect(
      screen.getByText('Iron and zinc, as planned today.'),
    ).toBeOnTheScreen();
  });

  it('does not appear for a total exactly on the UL', async () => {
    const nutrients = [buildNutrientAmount('magnesium', '350', 'mg')];

    await renderApp({
      supplements: [
        buildSupplement({
          nutrients,
          servingSize: '3',
          times: ['08:00', '13:00', '20:00'],
        }),
      ],
    });

    expect(screen.queryByText(/over your upper limit/)).not.toBeOnTheScreen();
  });

  it('becomes one quiet line when a clinician advised the total', async () => {
    await renderApp({ supplements: [zinc] });

    await pressButtons('Zinc is over your upper limit');
    await toggleSwitch('My clinician advised this');
    await pressButtons('Back');

    expect(
      screen.queryByText('Zinc is over your upper limit'),
    ).not.toBeOnTheScreen();
    expect(
      screen.getByText('Over the limit as your clinician advised: zinc'),
    ).toBeOnTheScreen();
  });

  it('returns when the total rises above the advised one', async () => {
    await renderApp({
      supplements: [zinc],
      profile: { acceptedTotals: { zinc: '45' } },
    });

    expect(screen.getByText('Zinc is over your upper limit')).toBeOnTheScreen();
  });
});

describe('the Nutrients tab', () => {
  it('leaves out an unlogged dose under Taken', async () => {
    await renderApp({ supplements: [zinc] });
    await openTab('Nutrients');

    await selectOption('Taken');

    expect(screen.getByText('No nutrients taken today')).toBeOnTheScreen();
  });

  it('still says over limit for an advised total', async () => {
    await renderApp({
      supplements: [zinc],
      profile: { acceptedTotals: { zinc: '50' } },
    });

    await openTab('Nutrients');

    expect(getControl('button', 'Zinc')).toHaveTextContent(/Over limit/);
  });
});

describe('the screen of a nutrient', () => {
  it('lists each contributor with its amount', async () => {
    await renderApp({ supplements: [zinc] });

    await openNutrient('Zinc');

    expect(getControl('button', 'Zinc forte')).toHaveTextContent(
      /not taken yet.*50 mg/,
    );
  });

  it('shows the figure that counts toward the UL where it differs', async () => {
    const nutrients = [
      buildNutrientAmount('vitamin-e', '1200', 'IU', { eForm: 'synthetic' }),
    ];
    await renderApp({ supplements: [buildSupplement({ nutrients })] });

    await openNutrient('Vitamin E');

    expect(
      screen.getByText('1,080 mg counts toward the limit'),
    ).toBeOnTheScreen();
  });

  it('averages a weekly dose over its days', async () => {
    const nutrients = [buildNutrientAmount('vitamin-d', '50000', 'IU')];
    await renderApp({
      supplements: [
        buildSupplement({
          nutrients,
          schedule: { type: 'interval', intervalDays: 7 },
        }),
      ],
    });

    await openNutrient('Vitamin D');

    expect(screen.getByText('178.57 mcg a day on average')).toBeOnTheScreen();
  });

  it('offers to record advice on a day between weekly doses', async () => {
    const weeklyDose = buildSupplement({
      nutrients: [buildNutrientAmount('vitamin-d', '50000', 'IU')],
      schedule: { type: 'weekdays', weekdays: [5] },
    });
    await renderApp({ date: '2027-01-11', supplements: [weeklyDose] });

    await openNutrient('Vitamin D');

    expect(
      screen.getByText('Quiets the warning up to 1,250 mcg a day'),
    ).toBeOnTheScreen();
  });

  it('counts the days over the limit across a month boundary', async () => {
    const supplement = buildSupplement({
      startDate: '2026-12-29',
      nutrients: [buildNutrientAmount('zinc', '50', 'mg')],
    });
    const doseLogs = ['2026-12-29', '2027-01-10'].map(date =>
      buildDoseLog(supplement, date),
    );
    await renderApp({
      date: '2027-01-11',
      supplements: [supplement],
      doseLogs,
    });

    await openNutrient('Zinc');

    expect(screen.getByText('Over the limit on 2 days')).toBeOnTheScreen();
  });

  it('cautions when only other adults have a limit', async () => {
    const nutrients = [buildNutrientAmount('vanadium', '5', 'mg')];
    await renderApp({
      profile: { lifeStage: 'pregnant' },
      supplements: [buildSupplement({ nutrients })],
    });

    await openNutrient('Vanadium');

    expect(
      screen.getByText('No limit is set for your group'),
    ).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  const multivitamin = buildSupplement({
    name: 'Daily multi',
    nutrients: [buildNutrientAmount('zinc', '25', 'mg')],
  });

  it('names the other contributors before Save', async () => {
    await renderApp({ supplements: [multivitamin] });

    await openCustomEditor('');
    await addNutrientRow('Zinc', '30');

    expect(
      screen.getByText(
        'With Daily multi you would take 55 mg in a day. The limit is 40 mg.',
      ),
    ).toBeOnTheScreen();
  });

  it('counts an as-needed supplement as one serving', async () => {
    await renderApp({ supplements: [multivitamin] });
    await openCustomEditor('Lozenges');

    await selectOption('As needed');
    await addNutrientRow('Zinc', '30');

    expect(screen.getByText('Over the limit: zinc')).toBeOnTheScreen();
  });

  it('does not count the edited supplement twice', async () => {
    await renderApp({ supplements: [multivitamin] });

    await openSupplement('Daily multi');
    await pressButtons('Edit');

    expect(screen.queryByText(/^Over the limit/)).not.toBeOnTheScreen();
  });

  it('cautions a pregnant user about a catalog herb', async () => {
    await renderApp({ profile: { lifeStage: 'pregnant' } });

    await pressButtons('Add a supplement');
    await fillField('Brand, product or ingredient', 'ashwagandha');
    await pressButtons('Ashwagandha');

    expect(
      screen.getByText('The NIH advises against ashwagandha during pregnancy.'),
    ).toBeOnTheScreen();
  });
});

it('cautions a breastfeeding user on the screen of a herb', async () => {
  await renderApp({
    profile: { lifeStage: 'lactating' },
    supplements: [buildSupplement({ name: 'Calm', catalogId: 'ashwagandha' })],
  });

  await openSupplement('Calm');

  expect(screen.getByText('A caution for breastfeeding')).toBeOnTheScreen();
});
