import { screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '../renderApp';
import {
  addNutrientRow,
  doubleTapButton,
  fillField,
  getControl,
  getDoseRow,
  getField,
  openCustomEditor,
  openTab,
  pickDateTime,
  pressButtons,
  pressControl,
  selectOption,
} from '../userActions';

describe('the catalog', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButtons('Add a supplement');
  });

  it('saves a common item with two more taps', async () => {
    await pressButtons('Magnesium glycinate', 'Save');
    await openTab('Today');

    expect(getDoseRow('Magnesium glycinate')).toHaveTextContent(
      /1 capsule · 100 mg/,
    );
  });

  it('corrects a misspelled query after the debounce delay', async () => {
    await fillField('Brand, product or ingredient', 'magnesum');
    await advanceTime();

    expect(screen.getByText('Magnesium glycinate')).toBeOnTheScreen();
  });

  it('prefills the custom editor with a query that has no results', async () => {
    await fillField('Brand, product or ingredient', 'Grandma’s tonic');

    await pressButtons('Custom supplement');

    expect(getField('Name')).toHaveDisplayValue('Grandma’s tonic');
  });
});

describe('the custom editor', () => {
  beforeEach(async () => {
    await renderApp({ date: '2027-01-11' });
    await openCustomEditor('Mine');
  });

  it('needs only a name, and returns to the list', async () => {
    await pressButtons('Save');

    expect(getControl('button', 'Mine')).toHaveTextContent(
      /Every day · 8:00 AM/,
    );
  });

  it('saves once on a double tap', async () => {
    await doubleTapButton('Save');

    expect(screen.getByText('1 active')).toBeOnTheScreen();
  });

  it('keeps the typed text beside its error', async () => {
    await fillField('In stock', 'lots');

    await pressButtons('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter just a number, like 2 or 0.5.',
    );
    expect(getField('In stock')).toHaveDisplayValue('lots');
  });

  it('converts a unit while the user types', async () => {
    await addNutrientRow('Vitamin D', '1,000', 'IU');

    expect(screen.getByText('= 25 mcg')).toBeOnTheScreen();
  });

  it('keeps the other rows when one is removed', async () => {
    await addNutrientRow('Iron', '18');
    await addNutrientRow('Zinc', '11');

    await pressButtons('Remove Iron');

    expect(getField('Zinc amount')).toHaveDisplayValue('11');
  });

  it('saves several doses a day', async () => {
    await pressButtons('Add a time', 'Save');

    expect(getControl('button', 'Mine')).toHaveTextContent(/8:00 AM, 8:00 PM/);
  });

  it('saves the chosen weekdays', async () => {
    await selectOption('Days of the week');
    await pressControl('checkbox', 'Friday');
    await pressControl('checkbox', 'Monday');

    await pressButtons('Save');

    expect(getControl('button', 'Mine')).toHaveTextContent(/Mon, Fri/);
  });

  it('explains an earlier start date', async () => {
    await pickDateTime('Starts', '2027-01-04');

    expect(
      screen.getByText(/to History. Those doses count as missed/),
    ).toBeOnTheScreen();
  });

  it('keeps the input when the user declines to discard it', async () => {
    await pressButtons('Back', 'Keep editing');

    expect(getField('Name')).toHaveDisplayValue('Mine');
  });

  it('navigates back when the user discards the input', async () => {
    await pressButtons('Back', 'Discard');

    expect(screen.getByText('Common supplements')).toBeOnTheScreen();
  });
});

describe('an earlier start date entered by mistake', () => {
  beforeEach(async () => {
    await renderApp({ date: '2027-01-11', time: '07:00' });
    await openCustomEditor('Mine');
    await pickDateTime('Starts', '2027-01-04');
    await pressButtons('Save', 'Mine');
  });

  it('leaves no missed days when it is changed on the same day', async () => {
    await pressButtons('Edit');
    await pickDateTime('Starts', '2027-01-11');

    await pressButtons('Save');
    await openTab('History');

    expect(screen.getByLabelText('Last 7 days: nothing due')).toBeOnTheScreen();
  });

  it('leaves no missed days when the supplement is deleted on the same day', async () => {
    await pressButtons('Delete supplement', 'Delete');
    await openTab('History');

    expect(screen.getByLabelText('Last 7 days: nothing due')).toBeOnTheScreen();
  });
});
