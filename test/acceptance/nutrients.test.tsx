import { screen, within } from '@testing-library/react-native';
import {
  buildNutrientAmount,
  buildSupplement,
} from '../builders/supplementBuilders';
import { renderApp } from '../renderApp';
import {
  addNutrientRow,
  getControl,
  getDoseRow,
  openCustomEditor,
  openTab,
  pressButtons,
  selectOption,
} from '../userActions';

describe('Acceptance check 2: IU conversion', () => {
  it('shows 1000 IU of vitamin D as 25 mcg', async () => {
    await renderApp();

    await openCustomEditor('Sunshine drops');
    await addNutrientRow('Vitamin D', '1000', 'IU');
    await pressButtons('Save');
    await openTab('Nutrients');

    expect(
      within(getControl('button', 'Vitamin D')).getByText('25 mcg'),
    ).toBeOnTheScreen();
  });
});

describe('Acceptance check 3: UL warning', () => {
  beforeEach(async () => {
    await renderApp({
      profile: { sex: 'female', birthDate: '1996-12-31', lifeStage: 'none' },
    });
    await openCustomEditor('Strong zinc');
    await addNutrientRow('Zinc', '50');
    await pressButtons('Save');
  });

  it('shows 50 mg of zinc as over the UL of 40 mg', async () => {
    await openTab('Nutrients');

    expect(getControl('button', 'Zinc')).toHaveTextContent(
      /Over limit.*50 mg.*Upper limit 40 mg/,
    );
  });

  it('draws the zinc bar in red', async () => {
    await openTab('Nutrients');

    const bar = getControl('img', 'Zinc, 50 mg, Over limit');
    expect(bar.findAllByProps({ fill: '#EF4444' })).not.toHaveLength(0);
  });

  it('shows a banner on Today', async () => {
    await openTab('Today');

    expect(screen.getByText('Zinc is over your upper limit')).toBeOnTheScreen();
  });
});

describe('Acceptance check 4: pregnancy target', () => {
  it('changes the folate and iron targets to the pregnancy values', async () => {
    const nutrients = [
      buildNutrientAmount('folate', '400', 'mcgDFE'),
      buildNutrientAmount('iron', '18', 'mg'),
    ];
    await renderApp({ supplements: [buildSupplement({ nutrients })] });

    await pressButtons('Settings', 'Female, 30 years');
    await selectOption('Pregnant');
    await pressButtons('Save', 'Back');
    await openTab('Nutrients');

    expect(getControl('button', 'Folate')).toHaveTextContent(/RDA 600 mcg DFE/);
    expect(getControl('button', 'Iron')).toHaveTextContent(/RDA 27 mg/);
  });
});

describe('Acceptance check 10: interaction tip', () => {
  it('shows the tip on calcium at 08:00 and on iron at 08:30', async () => {
    await renderApp({
      supplements: [
        buildSupplement({
          name: 'Calcium',
          times: ['08:00'],
          nutrients: [buildNutrientAmount('calcium', '500', 'mg')],
        }),
        buildSupplement({
          name: 'Iron',
          times: ['08:30'],
          nutrients: [buildNutrientAmount('iron', '18', 'mg')],
        }),
      ],
    });

    expect(getDoseRow('Calcium')).toHaveTextContent(
      /Separate calcium and iron/,
    );
    expect(getDoseRow('Iron')).toHaveTextContent(/Separate calcium and iron/);
  });
});
