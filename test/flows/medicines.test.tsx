import { screen } from '@testing-library/react-native';
import {
  buildSingleNutrientSupplement,
  buildSupplement,
} from '../builders/supplementBuilders';
import { renderApp } from '../renderApp';
import { acknowledgeAll, buildBlend, buildMedicine } from '../safetyBuilders';
import {
  fillField,
  getControl,
  openCustomEditor,
  openSupplement,
  pickDateTime,
  pressButtons,
} from '../userActions';

const iron = buildSingleNutrientSupplement('iron', '18', { name: 'Iron' });

async function searchMedicine(query) {
  await pressButtons('Settings', 'Your medicines', 'Add a medicine');
  await fillField('Generic or brand name', query);
}

describe('adding a medicine', () => {
  it('shows its findings before it is saved', async () => {
    await renderApp({ supplements: [iron] });
    await searchMedicine('synthroid');

    await pressButtons('Levothyroxine');

    expect(screen.getByText('Iron and levothyroxine')).toBeOnTheScreen();
  });

  it.each([
    ['06:30', /Synthroid · 6:30 AM.*1 to review/],
    ['22:00', /Synthroid · 10:00 PM.*1 note/],
  ])(
    'lists it with its brand, its time of %s and its status',
    async (time, expected) => {
      await renderApp({ supplements: [iron] });
      await searchMedicine('synthroid');
      await pressButtons('Levothyroxine', 'Add a time');
      await pickDateTime('Time', time);

      await pressButtons('Add to my medicines');

      expect(getControl('button', 'Levothyroxine')).toHaveTextContent(expected);
    },
  );

  it('keeps an unknown one, marked as not checked', async () => {
    await renderApp();
    await searchMedicine('Heart pill');

    await pressButtons('Add “Heart pill”', 'Add to my medicines');

    expect(getControl('button', 'Heart pill')).toHaveTextContent(/Not checked/);
  });

  it.each([
    ['Warfarin', 'Warfarin', /whether a supplement comes too close/],
    ['Heart pill', 'Add “Heart pill”', /^Optional. Times go in your report/],
  ])(
    'says what the times of %s are used for',
    async (query, result, expected) => {
      await renderApp();
      await searchMedicine(query);

      await pressButtons(result);

      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );

  it('does not offer a known name as an unknown medicine', async () => {
    await renderApp();

    await searchMedicine('Warfarin 5 mg');

    expect(screen.queryByText('Not in the list?')).not.toBeOnTheScreen();
  });

  it('opens the listed one when it is chosen again under a brand', async () => {
    await renderApp({ profile: { medicines: [buildMedicine('warfarin')] } });
    await searchMedicine('coumadin');

    await pressButtons('Warfarin', 'Save');

    expect(screen.getAllByText('Warfarin')).toHaveLength(1);
  });

  it('rejects a time that is listed twice', async () => {
    await renderApp();
    await searchMedicine('metformin');
    await pressButtons('Metformin', 'Add a time', 'Add a time');
    await pickDateTime('Time', '08:00');

    await pressButtons('Add to my medicines');

    expect(screen.getByText('This time is already listed.')).toBeOnTheScreen();
  });
});

it('restores a removed medicine with its acknowledgment on Undo', async () => {
  await renderApp({
    supplements: [iron],
    profile: acknowledgeAll([iron], {
      medicines: [buildMedicine('levothyroxine')],
    }),
  });
  await pressButtons(
    'Settings',
    'Your medicines',
    'Levothyroxine',
    'Remove from my list',
  );

  await pressButtons('Undo');

  expect(getControl('button', 'Levothyroxine')).toHaveTextContent(/Reviewed/);
});

describe('a supplement with the name of a medicine', () => {
  it('is added as a medicine from the editor', async () => {
    await renderApp();
    await openCustomEditor('Synthroid 50 mcg');

    await pressButtons(
      'Add it to your medicines?',
      'Levothyroxine',
      'Add to my medicines',
    );

    expect(screen.getByText('Your medicines')).toBeOnTheScreen();
    expect(getControl('button', 'Levothyroxine')).toHaveTextContent(
      /Synthroid/,
    );
  });

  it('is offered as a medicine on its own screen', async () => {
    await renderApp({ supplements: [buildSupplement({ name: 'Metformin' })] });

    await openSupplement('Metformin');

    expect(screen.getByText('Add it to your medicines?')).toBeOnTheScreen();
  });
});

it('names an interaction of an ingredient in the editor, above Save', async () => {
  await renderApp({
    supplements: [buildBlend('Calm', ['Hypericum'])],
    profile: { medicines: [buildMedicine('warfarin')] },
  });
  await openSupplement('Calm');

  await pressButtons('Edit');

  expect(
    screen.getByText('To review: St. John’s wort and warfarin'),
  ).toBeOnTheScreen();
});

it('opens a second medicine without the times of the first', async () => {
  const medicines = [
    buildMedicine('levothyroxine', ['06:30']),
    buildMedicine('ciprofloxacin', []),
  ];
  await renderApp({ supplements: [iron], profile: { medicines } });
  await pressButtons(
    'Settings',
    'Your medicines',
    'Levothyroxine',
    'Iron and levothyroxine',
    /^Iron(?! and)/,
  );

  await pressButtons('Iron and ciprofloxacin', 'Add the medicine’s times');

  expect(screen.queryByText('6:30 AM')).not.toBeOnTheScreen();
});
