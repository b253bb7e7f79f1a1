import { screen } from '@testing-library/react-native';
import { buildSingleNutrientSupplement } from '../builders/supplementBuilders';
import { relaunchApp, renderApp } from '../renderApp';
import {
  buildBlend,
  buildCatalogSupplement,
  buildMedicine,
} from '../safetyBuilders';
import {
  getControl,
  getDoseRow,
  openSupplement,
  openTab,
  pressButtons,
  pressDose,
  selectOption,
} from '../userActions';

async function openSafetyCheck() {
  await openTab('Supplements');
  await pressButtons('Safety check');
}

/** The titles of the rows that name `medicineName`, a limit or a timing conflict. */
function listFindingTitles(medicineName) {
  return screen
    .getAllByText(
      new RegExp(`( and ${medicineName}| upper limit| is close to iron)$`),
    )
    .map(({ props }) => props.children);
}

describe('a pregnant woman on levothyroxine at 06:30, with a prenatal and iron at 08:00', () => {
  const supplements = [
    buildCatalogSupplement('prenatal', {
      name: 'Prenatal',
      withFood: true,
    }),
    buildSingleNutrientSupplement('iron', '18', { name: 'Gentle iron' }),
  ];
  const profile = {
    lifeStage: 'pregnant',
    lifeStageStartDate: '2026-11-01',
    medicines: [buildMedicine('levothyroxine', ['06:30'])],
  };

  it('sees the medicine named on both doses', async () => {
    await renderApp({ supplements, profile });

    expect(getDoseRow('Prenatal')).toHaveTextContent(/Close to levothyroxine/);
    expect(getDoseRow('Gentle iron')).toHaveTextContent(
      /Close to levothyroxine/,
    );
  });

  it('has three findings, all about timing', async () => {
    await renderApp({ supplements, profile });

    await openSafetyCheck();

    expect(listFindingTitles('levothyroxine')).toEqual([
      'Iron and levothyroxine',
      'Prenatal and levothyroxine',
      'Calcium is close to iron',
    ]);
  });

  it('has nothing to review after accepting the timing plan', async () => {
    await renderApp({ supplements, profile });
    await openSafetyCheck();

    await pressButtons('Find better times', 'Use this plan');

    expect(screen.getByText('Nothing to review right now')).toBeOnTheScreen();
  });

  it('has no warning on Today after keeping her times', async () => {
    await renderApp({ supplements, profile });

    await pressButtons('Some doses are close together', 'Keep my times');

    expect(screen.queryByText(/levothyroxine|close to/)).not.toBeOnTheScreen();
  });
});

describe('a man of 74 on warfarin, with two zinc products and a herbal blend', () => {
  const supplements = [
    buildSingleNutrientSupplement('zinc', '80', { name: 'Eye formula' }),
    buildSingleNutrientSupplement('zinc', '15', { name: 'Zinc gluconate' }),
    buildBlend('Calm Mood Blend', [
      'Proprietary blend',
      'Hypericum perforatum',
      'Chamomile flower',
      'Turmeric',
    ]),
  ];
  const profile = {
    sex: 'male',
    birthDate: '1952-06-01',
    medicines: [buildMedicine('warfarin', ['18:00'])],
  };

  it('sees zinc and St. John’s wort in one banner on Today', async () => {
    await renderApp({ supplements, profile });

    expect(
      getControl('button', 'Zinc is over your upper limit'),
    ).toHaveTextContent(/Also: St. John’s wort and warfarin/);
  });

  it('has two findings, the interaction first', async () => {
    await renderApp({ supplements, profile });

    await openSafetyCheck();

    expect(listFindingTitles('warfarin')).toEqual([
      'St. John’s wort and warfarin',
      'Zinc is over your upper limit',
    ]);
  });

  it('sees the blend marked in his list', async () => {
    await renderApp({ supplements, profile });

    await openTab('Supplements');

    expect(getControl('button', 'Calm Mood Blend')).toHaveTextContent(
      /Ask soon/,
    );
  });

  it('finds an acknowledged interaction with its date', async () => {
    await renderApp({ supplements, profile });
    await openSafetyCheck();

    await pressButtons(
      'St. John’s wort and warfarin',
      'My clinician knows about this',
    );

    expect(
      getControl('button', 'St. John’s wort and warfarin'),
    ).toHaveTextContent(/Clinician knows · since Jan 11/);
  });

  it('is not told that his vitamin K is under its target', async () => {
    await renderApp({
      supplements: [buildCatalogSupplement('multivitamin')],
      profile,
    });

    await openTab('Nutrients');

    expect(getControl('button', 'Vitamin K')).toHaveTextContent(
      /Affects your medicine/,
    );
  });
});

describe('a change of the profile to pregnant, with ashwagandha and melatonin in use', () => {
  async function choosePregnant() {
    const services = await renderApp({
      supplements: [
        buildCatalogSupplement('ashwagandha'),
        buildCatalogSupplement('melatonin', { schedule: null }),
      ],
    });
    await pressButtons('Settings', 'Female, 30 years');
    await selectOption('Pregnant');
    return services;
  }

  it('names both before Save', async () => {
    await choosePregnant();

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Ashwagandha in pregnancy.*Melatonin in pregnancy/,
    );
  });

  it('names both on Today', async () => {
    await choosePregnant();

    await pressButtons('Save', 'Back');

    expect(
      screen.getByText('Ashwagandha and Melatonin in pregnancy'),
    ).toBeOnTheScreen();
  });
});

it('asks only once whether a pregnancy of more than 42 weeks still holds', async () => {
  const services = await renderApp({
    profile: { lifeStage: 'pregnant', lifeStageStartDate: '2026-03-01' },
  });

  await pressButtons('Still pregnant');
  await relaunchApp(services);

  expect(
    screen.queryByText('Is your profile still right?'),
  ).not.toBeOnTheScreen();
});

describe('resuming 27 mg of iron beside another 27 mg', () => {
  beforeEach(async () => {
    await renderApp({
      supplements: [
        buildSingleNutrientSupplement('iron', '27', {
          name: 'Old iron',
          status: 'paused',
        }),
        buildSingleNutrientSupplement('iron', '27', { name: 'New iron' }),
      ],
    });
    await openSupplement('Old iron');
    await pressButtons('Resume');
  });

  it('warns first', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(
      /54 mg a day. The limit is 45 mg/,
    );
  });

  it('resumes when confirmed', async () => {
    await pressButtons('Resume anyway');

    expect(getControl('button', 'Pause')).toBeOnTheScreen();
  });
});

it('shows no tip when calcium is logged at 08:01 after the timing plan was accepted', async () => {
  await renderApp({
    time: '08:01',
    supplements: [
      buildSingleNutrientSupplement('calcium', '500', { name: 'Calcium' }),
      buildSingleNutrientSupplement('iron', '18', {
        name: 'Iron',
        times: ['08:30'],
      }),
    ],
  });
  await pressButtons('Some doses are close together', 'Use this plan');

  await pressDose('Calcium');

  expect(getDoseRow('Iron')).toHaveAccessibleName(
    'Iron, 10:30 AM, 1 capsule · 18 mg',
  );
});
