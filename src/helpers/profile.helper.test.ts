import {
  formatAge,
  formatAgeBand,
  formatReferenceGroup,
} from './profile.helper';

describe('on 11 January 2027', () => {
  it.each([
    ['2026-01-12', '11 months'],
    ['2026-01-11', '1 year'],
    ['1996-12-31', '30 years'],
  ])('formatAge shows a birth on %s as "%s"', (birthDate, expected) => {
    expect(formatAge(birthDate, '2027-01-11')).toBe(expected);
  });

  it.each([
    ['2026-04-11', '7–11 months'],
    ['1996-01-12', '19–30'],
    ['1996-01-11', '31–50'],
    ['1956-01-11', 'over 70'],
  ])('formatAgeBand shows a birth on %s as "%s"', (birthDate, expected) => {
    expect(formatAgeBand(birthDate, '2027-01-11')).toBe(expected);
  });

  it.each([
    ['female', 'none', 'Female, 19–30'],
    ['female', 'lactating', 'Breastfeeding, 19–30'],
    ['male', 'pregnant', 'Male, 19–30'],
  ])(
    'formatReferenceGroup shows %s, %s as "%s"',
    (sex, lifeStage, expected) => {
      expect(
        formatReferenceGroup(
          { birthDate: '1996-12-31', sex, lifeStage },
          '2027-01-11',
        ),
      ).toBe(expected);
    },
  );
});
