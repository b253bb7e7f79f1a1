import {
  appendRevision,
  buildNutrientAmount,
  buildSingleNutrientSupplement,
} from '../../../test/builders/supplementBuilders';
import { createTestStore } from '../../../test/createTestStore';
import { selectDoses } from '../selectors/doseSelectors';
import { editDoseLog, logExtraDose } from './doseThunks';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

it('gives an extra dose the label of the date to which it moves', async () => {
  const zinc = appendRevision(
    buildSingleNutrientSupplement('zinc', '15', {
      startDate: '2027-01-01',
      schedule: null,
    }),
    '2027-01-11',
    { nutrients: [buildNutrientAmount('zinc', '50', 'mg')] },
  );
  const { store } = await createTestStore({ supplements: [zinc] });
  const [{ after: doseLog }] = await store.dispatch(
    logExtraDose(zinc.id, { units: '1' }),
  );

  await store.dispatch(
    editDoseLog(doseLog, { takenAt: { date: '2027-01-09', time: '08:00' } }),
  );

  const [{ revision }] = selectDoses(store.getState(), '2027-01-09');
  expect(revision.nutrients[0].amount).toBe('15');
});
