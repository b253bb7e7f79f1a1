import { screen } from '@testing-library/react-native';
import {
  buildNutrientAmount,
  buildSupplement,
} from '../builders/supplementBuilders';
import { renderApp } from '../renderApp';
import {
  addNutrientRow,
  fillField,
  getControl,
  getDoseRow,
  getField,
  openCustomEditor,
  openSupplement,
  openTab,
  pickDateTime,
  pressButtons,
  pressControl,
  selectOption,
} from '../userActions';

async function saveAndOpenToday() {
  await pressButtons('Save');
  await openTab('Today');
}

describe('a new supplement', () => {
  beforeEach(async () => {
    await renderApp();
    await openCustomEditor('Mine');
  });

  it('adds several nutrients at once, each in its label unit', async () => {
    await pressButtons('Add nutrient');
    await pressControl('checkbox', 'Copper');
    await pressControl('checkbox', 'Selenium');

    await pressButtons('Add 2 nutrients');

    expect(getControl('button', 'Copper unit, mg')).toBeOnTheScreen();
    expect(getControl('button', 'Selenium unit, mcg')).toBeOnTheScreen();
  });

  it.each([
    { answer: '0.5 mg', expectedAmount: /0\.5 mg/ },
    { answer: 'Keep 0.5 mcg', expectedAmount: /0\.5 mcg/ },
  ])(
    'saves an implausible amount only after the answer "$answer"',
    async ({ answer, expectedAmount }) => {
      await addNutrientRow('Copper', '0.5', 'mcg');

      await pressButtons('Save', answer);
      await saveAndOpenToday();

      expect(getDoseRow('Mine')).toHaveTextContent(expectedAmount);
    },
  );

  it('checks a confirmed amount again after it is edited', async () => {
    await addNutrientRow('Copper', '0.5', 'mcg');
    await pressButtons('Save', 'Keep 0.5 mcg');

    await fillField('Copper amount', '0.6');

    expect(screen.getByRole('alert')).toHaveTextContent(/^That is unusual/);
  });

  it('asks what "5,0000" means', async () => {
    await addNutrientRow('Vitamin D', '5,0000', 'IU');

    await pressButtons('Save', '50,000 IU');

    expect(getField('Vitamin D amount')).toHaveDisplayValue('50000');
  });

  it('saves vitamin E without a stated form', async () => {
    await addNutrientRow('Vitamin E', '15.8');

    await saveAndOpenToday();

    expect(getDoseRow('Mine')).toHaveTextContent(/15\.8 mg/);
  });

  it('keeps typed quantities across unit changes', async () => {
    await selectOption('Powder');
    await addNutrientRow('Creatine', '5');
    await fillField('Serving size', '2');
    await fillField('In stock', '60');
    await fillField('Scoops', '1.5');

    await selectOption('Teaspoons');
    await selectOption('Scoops');

    expect(
      ['Serving size', 'In stock', 'Scoops'].map(
        label => getField(label).props.value,
      ),
    ).toEqual(['2', '60', '1.5']);
  });

  it('sets a default dose to the serving size', async () => {
    await fillField('Serving size', '3');

    expect(getField('Capsules')).toHaveDisplayValue('3');
  });

  it('keeps the limit warning when the serving size changes', async () => {
    await addNutrientRow('Zinc', '50');

    await fillField('Serving size', '3');

    expect(screen.getByText(/^Over the limit/)).toBeOnTheScreen();
  });

  it('preserves a dose that the user set when the serving size changes', async () => {
    await pressButtons('Increase Capsules');

    await fillField('Serving size', '3');

    expect(getField('Capsules')).toHaveDisplayValue('2');
  });

  it('states the plan above Save', async () => {
    await selectOption('Tablet');
    await pressButtons('Decrease Tablets');
    await fillField('In stock', '90');

    expect(
      screen.getByText('0.5 tablet at 8:00 AM every day · 90 in stock'),
    ).toBeOnTheScreen();
  });

  it('shows all errors at once', async () => {
    await fillField('Name', '');
    await pressButtons('Add a time');
    await pickDateTime('Time', '08:00');
    await fillField('Capsules', '0');

    await pressButtons('Save');

    expect(screen.getAllByRole('alert')).toHaveLength(3);
  });
});

it('preserves a saved dose when the serving size changes', async () => {
  await renderApp({ supplements: [buildSupplement({ name: 'Mine' })] });
  await openSupplement('Mine');
  await pressButtons('Edit');

  await fillField('Serving size', '3');

  expect(getField('Capsules')).toHaveDisplayValue('1');
});

it('skips the plausibility check for a saved amount', async () => {
  const nutrients = [buildNutrientAmount('copper', '0.5', 'mcg')];
  await renderApp({
    supplements: [buildSupplement({ name: 'Mine', nutrients })],
  });
  await openSupplement('Mine');

  await pressButtons('Edit', 'Save');

  expect(screen.getByText('Mine saved')).toBeOnTheScreen();
});

it('starts on the day of saving when midnight passes in the editor', async () => {
  const { clock } = await renderApp({ date: '2027-01-11', time: '23:59' });
  await openCustomEditor('Mine');

  clock.setLocalDateTime({ date: '2027-01-12', time: '00:02' });
  await pressButtons('Save', 'Mine', 'Edit');

  expect(getControl('button', /^Starts/)).toHaveAccessibleName('Starts, Today');
});

describe('a label of more than four rows', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButtons('Add a supplement', 'Multivitamin');
  });

  it('is collapsed into a card', () => {
    expect(getControl('button', /^All \d+ /)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Zinc amount')).not.toBeOnTheScreen();
  });

  it.each(['Done', 'Back'])('keeps an edit after %s', async buttonName => {
    await pressButtons('Edit label');
    await fillField('Vitamin C amount', '123');

    await pressButtons(buttonName);

    expect(screen.getByText('123 mg')).toBeOnTheScreen();
  });

  it('asks for a number when an amount is blank', async () => {
    await pressButtons('Edit label');
    await fillField('Zinc amount', '');

    await pressButtons('Done');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number.');
  });

  it('keeps its edit screen open while a row is invalid', async () => {
    await pressButtons('Edit label');
    await fillField('Zinc amount', 'some');

    await pressButtons('Done');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter just a number/);
  });

  it('reports an invalid row under its card on Save', async () => {
    await pressButtons('Edit label');
    await fillField('Zinc amount', 'some');

    await pressButtons('Back', 'Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/needs correcting/);
  });

  it('reports no blank name before Save', async () => {
    await fillField('Name', '');

    await pressButtons('Edit label', 'Done');

    expect(screen.queryByText('Enter a name.')).not.toBeOnTheScreen();
  });

  it('asks before an edit of a row is discarded', async () => {
    await pressButtons('Edit label');
    await fillField('Vitamin C amount', '123');

    await pressButtons('Done', 'Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
