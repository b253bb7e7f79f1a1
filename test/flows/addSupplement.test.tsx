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
      /2 capsules · 200 mg/,
    );
  });

  it('corrects a typo after a pause', async () => {
    await fillField('Search by name', 'magnesum');
    await advanceTime();

    expect(screen.getByText('Magnesium glycinate')).toBeOnTheScreen();
  });

  it('carries a name without results into the custom editor', async () => {
    await fillField('Search by name', 'Grandma’s tonic');

    await pressButtons('Custom supplement');

    expect(getField('Name')).toHaveDisplayValue('Grandma’s tonic');
  });
});

describe('a pasted label', () => {
  async function pasteLabel(text: string) {
    await renderApp();
    await pressButtons('Add a supplement', 'Paste a label');
    await fillField('Supplement Facts text', text);
    await pressButtons('Read label');
  }

  it('is saved as one serving a day', async () => {
    await pasteLabel('Serving Size 2 Tablets\nZinc (as citrate) 30 mg 273%');

    await fillField('Name', 'Zinc');
    await pressButtons('Save');
    await openTab('Today');

    expect(getDoseRow('Zinc')).toHaveTextContent(/2 tablets · 30 mg/);
  });

  it('starts stock at one container', async () => {
    await pasteLabel(
      'Serving Size 2 Tablets\nServings Per Container 45\nZinc 30 mg',
    );

    expect(getField('In stock')).toHaveDisplayValue('90');
  });

  it('shows a line that could not be read', async () => {
    await pasteLabel('Serving Size 1 Tablet\nZinc 30 mg\nVitamin D 1.000 IU');

    expect(screen.getByText('Vitamin D 1.000 IU')).toBeOnTheScreen();
  });

  it('raises no warning for preformed vitamin A exactly on the UL', async () => {
    await pasteLabel(
      'Serving Size 1 Softgel\nVitamin A (as palmitate and 5,000 IU as beta-carotene) 15,000 IU',
    );

    expect(screen.getByText('= 4,500 mcg')).toBeOnTheScreen();
    expect(screen.queryByText(/^Over the limit/)).not.toBeOnTheScreen();
  });

  it('assumes no serving size', async () => {
    await pasteLabel('Zinc 30 mg');

    expect(getField('Serving size')).toHaveDisplayValue('');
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
  ])('is refused when $kind', async ({ text, message }) => {
    await pasteLabel(text);

    expect(screen.getByText(message)).toBeOnTheScreen();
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

  it('leaves when the user discards the input', async () => {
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
