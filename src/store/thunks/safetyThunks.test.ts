import { pick } from 'es-toolkit/object/pick';
import {
  buildSchedule,
  buildSingleNutrientSupplement,
  DEFAULT_DATE,
} from '../../../test/builders/supplementBuilders';
import {
  buildDraft,
  createTestStore,
  exportAndReadBackup,
  flushPendingWork,
  logFirstSlot,
  relaunchStore,
} from '../../../test/createTestStore';
import {
  buildMedicine,
  buildWeeklyVitaminD,
} from '../../../test/safetyBuilders';
import { selectAcknowledgments } from '../selectors/profileSelectors';
import { selectOpenFindings } from '../selectors/safetySelectors';
import { profileChanged } from '../slices/profileSlice';
import { refreshClock } from './clockThunks';
import { logExtraDose } from './doseThunks';
import { pauseSupplements, undoPause } from './pauseThunks';
import { updateDemographics } from './profileThunks';
import {
  acknowledgeFindings,
  saveMedicine,
  withdrawAcknowledgment,
} from './safetyThunks';
import {
  addSupplement,
  setSupplementStatus,
  updateSupplement,
} from './supplementThunks';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const DEMOGRAPHICS = {
  birthDate: '1996-12-31',
  sex: 'female',
  lifeStage: 'none',
  lifeStageStartDate: null,
};

/** A store in which every finding of `supplements` is marked as advised on 11 January. */
async function createAdvisedStore(supplements) {
  const { store, services } = await createTestStore({ supplements });
  store.dispatch(
    acknowledgeFindings(selectOpenFindings(store.getState()), 'clinician'),
  );
  const setDate = date => {
    services.clock.setLocalDateTime({ date, time: '09:00' });
    store.dispatch(refreshClock());
  };
  const listOpenCauses = () =>
    selectOpenFindings(store.getState()).map(({ cause }) => cause);
  return { store, services, setDate, listOpenCauses };
}

describe('50,000 IU of vitamin D on Mondays, marked as advised', () => {
  const vitaminD = buildWeeklyVitaminD();

  it.each([
    ['the same profile is saved', [], updateDemographics(DEMOGRAPHICS)],
    [
      'the life stage changes',
      ['plan'],
      updateDemographics({
        ...DEMOGRAPHICS,
        lifeStage: 'pregnant',
        lifeStageStartDate: DEFAULT_DATE,
      }),
    ],
    [
      'it is changed to daily',
      ['plan'],
      updateSupplement(
        vitaminD.id,
        buildDraft(vitaminD, { schedule: buildSchedule() }),
      ),
    ],
    [
      'another source is added',
      ['plan'],
      addSupplement(
        buildDraft(
          buildWeeklyVitaminD('400', {
            schedule: { type: 'weekdays', weekdays: [3] },
          }),
        ),
      ),
    ],
  ])('after %s has the open causes %j', async (_change, expected, thunk) => {
    const { store, listOpenCauses } = await createAdvisedStore([vitaminD]);

    await store.dispatch(thunk);

    expect(listOpenCauses()).toEqual(expected);
  });

  it('warns about an extra dose on the next day', async () => {
    const { store, setDate, listOpenCauses } = await createAdvisedStore([
      vitaminD,
    ]);
    setDate('2027-01-12');

    await store.dispatch(logExtraDose(vitaminD.id, { units: '1' }));

    expect(listOpenCauses()).toEqual(['extraDose']);
  });

  it('warns about a second extra dose after the first was acknowledged', async () => {
    const { store, listOpenCauses } = await createAdvisedStore([vitaminD]);
    await store.dispatch(logExtraDose(vitaminD.id, { units: '1' }));
    store.dispatch(
      acknowledgeFindings(selectOpenFindings(store.getState()), 'aware'),
    );

    await store.dispatch(logExtraDose(vitaminD.id, { units: '1' }));

    expect(listOpenCauses()).toEqual(['extraDose']);
  });

  it('does not warn about today’s dose when the product is deleted after it', async () => {
    const { store, listOpenCauses } = await createAdvisedStore([vitaminD]);
    await logFirstSlot(store, vitaminD, DEFAULT_DATE);

    await store.dispatch(setSupplementStatus(vitaminD.id, 'deleted'));

    expect(listOpenCauses()).toEqual([]);
  });

  it('warns again when it is paused and then resumed', async () => {
    const { store, listOpenCauses } = await createAdvisedStore([vitaminD]);
    await store.dispatch(setSupplementStatus(vitaminD.id, 'paused'));

    await store.dispatch(setSupplementStatus(vitaminD.id, 'active'));

    expect(listOpenCauses()).toEqual(['plan']);
  });

  it('warns again when the acknowledgment is withdrawn', async () => {
    const { store, listOpenCauses } = await createAdvisedStore([vitaminD]);

    store.dispatch(
      withdrawAcknowledgment(selectAcknowledgments(store.getState())[0]),
    );

    expect(listOpenCauses()).toEqual(['plan']);
  });

  it('stays acknowledged after a change that was made with the clock years behind', async () => {
    const { store, setDate, listOpenCauses } = await createAdvisedStore([
      vitaminD,
    ]);
    await logFirstSlot(store, vitaminD, DEFAULT_DATE);
    setDate('2020-01-01');
    store.dispatch(profileChanged({ theme: 'dark' }));

    setDate('2027-01-18');

    expect(listOpenCauses()).toEqual([]);
  });

  it('stays acknowledged after a relaunch', async () => {
    const { services } = await createAdvisedStore([vitaminD]);
    await flushPendingWork();

    expect(
      selectOpenFindings((await relaunchStore(services)).getState()),
    ).toEqual([]);
  });
});

it('warns about 45 mg of zinc ten months after an advised 50 mg was deleted', async () => {
  const zinc = buildSingleNutrientSupplement('zinc', '50');
  const { store, setDate, listOpenCauses } = await createAdvisedStore([zinc]);
  await store.dispatch(setSupplementStatus(zinc.id, 'deleted'));
  setDate('2027-11-11');

  await store.dispatch(
    addSupplement(
      buildDraft(
        buildSingleNutrientSupplement('zinc', '45', {
          startDate: '2027-11-11',
        }),
      ),
    ),
  );

  expect(listOpenCauses()).toEqual(['plan']);
});

it('writes medicines and acknowledgments to a backup', async () => {
  const app = await createAdvisedStore([buildWeeklyVitaminD()]);
  app.store.dispatch(saveMedicine(buildMedicine('warfarin', ['18:00'])));

  const { profile } = await exportAndReadBackup(app);

  expect(profile).toMatchObject(
    pick(app.store.getState().profile, ['medicines', 'acknowledgments']),
  );
});

it('restores advice when a pause without an end is undone', async () => {
  const iron = buildSingleNutrientSupplement('iron', '65');
  const { store, listOpenCauses } = await createAdvisedStore([iron]);
  const change = await store.dispatch(
    pauseSupplements([iron.id], { startDate: DEFAULT_DATE, endDate: null }),
  );

  await store.dispatch(undoPause(change));

  expect(listOpenCauses()).toEqual([]);
});

it('names a renamed supplement in the finding of its extra dose', async () => {
  const zinc = buildSingleNutrientSupplement('zinc', '25');
  const { store } = await createTestStore({ supplements: [zinc] });
  await store.dispatch(logExtraDose(zinc.id, { units: '1' }));
  selectOpenFindings(store.getState());

  await store.dispatch(
    updateSupplement(zinc.id, { ...buildDraft(zinc), name: 'Renamed' }),
  );

  const [{ portions }] = selectOpenFindings(store.getState());
  expect(portions[0].supplement.name).toBe('Renamed');
});
