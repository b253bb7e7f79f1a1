import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import {
  fillField,
  getControl,
  getDoseRow,
  getField,
  openTab,
  pressButtons,
  selectOption,
} from '../userActions';

async function pasteLabel(text: string) {
  await renderApp();
  await pressButtons('Add a supplement', 'Paste a label');
  await fillField('Supplement Facts text', text);
  await pressButtons('Read label');
}

const queryRow = (name: string) =>
  screen.queryByRole('button', { name: new RegExp(`^${name}, `) });

describe('a label without questions', () => {
  beforeEach(() =>
    pasteLabel(
      'Serving Size 2 Tablets\nServings Per Container 45\nZinc (as citrate) 30 mg 273%',
    ),
  );

  it('is saved as one serving a day', async () => {
    await pressButtons('Continue');
    await fillField('Name', 'Zinc');
    await pressButtons('Save');
    await openTab('Today');

    expect(getDoseRow('Zinc')).toHaveTextContent(/2 tablets · 30 mg/);
  });

  it('starts stock at one container', async () => {
    await pressButtons('Continue');

    expect(getField('In stock')).toHaveDisplayValue('90');
  });

  it('marks a row that agrees with its percentage', () => {
    expect(queryRow('Zinc')).toHaveAccessibleName('Zinc, 30 mg, confirmed');
  });

  it('removes the mark from a corrected row', async () => {
    await pressButtons(/^Zinc, /);
    await fillField('Zinc amount', '25');

    await pressButtons('Done');

    expect(queryRow('Zinc')).toHaveAccessibleName('Zinc, 25 mg');
  });

  it('removes a row', async () => {
    await pressButtons(/^Zinc, /, 'Leave out');

    expect(queryRow('Zinc')).not.toBeOnTheScreen();
  });

  it('passes an added nutrient to the editor', async () => {
    await pressButtons('Add nutrient', 'Iron');
    await fillField('Iron amount', '18');

    await pressButtons('Done', 'Continue');

    expect(getField('Iron amount')).toHaveDisplayValue('18');
  });

  it('passes a corrected serving to the editor', async () => {
    await pressButtons(/^Serving size, /, 'Increase Serving size');
    await selectOption('Gummies');

    await pressButtons('Done', 'Continue');

    expect(getField('Gummies')).toHaveDisplayValue('3');
  });
});

describe('an amount that contradicts its percentage', () => {
  beforeEach(() =>
    pasteLabel(
      'Serving Size 1 Tablet\nZinc 11 mg 100%\nVitamin C 90 mg 100%\nCopper 0.5 mcg 56%',
    ),
  );

  it('blocks Continue until it is answered', async () => {
    await pressButtons('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Choose an answer to continue.',
    );
  });

  it('takes the likely reading in one tap', async () => {
    await selectOption('0.5 mg');

    expect(queryRow('Copper')).toHaveTextContent(/0\.5 mg/);
  });

  it('reverts an answer that is replaced', async () => {
    await selectOption('0.5 mg');

    await selectOption('Leave out');

    expect(queryRow('Copper')).not.toBeOnTheScreen();
  });

  it('carries the amount over to another nutrient', async () => {
    await selectOption('Other…');
    await pressButtons('Another nutrient', 'Boron');

    await pressButtons('Done');

    expect(getControl('radio', 'Boron 0.5 mg')).toBeChecked();
  });
});

describe('a label without a serving size', () => {
  beforeEach(() => pasteLabel('Zinc 30 mg'));

  it('assumes no serving size', async () => {
    await pressButtons('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Choose an answer to continue.',
    );
  });

  it('takes a common serving in one tap', async () => {
    await selectOption('2 gummies');

    await pressButtons('Continue');

    expect(getField('Serving size')).toHaveDisplayValue('2');
  });
});

it('asks which of two amount columns applies', async () => {
  await pasteLabel(
    'Serving Size 1 Gummy\nVitamin C 15 mg 100% 30 mg 33%\nZinc 1.5 mg 50% 3 mg 27%\nIodine 20 mcg 22% 40 mcg 27%',
  );

  await selectOption(/^Column 2/);

  expect(queryRow('Zinc')).toHaveTextContent(/3 mg/);
});

it('quotes a line that has several readings', async () => {
  await pasteLabel('Serving Size 1 Tablet\nZinc 30 mg\nVitamin C 1.000 mg');

  expect(screen.getByText('“Vitamin C 1.000 mg”')).toBeOnTheScreen();
});

it('removes an other ingredient', async () => {
  await pasteLabel('Serving Size 1 Tablet\nZinc 30 mg\nGinger root 50 mg');

  await pressButtons('Remove Ginger root');

  expect(screen.queryByText('Ginger root')).not.toBeOnTheScreen();
});

it('raises no warning for preformed vitamin A exactly on the UL', async () => {
  await pasteLabel(
    'Serving Size 1 Softgel\nVitamin A (as palmitate and 5,000 IU as beta-carotene) 15,000 IU',
  );

  await pressButtons('Continue');

  expect(screen.getByText('= 4,500 mcg')).toBeOnTheScreen();
  expect(screen.queryByText(/^Over the limit/)).not.toBeOnTheScreen();
});

it.each([
  { kind: 'blank', text: ' ', message: /^Paste the label’s text first/ },
  {
    kind: 'oversized',
    text: 'x'.repeat(20_001),
    message: /longer than 20,000 characters/,
  },
  {
    kind: 'unrelated',
    text: 'Free shipping',
    message: /^No amounts could be read/,
  },
])('rejects $kind text', async ({ text, message }) => {
  await pasteLabel(text);

  expect(screen.getByText(message)).toBeOnTheScreen();
});
