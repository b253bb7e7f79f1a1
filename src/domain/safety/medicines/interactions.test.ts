import { difference, uniqBy } from 'es-toolkit/array';
import labEffects from '../../../data/labEffects.json';
import substanceTable from '../../../data/substances.json';
import { isTimingInteraction, MEDICINE_INTERACTIONS } from './interactions';
import { getMedicineCoverage, KNOWN_MEDICINES } from './knownMedicines';

describe('the medicine tables', () => {
  const rows = [...MEDICINE_INTERACTIONS, ...labEffects];

  it('have a unique name per medicine', () => {
    expect(uniqBy(KNOWN_MEDICINES, ({ name }) => name)).toHaveLength(
      KNOWN_MEDICINES.length,
    );
  });

  it('refer only to classes that have a member', () => {
    const classIds = rows.flatMap(({ classId }) => classId ?? []);

    expect(
      difference(
        classIds,
        KNOWN_MEDICINES.flatMap(medicine => medicine.classIds),
      ),
    ).toEqual([]);
  });

  it('refer only to known substances and forms', () => {
    const substanceIds = rows.flatMap(
      ({ substanceId, formId = substanceId }) => [substanceId, formId],
    );

    expect(
      difference(
        substanceIds,
        substanceTable.substances.map(({ id }) => id),
      ),
    ).toEqual([]);
  });

  it('give hours only for an interaction about timing', () => {
    const rowsWithHours = MEDICINE_INTERACTIONS.filter(
      row => row.hoursBefore || row.hoursAfter,
    );

    expect(rowsWithHours.filter(row => !isTimingInteraction(row))).toEqual([]);
  });
});

describe('getMedicineCoverage', () => {
  it.each([
    ['warfarin', 'checked'],
    ['loratadine', 'checked'],
    ['ergocalciferol', 'nutrient'],
    ['Eye drops', 'unknown'],
  ])('is for %s: %s', (name, expected) => {
    expect(getMedicineCoverage({ name })).toBe(expected);
  });
});
