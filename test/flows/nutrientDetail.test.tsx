import { screen } from '@testing-library/react-native';
import {
  buildNutrientAmount,
  buildSingleNutrientSupplement,
  buildSupplement,
} from '../builders/supplementBuilders';
import { buildDoseLog } from '../builders/userDataBuilders';
import { renderApp } from '../renderApp';
import { buildWeeklyVitaminD } from '../safetyBuilders';
import {
  getControl,
  openNutrient,
  pressButtons,
  toggleSwitch,
} from '../userActions';

const zinc = buildSupplement({
  name: 'Zinc forte',
  nutrients: [buildNutrientAmount('zinc', '50', 'mg')],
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

    expect(
      screen.getByText('178.57 mcg (7,143 IU) a day on average'),
    ).toBeOnTheScreen();
  });

  it('omits an average that equals the total of today', async () => {
    const supplement = buildSupplement({
      nutrients: [buildNutrientAmount('zinc', '15', 'mg')],
      schedule: { type: 'weekdays', weekdays: [0, 1, 2, 3, 4, 5, 6] },
    });
    await renderApp({ supplements: [supplement] });

    await openNutrient('Zinc');

    expect(screen.queryByText(/a day on average/)).toBeNull();
  });

  it('offers to record advice on a day between weekly doses', async () => {
    const weeklyDose = buildSupplement({
      nutrients: [buildNutrientAmount('vitamin-d', '50000', 'IU')],
      schedule: { type: 'weekdays', weekdays: [5] },
    });
    await renderApp({ date: '2027-01-11', supplements: [weeklyDose] });

    await openNutrient('Vitamin D');

    await pressButtons(/^Vitamin D will be over/);

    expect(getControl('button', 'My clinician advised this')).toBeOnTheScreen();
  });

  it('names a product that is due on another day', async () => {
    await renderApp({
      date: '2027-01-13',
      supplements: [buildWeeklyVitaminD()],
    });

    await openNutrient('Vitamin D');

    expect(getControl('button', 'Weekly D')).toHaveTextContent(
      /due Jan 18.*50,000 IU/,
    );
  });

  it('shows each product’s part of the limit', async () => {
    const carotene = buildSupplement({
      name: 'Carotene',
      nutrients: [
        buildNutrientAmount('vitamin-a', '7500', 'mcg', {
          betaCarotenePercent: '100',
        }),
      ],
    });
    const retinol = buildSingleNutrientSupplement('vitamin-a', '2.4', {
      name: 'Retinol',
    });
    const multivitamin = buildSupplement({
      name: 'Multi',
      nutrients: [
        buildNutrientAmount('vitamin-a', '900', 'mcg', {
          betaCarotenePercent: '20',
        }),
      ],
    });
    await renderApp({ supplements: [carotene, retinol, multivitamin] });

    await openNutrient('Vitamin A');

    expect(getControl('button', 'Carotene')).toHaveTextContent(
      /doesn’t count toward the limit/,
    );
    expect(getControl('button', 'Retinol')).toHaveTextContent(
      /80% of the limit/,
    );
    expect(getControl('button', 'Multi')).toHaveTextContent(
      /counts as 720 mcg, 24% of the limit/,
    );
  });

  it('mentions a lower EFSA limit', async () => {
    await renderApp({
      supplements: [buildSingleNutrientSupplement('vitamin-b6', '50')],
    });

    await openNutrient('Vitamin B6');

    expect(
      screen.getByText(
        /puts its upper limit at 12 mg a day. The US limit is 100 mg/,
      ),
    ).toBeOnTheScreen();
  });

  it('warns at the EFSA limit once that setting is on', async () => {
    await renderApp({
      supplements: [buildSingleNutrientSupplement('vitamin-b6', '50')],
    });
    await openNutrient('Vitamin B6');

    await toggleSwitch('Use Europe’s lower limits');

    expect(
      screen.getByText('Vitamin B6 is over EFSA’s upper limit'),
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
