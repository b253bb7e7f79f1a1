import { screen } from '@testing-library/react-native';
import {
  buildNutrientAmount,
  buildSingleNutrientSupplement,
  buildSupplement,
} from '../builders/supplementBuilders';
import { renderApp } from '../renderApp';
import { acknowledgeAll, buildBlend } from '../safetyBuilders';
import {
  addNutrientRow,
  fillField,
  getControl,
  openCustomEditor,
  openSupplement,
  openTab,
  pressButtons,
  selectOption,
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
      screen.getByText('Iron and zinc are over their limits'),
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

  it('is removed when a clinician advised the total', async () => {
    await renderApp({ supplements: [zinc] });

    await pressButtons(
      /^Zinc is over/,
      /^Zinc is over/,
      'My clinician advised this',
      'Back',
    );

    expect(
      screen.queryByText('Zinc is over your upper limit'),
    ).not.toBeOnTheScreen();
  });

  it('returns when the total rises above the advised one', async () => {
    const advised = buildSingleNutrientSupplement('zinc', '45', {
      id: zinc.id,
    });

    await renderApp({
      supplements: [zinc],
      profile: acknowledgeAll([advised]),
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
      profile: acknowledgeAll([zinc]),
    });

    await openTab('Nutrients');

    expect(getControl('button', 'Zinc')).toHaveTextContent(/Over limit/);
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
      getControl('button', 'Zinc is over your upper limit'),
    ).toHaveTextContent(/55 mg a day. The limit is 40 mg.*Daily multi/);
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
    supplements: [buildBlend('Calm', ['Ashwagandha root'])],
  });

  await openSupplement('Calm');

  expect(
    screen.getByText(
      'The NIH advises against ashwagandha while breastfeeding.',
    ),
  ).toBeOnTheScreen();
});
