import { buildSingleNutrientSupplement } from '../../../test/builders/supplementBuilders';
import { buildDoseLog } from '../../../test/builders/userDataBuilders';
import { createTestStore, logFirstSlot } from '../../../test/createTestStore';
import { clockRefreshed } from '../slices/clockSlice';
import { profileChanged } from '../slices/profileSlice';
import { selectTodayDoses } from './doseSelectors';
import { selectDoseFindings, selectSafetyFindings } from './safetySelectors';
import { selectDoseTips } from './timingSelectors';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const magnesium = buildSingleNutrientSupplement('magnesium', '400', {
  times: ['20:00'],
});
const supplements = [
  buildSingleNutrientSupplement('calcium', '500'),
  buildSingleNutrientSupplement('iron', '18'),
  magnesium,
];

describe.each([
  [
    'a dose of another product',
    store => logFirstSlot(store, magnesium, '2027-01-11'),
  ],
  [
    'a minute’s tick',
    store =>
      store.dispatch(clockRefreshed({ date: '2027-01-11', time: '07:01' })),
  ],
  [
    'a change of theme',
    store => store.dispatch(profileChanged({ theme: 'dark' })),
  ],
])('%s', (_event, dispatchEvent) => {
  it.each([
    ['the findings', selectSafetyFindings],
    ['a tip', state => selectDoseTips(state, selectTodayDoses(state)[0])[0]],
  ])('preserves the identity of %s', async (_subject, selectSubject) => {
    const { store } = await createTestStore({ supplements });
    const before = selectSubject(store.getState());

    await dispatchEvent(store);

    expect(before).toBeDefined();
    expect(selectSubject(store.getState())).toBe(before);
  });
});

describe('selectDoseFindings, for an extra 25 mg of zinc beside a slot of 25 mg', () => {
  const supplement = buildSingleNutrientSupplement('zinc', '25');
  const portion = { supplement, revision: supplement.revisions[0], units: '1' };

  it('adds the dose to the pending slots of its day', async () => {
    const { store } = await createTestStore({ supplements: [supplement] });

    expect(
      selectDoseFindings(store.getState(), portion, '2027-01-11'),
    ).toMatchObject([{ excess: { intakeTowardUpperLimit: '50' } }]);
  });

  it('ignores a skipped slot', async () => {
    const doseLogs = [
      buildDoseLog(supplement, '2027-01-11', { status: 'skipped' }),
    ];
    const { store } = await createTestStore({
      supplements: [supplement],
      doseLogs,
    });

    expect(selectDoseFindings(store.getState(), portion, '2027-01-11')).toEqual(
      [],
    );
  });
});
